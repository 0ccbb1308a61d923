import { randomUUID } from 'node:crypto';

import { initializeApp, type App } from 'firebase-admin/app';

import { LOOPBACK_HOST, type Environment } from './environments';

/**
 * Returns an Admin SDK app for the emulators of `environment`. The SDK reads the addresses from
 * environment variables, so one process can use only one environment.
 */
export function createAdminApp({ projectId, ports }: Environment): App {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return initializeApp({ projectId }, randomUUID());
}
