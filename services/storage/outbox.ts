import { z } from 'zod';

import { groupBy } from '@/domain/collections';
import { AppError } from '@/domain/errors';
import { SYNCED_COLLECTIONS } from '@/domain/sync-collections';
import { isHistoryWrite, type DocumentWrite, type OutboxEntry } from '@/domain/writes';

import { parseStoredValue, readByPrefix, type KeyValueStorage } from './key-value-storage';
import { getWriteShardName } from './shards';
import { getOutboxPrefix } from './storage-keys';

/** Android can write a row of more than 2 MB but cannot read it, and the app would not open. */
const MAX_SAVE_BYTE_COUNT = 1_900_000;

const writeTargetSchema = z.object({
  sectionId: z.string(),
  collection: z.enum(SYNCED_COLLECTIONS),
  id: z.string(),
});
const storedEntriesSchema = z.array(
  z.object({
    sequence: z.number(),
    state: z.enum(['pending', 'failed']),
    write: z.discriminatedUnion('operation', [
      writeTargetSchema.extend({ operation: z.literal('delete') }),
      writeTargetSchema.extend({ operation: z.enum(['set', 'merge']), fields: z.looseObject({}) }),
    ]),
  }),
);

/** Returns the new value of `entry`, or null to remove it. */
export type EntryUpdate = (entry: OutboxEntry) => OutboxEntry | null;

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
  private entryList: readonly OutboxEntry[] | null = null;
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

  /** Returns every entry, in the order that it was saved. An unchanged list keeps its identity. */
  listEntries(): readonly OutboxEntry[] {
    this.entryList ??= Array.from(this.entryBySequence.values(), ({ entry }) => entry);
    return this.entryList;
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
    const value = JSON.stringify(entries);
    if (new TextEncoder().encode(value).length > MAX_SAVE_BYTE_COUNT) {
      throw new AppError('save_too_large');
    }
    await this.storage.setItem(key, value).catch((cause: unknown) => {
      throw new AppError('storage_failed', { cause });
    });
    this.indexSave(key, entries);
  }

  /**
   * Applies `updateEntry` to those of `entries` that are still in the outbox. Saves are updated
   * oldest first: after an interruption, no edit remains to be sent again after a later edit that
   * was removed. History entries commute, so their saves are removed in one storage call.
   */
  async update(entries: readonly OutboxEntry[], updateEntry: EntryUpdate): Promise<void> {
    const indexedEntries = entries
      .flatMap(({ sequence }) => this.entryBySequence.get(sequence) ?? [])
      .sort((left, right) => left.entry.sequence - right.entry.sequence);
    const emptyHistoryKeys: string[] = [];

    for (const [key, group] of groupBy(indexedEntries, (indexedEntry) => indexedEntry.key)) {
      const selectedEntries = new Set(group.map(({ entry }) => entry));
      const savedEntries = this.entriesByKey.get(key) ?? [];
      const updatedEntries = savedEntries.flatMap((entry) =>
        selectedEntries.has(entry) ? (updateEntry(entry) ?? []) : entry,
      );
      if (updatedEntries.length === 0 && savedEntries.every(({ write }) => isHistoryWrite(write))) {
        emptyHistoryKeys.push(key);
      } else {
        await this.storeSave(key, updatedEntries);
      }
    }

    if (emptyHistoryKeys.length > 0) await this.storage.multiRemove(emptyHistoryKeys);
    for (const key of emptyHistoryKeys) this.indexSave(key, []);
  }

  private async storeSave(key: string, entries: readonly OutboxEntry[]): Promise<void> {
    if (entries.length > 0) await this.storage.setItem(key, JSON.stringify(entries));
    else await this.storage.removeItem(key);
    this.indexSave(key, entries);
  }

  private getShardIndex({ write }: OutboxEntry): Map<number, OutboxEntry> {
    const indexKey = getShardIndexKey(write.sectionId, getWriteShardName(write));
    const shardIndex = this.entriesByShard.get(indexKey) ?? new Map<number, OutboxEntry>();
    this.entriesByShard.set(indexKey, shardIndex);
    return shardIndex;
  }

  /** An entry that stays keeps its position, so the indexes remain in order of sequence. */
  private indexSave(key: string, entries: readonly OutboxEntry[]): void {
    const sequences = new Set(entries.map(({ sequence }) => sequence));
    for (const entry of this.entriesByKey.get(key) ?? []) {
      if (!sequences.has(entry.sequence)) this.removeFromIndexes(entry);
    }
    this.entryList = null;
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
