import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { EpochMs } from '@/domain/documents';

import { createDatabase, type Database } from './database';

export interface ServerContext {
  database: Database;
  auth: Auth;
  /** The start of the invocation. */
  now: EpochMs;
}

export interface UserContext extends ServerContext {
  /** The signed-in caller. */
  userId: string;
}

export function createServerContext(): ServerContext {
  return { database: createDatabase(getFirestore()), auth: getAuth(), now: Date.now() };
}
