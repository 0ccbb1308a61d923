import { useConfirmExit } from './use-confirm-exit';
import { useServices } from './use-services';
import { useToastAction } from './use-toast-action';

export function useSignOut() {
  const { account } = useServices();
  const confirmExit = useConfirmExit();

  return useToastAction(async () => {
    const discarded = await confirmExit({
      title: 'Sign out?',
      message: 'Your sections are removed from this phone. You need signal to sign in again.',
      confirmLabel: 'Sign out',
    });
    if (discarded) await account.signOut(discarded.entries.length + discarded.unreadableCount);
  });
}
