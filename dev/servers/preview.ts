import type { StdioOptions } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { spawnProcess } from './child-process';
import { PREVIEW_PORT } from './environments';
import { ROOT_DIRECTORY } from './paths';
import { isPortListening } from './prerequisites';
import { ScriptError, type ScriptContext } from './script';

const POLL_INTERVAL_MS = 250;

interface PreviewOptions {
  hostType: 'localhost' | 'lan';
  stdio: StdioOptions;
}

/** Starts Expo on the entry point in dev/, and resolves once it accepts connections. */
export async function startPreview(context: ScriptContext, { hostType, stdio }: PreviewOptions) {
  const args = ['start', 'dev', `--port=${PREVIEW_PORT}`, `--host=${hostType}`];
  const { child, exit } = spawnProcess(
    context,
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      cwd: ROOT_DIRECTORY,
      stdio,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Skips the download of the desktop debugger, but also hides the QR code that a phone needs.
        EXPO_UNSTABLE_HEADLESS: hostType === 'lan' ? '0' : '1',
      },
    },
  );
  while (!(await isPortListening(PREVIEW_PORT))) {
    if (child.exitCode !== null) throw new ScriptError(`Expo exited with code ${child.exitCode}.`);
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { exit };
}

/** Starts the preview unless `npm run dev` is already serving it. */
export async function ensurePreview(context: ScriptContext): Promise<void> {
  if (await isPortListening(PREVIEW_PORT)) return;
  await startPreview(context, { hostType: 'localhost', stdio: 'ignore' });
}
