import { findNextRank, listActiveRequirements, type Catalog } from './catalog';
import { groupBy } from './collections';
import type { EpochMs, HistoryEntry, ProgressRevision, Rank, RankChange, Youth } from './documents';
import { getRecordedAt, isFailed } from './history';
import { EMPTY_RECORD, resolveProgressRecord, type ProgressRecord } from './progress-record';
import { listAppliedRankChanges, resolveCurrentRankId } from './rank-history';

export interface YouthHistory {
  revisions: readonly ProgressRevision[];
  rankChanges: readonly RankChange[];
}

export interface RankProgress {
  doneCount: number;
  requirementCount: number;
  /** Rounded down; null when the rank has no requirements. */
  percent: number | null;
}

/** Everything derived about one youth. Screens take their counts from here. */
export interface YouthProgress {
  youth: Youth;
  history: YouthHistory;
  recordByRequirementId: ReadonlyMap<string, ProgressRecord>;
  appliedRankChanges: readonly RankChange[];
  currentRankId: string;
  /** Null only until this device has pulled the rank's document. */
  currentRank: Rank | null;
  nextRank: Rank | null;
  currentRankProgress: RankProgress;
  canPromote: boolean;
  /** The youth has completed every requirement of the last rank. */
  isFinished: boolean;
  lastRecordAt: EpochMs | null;
  lastRecordAtByAuthorId: ReadonlyMap<string, EpochMs>;
}

type YouthRecords = Pick<YouthProgress, 'recordByRequirementId'>;

export function getRecord(progress: YouthRecords, requirementId: string): ProgressRecord {
  return progress.recordByRequirementId.get(requirementId) ?? EMPTY_RECORD;
}

export function isRequirementDone(progress: YouthRecords, requirementId: string): boolean {
  return getRecord(progress, requirementId).state === 'done';
}

export function getRankProgress(
  progress: YouthRecords,
  catalog: Catalog,
  rankId: string,
): RankProgress {
  const requirements = listActiveRequirements(catalog, rankId);
  const requirementCount = requirements.length;
  const doneCount = requirements.filter(({ id }) => isRequirementDone(progress, id)).length;
  const percent = requirementCount === 0 ? null : Math.floor((100 * doneCount) / requirementCount);
  return { doneCount, requirementCount, percent };
}

function resolveRecords(revisions: readonly ProgressRevision[]): Map<string, ProgressRecord> {
  const records = new Map<string, ProgressRecord>();
  groupBy(revisions, (revision) => revision.requirementId).forEach((group, requirementId) =>
    records.set(requirementId, resolveProgressRecord(group)),
  );
  return records;
}

function findLastRecordTimes(
  records: ReadonlyMap<string, ProgressRecord>,
  rankChanges: readonly RankChange[],
): Map<string, EpochMs> {
  const timeByAuthorId = new Map<string, EpochMs>();
  const includeEntry = (entry: HistoryEntry) => {
    const isLatest = getRecordedAt(entry) > (timeByAuthorId.get(entry.authorId) ?? 0);
    if (isLatest && !isFailed(entry)) timeByAuthorId.set(entry.authorId, getRecordedAt(entry));
  };
  records.forEach((record) => record.history.forEach(({ revision }) => includeEntry(revision)));
  rankChanges.forEach(includeEntry);
  return timeByAuthorId;
}

export function buildYouthProgress(
  youth: Youth,
  history: YouthHistory,
  catalog: Catalog,
): YouthProgress {
  const recordByRequirementId = resolveRecords(history.revisions);
  const appliedRankChanges = listAppliedRankChanges(youth.startingRankId, history.rankChanges);
  const currentRankId = resolveCurrentRankId(youth.startingRankId, history.rankChanges);
  const currentRank = catalog.rankById.get(currentRankId) ?? null;
  const nextRank = currentRank && findNextRank(catalog, currentRank);
  const currentRankProgress = getRankProgress({ recordByRequirementId }, catalog, currentRankId);
  const isRankComplete = currentRankProgress.doneCount === currentRankProgress.requirementCount;
  const lastRecordAtByAuthorId = findLastRecordTimes(recordByRequirementId, appliedRankChanges);
  const lastRecordTimes = [...lastRecordAtByAuthorId.values()];

  return {
    youth,
    history,
    recordByRequirementId,
    appliedRankChanges,
    currentRankId,
    currentRank,
    nextRank,
    currentRankProgress,
    canPromote: isRankComplete && nextRank !== null && !youth.archived,
    isFinished: currentRankProgress.percent === 100 && nextRank === null,
    lastRecordAt: lastRecordTimes.length > 0 ? Math.max(...lastRecordTimes) : null,
    lastRecordAtByAuthorId,
  };
}
