import { Mutex } from 'async-mutex';

import { groupBy } from '@/domain/collections';
import type { Membership } from '@/domain/documents';
import { AppError } from '@/domain/errors';
import type { DocumentWrite, OutboxEntry } from '@/domain/writes';
import { Emitter } from '@/services/emitter';

import type { KeyValueStorage } from './key-value-storage';
import { MembershipList } from './membership-list';
import { Outbox, type EntryUpdate } from './outbox';
import { SectionStore } from './section-store';
import { getWriteShardName } from './shards';

export type StoreEvent =
  | { type: 'memberships_changed' }
  | { type: 'section_changed' | 'section_purged'; sectionId: string };

/** The state that `LocalStore` and `SyncStore` share. One lock serializes all of their writes. */
export class UserData {
  readonly events = new Emitter<StoreEvent>();

  private readonly mutex = new Mutex();
  private readonly sectionStores = new Map<string, Promise<SectionStore>>();
  private isClosed = false;

  private constructor(
    readonly storage: KeyValueStorage,
    readonly userId: string,
    readonly outbox: Outbox,
    readonly memberships: MembershipList,
  ) {}

  /** Reads the outbox and the memberships. A section is read when it is first used. */
  static async load(storage: KeyValueStorage, userId: string): Promise<UserData> {
    const [outbox, memberships] = await Promise.all([
      Outbox.load(storage, userId),
      MembershipList.load(storage, userId),
    ]);
    return new UserData(storage, userId, outbox, memberships);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) throw new AppError('signed_out');
      return operation();
    });
  }

  getMembership(sectionId: string): Membership {
    const membership = this.memberships.find(sectionId);
    if (!membership) throw new AppError('not_member');
    return membership;
  }

  loadSection(sectionId: string): Promise<SectionStore> {
    let sectionStore = this.sectionStores.get(sectionId);
    if (!sectionStore) {
      sectionStore = SectionStore.load(this.storage, this.outbox, this.getMembership(sectionId));
      this.sectionStores.set(sectionId, sectionStore);
      sectionStore.catch(() => this.sectionStores.delete(sectionId));
    }
    return sectionStore;
  }

  /** Makes the section unreadable at once. It writes nothing to storage. */
  revokeSection(sectionId: string): void {
    this.memberships.revoke(sectionId);
    this.sectionStores.delete(sectionId);
    this.events.emit({ type: 'section_purged', sectionId });
    this.events.emit({ type: 'memberships_changed' });
  }

  async appendToOutbox(writes: readonly DocumentWrite[]): Promise<void> {
    await this.outbox.append(writes);
    await this.publishWrites(writes);
  }

  async updateOutbox(entries: readonly OutboxEntry[], updateEntry: EntryUpdate): Promise<void> {
    try {
      await this.outbox.update(entries, updateEntry);
    } finally {
      await this.publishWrites(entries.map(({ write }) => write));
    }
  }

  removeFromOutbox(entries: readonly OutboxEntry[]): Promise<void> {
    return this.updateOutbox(entries, () => null);
  }

  private async publishWrites(writes: readonly DocumentWrite[]): Promise<void> {
    for (const [sectionId, sectionWrites] of groupBy(writes, (write) => write.sectionId)) {
      const sectionStore = await this.sectionStores.get(sectionId);
      for (const write of sectionWrites) sectionStore?.invalidateShard(getWriteShardName(write));
      this.events.emit({ type: 'section_changed', sectionId });
    }
  }
}
