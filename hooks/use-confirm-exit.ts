import type { ConfirmOptions } from '@/contexts/dialog-context';
import { formatCount } from '@/domain/text';
import { countUnsentDocuments } from '@/domain/unsent-counts';

import { useConfirm } from './use-confirm';
import { useSession } from './use-session';

/**
 * Returns a function that confirms signing out, or leaving the section `sectionId`. It first offers
 * to sync pending changes. If any stays unsent, a question with their count replaces `options`.
 */
export function useConfirmExit(sectionId?: string) {
  const { store, sync } = useSession();
  const confirm = useConfirm();

  function countChanges() {
    const { pendingCount, failedCount } = countUnsentDocuments(
      store.listOutboxEntries().filter(({ write }) => !sectionId || write.sectionId === sectionId),
    );
    const unreadableCount = sectionId ? 0 : store.getUnreadableSaveCount();
    return { pendingCount, unsentCount: pendingCount + failedCount + unreadableCount };
  }

  return async (options: ConfirmOptions): Promise<boolean> => {
    const { pendingCount } = countChanges();
    if (pendingCount > 0) {
      const shouldSync = await confirm({
        title: `${formatCount(pendingCount, 'change')} not sent yet`,
        message: 'Sync first, so that nothing you recorded on this phone is lost.',
        confirmLabel: 'Sync now',
      });
      if (!shouldSync) return false;
      await sync.syncNow();
    }

    const { unsentCount } = countChanges();
    if (unsentCount === 0) return confirm(options);
    return confirm({
      title: `${options.confirmLabel} and discard ${formatCount(unsentCount, 'change')}?`,
      message: 'What could not be sent exists only on this phone, and will be lost for good.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep my changes',
      isDestructive: true,
    });
  };
}
