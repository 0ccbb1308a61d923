import type { Membership } from '@/domain/documents';

import { useConfirm } from './use-confirm';
import { useFlushOutbox } from './use-flush-outbox';
import { useServices } from './use-services';
import { useUnsentCounts } from './use-sync';
import { useToast } from './use-toast';
import { useToastAction } from './use-toast-action';

/** Empties the outbox first, because the server refuses a leader's roster and catalog edits. */
export function useTransferSection(sectionId: string, onOpenNotSent: () => void) {
  const { backend } = useServices();
  const { failedCount } = useUnsentCounts(sectionId);
  const flushOutbox = useFlushOutbox(sectionId);
  const confirm = useConfirm();
  const showToast = useToast();

  return useToastAction(async ({ userId, displayName }: Membership) => {
    if (failedCount > 0) {
      return showToast({
        message: 'First retry or discard the changes that could not be sent.',
        tone: 'error',
        action: { label: 'Review', onPress: onOpenNotSent },
      });
    }
    const isConfirmed = await confirm({
      title: `Hand the section to ${displayName}?`,
      message:
        'They will look after its youth, ranks and members, and you become a leader. Only they can hand it back. Unused invite codes stop working.',
      confirmLabel: 'Hand over',
    });
    if (!isConfirmed) return;
    await flushOutbox();
    await backend.call('transferSection', { sectionId, userId });
    showToast({ message: `${displayName} is now the coordinator` });
  });
}
