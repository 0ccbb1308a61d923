import { accessSync, constants } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';

import { LOOPBACK_HOST } from './environments';
import { ScriptError } from './script';

const INSTALL_HINTS = {
  java: 'Install Java 17 or later.',
  firebase: 'Install the Firebase CLI: npm install -g firebase-tools@14.27.0',
  chromium: 'Install Chromium.',
};

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Returns the absolute path of `name` on PATH, or throws an error that says how to install it. */
export function findExecutable(name: keyof typeof INSTALL_HINTS): string {
  const executablePath = String(process.env.PATH)
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find(isExecutable);
  if (!executablePath) throw new ScriptError(`"${name}" is not on PATH. ${INSTALL_HINTS[name]}`);
  return executablePath;
}

export function isPortListening(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, LOOPBACK_HOST);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function assertPortsFree(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortListening(port)) {
      throw new ScriptError(`Port ${port} (${name}) is in use. Stop the process that holds it.`);
    }
  }
}
