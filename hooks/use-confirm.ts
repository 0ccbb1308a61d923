import { useCallback, useEffect, useId } from 'react';

import { DialogActionsContext, type ConfirmOptions } from '@/contexts/dialog-context';

import { useRequiredContext } from './use-required-context';

/**
 * Returns `confirm`, which is stable between renders. It resolves to false on cancel, and when the
 * calling component unmounts, as it does after a removal or a sign-out.
 */
export function useConfirm() {
  const ownerId = useId();
  const { openDialog, cancelDialog } = useRequiredContext(
    DialogActionsContext,
    'DialogActionsContext',
  );
  useEffect(() => () => cancelDialog(ownerId), [cancelDialog, ownerId]);
  return useCallback(
    (options: ConfirmOptions) => openDialog(ownerId, options),
    [openDialog, ownerId],
  );
}
