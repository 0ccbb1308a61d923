import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startServerProcess } from './child-process';
import { LOOPBACK_HOST, type Environment } from './environments';
import { getDataDirectory, ROOT_DIRECTORY } from './paths';
import type { ScriptContext } from './script';

/**
 * Bundles the functions for `environment`, rebuilds them on each change, and returns the bundle's
 * directory relative to the repository root. Each environment needs its own directory, because
 * the emulator reads secrets from one fixed file name and the SMTP ports differ.
 */
export async function watchFunctionsBundle(
  context: ScriptContext,
  environment: Environment,
): Promise<string> {
  const directory = path.join(ROOT_DIRECTORY, 'functions/lib/emulators', environment.name);
  mkdirSync(directory, { recursive: true });
  copyFileSync(
    path.join(ROOT_DIRECTORY, 'functions/package.json'),
    path.join(directory, 'package.json'),
  );
  writeFileSync(
    path.join(directory, '.secret.local'),
    `SMTP_URL=smtp://${LOOPBACK_HOST}:${environment.ports.smtp}\n`,
  );
  writeFileSync(
    path.join(directory, '.env.local'),
    'MAIL_FROM="Trailmark <sign-in@trailmark.test>"\nMETADATA_SERVER_DETECTION=none\n',
  );

  const outputPath = path.join(directory, 'lib/index.js');
  const esbuildArgs = [`--outfile=${outputPath}`, '--watch=forever', '--log-level=info'];
  await startServerProcess(context, {
    name: 'The functions bundler',
    command: 'npm',
    args: ['run', 'build', '--workspace', 'functions', '--', ...esbuildArgs],
    cwd: ROOT_DIRECTORY,
    logPath: path.join(getDataDirectory(environment), 'esbuild.log'),
    readyPattern: /build finished/,
    onOutputLine: (line) => line.includes('[ERROR]') && console.error(`functions: ${line}`),
  });
  return path.relative(ROOT_DIRECTORY, directory);
}
