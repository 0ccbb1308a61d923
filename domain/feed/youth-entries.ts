import type { EpochMs, HistoryEntry, ProgressRevision, RankChange } from '@/domain/documents';
import { getRecordedAt, isFailed, listVisibleEntries } from '@/domain/history';
import type { YouthProgress } from '@/domain/youth-progress';

/** Tells whether a youth can have an entry on a page, without another scan of their history. */
export interface HistorySummary {
  progress: YouthProgress;
  /** No entry in the feed is later than this. */
  latestTime: EpochMs;
  recordGroupIds: ReadonlySet<string>;
}

const summaryByProgress = new WeakMap<YouthProgress, HistorySummary>();

export function getRevisionKey(revision: ProgressRevision): string {
  return revision.recordGroupId ?? revision.id;
}

/** Returns the changes that moved the youth and those that failed. Duplicates are omitted. */
export function listFeedRankChanges({ appliedRankChanges, history }: YouthProgress): RankChange[] {
  return [...appliedRankChanges, ...listVisibleEntries(history.rankChanges).filter(isFailed)];
}

function buildHistorySummary(progress: YouthProgress): HistorySummary {
  const { revisions, rankChanges } = progress.history;
  const recordGroupIds = new Set<string>();
  for (const { recordGroupId } of revisions) {
    if (recordGroupId !== null) recordGroupIds.add(recordGroupId);
  }
  // `lastRecordAt` covers every entry in the feed except the failed ones.
  const failedEntries: HistoryEntry[] = [
    ...revisions.filter(isFailed),
    ...rankChanges.filter(isFailed),
  ];
  const latestTime = Math.max(progress.lastRecordAt ?? 0, ...failedEntries.map(getRecordedAt));
  return { progress, latestTime, recordGroupIds };
}

export function getHistorySummary(progress: YouthProgress): HistorySummary {
  const summary = summaryByProgress.get(progress) ?? buildHistorySummary(progress);
  summaryByProgress.set(progress, summary);
  return summary;
}
