import { listActiveRequirements, type Catalog } from './catalog';
import type { Rank, Requirement } from './documents';
import { rankNameSchema } from './fields';
import type { SectionView } from './section-view';
import { foldText } from './text';

export interface RankOutline {
  rank: Rank;
  requirements: readonly Requirement[];
  /** The active youth who are working on the rank. */
  youthCount: number;
}

export function listRankOutlines({ catalog, activeYouth }: SectionView): RankOutline[] {
  return catalog.activeRanks.map((rank) => ({
    rank,
    requirements: listActiveRequirements(catalog, rank.id),
    youthCount: activeYouth.filter(({ currentRankId }) => currentRankId === rank.id).length,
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

/** Rosters and catalog text identify a rank by its name, so active ranks do not share one. */
export function createUniqueRankNameSchema(catalog: Catalog, renamedRankId?: string) {
  const otherRanks = catalog.activeRanks.filter(({ id }) => id !== renamedRankId);
  return rankNameSchema.refine(
    (name) => otherRanks.every((rank) => foldText(rank.name) !== foldText(name)),
    'There is already a rank with this name',
  );
}
