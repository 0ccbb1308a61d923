import { z } from 'zod';

import { groupBy } from '@/domain/collections';
import type { DocumentWrite, OutboxEntry } from '@/domain/writes';

import { parseStoredValue, readByPrefix, type KeyValueStorage } from './key-value-storage';
import { getWriteShardName } from './shards';
import { getOutboxPrefix } from './storage-keys';

const storedEntriesSchema = z.array(
  z.object({
    sequence: z.number(),
    state: z.enum(['pending', 'failed']),
    write: z.looseObject({ sectionId: z.string(), collection: z.string(), id: z.string() }),
  }),
);

interface IndexedEntry {
  entry: OutboxEntry;
  /** The storage key of the save that the entry belongs to. */
  key: string;
}

function getShardIndexKey(sectionId: string, shardName: string): string {
  return `${sectionId}/${shardName}`;
}

/**
 * The user's unsent writes. Each save is one storage value, so it is stored whole or not at all
 * and its cost does not depend on the size of the outbox. Memory changes only after storage has.
 * The caller serializes `append` and `update`.
 */
export class Outbox {
  /** The number of stored saves that could not be parsed. They are never overwritten. */
  unreadableCount = 0;

  private nextSequence = 1;
  private readonly entriesByKey = new Map<string, readonly OutboxEntry[]>();
  private readonly entryBySequence = new Map<number, IndexedEntry>();
  private readonly entriesByShard = new Map<string, Map<number, OutboxEntry>>();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  static async load(storage: KeyValueStorage, userId: string): Promise<Outbox> {
    const outbox = new Outbox(storage, getOutboxPrefix(userId));
    const storedValues = await readByPrefix(storage, outbox.prefix);
    storedValues.sort(([leftName], [rightName]) => Number(leftName) - Number(rightName));

    for (const [name, value] of storedValues) {
      const result = storedEntriesSchema.safeParse(parseStoredValue(value));
      const entries = (result.data ?? []) as unknown as OutboxEntry[];
      if (result.success) outbox.indexSave(outbox.prefix + name, entries);
      else outbox.unreadableCount += 1;
      outbox.nextSequence = (entries.at(-1)?.sequence ?? Number(name)) + 1;
    }
    return outbox;
  }

  /** Returns every entry, in the order that it was saved. */
  listEntries(): OutboxEntry[] {
    return Array.from(this.entryBySequence.values(), ({ entry }) => entry);
  }

  listShardEntries(sectionId: string, shardName: string): OutboxEntry[] {
    return [...(this.entriesByShard.get(getShardIndexKey(sectionId, shardName))?.values() ?? [])];
  }

  findEntry(sequence: number): OutboxEntry | undefined {
    return this.entryBySequence.get(sequence)?.entry;
  }

  async append(writes: readonly DocumentWrite[]): Promise<void> {
    const firstSequence = this.nextSequence;
    this.nextSequence += writes.length;
    const key = `${this.prefix}${firstSequence}`;
    const entries = writes.map((write, index): OutboxEntry => ({
      sequence: firstSequence + index,
      state: 'pending',
      write,
    }));
    await this.storage.setItem(key, JSON.stringify(entries));
    this.indexSave(key, entries);
  }

  /**
   * Gives each of `entries` a new state, or removes it. Saves are updated oldest first: after an
   * interruption, no write remains to be sent again after a later write that was removed.
   */
  async update(
    entries: readonly OutboxEntry[],
    state: OutboxEntry['state'] | 'removed',
  ): Promise<void> {
    const indexedEntries = entries.flatMap(
      ({ sequence }) => this.entryBySequence.get(sequence) ?? [],
    );
    for (const [key, group] of groupBy(indexedEntries, (indexedEntry) => indexedEntry.key)) {
      const sequences = new Set(group.map(({ entry }) => entry.sequence));
      const updatedEntries = (this.entriesByKey.get(key) ?? []).flatMap((entry) => {
        if (!sequences.has(entry.sequence)) return [entry];
        return state === 'removed' ? [] : [{ ...entry, state }];
      });

      if (updatedEntries.length > 0)
        await this.storage.setItem(key, JSON.stringify(updatedEntries));
      else await this.storage.removeItem(key);

      if (state === 'removed') group.forEach(({ entry }) => this.removeFromIndexes(entry));
      this.indexSave(key, updatedEntries);
    }
  }

  private getShardIndex({ write }: OutboxEntry): Map<number, OutboxEntry> {
    const indexKey = getShardIndexKey(write.sectionId, getWriteShardName(write));
    const shardIndex = this.entriesByShard.get(indexKey) ?? new Map<number, OutboxEntry>();
    this.entriesByShard.set(indexKey, shardIndex);
    return shardIndex;
  }

  private indexSave(key: string, entries: readonly OutboxEntry[]): void {
    if (entries.length > 0) this.entriesByKey.set(key, entries);
    else this.entriesByKey.delete(key);
    for (const entry of entries) {
      this.entryBySequence.set(entry.sequence, { entry, key });
      this.getShardIndex(entry).set(entry.sequence, entry);
    }
  }

  private removeFromIndexes(entry: OutboxEntry): void {
    this.entryBySequence.delete(entry.sequence);
    this.getShardIndex(entry).delete(entry.sequence);
  }
}
