import { setYouthArchived } from '@/domain/commands/edit-roster';
import type { Youth } from '@/domain/documents';
import { getFullName } from '@/domain/text';

import { useConfirm } from './use-confirm';
import { useSave } from './use-save';

export function useYouthArchive() {
  const confirm = useConfirm();
  const save = useSave();

  /** Resolves true once the user has confirmed and the change is stored. */
  async function archiveYouth(youth: Youth): Promise<boolean> {
    const isConfirmed = await confirm({
      title: `Delete ${getFullName(youth)}?`,
      message: `${youth.firstName} moves to Archived youth. Nothing is erased: their records are kept, and you can restore them at any time.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const writes = await save(setYouthArchived(youth.id, true), {
      message: `${getFullName(youth)} moved to Archived youth`,
      undo: setYouthArchived(youth.id, false),
    });
    return writes !== null;
  }

  async function restoreYouth(youth: Youth): Promise<void> {
    await save(setYouthArchived(youth.id, false), {
      message: `${getFullName(youth)} restored`,
      undo: setYouthArchived(youth.id, true),
    });
  }

  return { archiveYouth, restoreYouth };
}
