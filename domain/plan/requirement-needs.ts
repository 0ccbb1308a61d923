import { listActiveRequirements, type Catalog } from '@/domain/catalog';
import type { Rank, Requirement } from '@/domain/documents';
import type { SectionView } from '@/domain/section-view';
import { isRequirementDone, type YouthProgress } from '@/domain/youth-progress';

/** The counts of one requirement, over the active youth whose current rank holds it. */
export interface RequirementNeed {
  requirement: Requirement;
  rank: Rank;
  youthCount: number;
  doneCount: number;
  needCount: number;
}

export function listYouthInRank(view: SectionView, rankId: string): YouthProgress[] {
  return view.activeYouth.filter(({ currentRankId }) => currentRankId === rankId);
}

/** Returns the active ranks, and any archived rank that an active youth still holds. */
export function listPlanRanks(view: SectionView): Rank[] {
  return view.catalog.allRanks.filter(
    (rank) => !rank.archived || listYouthInRank(view, rank.id).length > 0,
  );
}

const doneIdsByProgress = new WeakMap<YouthProgress, string[]>();

/** Returns the done requirements of the youth's current rank. Only a changed youth is read again. */
function listDoneRequirementIds(progress: YouthProgress, catalog: Catalog): string[] {
  const doneIds =
    doneIdsByProgress.get(progress) ??
    listActiveRequirements(catalog, progress.currentRankId)
      .map(({ id }) => id)
      .filter((id) => isRequirementDone(progress, id));
  doneIdsByProgress.set(progress, doneIds);
  return doneIds;
}

function countDoneByRequirementId(youth: readonly YouthProgress[], catalog: Catalog) {
  const counts = new Map<string, number>();
  for (const progress of youth) {
    for (const id of listDoneRequirementIds(progress, catalog))
      counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return counts;
}

/** Returns one entry per active requirement of `rank`, in catalog order. */
export function listRankNeeds(view: SectionView, rank: Rank): RequirementNeed[] {
  const youth = listYouthInRank(view, rank.id);
  const youthCount = youth.length;
  const doneCounts = countDoneByRequirementId(youth, view.catalog);
  return listActiveRequirements(view.catalog, rank.id).map((requirement) => {
    const doneCount = doneCounts.get(requirement.id) ?? 0;
    return { requirement, rank, youthCount, doneCount, needCount: youthCount - doneCount };
  });
}

/**
 * Returns every requirement of `rank`, or with null every requirement that a youth needs. The most
 * needed is first, and ties stay in catalog order.
 */
export function listMostNeeded(view: SectionView, rank: Rank | null): RequirementNeed[] {
  const needs = rank
    ? listRankNeeds(view, rank)
    : listPlanRanks(view)
        .flatMap((planRank) => listRankNeeds(view, planRank))
        .filter(({ needCount }) => needCount > 0);
  return needs.sort((left, right) => right.needCount - left.needCount);
}

export function formatNeedCount({
  youthCount,
  needCount,
}: Pick<RequirementNeed, 'youthCount' | 'needCount'>): string {
  if (youthCount === 0) return 'No one on this rank';
  if (needCount === 0) return 'All done';
  return `${needCount} ${needCount === 1 ? 'needs' : 'need'} it`;
}
