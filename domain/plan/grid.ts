import type { Rank } from '@/domain/documents';
import type { SectionView } from '@/domain/section-view';
import type { YouthProgress } from '@/domain/youth-progress';

import {
  listPlanRanks,
  listRankNeeds,
  listYouthInRank,
  type RequirementNeed,
} from './requirement-needs';

/** A cell is `getRecord(row, column.requirement.id)`, which is read when its row is rendered. */
export interface Grid {
  columns: readonly RequirementNeed[];
  rows: readonly YouthProgress[];
}

/** The youth of `rank` come first. Youth of other ranks never count in `columns`. */
export function buildGrid(view: SectionView, rank: Rank, includesOtherRanks = false): Grid {
  const otherYouth = includesOtherRanks
    ? view.activeYouth.filter(({ currentRankId }) => currentRankId !== rank.id)
    : [];
  return {
    columns: listRankNeeds(view, rank),
    rows: [...listYouthInRank(view, rank.id), ...otherYouth],
  };
}

/** Returns the rank with the most youth. The earliest rank wins a tie. */
export function findLargestRank(view: SectionView): Rank | undefined {
  const countYouth = (rank: Rank) => listYouthInRank(view, rank.id).length;
  return listPlanRanks(view).sort((left, right) => countYouth(right) - countYouth(left))[0];
}
