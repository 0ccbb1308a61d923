import type { Persistence } from 'firebase/auth';

import type { KeyValueStorage } from '@/services/storage/key-value-storage';

/** The equivalent of `getReactNativePersistence`, which the Node build of Firebase Auth lacks. */
export function createAuthPersistence(storage: KeyValueStorage) {
  return class {
    static type = 'LOCAL';
    type = 'LOCAL';
    _isAvailable = async () => true;
    _set = (key: string, value: unknown) => storage.setItem(key, JSON.stringify(value));
    _get = async (key: string) => JSON.parse((await storage.getItem(key)) ?? 'null');
    _remove = (key: string) => storage.removeItem(key);
    _addListener() {}
    _removeListener() {}
  } as Persistence;
}
