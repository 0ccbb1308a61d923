import { listActiveRequirements, type Catalog } from '@/domain/catalog';
import { groupBy } from '@/domain/collections';
import type { Command } from '@/domain/commands/command';
import { addRanks, addRequirements, type RankDraft } from '@/domain/commands/edit-catalog';
import { foldText } from '@/domain/text';

/** What an import does to one rank. `requirementTitles` holds only the titles that it adds. */
export interface RankPlan extends RankDraft {
  /** Null when the rank is new. */
  existingRankId: string | null;
  /** Already in the rank, or repeated in the drafts. */
  duplicateTitles: readonly string[];
}

/** Matches `drafts` with the active ranks and requirements, ignoring case and accents. */
export function planCatalogImport(drafts: readonly RankDraft[], catalog: Catalog): RankPlan[] {
  return [...groupBy(drafts, ({ name }) => foldText(name))].map(([key, sameNameDrafts]) => {
    const rank = catalog.activeRanks.find(({ name }) => foldText(name) === key);
    const requirements = rank ? listActiveRequirements(catalog, rank.id) : [];
    const knownKeys = new Set(requirements.map(({ title }) => foldText(title)));
    const requirementTitles: string[] = [];
    const duplicateTitles: string[] = [];
    for (const title of sameNameDrafts.flatMap((draft) => draft.requirementTitles)) {
      (knownKeys.has(foldText(title)) ? duplicateTitles : requirementTitles).push(title);
      knownKeys.add(foldText(title));
    }
    const name = rank?.name ?? sameNameDrafts[0]?.name ?? key;
    return { name, existingRankId: rank?.id ?? null, requirementTitles, duplicateTitles };
  });
}

/** Adds the ranks and requirements of `drafts` that the catalog lacks when the command runs. */
export function importCatalog(drafts: readonly RankDraft[]): Command {
  return (context) => {
    const plans = planCatalogImport(drafts, context.view.catalog);
    return [
      ...addRanks(plans.filter(({ existingRankId }) => existingRankId === null))(context),
      ...plans.flatMap(({ existingRankId, requirementTitles }) =>
        existingRankId ? addRequirements(existingRankId, requirementTitles)(context) : [],
      ),
    ];
  };
}
