import type { Membership } from '@/domain/documents';
import { isHistoryWrite, type OutboxEntry } from '@/domain/writes';

import {
  ConfirmedDocuments,
  type CollectionSnapshot,
  type RevisionPage,
} from './confirmed-documents';
import { removeByPrefix } from './key-value-storage';
import { isSameEnrollment } from './membership-list';
import { isCreation, isEarlierEditOfSameDocument, removeSupersededFields } from './outbox-rules';
import type { PullState } from './pull-state';
import type { SectionStore } from './section-store';
import { getAllSectionsPrefix, getSectionPrefix } from './storage-keys';
import type { UserData } from './user-data';

/** Stores what the server reports: commit results, snapshots and memberships. */
export class SyncStore {
  constructor(private readonly data: UserData) {}

  /** Returns the current value of `entry` if it is still pending. */
  findPendingEntry({ sequence }: OutboxEntry): OutboxEntry | undefined {
    const entry = this.data.outbox.findEntry(sequence);
    return entry?.state === 'pending' ? entry : undefined;
  }

  async readPullState(sectionId: string): Promise<PullState> {
    return (await this.data.loadSection(sectionId)).confirmed.pullState;
  }

  /** Stores the confirmed copies, and only then removes `entries` from the outbox. */
  confirmEntries(sectionId: string, entries: readonly OutboxEntry[]): Promise<void> {
    return this.data.runExclusive(async () => {
      const writes = entries.flatMap((entry) => this.findPendingEntry(entry)?.write ?? []);
      await (await this.findSection(sectionId))?.confirmed.storeConfirmedWrites(writes);
      await this.updateSupersededEntries(entries);
      await this.data.removeFromOutbox(entries);
    });
  }

  /** The server also refuses the repetition of a creation that it has accepted before. */
  failEntry(entry: OutboxEntry): Promise<void> {
    return this.data.runExclusive(async () => {
      const section = await this.findSection(entry.write.sectionId);
      await this.data.removeFromOutbox(section?.listConfirmedCreations([entry]) ?? []);
      await this.data.updateOutbox([entry], (current) => ({ ...current, state: 'failed' }));
    });
  }

  storeSnapshot(membership: Membership, snapshot: CollectionSnapshot): Promise<void> {
    return this.updateSection(membership, (confirmed) => confirmed.storeSnapshot(snapshot));
  }

  storeRevisionPage(membership: Membership, page: RevisionPage): Promise<void> {
    return this.updateSection(membership, (confirmed) => confirmed.storeRevisionPage(page));
  }

  /** Purges each section that the user has left. The list is stored last, so an interrupted purge repeats. */
  storeMemberships(serverMemberships: readonly Membership[]): Promise<void> {
    const { storage, userId, memberships, events } = this.data;
    return this.data.runExclusive(async () => {
      const activeMemberships = serverMemberships.filter(({ status }) => status === 'active');
      const endedSectionIds = this.listEndedSectionIds(activeMemberships);
      for (const sectionId of endedSectionIds) this.data.revokeSection(sectionId);
      for (const sectionId of endedSectionIds) await this.purgeSection(sectionId);
      // If the stored list was unreadable, a stored section may belong to an ended membership.
      if (!memberships.getAll()) await removeByPrefix(storage, getAllSectionsPrefix(userId));

      if (await memberships.replace(activeMemberships))
        events.emit({ type: 'memberships_changed' });
    });
  }

  private findSection(sectionId: string): Promise<SectionStore> | undefined {
    return this.data.memberships.find(sectionId) && this.data.loadSection(sectionId);
  }

  private listSectionEntries(sectionId: string): OutboxEntry[] {
    return this.data.outbox.listEntries().filter(({ write }) => write.sectionId === sectionId);
  }

  /** Ignores documents that were requested under an earlier membership. */
  private updateSection(
    membership: Membership,
    storeDocuments: (confirmed: ConfirmedDocuments) => Promise<void>,
  ): Promise<void> {
    return this.data.runExclusive(async () => {
      const { sectionId } = membership;
      if (!isSameEnrollment(membership, this.data.memberships.find(sectionId))) return;
      const section = await this.data.loadSection(sectionId);
      try {
        await storeDocuments(section.confirmed);
      } finally {
        this.data.events.emit({ type: 'section_changed', sectionId });
      }
      const entries = this.listSectionEntries(sectionId);
      await this.data.removeFromOutbox(section.listConfirmedCreations(entries));
    });
  }

  /** Without this, the retry of a refused edit would undo the user's own later edit. */
  private async updateSupersededEntries(acceptedEntries: readonly OutboxEntry[]): Promise<void> {
    const acceptedSequences = new Set(acceptedEntries.map(({ sequence }) => sequence));
    for (const edit of acceptedEntries.filter(({ write }) => !isCreation(write))) {
      const supersededEntries = this.data.outbox
        .listEntries()
        .filter((entry) => isEarlierEditOfSameDocument(entry, edit))
        .filter(({ sequence }) => !acceptedSequences.has(sequence));
      await this.data.updateOutbox(supersededEntries, (entry) =>
        removeSupersededFields(entry, edit.write),
      );
    }
  }

  /** Includes sections known only from the outbox, which outlives a sign-in that Firebase ended. */
  private listEndedSectionIds(memberships: readonly Membership[]): Set<string> {
    const activeSectionIds = new Set(memberships.map(({ sectionId }) => sectionId));
    const orphanedWrites = this.data.outbox
      .listEntries()
      .filter(({ state, write }) => state === 'pending' || !isHistoryWrite(write))
      .map(({ write }) => write)
      .filter(({ sectionId }) => !activeSectionIds.has(sectionId));
    return new Set(
      [...this.data.memberships.listEnded(memberships), ...orphanedWrites].map(
        ({ sectionId }) => sectionId,
      ),
    );
  }

  /**
   * Removes before it writes, so that a full disk cannot keep the section on the device. The user's
   * unsent history entries stay, as failed: they hold ids, and no youth names.
   */
  private async purgeSection(sectionId: string): Promise<void> {
    const { storage, userId } = this.data;
    await ConfirmedDocuments.remove(storage, getSectionPrefix(userId, sectionId));
    const entries = this.listSectionEntries(sectionId);
    await this.data.removeFromOutbox(entries.filter(({ write }) => !isHistoryWrite(write)));
    await this.data.updateOutbox(
      entries.filter(({ state }) => state === 'pending'),
      (entry) => ({ ...entry, state: 'failed' }),
    );
  }
}
