import { useMemo } from 'react';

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

    function saveArchived(item: CatalogItem, archived: boolean): void {
      const setArchived = 'rankId' in item ? setRequirementArchived : setRankArchived;
      const subject = 'rankId' in item ? 'Requirement' : item.name;
      void save(setArchived(item.id, archived), {
        message: `${subject} ${archived ? 'archived' : 'restored'}`,
        undo: setArchived(item.id, !archived),
      });
    }

    return {
      moveItem,
      archiveItem: (item: CatalogItem) => saveArchived(item, true),
      restoreItem: (item: CatalogItem) => saveArchived(item, false),
    };
  }, [save, haptics]);
}
