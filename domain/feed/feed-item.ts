import type { Catalog } from '@/domain/catalog';
import { toIsoDate } from '@/domain/dates';
import {
  getSyncState,
  type EpochMs,
  type IsoDate,
  type ProgressRevision,
  type RankChange,
  type SyncState,
  type Youth,
} from '@/domain/documents';
import { getRecordedAt } from '@/domain/history';
import type { RevisionOutcome } from '@/domain/progress-record';

interface FeedItemBase {
  /** The id of the revision, the rank change or the record group. */
  key: string;
  recordedAt: EpochMs;
  authorId: string;
  syncState: SyncState;
}

export interface RecordItem extends FeedItemBase, RevisionOutcome {
  type: 'record';
  youth: Youth;
  requirementTitle: string;
}

/** Two or more revisions of one save: many youth, or many requirements of one youth. */
export interface GroupItem extends FeedItemBase {
  type: 'group';
  records: readonly [RecordItem, ...RecordItem[]];
  isSingleYouth: boolean;
}

export interface RankChangeItem extends FeedItemBase {
  type: 'rank_change';
  youth: Youth;
  change: RankChange;
}

export type FeedItem = RecordItem | GroupItem | RankChangeItem;

/** An outcome is rebuilt when its youth or the catalog changes, so it determines the whole item. */
const itemByOutcome = new WeakMap<RevisionOutcome, RecordItem>();

export function getRequirementTitle(catalog: Catalog | undefined, requirementId: string): string {
  return catalog?.requirementById.get(requirementId)?.title ?? 'a requirement';
}

export function getRankName(catalog: Catalog | undefined, rankId: string): string {
  return catalog?.rankById.get(rankId)?.name ?? 'another rank';
}

/** An unchanged item keeps its identity. */
export function getRecordItem(
  outcome: RevisionOutcome,
  youth: Youth,
  catalog: Catalog,
): RecordItem {
  const { revision } = outcome;
  const item = itemByOutcome.get(outcome) ?? {
    ...outcome,
    type: 'record',
    key: revision.id,
    recordedAt: getRecordedAt(revision),
    authorId: revision.authorId,
    syncState: getSyncState(revision),
    youth,
    requirementTitle: getRequirementTitle(catalog, revision.requirementId),
  };
  itemByOutcome.set(outcome, item);
  return item;
}

export function createRankChangeItem(change: RankChange, youth: Youth): RankChangeItem {
  return {
    type: 'rank_change',
    key: change.id,
    recordedAt: getRecordedAt(change),
    authorId: change.authorId,
    syncState: getSyncState(change),
    youth,
    change,
  };
}

const SYNC_STATES_BY_SEVERITY = ['failed', 'pending'] as const;

export function createGroupItem(key: string, records: GroupItem['records']): GroupItem {
  const [{ authorId, youth }] = records;
  const hasState = (state: SyncState) => records.some(({ syncState }) => syncState === state);
  return {
    type: 'group',
    key,
    recordedAt: Math.max(...records.map(({ recordedAt }) => recordedAt)),
    authorId,
    syncState: SYNC_STATES_BY_SEVERITY.find(hasState) ?? 'synced',
    records,
    isSingleYouth: records.every((record) => record.youth.id === youth.id),
  };
}

export function listItemEntries(item: FeedItem): (ProgressRevision | RankChange)[] {
  switch (item.type) {
    case 'record':
      return [item.revision];
    case 'group':
      return item.records.map(({ revision }) => revision);
    case 'rank_change':
      return [item.change];
  }
}

/** A failed item is discarded instead. */
export function canUndoItem(item: RecordItem | GroupItem, userId: string): boolean {
  return item.authorId === userId && item.syncState !== 'failed';
}

/** Returns the date of the item's work if it is not the day on which the item was recorded. */
export function findBackDate(item: FeedItem): IsoDate | null {
  const date = listItemEntries(item).find((entry) => entry.date !== null)?.date ?? null;
  return date === toIsoDate(item.recordedAt) ? null : date;
}

export function findNote(item: FeedItem): string | null {
  return listItemEntries(item).find(({ note }) => note)?.note ?? null;
}
