import type { Command } from '@/domain/commands/command';
import { toIsoDate } from '@/domain/dates';
import type { EpochMs, Membership, Section } from '@/domain/documents';
import { AppError } from '@/domain/errors';
import type { SectionView } from '@/domain/section-view';
import type { DocumentWrite, OutboxEntry } from '@/domain/writes';
import { Emitter } from '@/services/emitter';

import type { KeyValueStorage } from './key-value-storage';
import { getUserDataKey } from './storage-keys';
import { SyncStore } from './sync-store';
import { UserData, type StoreEvent } from './user-data';

interface LocalStoreOptions {
  storage: KeyValueStorage;
  userId: string;
  getNow: () => EpochMs;
  createId: () => string;
}

interface SectionState {
  /** Null until the first download is complete. */
  view: SectionView | null;
  /** From 0 to 1. */
  downloadProgress: number;
}

/** The source of truth for one user on this device. */
export class LocalStore {
  readonly events: Emitter<StoreEvent>;
  /** Emits after a save or a retry has added pending entries. */
  readonly entriesQueued = new Emitter<void>();
  /** The writes that come from the server. Only the sync engine uses it. */
  readonly syncStore: SyncStore;

  private constructor(
    private readonly options: LocalStoreOptions,
    private readonly data: UserData,
  ) {
    this.events = data.events;
    this.syncStore = new SyncStore(data);
  }

  static async open(options: LocalStoreOptions): Promise<LocalStore> {
    return new LocalStore(options, await UserData.load(options.storage, options.userId));
  }

  /** Waits for the writes in progress. Later writes reject. */
  close(): Promise<void> {
    return this.data.close();
  }

  /** Returns the active memberships, or null until the first server snapshot. */
  getMemberships(): readonly Membership[] | null {
    return this.data.memberships.getAll();
  }

  listOutboxEntries(): readonly OutboxEntry[] {
    return this.data.outbox.listEntries();
  }

  getUnreadableSaveCount(): number {
    return this.data.outbox.unreadableCount;
  }

  async readSection(sectionId: string): Promise<SectionState> {
    const sectionStore = await this.data.loadSection(sectionId);
    return {
      view: sectionStore.getView(this.data.getMembership(sectionId)),
      downloadProgress: sectionStore.getDownloadProgress(),
    };
  }

  /** Returns the section's own document without resolving its history. */
  async readSectionDocument(sectionId: string): Promise<Section | null> {
    return (await this.data.loadSection(sectionId)).getDocuments('sections')[0] ?? null;
  }

  /** Runs `command` on the current view. Resolves with its writes once they are in storage. */
  save(sectionId: string, command: Command): Promise<DocumentWrite[]> {
    return this.data.runExclusive(async () => {
      const { view } = await this.readSection(sectionId);
      if (!view) throw new AppError('unreachable');
      const now = this.options.getNow();
      const writes = command({ view, now, today: toIsoDate(now), createId: this.options.createId });
      if (writes.length === 0) return writes;

      await this.data.appendToOutbox(writes);
      this.entriesQueued.emit();
      return writes;
    });
  }

  retryEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.data.runExclusive(() =>
      this.data
        .updateOutbox(entries, (entry) => ({ ...entry, state: 'pending' }))
        .finally(() => this.entriesQueued.emit()),
    );
  }

  /** Removes those of `entries` that are failed. A pending entry may already be on the server. */
  discardEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.data.runExclusive(() =>
      this.data.updateOutbox(entries, (entry) => (entry.state === 'failed' ? null : entry)),
    );
  }

  readValue(name: string): Promise<string | null> {
    return this.data.storage.getItem(this.getValueKey(name));
  }

  /** Stores a small per-user value that is purged with the user's data. */
  writeValue(name: string, value: string): Promise<void> {
    return this.data.runExclusive(() => this.data.storage.setItem(this.getValueKey(name), value));
  }

  removeValue(name: string): Promise<void> {
    return this.data.runExclusive(() => this.data.storage.removeItem(this.getValueKey(name)));
  }

  private getValueKey(name: string): string {
    return getUserDataKey(this.data.userId, name);
  }
}
