import { Mutex } from 'async-mutex';

import { groupBy } from '@/domain/collections';
import type { Command } from '@/domain/commands/command';
import { toIsoDate } from '@/domain/dates';
import type {
  CollectionName,
  EpochMs,
  LocalDocument,
  Membership,
  Section,
} from '@/domain/documents';
import { AppError } from '@/domain/errors';
import type { SectionView } from '@/domain/section-view';
import { isHistoryWrite, type DocumentWrite, type OutboxEntry } from '@/domain/writes';
import { Emitter } from '@/services/emitter';

import { removeByPrefix, type KeyValueStorage } from './key-value-storage';
import { isSameEnrollment, MembershipList } from './membership-list';
import { Outbox } from './outbox';
import { SectionStore } from './section-store';
import { getWriteShardName } from './shards';
import { getSectionPrefix, getUserDataKey } from './storage-keys';

export interface LocalStoreOptions {
  storage: KeyValueStorage;
  userId: string;
  getNow: () => EpochMs;
  createId: () => string;
}

export interface SectionState {
  /** Null until the first download is complete. */
  view: SectionView | null;
  /** From 0 to 1. */
  downloadProgress: number;
}

export type StoreEvent =
  | { type: 'memberships_changed' }
  | { type: 'section_changed' | 'section_purged'; sectionId: string };

/** The source of truth for one user on this device. One lock serializes all of its writes. */
export class LocalStore {
  readonly events = new Emitter<StoreEvent>();

  private readonly mutex = new Mutex();
  private readonly sectionStores = new Map<string, Promise<SectionStore>>();
  private isClosed = false;

  private constructor(
    private readonly options: LocalStoreOptions,
    private readonly outbox: Outbox,
    private readonly memberships: MembershipList,
  ) {}

  /** Reads the outbox and the memberships. A section is read when it is first used. */
  static async open(options: LocalStoreOptions): Promise<LocalStore> {
    const [outbox, memberships] = await Promise.all([
      Outbox.load(options.storage, options.userId),
      MembershipList.load(options.storage, options.userId),
    ]);
    return new LocalStore(options, outbox, memberships);
  }

  /** Waits for the writes in progress. Later writes reject. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  /** Returns the active memberships, or null until the first server snapshot. */
  getMemberships(): readonly Membership[] | null {
    return this.memberships.getAll();
  }

  listOutboxEntries(): OutboxEntry[] {
    return this.outbox.listEntries();
  }

  isPending({ sequence }: OutboxEntry): boolean {
    return this.outbox.findEntry(sequence)?.state === 'pending';
  }

  getUnreadableSaveCount(): number {
    return this.outbox.unreadableCount;
  }

  async readSection(sectionId: string): Promise<SectionState> {
    const sectionStore = await this.loadSection(sectionId);
    return {
      view: sectionStore.getView(this.getMembership(sectionId)),
      downloadProgress: sectionStore.confirmed.getDownloadProgress(),
    };
  }

  /** Returns the section's own document without resolving its history. */
  async readSectionDocument(sectionId: string): Promise<Section | null> {
    return (await this.loadSection(sectionId)).getDocuments('sections')[0] ?? null;
  }

  async readCursor(sectionId: string, collection: CollectionName): Promise<EpochMs> {
    return (await this.loadSection(sectionId)).confirmed.getCursor(collection);
  }

  /** Runs `command` on the current view. Resolves with its writes once they are in storage. */
  save(sectionId: string, command: Command): Promise<DocumentWrite[]> {
    return this.runExclusive(async () => {
      const { view } = await this.readSection(sectionId);
      if (!view) throw new AppError('unreachable');
      const now = this.options.getNow();
      const writes = command({ view, now, today: toIsoDate(now), createId: this.options.createId });
      if (writes.length === 0) return writes;

      await this.outbox.append(writes).catch((cause: unknown) => {
        throw new AppError('storage_failed', { cause });
      });
      await this.publishWrites(writes);
      return writes;
    });
  }

  /** Stores the confirmed copies, and only then removes `entries` from the outbox. */
  confirmEntries(sectionId: string, entries: readonly OutboxEntry[]): Promise<void> {
    return this.runExclusive(async () => {
      const writes = entries.filter((entry) => this.isPending(entry)).map(({ write }) => write);
      if (this.memberships.find(sectionId)) {
        await (await this.loadSection(sectionId)).confirmed.storeConfirmedWrites(writes);
      }
      await this.updateOutbox(entries, 'removed');
    });
  }

  failEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.runExclusive(() => this.updateOutbox(entries, 'failed'));
  }

  retryEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.runExclusive(() => this.updateOutbox(entries, 'pending'));
  }

  /** Removes those of `entries` that are failed. A pending entry may already be on the server. */
  discardEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.runExclusive(() => {
      const failedEntries = entries.filter((entry) => !this.isPending(entry));
      return this.updateOutbox(failedEntries, 'removed');
    });
  }

  /** Ignores a snapshot that was requested under an earlier membership. */
  storeSnapshot(
    membership: Membership,
    collection: CollectionName,
    documents: readonly LocalDocument[],
  ): Promise<void> {
    return this.runExclusive(async () => {
      const { sectionId } = membership;
      if (!isSameEnrollment(membership, this.memberships.find(sectionId))) return;
      await (await this.loadSection(sectionId)).confirmed.storeSnapshot(collection, documents);
      this.events.emit({ type: 'section_changed', sectionId });
    });
  }

  /** Purges each section that the user has left. The list is stored last, so an interrupted purge repeats. */
  storeMemberships(serverMemberships: readonly Membership[]): Promise<void> {
    return this.runExclusive(async () => {
      const memberships = serverMemberships.filter(({ status }) => status === 'active');
      const endedSectionIds = this.listEndedSectionIds(memberships);
      for (const sectionId of endedSectionIds) await this.purgeSection(sectionId);
      const hasChanged = await this.memberships.replace(memberships);

      for (const sectionId of endedSectionIds) {
        this.sectionStores.delete(sectionId);
        this.events.emit({ type: 'section_purged', sectionId });
      }
      if (hasChanged) this.events.emit({ type: 'memberships_changed' });
    });
  }

  readValue(name: string): Promise<string | null> {
    const { storage, userId } = this.options;
    return storage.getItem(getUserDataKey(userId, name));
  }

  /** Stores a small per-user value that is purged with the user's data. */
  writeValue(name: string, value: string): Promise<void> {
    const { storage, userId } = this.options;
    return this.runExclusive(() => storage.setItem(getUserDataKey(userId, name), value));
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) throw new AppError('signed_out');
      return operation();
    });
  }

  private getMembership(sectionId: string): Membership {
    const membership = this.memberships.find(sectionId);
    if (!membership) throw new AppError('not_member');
    return membership;
  }

  private loadSection(sectionId: string): Promise<SectionStore> {
    let sectionStore = this.sectionStores.get(sectionId);
    if (!sectionStore) {
      sectionStore = SectionStore.load(
        this.options.storage,
        this.outbox,
        this.getMembership(sectionId),
      );
      this.sectionStores.set(sectionId, sectionStore);
      sectionStore.catch(() => this.sectionStores.delete(sectionId));
    }
    return sectionStore;
  }

  private async publishWrites(writes: readonly DocumentWrite[]): Promise<void> {
    for (const [sectionId, sectionWrites] of groupBy(writes, (write) => write.sectionId)) {
      const sectionStore = await this.sectionStores.get(sectionId);
      for (const write of sectionWrites) sectionStore?.invalidateShard(getWriteShardName(write));
      this.events.emit({ type: 'section_changed', sectionId });
    }
  }

  private async updateOutbox(
    entries: readonly OutboxEntry[],
    state: OutboxEntry['state'] | 'removed',
  ): Promise<void> {
    try {
      await this.outbox.update(entries, state);
    } finally {
      await this.publishWrites(entries.map(({ write }) => write));
    }
  }

  /** Includes sections known only from the outbox, which outlives a sign-in that Firebase ended. */
  private listEndedSectionIds(memberships: readonly Membership[]): Set<string> {
    const findMembership = (sectionId: string) =>
      memberships.find((membership) => membership.sectionId === sectionId);
    const endedMemberships = (this.memberships.getAll() ?? []).filter(
      (membership) => !isSameEnrollment(membership, findMembership(membership.sectionId)),
    );
    const orphanedEntries = this.outbox
      .listEntries()
      .filter(({ state, write }) => state === 'pending' || !isHistoryWrite(write))
      .filter(({ write }) => !findMembership(write.sectionId));
    return new Set([
      ...endedMemberships.map(({ sectionId }) => sectionId),
      ...orphanedEntries.map(({ write }) => write.sectionId),
    ]);
  }

  /** Keeps the user's unsent history entries as failed. They hold ids, and no youth names. */
  private async purgeSection(sectionId: string): Promise<void> {
    const { storage, userId } = this.options;
    const entries = this.outbox.listEntries().filter(({ write }) => write.sectionId === sectionId);
    await this.updateOutbox(
      entries.filter(({ write }) => isHistoryWrite(write)),
      'failed',
    );
    await this.updateOutbox(
      entries.filter(({ write }) => !isHistoryWrite(write)),
      'removed',
    );
    await removeByPrefix(storage, getSectionPrefix(userId, sectionId));
  }
}
