import { z } from 'zod';

import type { CollectionName, EpochMs, ProgressRevision } from '@/domain/documents';
import { SYNCED_COLLECTIONS } from '@/domain/sync-collections';

/** The sort key of the pages of a full download. */
export type RevisionKey = Pick<ProgressRevision, 'youthId' | 'id'>;

export interface RevisionDownload {
  /** The section's latest `syncedAt` before the first page was read. */
  latestSyncedAt: EpochMs;
  lastKey: RevisionKey;
}

/** How much of one section this device has pulled. */
export interface PullState {
  /**
   * Per collection, a server time that its stored documents are current to. A collection has none
   * until its first snapshot, and 0 requests all of its documents.
   */
  cursors: Partial<Record<CollectionName, EpochMs>>;
  /** Set while `progressRecords` is being downloaded in pages. */
  revisionDownload: RevisionDownload | null;
}

export const INITIAL_PULL_STATE: PullState = { cursors: {}, revisionDownload: null };

const RESET_PULL_STATE: PullState = {
  cursors: Object.fromEntries(SYNCED_COLLECTIONS.map((collection) => [collection, 0])),
  revisionDownload: null,
};

const pullStateSchema = z.object({
  cursors: z.record(z.string(), z.number()),
  revisionDownload: z
    .object({
      latestSyncedAt: z.number(),
      lastKey: z.object({ youthId: z.string(), id: z.string() }),
    })
    .nullable(),
});

/** An unreadable `value` leaves the section open and pulls every collection again. */
export function parsePullState(value: unknown): PullState {
  return pullStateSchema.safeParse(value).data ?? RESET_PULL_STATE;
}

/** Returns where a listener of `collection` starts, once any paged download has its last page. */
export function getCursor(state: PullState, collection: CollectionName): EpochMs {
  const download = collection === 'progressRecords' ? state.revisionDownload : null;
  return download?.latestSyncedAt ?? state.cursors[collection] ?? 0;
}

/** Also ends the paged download of `collection`, which a cursor replaces. */
export function setCursor(
  state: PullState,
  collection: CollectionName,
  cursor: EpochMs,
): PullState {
  return {
    cursors: { ...state.cursors, [collection]: cursor },
    revisionDownload: collection === 'progressRecords' ? null : state.revisionDownload,
  };
}

/** Returns a state in which all of `collection` is pulled again. */
export function resetCollection(state: PullState, collection: CollectionName): PullState {
  const resetState = setCursor(state, collection, 0);
  return collection in state.cursors ? resetState : { ...resetState, cursors: state.cursors };
}

export function isDownloaded({ cursors }: PullState): boolean {
  return SYNCED_COLLECTIONS.every((collection) => collection in cursors);
}

/** The part of the download progress that the pages of `progressRecords` account for. */
const REVISION_SHARE = 0.8;

/** Returns a value from 0 to 1. Pages are in order of youth id, so `youthIds` measures them. */
export function getDownloadProgress(state: PullState, youthIds: readonly string[]): number {
  const { cursors, revisionDownload } = state;
  if (isDownloaded(state)) return 1;
  const collectionFraction = Object.keys(cursors).length / SYNCED_COLLECTIONS.length;
  const lastYouthId = revisionDownload?.lastKey.youthId ?? '';
  const revisionFraction =
    'progressRecords' in cursors
      ? 1
      : youthIds.filter((id) => id <= lastYouthId).length / Math.max(youthIds.length, 1);
  return (1 - REVISION_SHARE) * collectionFraction + REVISION_SHARE * revisionFraction;
}
