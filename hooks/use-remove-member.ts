import type { Membership } from '@/domain/documents';

import { useConfirm } from './use-confirm';
import { useServices } from './use-services';
import { useToast } from './use-toast';
import { useToastAction } from './use-toast-action';

export function useRemoveMember() {
  const { backend } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();

  return useToastAction(async ({ sectionId, userId, role, displayName }: Membership) => {
    const consequence =
      role === 'youth'
        ? 'The youth’s records stay.'
        : 'Their records stay, but any that they have not sent yet will not arrive.';
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: `The section leaves their phone the next time it has signal. ${consequence}`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backend.call('removeMember', { sectionId, userId });
    showToast({ message: `${displayName} no longer has access` });
  });
}
