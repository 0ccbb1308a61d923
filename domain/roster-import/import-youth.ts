import { importCatalog } from '@/domain/catalog-text/import-catalog';
import { getRequired } from '@/domain/collections';
import type { Command } from '@/domain/commands/command';
import type { RankDraft } from '@/domain/commands/edit-catalog';
import { addYouth, type YouthDraft } from '@/domain/commands/edit-roster';

import { getIdentityKey } from './identity';

const CHUNK_YOUTH_COUNT = 100;

/** Adds each of `drafts` that is not in the section, archived or not, when the command runs. */
export function importYouth(drafts: readonly YouthDraft[]): Command {
  return (context) => {
    const knownKeys = new Set(context.view.youth.map(getIdentityKey));
    const newDrafts = drafts.filter((draft) => {
      const key = getIdentityKey(draft);
      const isNew = !knownKeys.has(key);
      knownKeys.add(key);
      return isNew;
    });
    return addYouth(newDrafts)(context);
  };
}

/** Replaces each `rankId` that is the name of a rank with that rank's id, when the command runs. */
function importYouthByRankName(drafts: readonly YouthDraft[]): Command {
  return (context) => {
    const idByName = new Map(context.view.catalog.activeRanks.map(({ id, name }) => [name, id]));
    const resolvedDrafts = drafts.map((draft) => ({
      ...draft,
      rankId: getRequired(idByName, draft.rankId),
    }));
    return importYouth(resolvedDrafts)(context);
  };
}

/** Returns the commands to run in order. Each is small enough to keep the screen responsive. */
export function listImportCommands(
  drafts: readonly YouthDraft[],
  newRanks: readonly RankDraft[],
): Command[] {
  const chunks = Array.from({ length: Math.ceil(drafts.length / CHUNK_YOUTH_COUNT) }, (_, index) =>
    drafts.slice(index * CHUNK_YOUTH_COUNT, (index + 1) * CHUNK_YOUTH_COUNT),
  );
  if (newRanks.length === 0) return chunks.map(importYouth);
  return [importCatalog(newRanks), ...chunks.map(importYouthByRankName)];
}
