import { groupBy, indexById } from './collections';
import type { Rank, Requirement } from './documents';
import { compareCodeUnits, foldText } from './text';

/** A section's ranks and requirements, indexed. Every list is in catalog order. */
export interface Catalog {
  /** Includes archived ranks. */
  allRanks: readonly Rank[];
  activeRanks: readonly Rank[];
  rankById: ReadonlyMap<string, Rank>;
  /** Includes archived requirements. */
  allRequirements: readonly Requirement[];
  requirementById: ReadonlyMap<string, Requirement>;
  activeRequirementsByRankId: ReadonlyMap<string, readonly Requirement[]>;
}

type CatalogItem = Rank | Requirement;

export function compareCatalogOrder(left: CatalogItem, right: CatalogItem): number {
  return left.order - right.order || compareCodeUnits(left.id, right.id);
}

export function buildCatalog(
  ranks: readonly Rank[],
  requirements: readonly Requirement[],
): Catalog {
  const allRanks = [...ranks].sort(compareCatalogOrder);
  const allRequirements = [...requirements].sort(compareCatalogOrder);
  return {
    allRanks,
    activeRanks: allRanks.filter((rank) => !rank.archived),
    rankById: indexById(allRanks),
    allRequirements,
    requirementById: indexById(allRequirements),
    activeRequirementsByRankId: groupBy(
      allRequirements.filter((requirement) => !requirement.archived),
      (requirement) => requirement.rankId,
    ),
  };
}

export function listActiveRequirements(catalog: Catalog, rankId: string): readonly Requirement[] {
  return catalog.activeRequirementsByRankId.get(rankId) ?? [];
}

/** Returns the first active rank after `rank`, or null if `rank` is the last. */
export function findNextRank(catalog: Catalog, rank: Rank): Rank | null {
  return catalog.activeRanks.find((candidate) => compareCatalogOrder(candidate, rank) > 0) ?? null;
}

/** Rosters and catalog text identify a rank by its name, so active ranks do not share one. */
export function isRankNameTaken(catalog: Catalog, name: string, ignoredRankId?: string): boolean {
  return catalog.activeRanks.some(
    (rank) => rank.id !== ignoredRankId && foldText(rank.name) === foldText(name),
  );
}
