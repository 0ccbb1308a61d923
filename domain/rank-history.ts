import type { RankChange } from './documents';
import { isFailed, listVisibleEntries } from './history';

/** Returns the changes that moved the youth, oldest first. Omits duplicate promotions. */
export function listAppliedRankChanges(
  startingRankId: string,
  rankChanges: readonly RankChange[],
): RankChange[] {
  let currentRankId = startingRankId;
  const departedRankIds = new Set<string>();
  const appliedChanges: RankChange[] = [];

  for (const change of listVisibleEntries(rankChanges)) {
    const isDuplicate = change.changeType === 'promotion' && departedRankIds.has(change.fromRankId);
    if (isDuplicate || isFailed(change)) continue;
    departedRankIds.add(currentRankId);
    departedRankIds.delete(change.toRankId);
    currentRankId = change.toRankId;
    appliedChanges.push(change);
  }
  return appliedChanges;
}

/** Returns the rank that the youth is working on. The order of `rankChanges` has no effect. */
export function resolveCurrentRankId(
  startingRankId: string,
  rankChanges: readonly RankChange[],
): string {
  return listAppliedRankChanges(startingRankId, rankChanges).at(-1)?.toRankId ?? startingRankId;
}
