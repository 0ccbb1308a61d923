import { useContext, useEffect, useId } from 'react';

import { ToastActionsContext, ToastStateContext } from '@/contexts/toast-context';

function useToastActions() {
  const actions = useContext(ToastActionsContext);
  if (!actions) throw new Error('Toast hooks require a ToastProvider ancestor.');
  return actions;
}

/** Returns `showToast`, which is stable between renders. */
export function useToast() {
  return useToastActions().showToast;
}

/** Registers a toast host. Only the most recently mounted host receives the toast. */
export function useToastHost() {
  const hostId = useId();
  const { registerHost, dismissToast } = useToastActions();
  const { toast, activeHostId } = useContext(ToastStateContext);
  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  return { toast: activeHostId === hostId ? toast : null, dismissToast };
}
