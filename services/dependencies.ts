import type { EpochMs } from '@/domain/documents';
import type { PushReceiver } from '@/domain/reminders/push-gateway';

import type { Backend, RemoteDatabase } from './backend';
import type { Unsubscribe } from './emitter';
import type { FileGateway } from './files/file-gateway';
import type { Notifier } from './notifications/notifier';
import type { KeyValueStorage } from './storage/key-value-storage';

/** The I/O that an entry point hands to `createAppServices`. */
export interface Dependencies {
  backend: Backend;
  storage: KeyValueStorage;
  files: FileGateway;
  notifier: Notifier;
  /** Called once for each session, with that session's database. */
  createPushReceiver: (database: RemoteDatabase) => PushReceiver;
  getNow: () => EpochMs;
  /** Returns the IANA name of the device's time zone. */
  getTimeZone: () => string;
  /** Returns a random uuid. */
  createId: () => string;
  getRandomBytes: (byteCount: number) => Uint8Array;
  onNetworkChange: (listener: (isConnected: boolean) => void) => Unsubscribe;
  onForeground: (listener: () => void) => Unsubscribe;
}
