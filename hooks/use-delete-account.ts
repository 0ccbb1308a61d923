import type { SectionView } from '@/domain/section-view';
import { formatCount } from '@/domain/text';

import { useAsyncAction } from './use-async-action';
import { useConfirm } from './use-confirm';
import { useConfirmExit } from './use-confirm-exit';
import { useServices } from './use-services';

/** `run` takes the sections that are deleted with the account, and confirms each one by name. */
export function useDeleteAccount() {
  const { account } = useServices();
  const confirm = useConfirm();
  const confirmExit = useConfirmExit();

  function confirmSectionDeletion({ section, allYouth }: SectionView) {
    return confirm({
      title: `Delete ${section.name} too?`,
      message: `It has no other leader. Its ranks, its ${formatCount(allYouth.length, 'youth', 'youth')} and all their records are deleted with your account.`,
      confirmLabel: 'Delete section',
      isDestructive: true,
    });
  }

  return useAsyncAction(async (deletedSections: readonly SectionView[]) => {
    for (const view of deletedSections) {
      if (!(await confirmSectionDeletion(view))) return;
    }
    const discarded = await confirmExit({
      title: 'Delete your account?',
      message: 'Deleting your account cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (discarded) await account.deleteAccount(deletedSections.map(({ section }) => section.id));
  });
}
