import { waitForMembership } from '@/services/account/wait-for-membership';

import { useConfirmExit } from './use-confirm-exit';
import { useServices } from './use-services';
import { useSession } from './use-session';
import { useToast } from './use-toast';
import { useToastAction } from './use-toast-action';

interface LeaveSectionOptions {
  sectionId: string;
  sectionName: string;
  onLeft: () => void;
}

export function useLeaveSection({ sectionId, sectionName, onLeft }: LeaveSectionOptions) {
  const { backend } = useServices();
  const session = useSession();
  const confirmExit = useConfirmExit(sectionId);
  const showToast = useToast();

  return useToastAction(async () => {
    const discarded = await confirmExit({
      title: `Leave ${sectionName}?`,
      message: 'Its records stay with the section. You need a new code to come back.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!discarded) return;

    await backend.call('leaveSection', { sectionId });
    // The purge that follows a removal marks the unsent entries failed, so they can be discarded.
    await waitForMembership(session, sectionId, 'removed');
    await session.store.discardEntries(discarded.entries);
    onLeft();
    showToast({ message: `You left ${sectionName}` });
  });
}
