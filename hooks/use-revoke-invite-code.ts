import { useConfirm } from './use-confirm';
import { useServices } from './use-services';
import { useToast } from './use-toast';
import { useToastAction } from './use-toast-action';

export function useRevokeInviteCode(code: string, onRevoked: () => void) {
  const { backend } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();

  return useToastAction(async () => {
    const isConfirmed = await confirm({
      title: 'Revoke this code?',
      message: 'It stops working at once, even if you have shared it.',
      confirmLabel: 'Revoke code',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backend.call('revokeInviteCode', { code });
    showToast({ message: 'Code revoked' });
    onRevoked();
  });
}
