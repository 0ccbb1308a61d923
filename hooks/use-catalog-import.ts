import { importCatalog } from '@/domain/catalog-text/import-catalog';
import type { RankDraft } from '@/domain/commands/edit-catalog';

import { useAsyncAction } from './use-async-action';
import { useSave } from './use-save';

/** Stores the ranks and requirements that the catalog lacks, then calls `onImported`. */
export function useCatalogImport(onImported: () => void) {
  const save = useSave();
  const { run, isRunning } = useAsyncAction(async (drafts: readonly RankDraft[]) => {
    if (await save(importCatalog(drafts), { message: 'Added to your catalog' })) onImported();
  });
  return { importDrafts: run, isImporting: isRunning };
}
