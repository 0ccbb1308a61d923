import { useMemo } from 'react';

import type { Command } from '@/domain/commands/command';
import {
  moveRank,
  moveRequirement,
  setRankArchived,
  setRequirementArchived,
  type MoveDirection,
} from '@/domain/commands/edit-catalog';
import type { Rank, Requirement } from '@/domain/documents';

import { useHaptics } from './use-haptics';
import { useSave } from './use-save';

export type CatalogItem = Rank | Requirement;

function setItemArchived(item: CatalogItem, archived: boolean): Command {
  return ('rankId' in item ? setRequirementArchived : setRankArchived)(item.id, archived);
}

/** Returns stable functions that move, archive and restore a rank or a requirement. */
export function useCatalogActions() {
  const save = useSave();
  const haptics = useHaptics();

  return useMemo(() => {
    function moveItem(item: CatalogItem, direction: MoveDirection): void {
      const move = 'rankId' in item ? moveRequirement : moveRank;
      haptics.playSelection();
      void save(move(item.id, direction));
    }

    function archiveItem(item: CatalogItem): void {
      void save(setItemArchived(item, true), {
        message: `${'rankId' in item ? 'Requirement' : item.name} archived`,
        undo: setItemArchived(item, false),
      });
    }

    function restoreItem(item: CatalogItem): void {
      haptics.playSelection();
      void save(setItemArchived(item, false));
    }

    return { moveItem, archiveItem, restoreItem };
  }, [save, haptics]);
}
