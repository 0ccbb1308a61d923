import { isRankNameTaken, listActiveRequirements, type Catalog } from './catalog';
import type { Rank, Requirement } from './documents';
import { rankNameSchema } from './fields';
import { listYouthInRank } from './plan/requirement-needs';
import type { SectionView } from './section-view';

export interface RankOutline {
  rank: Rank;
  requirements: readonly Requirement[];
  /** The active youth who are working on the rank. */
  youthCount: number;
}

export function listRankOutlines(view: SectionView): RankOutline[] {
  return view.catalog.activeRanks.map((rank) => ({
    rank,
    requirements: listActiveRequirements(view.catalog, rank.id),
    youthCount: listYouthInRank(view, rank.id).length,
  }));
}

/** Omits the requirements of an archived rank, which are hidden and restored with it. */
export function listArchivedItems(catalog: Catalog): (Rank | Requirement)[] {
  return catalog.allRanks.flatMap<Rank | Requirement>((rank) =>
    rank.archived
      ? [rank]
      : catalog.allRequirements.filter(({ rankId, archived }) => archived && rankId === rank.id),
  );
}

export function createUniqueRankNameSchema(catalog: Catalog, renamedRankId?: string) {
  return rankNameSchema.refine(
    (name) => !isRankNameTaken(catalog, name, renamedRankId),
    'There is already a rank with this name',
  );
}
