import type { StdioOptions } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { spawnProcess } from './child-process';
import { PREVIEW_PORT, PREVIEW_URL } from './environments';
import { ROOT_DIRECTORY } from './paths';
import { ScriptError, type ScriptContext } from './script';

const POLL_INTERVAL_MS = 250;
const STATUS_TIMEOUT_MS = 10_000;

interface PreviewOptions {
  hostType: 'localhost' | 'lan';
  stdio: StdioOptions;
}

/** An open port is not enough: Expo opens it briefly to check that it is free, before Metro starts. */
function isPreviewReady(): Promise<boolean> {
  return fetch(`${PREVIEW_URL}/status`, { signal: AbortSignal.timeout(STATUS_TIMEOUT_MS) }).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Expo on the entry point in dev/, and resolves once it answers requests. */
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
        // Jest sets "test", which changes how Babel compiles the app.
        NODE_ENV: 'development',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Skips the download of the desktop debugger, but also hides the QR code that a phone needs.
        EXPO_UNSTABLE_HEADLESS: hostType === 'lan' ? '0' : '1',
      },
    },
  );
  while (!(await isPreviewReady())) {
    if (child.exitCode !== null) throw new ScriptError(`Expo exited with code ${child.exitCode}.`);
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { exit };
}

/** Starts the preview unless `npm run dev` is already serving it. */
export async function ensurePreview(context: ScriptContext): Promise<void> {
  if (await isPreviewReady()) return;
  await startPreview(context, { hostType: 'localhost', stdio: 'ignore' });
}
