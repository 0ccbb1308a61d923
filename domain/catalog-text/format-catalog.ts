import { listActiveRequirements, type Catalog } from '@/domain/catalog';
import type { RankDraft } from '@/domain/commands/edit-catalog';

import { LITERAL_PREFIX, readCatalogLines } from './catalog-line';

const BULLET = '- ';

/** Escapes `text` only if the parser would take part of it for a marker, as in "1. Class". */
function formatLine(marker: string, text: string): string {
  const isReadUnchanged = readCatalogLines(marker + text)[0]?.text === text;
  return marker + (isReadUnchanged ? '' : LITERAL_PREFIX) + text;
}

/** Returns text from which `parseCatalogText` gives `ranks` again. */
export function formatCatalogText(ranks: readonly RankDraft[]): string {
  return ranks
    .map(({ name, requirementTitles }) =>
      [formatLine('', name), ...requirementTitles.map((title) => formatLine(BULLET, title))].join(
        '\n',
      ),
    )
    .join('\n\n');
}

/** Omits archived ranks and requirements. */
export function listRankDrafts(catalog: Catalog): RankDraft[] {
  return catalog.activeRanks.map(({ id, name }) => ({
    name,
    requirementTitles: listActiveRequirements(catalog, id).map(({ title }) => title),
  }));
}
