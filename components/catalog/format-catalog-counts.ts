import type { RankOutline } from '@/domain/catalog-outline';
import type { RankDraft } from '@/domain/commands/edit-catalog';
import { formatCount, formatYouthCount } from '@/domain/text';
import { joinDetails } from '@/utils/format-name';

/** Returns "10 requirements · 8 youth". */
export function formatRankCounts({ requirements, youthCount }: RankOutline): string {
  return joinDetails([
    formatCount(requirements.length, 'requirement'),
    youthCount > 0 && formatYouthCount(youthCount),
  ]);
}

export function countRequirements(ranks: readonly RankDraft[]): number {
  return ranks.reduce((count, { requirementTitles }) => count + requirementTitles.length, 0);
}

/** Returns "4 ranks · 40 requirements". */
export function formatCatalogCounts(ranks: readonly RankDraft[]): string {
  return joinDetails([
    formatCount(ranks.length, 'rank'),
    formatCount(countRequirements(ranks), 'requirement'),
  ]);
}
