import { useContext } from 'react';

import { ConfirmContext } from '@/contexts/dialog-context';

/** Returns `confirm`, which is stable between renders and resolves to false on cancel. */
export function useConfirm() {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a DialogProvider ancestor.');
  return confirm;
}
