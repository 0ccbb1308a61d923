import path from 'node:path';

import type { App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { Browser, Page } from 'playwright-core';

import { setOffline, signInWithoutCode } from '@/dev/browser/dev-controls';
import { createPageActions } from '@/dev/browser/page-actions';
import { openPhonePage, type PhoneWidth } from '@/dev/browser/phone-page';
import { seedSampleData } from '@/dev/seed/seed-sample-data';
import { SCREENSHOT_ENVIRONMENT } from '@/dev/servers/environments';

import { saveContactSheet } from './contact-sheet';
import type { NamedScenario } from './load-scenarios';

/** Long enough for a screen transition or a sheet to finish. */
const TRANSITION_DURATION_MS = 600;

interface RunOptions {
  browser: Browser;
  adminApp: App;
  themes: ('light' | 'dark')[];
  widths: PhoneWidth[];
  outputDirectory: string;
}

async function applyTheme(page: Page, colorScheme: RunOptions['themes'][number]): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

async function runAtWidth(
  scenario: NamedScenario,
  width: PhoneWidth,
  { browser, adminApp, themes, outputDirectory }: RunOptions,
  onCapture: (name: string, image: Buffer) => void,
): Promise<void> {
  const sample = await seedSampleData(adminApp);
  const expectedErrors: RegExp[] = [];
  const page = await openPhonePage(browser, SCREENSHOT_ENVIRONMENT, width, (message) => {
    if (expectedErrors.some((pattern) => pattern.test(message))) return;
    console.error(`${scenario.name}: page error: ${message}`);
  });

  async function capture(name: string): Promise<void> {
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    for (const theme of themes) {
      await applyTheme(page, theme);
      const imagePath = path.join(outputDirectory, `${theme}-${width}`, `${name}.png`);
      onCapture(name, await page.screenshot({ path: imagePath }));
    }
  }

  try {
    await scenario.run({
      ...createPageActions(page),
      page,
      sample,
      capture,
      expectPageError: (pattern) => expectedErrors.push(pattern),
      firestore: getFirestore(adminApp),
      signIn: (name) => signInWithoutCode(page, adminApp, sample.accounts[name].email),
      setOffline: (isOffline) => setOffline(page, isOffline),
    });
  } catch (error) {
    const imagePath = path.join(outputDirectory, 'failures', `${scenario.name}.png`);
    await page.screenshot({ path: imagePath });
    throw new Error(`Scenario "${scenario.name}" failed. See ${imagePath}`, { cause: error });
  } finally {
    await page.close();
  }
}

/** Runs `scenario` once per width, then saves one contact sheet per capture. */
export async function runScenario(scenario: NamedScenario, options: RunOptions): Promise<void> {
  const imagesByName = new Map<string, Buffer[]>();
  const addImage = (name: string, image: Buffer) =>
    imagesByName.set(name, [...(imagesByName.get(name) ?? []), image]);

  try {
    for (const width of options.widths) await runAtWidth(scenario, width, options, addImage);
  } finally {
    for (const [name, images] of imagesByName) {
      const sheetPath = path.join(options.outputDirectory, `${name}.png`);
      await saveContactSheet(options.browser, images, sheetPath);
      console.log(sheetPath);
    }
  }
}
