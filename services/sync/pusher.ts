import type { OutboxEntry } from '@/domain/writes';
import type { RemoteDatabase } from '@/services/backend';
import type { LocalStore } from '@/services/storage/local-store';

const MAX_BATCH_SIZE = 100;

interface PusherOptions {
  store: LocalStore;
  database: RemoteDatabase;
  /** Called after each reply from the server has been stored. */
  onProgress: () => void;
}

/** Sends the pending outbox entries in order, with one batch in flight per section. */
export class Pusher {
  private readonly activeSectionIds = new Set<string>();
  /** Sections whose last push ended in an error. They wait for `resume`. */
  private readonly pausedSectionIds = new Set<string>();

  constructor(private readonly options: PusherOptions) {}

  hasPendingEntries(): boolean {
    return this.listPendingEntries().length > 0;
  }

  /** Starts to push every section, including the paused ones. */
  resume(): void {
    this.pausedSectionIds.clear();
    const sectionIds = new Set(this.listPendingEntries().map(({ write }) => write.sectionId));
    for (const sectionId of sectionIds) void this.pushSection(sectionId);
  }

  async pushSection(sectionId: string): Promise<void> {
    if (this.activeSectionIds.has(sectionId) || this.pausedSectionIds.has(sectionId)) return;
    this.activeSectionIds.add(sectionId);
    try {
      let batch = this.getNextBatch(sectionId);
      while (batch.length > 0) {
        await this.pushBatch(sectionId, batch);
        batch = this.getNextBatch(sectionId);
      }
    } catch {
      // The entries stay pending, and the sync engine's back-off timer calls `resume`.
      this.pausedSectionIds.add(sectionId);
    } finally {
      this.activeSectionIds.delete(sectionId);
    }
  }

  private listPendingEntries(): OutboxEntry[] {
    return this.options.store.listOutboxEntries().filter(({ state }) => state === 'pending');
  }

  private getNextBatch(sectionId: string): OutboxEntry[] {
    return this.listPendingEntries()
      .filter(({ write }) => write.sectionId === sectionId)
      .slice(0, MAX_BATCH_SIZE);
  }

  /** The server refuses a batch as a whole, so a refused batch is sent again one entry at a time. */
  private async pushBatch(sectionId: string, batch: readonly OutboxEntry[]): Promise<void> {
    const { store, database, onProgress } = this.options;
    const result = await database.commit(batch.map(({ write }) => write));
    if (result === 'accepted') {
      await store.confirmEntries(sectionId, batch);
    } else if (batch.length === 1) {
      await store.failEntries(batch);
    } else {
      for (const entry of batch) {
        if (store.isPending(entry)) await this.pushBatch(sectionId, [entry]);
      }
    }
    onProgress();
  }
}
