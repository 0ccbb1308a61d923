import type { KeyValueStorage } from '@/services/storage/key-value-storage';

/** One device's AsyncStorage. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  /** Writes one key at a time, as iOS does. */
  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) await this.removeItem(key);
  }

  findKeysContaining(text: string) {
    return [...this.values].filter(([, value]) => value.includes(text)).map(([key]) => key);
  }
}
