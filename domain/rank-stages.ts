import { compareCatalogOrder, type Catalog } from './catalog';
import type { Rank } from './documents';

export interface Stage {
  id: string;
  name: string;
  status: 'passed' | 'current' | 'upcoming';
}

function getStatus(rank: Rank, currentRank: Rank): Stage['status'] {
  if (rank.id === currentRank.id) return 'current';
  return compareCatalogOrder(rank, currentRank) < 0 ? 'passed' : 'upcoming';
}

/** Returns the active ranks in order, and `currentRank` even if it is archived. */
export function listStages(catalog: Catalog, currentRank: Rank): Stage[] {
  return catalog.allRanks
    .filter((rank) => !rank.archived || rank.id === currentRank.id)
    .map((rank) => ({ id: rank.id, name: rank.name, status: getStatus(rank, currentRank) }));
}
