import { groupBy, indexById } from '@/domain/collections';
import type { CollectionName, DocumentByCollection, Membership } from '@/domain/documents';
import { buildSectionView, type SectionView } from '@/domain/section-view';
import type { OutboxEntry } from '@/domain/writes';
import type { YouthHistory } from '@/domain/youth-progress';

import { ConfirmedDocuments } from './confirmed-documents';
import type { KeyValueStorage } from './key-value-storage';
import type { Outbox } from './outbox';
import { isCreation } from './outbox-rules';
import { getDownloadProgress, isDownloaded } from './pull-state';
import {
  getShardName,
  getWriteShardName,
  overlayOutboxEntries,
  parseShardName,
  type Shard,
} from './shards';
import { getSectionPrefix } from './storage-keys';

/** One section as the user sees it: confirmed documents overlaid with the outbox, memoized per shard. */
export class SectionStore {
  readonly confirmed: ConfirmedDocuments;

  private readonly overlaidShards = new Map<string, Shard>();
  private readonly historyByYouthId = new Map<string, YouthHistory>();
  private view: SectionView | undefined;
  private isViewStale = true;

  private constructor(
    storage: KeyValueStorage,
    private readonly outbox: Outbox,
    userId: string,
    private readonly sectionId: string,
  ) {
    this.confirmed = new ConfirmedDocuments(storage, getSectionPrefix(userId, sectionId), (name) =>
      this.invalidateShard(name),
    );
  }

  static async load(
    storage: KeyValueStorage,
    outbox: Outbox,
    { userId, sectionId }: Membership,
  ): Promise<SectionStore> {
    const sectionStore = new SectionStore(storage, outbox, userId, sectionId);
    await sectionStore.confirmed.load();
    return sectionStore;
  }

  invalidateShard(shardName: string): void {
    const { youthId } = parseShardName(shardName);
    if (youthId) this.historyByYouthId.delete(youthId);
    this.overlaidShards.delete(shardName);
    this.isViewStale = true;
  }

  /** Returns null until the first download is complete. */
  getView(membership: Membership): SectionView | null {
    if (!this.isViewStale && this.view?.membership === membership) return this.view;
    const [section] = this.getDocuments('sections');
    if (!section || !isDownloaded(this.confirmed.pullState)) return null;

    this.view = buildSectionView(
      {
        section,
        membership,
        members: this.getDocuments('memberships'),
        favorites: this.getDocuments('favorites'),
        reminderSetting: this.getDocuments('reminderSettings')[0] ?? null,
        youth: this.getDocuments('youth'),
        ranks: this.getDocuments('ranks'),
        requirements: this.getDocuments('requirements'),
        getHistory: (youthId) => this.getHistory(youthId),
      },
      this.view,
    );
    this.isViewStale = false;
    return this.view;
  }

  getDownloadProgress(): number {
    const youthIds = this.getDocuments('youth').map(({ id }) => id);
    return getDownloadProgress(this.confirmed.pullState, youthIds);
  }

  /** Returns those of `entries` that create a document which the server has already confirmed. */
  listConfirmedCreations(entries: readonly OutboxEntry[]): OutboxEntry[] {
    const creations = entries.filter(({ write }) => isCreation(write));
    return [...groupBy(creations, ({ write }) => getWriteShardName(write))].flatMap(
      ([shardName, group]) => {
        const documentById = indexById(this.confirmed.getShard(shardName));
        return group.filter(({ write }) => documentById.has(write.id));
      },
    );
  }

  getDocuments<Name extends CollectionName>(
    collection: Name,
    youthId?: string,
  ): readonly DocumentByCollection[Name][] {
    const shardName = getShardName(collection, youthId);
    const shard =
      this.overlaidShards.get(shardName) ??
      overlayOutboxEntries(
        this.confirmed.getShard(shardName),
        this.outbox.listShardEntries(this.sectionId, shardName),
      );
    this.overlaidShards.set(shardName, shard);
    return shard as readonly DocumentByCollection[Name][];
  }

  private getHistory(youthId: string): YouthHistory {
    let history = this.historyByYouthId.get(youthId);
    if (!history) {
      history = {
        revisions: this.getDocuments('progressRecords', youthId),
        rankChanges: this.getDocuments('rankChanges', youthId),
      };
      this.historyByYouthId.set(youthId, history);
    }
    return history;
  }
}
