import { useConfirmExit } from './use-confirm-exit';
import { useServices } from './use-services';
import { useSession } from './use-session';
import { useToastAction } from './use-toast-action';

export function useSignOut() {
  const { account } = useServices();
  const session = useSession();
  const confirmExit = useConfirmExit();

  return useToastAction(async () => {
    const isConfirmed = await confirmExit({
      title: 'Sign out?',
      message: 'Your sections are removed from this phone. You need signal to sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await account.signOut(session.getUnsentCount());
  });
}
