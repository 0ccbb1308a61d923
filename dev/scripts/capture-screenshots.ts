import { parseArgs } from 'node:util';

import { z } from 'zod';

import { launchBrowser } from '@/dev/browser/launch-browser';
import { loadScenarios } from '@/dev/screenshots/load-scenarios';
import { runScenario } from '@/dev/screenshots/run-scenario';
import { createAdminApp } from '@/dev/servers/admin-app';
import { SCREENSHOT_ENVIRONMENT } from '@/dev/servers/environments';
import { ensurePreview } from '@/dev/servers/preview';
import { runScript, ScriptError } from '@/dev/servers/script';
import { startTestServers } from '@/dev/servers/test-servers';

const variantsSchema = z.object({
  theme: z.array(z.enum(['light', 'dark'])),
  width: z.array(z.literal([390, 320])),
});

function parseOptions() {
  const { only, theme, width, out } = parseArgs({
    options: {
      only: { type: 'string' },
      theme: { type: 'string', default: 'light,dark' },
      width: { type: 'string', default: '390,320' },
      out: { type: 'string', default: 'screenshots' },
    },
  }).values;
  const variants = variantsSchema.safeParse({
    theme: theme.split(','),
    width: width.split(',').map(Number),
  });
  if (!variants.success) throw new ScriptError(z.prettifyError(variants.error));
  const { theme: themes, width: widths } = variants.data;
  return { selectors: only?.split(','), themes, widths, outputDirectory: out };
}

runScript(async (context) => {
  const { selectors, ...options } = parseOptions();
  const scenarios = loadScenarios(selectors);
  const browser = await launchBrowser();
  context.addCleanup(() => browser.close());
  await startTestServers(context, SCREENSHOT_ENVIRONMENT);
  await ensurePreview(context);
  const adminApp = createAdminApp(SCREENSHOT_ENVIRONMENT);

  let exitCode = 0;
  for (const scenario of scenarios) {
    try {
      await runScenario(scenario, { ...options, browser, adminApp });
    } catch (error) {
      console.error(error);
      exitCode = 1;
    }
  }
  return exitCode;
});
