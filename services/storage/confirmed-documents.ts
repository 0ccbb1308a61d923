import { groupBy } from '@/domain/collections';
import type { CollectionName, EpochMs, HistoryEntry, LocalDocument } from '@/domain/documents';
import { isIncrementalCollection } from '@/domain/sync-collections';
import type { DocumentWrite } from '@/domain/writes';

import {
  parseStoredValue,
  readByPrefix,
  removeByPrefix,
  type KeyValueStorage,
} from './key-value-storage';
import {
  getCursor,
  INITIAL_PULL_STATE,
  parsePullState,
  resetCollection,
  setCursor,
  type PullState,
  type RevisionDownload,
} from './pull-state';
import {
  applyConfirmedWrites,
  getShardName,
  getWriteShardName,
  mergeDocuments,
  parseShardName,
  replaceDocuments,
  type Shard,
} from './shards';

type PulledDocument = LocalDocument & Partial<Pick<HistoryEntry, 'youthId' | 'syncedAt'>>;

export interface CollectionSnapshot {
  collection: CollectionName;
  documents: readonly PulledDocument[];
  /** A server time that had already passed when the listener started. */
  minCursor: EpochMs;
  /** A commit to the collection was in flight when the snapshot arrived. */
  hasPendingWrites: boolean;
}

export interface RevisionPage {
  revisions: readonly PulledDocument[];
  /** The state of the download once `revisions` are stored. */
  download: RevisionDownload;
}

const PULL_STATE_NAME = 'pullState';
const EMPTY_SHARD: Shard = [];

function isShard(value: unknown): value is Shard {
  return (
    Array.isArray(value) &&
    value.every((document: Partial<LocalDocument> | null) => typeof document?.id === 'string')
  );
}

/**
 * The documents of one section that the server has confirmed. Memory changes only after storage
 * has, and the pull state is written after the documents that it covers. The caller serializes the
 * methods that write.
 */
export class ConfirmedDocuments {
  pullState = INITIAL_PULL_STATE;

  private readonly shards = new Map<string, Shard>();
  private unreadableShardNames: string[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly onShardChanged: (shardName: string) => void,
  ) {}

  /** Removes the pull state first, so that a partly removed section never opens. */
  static async remove(storage: KeyValueStorage, prefix: string): Promise<void> {
    await storage.removeItem(prefix + PULL_STATE_NAME);
    await removeByPrefix(storage, prefix);
  }

  /** Resets each collection that has an unreadable shard, so that it is pulled again. */
  async load(): Promise<void> {
    for (const [name, storedValue] of await readByPrefix(this.storage, this.prefix)) {
      const value = parseStoredValue(storedValue);
      if (name === PULL_STATE_NAME) this.pullState = parsePullState(value);
      else if (isShard(value)) this.shards.set(name, value);
      else this.unreadableShardNames.push(name);
    }
    for (const shardName of this.unreadableShardNames) {
      this.pullState = resetCollection(this.pullState, parseShardName(shardName).collection);
    }
  }

  getShard(shardName: string): Shard {
    return this.shards.get(shardName) ?? EMPTY_SHARD;
  }

  /**
   * A listener hides the server's copy of a document that has a pending write. If that write is
   * refused after a restart, only a cursor that has not moved brings the copy back.
   */
  async storeSnapshot(snapshot: CollectionSnapshot): Promise<void> {
    const { collection, documents, minCursor, hasPendingWrites } = snapshot;
    await this.storeDocuments(collection, documents);
    const previousCursor = getCursor(this.pullState, collection);
    const latestCursor = documents.reduce(
      (latest, { syncedAt = 0 }) => Math.max(latest, syncedAt),
      Math.max(previousCursor, minCursor),
    );
    const cursor = hasPendingWrites ? previousCursor : latestCursor;
    if (cursor !== this.pullState.cursors[collection]) {
      await this.storePullState(setCursor(this.pullState, collection, cursor));
    }
  }

  async storeRevisionPage({ revisions, download }: RevisionPage): Promise<void> {
    await this.storeDocuments('progressRecords', revisions);
    await this.storePullState({ ...this.pullState, revisionDownload: download });
  }

  async storeConfirmedWrites(writes: readonly DocumentWrite[]): Promise<void> {
    await this.storeShards(
      Array.from(groupBy(writes, getWriteShardName), ([name, group]) => [
        name,
        applyConfirmedWrites(this.getShard(name), group),
      ]),
    );
  }

  private storeDocuments(
    collection: CollectionName,
    documents: readonly PulledDocument[],
  ): Promise<void> {
    if (!isIncrementalCollection(collection)) {
      const shard = replaceDocuments(this.getShard(collection), documents);
      return this.storeShards([[collection, shard]]);
    }
    const groups = groupBy(documents, ({ youthId }) => getShardName(collection, youthId));
    return this.storeShards(
      Array.from(groups, ([name, group]) => [name, mergeDocuments(this.getShard(name), group)]),
    );
  }

  private async storePullState(pullState: PullState): Promise<void> {
    await this.storage.setItem(this.prefix + PULL_STATE_NAME, JSON.stringify(pullState));
    this.pullState = pullState;
  }

  /** Stores the reset pull state first, because an unreadable shard is the only sign of the loss. */
  private async removeUnreadableShards(): Promise<void> {
    if (this.unreadableShardNames.length === 0) return;
    await this.storePullState(this.pullState);
    await this.storage.multiRemove(this.unreadableShardNames.map((name) => this.prefix + name));
    this.unreadableShardNames = [];
  }

  private async storeShards(shards: readonly [name: string, shard: Shard][]): Promise<void> {
    await this.removeUnreadableShards();
    const changedShards = shards.filter(([name, shard]) => shard !== this.getShard(name));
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
