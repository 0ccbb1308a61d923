import { compareCatalogOrder } from '@/domain/catalog';
import {
  recordGroupProgress,
  type RecordChange,
  type RecordTarget,
} from '@/domain/commands/record-progress';
import type { IsoDate, Rank, Requirement } from '@/domain/documents';
import { listPatrols } from '@/domain/patrols';
import type { SectionView } from '@/domain/section-view';
import { getRecord, isRequirementDone, type YouthProgress } from '@/domain/youth-progress';

import { listYouthInRank } from './requirement-needs';

/** A set of youth or requirements that one press selects. */
export interface SelectionPreset {
  key: string;
  label: string;
  ids: readonly string[];
}

export function listYouthIdsWithNeed(view: SectionView, rank: Rank, requirementId: string) {
  return listYouthInRank(view, rank.id)
    .filter((progress) => !isRequirementDone(progress, requirementId))
    .map(({ youth }) => youth.id);
}

/**
 * Returns the non-empty presets for one requirement of `rank`. A patrol and the favorites include
 * youth of earlier ranks, whose work counts after a promotion, but not youth who have passed `rank`.
 */
export function listYouthPresets(
  view: SectionView,
  rank: Rank,
  requirementId: string,
): SelectionPreset[] {
  const hasPassedRank = ({ currentRank }: YouthProgress) =>
    currentRank !== null && compareCatalogOrder(currentRank, rank) > 0;
  const candidates = view.activeYouth.filter(
    (progress) => !hasPassedRank(progress) && !isRequirementDone(progress, requirementId),
  );
  const favoriteIds = candidates
    .map(({ youth }) => youth.id)
    .filter((id) => view.favoriteYouthIds.has(id));

  return [
    { key: 'all', label: 'All who need it', ids: listYouthIdsWithNeed(view, rank, requirementId) },
    ...listPatrols(candidates).map(({ name, youthIds }) => ({
      key: `patrol:${name}`,
      label: name,
      ids: youthIds,
    })),
    { key: 'favorites', label: 'Favorites', ids: favoriteIds },
  ].filter(({ ids }) => ids.length > 0);
}

/** Returns the non-empty presets for one youth. */
export function listRequirementPresets(
  progress: YouthProgress,
  requirements: readonly Requirement[],
): SelectionPreset[] {
  const openIds = requirements.map(({ id }) => id).filter((id) => !isRequirementDone(progress, id));
  const startedIds = openIds.filter((id) => getRecord(progress, id).state === 'in_progress');
  return [
    { key: 'all', label: 'All that are left', ids: openIds },
    { key: 'started', label: 'All in progress', ids: startedIds },
  ].filter(({ ids }) => ids.length > 0);
}

export function matchesPreset(selectedIds: ReadonlySet<string>, { ids }: SelectionPreset): boolean {
  return ids.length === selectedIds.size && ids.every((id) => selectedIds.has(id));
}

/** Counts the records that a save would change, by running the pure command and discarding its writes. */
export function countChangedRecords(
  view: SectionView,
  targets: readonly RecordTarget[],
  change: Required<RecordChange>,
  today: IsoDate,
): number {
  return recordGroupProgress(targets, change)({ view, today, now: 0, createId: () => '' }).length;
}
