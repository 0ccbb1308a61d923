import type { ConfirmOptions } from '@/contexts/dialog-context';
import { formatCount } from '@/domain/text';
import { countUnsentDocuments } from '@/domain/unsent-counts';
import type { OutboxEntry } from '@/domain/writes';

import { useConfirm } from './use-confirm';
import { useSession } from './use-session';

interface UnsentWork {
  entries: OutboxEntry[];
  unreadableCount: number;
}

function addDiscardWarning(
  options: ConfirmOptions,
  changeCount: number,
  isOffline: boolean,
): ConfirmOptions {
  const cause = isOffline ? 'You are offline. What is not sent yet' : 'What could not be sent';
  return {
    title: `${options.confirmLabel} and discard ${formatCount(changeCount, 'change')}?`,
    message: `${cause} is only on this phone, and will be lost. ${options.message}`,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep my changes',
    isDestructive: true,
  };
}

/**
 * Returns a function that confirms ending the sign-in, or leaving the section `sectionId`. Unless
 * the device is offline, it first offers to sync. It resolves with the work that the user agreed to
 * discard, or null if they cancel.
 */
export function useConfirmExit(sectionId?: string) {
  const { store, sync } = useSession();
  const confirm = useConfirm();

  const listEntries = () =>
    store.listOutboxEntries().filter(({ write }) => !sectionId || write.sectionId === sectionId);

  const isOffline = () => sync.status.getState().connection === 'offline';

  async function offerSync(): Promise<boolean> {
    const { pendingCount } = countUnsentDocuments(listEntries());
    if (pendingCount === 0 || isOffline()) return true;
    const isAccepted = await confirm({
      title: `${formatCount(pendingCount, 'change')} not sent yet`,
      message: 'Sync first, so that nothing you recorded on this phone is lost.',
      confirmLabel: 'Sync now',
    });
    if (isAccepted) await sync.syncNow();
    return isAccepted;
  }

  return async (options: ConfirmOptions): Promise<UnsentWork | null> => {
    if (!(await offerSync())) return null;

    const entries = listEntries();
    const unreadableCount = sectionId ? 0 : store.getUnreadableSaveCount();
    const { pendingCount, failedCount } = countUnsentDocuments(entries);
    const changeCount = pendingCount + failedCount + unreadableCount;
    const question =
      changeCount === 0 ? options : addDiscardWarning(options, changeCount, isOffline());
    return (await confirm(question)) ? { entries, unreadableCount } : null;
  };
}
