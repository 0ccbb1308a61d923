/** The part of AsyncStorage that the app uses. `multiSet` and `multiRemove` are not atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns the entries under `prefix`, with `prefix` removed from each key. */
export async function readByPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<[name: string, value: string | null][]> {
  const keys = await listKeys(storage, prefix);
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  return entries.map(([key, value]) => [key.slice(prefix.length), value]);
}

export async function removeByPrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await listKeys(storage, prefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Returns undefined if `value` is absent or is not valid JSON. */
export function parseStoredValue(value: string | null): unknown {
  try {
    return value === null ? undefined : JSON.parse(value);
  } catch {
    return undefined;
  }
}
