import type { EpochMs } from '@/domain/documents';

import type { Backend } from './backend';
import type { Unsubscribe } from './emitter';
import type { FileGateway } from './files/file-gateway';
import type { KeyValueStorage } from './storage/key-value-storage';

/** The I/O that an entry point hands to `createAppServices`. */
export interface Dependencies {
  backend: Backend;
  storage: KeyValueStorage;
  files: FileGateway;
  getNow: () => EpochMs;
  /** Returns a random uuid. */
  createId: () => string;
  getRandomBytes: (byteCount: number) => Uint8Array;
  onNetworkChange: (listener: (isConnected: boolean) => void) => Unsubscribe;
  onForeground: (listener: () => void) => Unsubscribe;
}
