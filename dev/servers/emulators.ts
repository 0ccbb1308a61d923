import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import firebaseConfig from '@/firebase.json';

import { startServerProcess, type RunningServer } from './child-process';
import { LOOPBACK_HOST, type Environment } from './environments';
import { watchFunctionsBundle } from './functions-bundle';
import { getDataDirectory, ROOT_DIRECTORY } from './paths';
import { assertPortsFree, findExecutable } from './prerequisites';
import type { ScriptContext } from './script';

interface EmulatorOptions {
  /** The interface on which Auth, Firestore and Functions listen. The rest stays on loopback. */
  host?: string;
  /** A directory that is imported at the start and exported to at the end. */
  exportDirectory?: string;
}

/** Writes firebase.json with the addresses of `environment` added, and returns the file's path. */
function writeEmulatorConfig({ name, ports }: Environment, host: string, source: string): string {
  const config = {
    firestore: firebaseConfig.firestore,
    functions: { source, runtime: firebaseConfig.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  // The CLI resolves paths against the configuration file, so it must be in the repository root.
  const configPath = path.join(ROOT_DIRECTORY, `firebase.${name}.local.json`);
  writeFileSync(configPath, JSON.stringify(config, null, 2));
  return configPath;
}

/** Starts the Auth, Firestore and Functions emulators of `environment`. */
export async function startEmulators(
  context: ScriptContext,
  environment: Environment,
  { host = LOOPBACK_HOST, exportDirectory }: EmulatorOptions = {},
): Promise<RunningServer> {
  findExecutable('java');
  const command = findExecutable('firebase');
  await assertPortsFree(environment.ports);

  const dataDirectory = getDataDirectory(environment);
  mkdirSync(exportDirectory ?? dataDirectory, { recursive: true });
  const functionsSource = await watchFunctionsBundle(context, environment);

  return startServerProcess(context, {
    name: 'The Firebase CLI',
    command,
    args: [
      'emulators:start',
      '--non-interactive',
      '--only=auth,firestore,functions',
      `--project=${environment.projectId}`,
      `--config=${writeEmulatorConfig(environment, host, functionsSource)}`,
      ...(exportDirectory ? [`--import=${exportDirectory}`, '--export-on-exit'] : []),
    ],
    cwd: dataDirectory,
    env: {
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      METADATA_SERVER_DETECTION: 'none',
    },
    logPath: path.join(dataDirectory, 'emulators.log'),
    readyPattern: /All emulators ready/,
  });
}
