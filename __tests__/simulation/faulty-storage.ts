import { MemoryStorage } from '@/__tests__/support/memory-storage';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

import { sleep } from './virtual-clock';

/** The storage of one device, with the faults that are scheduled for it. */
export class Disk extends MemoryStorage {
  /** The number of values that can still be written. A removal needs no space. */
  remainingWriteCount = Infinity;
  /** The number of writes and removals after which the process is killed. */
  writeCountUntilKill = Infinity;
  getLatencyMs = () => 0;
}

const NEVER = new Promise<never>(() => {});

/** One process's access to `disk`. Calls run in order, and `multiSet` writes one key at a time. */
export class ProcessStorage implements KeyValueStorage {
  /** Once this is set, no call settles or reaches the disk. */
  isKilled = false;

  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly disk: Disk,
    private readonly killProcess: () => void,
  ) {}

  getItem(key: string) {
    return this.enqueue(() => this.disk.getItem(key));
  }

  getAllKeys() {
    return this.enqueue(() => this.disk.getAllKeys());
  }

  multiGet(keys: readonly string[]) {
    return this.enqueue(() => this.disk.multiGet(keys));
  }

  setItem(key: string, value: string) {
    return this.enqueue(() => this.writeValues([[key, value]]));
  }

  multiSet(entries: [string, string][]) {
    return this.enqueue(() => this.writeValues(entries));
  }

  removeItem(key: string) {
    return this.enqueue(() => this.writeValues([[key, null]]));
  }

  /** Removes in reverse, because AsyncStorage promises no order. */
  multiRemove(keys: readonly string[]) {
    return this.enqueue(() => this.writeValues(keys.map((key) => [key, null]).reverse()));
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(async () => {
      const latencyMs = this.disk.getLatencyMs();
      if (latencyMs > 0) await sleep(latencyMs);
      return this.isKilled ? NEVER : operation();
    });
    this.queue = result.catch(() => {});
    return result;
  }

  /** A null value removes its key. */
  private async writeValues(entries: [string, string | null][]): Promise<void> {
    const { disk } = this;
    for (const [key, value] of entries) {
      if (disk.writeCountUntilKill-- === 0) {
        disk.writeCountUntilKill = Infinity;
        this.killProcess();
        return NEVER;
      }
      if (value === null) disk.values.delete(key);
      else if (disk.remainingWriteCount-- > 0) disk.values.set(key, value);
      else throw new Error('database or disk is full');
    }
  }
}

/**
 * A deliberately broken write order: each write of shards reaches the disk only after the next
 * write, which is the cursor or the outbox removal that depends on it.
 */
export class ReorderingStorage extends ProcessStorage {
  private delayedEntries: [string, string][] = [];

  override async multiSet(entries: [string, string][]) {
    this.delayedEntries.push(...entries);
  }

  override async setItem(key: string, value: string) {
    await super.setItem(key, value);
    await super.multiSet(this.delayedEntries.splice(0));
  }

  override async multiRemove(keys: readonly string[]) {
    await super.multiRemove(keys);
    await super.multiSet(this.delayedEntries.splice(0));
  }
}
