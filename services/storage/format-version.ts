import type { KeyValueStorage } from './key-value-storage';
import { FORMAT_VERSION_KEY } from './storage-keys';

export const FORMAT_VERSION = 1;

export async function isStoredFormatNewer(storage: KeyValueStorage): Promise<boolean> {
  return Number(await storage.getItem(FORMAT_VERSION_KEY)) > FORMAT_VERSION;
}

export function writeFormatVersion(storage: KeyValueStorage): Promise<void> {
  return storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
}
