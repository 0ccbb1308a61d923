import type { Mutex } from 'async-mutex';

import type { CollectionName } from '@/domain/documents';
import type { OutboxEntry } from '@/domain/writes';
import type { CommitResult, RemoteDatabase } from '@/services/backend';
import type { LocalStore } from '@/services/storage/local-store';

interface PusherOptions {
  store: LocalStore;
  database: RemoteDatabase;
  serverEventQueue: Mutex;
  /** Called after each reply from the server has been stored. */
  onProgress: () => void;
  /** Called when the result of `hasBacklog` may have changed. */
  onBacklogChanged: () => void;
}

function isPending({ state }: OutboxEntry): boolean {
  return state === 'pending';
}

/** Sends the pending outbox entries in order, with one batch in flight per section. */
export class Pusher {
  private readonly activeSectionIds = new Set<string>();
  private readonly batchesInFlight = new Set<readonly OutboxEntry[]>();
  private readonly backlogBySectionId = new Map<string, Set<CollectionName>>();

  constructor(private readonly options: PusherOptions) {}

  hasPendingEntries(): boolean {
    return this.options.store.listOutboxEntries().some(isPending);
  }

  /** Includes a write whose entry a purge has since failed or removed. */
  hasWritesInFlight(sectionId: string, collection: CollectionName): boolean {
    return [...this.batchesInFlight]
      .flat()
      .some(({ write }) => write.sectionId === sectionId && write.collection === collection);
  }

  /** Returns whether the push in progress has sent a full batch that writes to `collection`. */
  hasBacklog(sectionId: string, collection: CollectionName): boolean {
    return this.backlogBySectionId.get(sectionId)?.has(collection) ?? false;
  }

  /** Starts to push each section that has pending entries and no batch in flight. */
  start(): void {
    for (const entry of this.options.store.listOutboxEntries()) {
      const { sectionId } = entry.write;
      if (isPending(entry) && !this.activeSectionIds.has(sectionId)) {
        void this.pushSection(sectionId);
      }
    }
  }

  private async pushSection(sectionId: string): Promise<void> {
    this.activeSectionIds.add(sectionId);
    try {
      let batch = this.getNextBatch(sectionId);
      while (batch.length > 0) {
        if (batch.length === this.options.database.maxBatchSize) this.addBacklog(sectionId, batch);
        await this.pushBatch(sectionId, batch);
        batch = this.getNextBatch(sectionId);
      }
    } catch {
      // The entries stay pending, and the sync engine's retry timer calls `start`.
    } finally {
      this.activeSectionIds.delete(sectionId);
      if (this.backlogBySectionId.delete(sectionId)) this.options.onBacklogChanged();
    }
  }

  private addBacklog(sectionId: string, batch: readonly OutboxEntry[]): void {
    const collections = this.backlogBySectionId.get(sectionId) ?? new Set();
    for (const { write } of batch) collections.add(write.collection);
    this.backlogBySectionId.set(sectionId, collections);
    this.options.onBacklogChanged();
  }

  private getNextBatch(sectionId: string): OutboxEntry[] {
    return this.options.store
      .listOutboxEntries()
      .filter((entry) => isPending(entry) && entry.write.sectionId === sectionId)
      .slice(0, this.options.database.maxBatchSize);
  }

  /** `batch` counts as in flight until the snapshots that arrived before its reply are stored. */
  private commitBatch(batch: readonly OutboxEntry[]): Promise<CommitResult> {
    const { database, serverEventQueue } = this.options;
    this.batchesInFlight.add(batch);
    return database
      .commit(batch.map(({ write }) => write))
      .finally(() => void serverEventQueue.runExclusive(() => this.batchesInFlight.delete(batch)));
  }

  /** The server refuses a batch as a whole, so a refused batch is sent again one entry at a time. */
  private async pushBatch(sectionId: string, batch: readonly OutboxEntry[]): Promise<void> {
    const { store, serverEventQueue, onProgress } = this.options;
    const result = await this.commitBatch(batch);
    const [firstEntry] = batch;
    if (result === 'accepted') {
      await serverEventQueue.runExclusive(() => store.syncStore.confirmEntries(sectionId, batch));
    } else if (firstEntry && batch.length === 1) {
      await serverEventQueue.runExclusive(() => store.syncStore.failEntry(firstEntry));
    } else {
      for (const entry of batch) {
        const pendingEntry = store.syncStore.findPendingEntry(entry);
        if (pendingEntry) await this.pushBatch(sectionId, [pendingEntry]);
      }
    }
    onProgress();
  }
}
