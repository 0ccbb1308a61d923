import { z } from 'zod';

import { groupBy } from '@/domain/collections';
import type { CollectionName, EpochMs, HistoryEntry, LocalDocument } from '@/domain/documents';
import { isIncrementalCollection, SYNCED_COLLECTIONS } from '@/domain/sync-collections';
import type { DocumentWrite } from '@/domain/writes';

import { parseStoredValue, readByPrefix, type KeyValueStorage } from './key-value-storage';
import {
  applyConfirmedWrites,
  getShardName,
  getWriteShardName,
  mergeDocuments,
  parseShardName,
  replaceDocuments,
  type Shard,
} from './shards';

/** The latest `syncedAt` stored per collection. A collection has none until its first snapshot. */
type Cursors = Partial<Record<CollectionName, EpochMs>>;
type PulledDocument = LocalDocument & Partial<Pick<HistoryEntry, 'youthId' | 'syncedAt'>>;

const CURSORS_NAME = 'cursors';
const cursorsSchema = z.record(z.string(), z.number());
const EMPTY_SHARD: Shard = [];

function createResetCursors(): Cursors {
  return Object.fromEntries(SYNCED_COLLECTIONS.map((collection) => [collection, 0]));
}

function isShard(value: unknown): value is Shard {
  return (
    Array.isArray(value) &&
    value.every((document: Partial<LocalDocument> | null) => typeof document?.id === 'string')
  );
}

/**
 * The documents of one section that the server has confirmed. Memory changes only after storage
 * has. The caller serializes the methods that write.
 */
export class ConfirmedDocuments {
  private cursors: Cursors = {};
  private readonly shards = new Map<string, Shard>();
  private unreadableShardNames: string[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly onShardChanged: (shardName: string) => void,
  ) {}

  /** Resets the cursor of each collection that has an unreadable shard, so it is pulled again. */
  async load(): Promise<void> {
    for (const [name, storedValue] of await readByPrefix(this.storage, this.prefix)) {
      const value = parseStoredValue(storedValue);
      if (name === CURSORS_NAME)
        this.cursors = cursorsSchema.safeParse(value).data ?? createResetCursors();
      else if (isShard(value)) this.shards.set(name, value);
      else this.unreadableShardNames.push(name);
    }
    for (const shardName of this.unreadableShardNames) {
      const { collection } = parseShardName(shardName);
      if (collection in this.cursors) this.cursors[collection] = 0;
    }
  }

  getShard(shardName: string): Shard {
    return this.shards.get(shardName) ?? EMPTY_SHARD;
  }

  getCursor(collection: CollectionName): EpochMs {
    return this.cursors[collection] ?? 0;
  }

  /** Returns the fraction of collections that have had a server snapshot. */
  getDownloadProgress(): number {
    const downloaded = SYNCED_COLLECTIONS.filter((collection) => collection in this.cursors);
    return downloaded.length / SYNCED_COLLECTIONS.length;
  }

  /** Writes the cursor last, so that an interrupted call is pulled again. */
  async storeSnapshot(
    collection: CollectionName,
    documents: readonly PulledDocument[],
  ): Promise<void> {
    const shards = new Map<string, Shard>();
    if (isIncrementalCollection(collection)) {
      groupBy(documents, ({ youthId }) => getShardName(collection, youthId)).forEach(
        (group, name) => shards.set(name, mergeDocuments(this.getShard(name), group)),
      );
    } else {
      shards.set(collection, replaceDocuments(this.getShard(collection), documents));
    }
    await this.storeShards(shards);

    const cursor = documents.reduce(
      (latest, { syncedAt = 0 }) => Math.max(latest, syncedAt),
      this.getCursor(collection),
    );
    if (cursor !== this.cursors[collection]) {
      await this.storeCursors({ ...this.cursors, [collection]: cursor });
    }
  }

  async storeConfirmedWrites(writes: readonly DocumentWrite[]): Promise<void> {
    const shards = new Map<string, Shard>();
    groupBy(writes, getWriteShardName).forEach((group, name) =>
      shards.set(name, applyConfirmedWrites(this.getShard(name), group)),
    );
    await this.storeShards(shards);
  }

  private async storeCursors(cursors: Cursors): Promise<void> {
    await this.storage.setItem(this.prefix + CURSORS_NAME, JSON.stringify(cursors));
    this.cursors = cursors;
  }

  /** Stores the reset cursors first, because an unreadable shard is the only sign of the loss. */
  private async removeUnreadableShards(): Promise<void> {
    if (this.unreadableShardNames.length === 0) return;
    await this.storeCursors(this.cursors);
    await this.storage.multiRemove(this.unreadableShardNames.map((name) => this.prefix + name));
    this.unreadableShardNames = [];
  }

  private async storeShards(shards: ReadonlyMap<string, Shard>): Promise<void> {
    await this.removeUnreadableShards();
    const changedShards = [...shards].filter(([name, shard]) => shard !== this.getShard(name));
    if (changedShards.length === 0) return;

    await this.storage.multiSet(
      changedShards.map(([name, shard]) => [this.prefix + name, JSON.stringify(shard)]),
    );
    for (const [name, shard] of changedShards) {
      this.shards.set(name, shard);
      this.onShardChanged(name);
    }
  }
}
