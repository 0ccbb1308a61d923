import { useContext, useEffect, useId } from 'react';

import { ToastActionsContext, ToastStateContext } from '@/contexts/toast-context';

import { useRequiredContext } from './use-required-context';

export function useToastActions() {
  return useRequiredContext(ToastActionsContext, 'ToastActionsContext');
}

/** Returns `showToast`, which is stable between renders. */
export function useToast() {
  return useToastActions().showToast;
}

/** Withdraws an offered action, such as Undo, when the calling component unmounts. */
export function useToastActionCleanup(): void {
  const { dismissActionToast } = useToastActions();
  useEffect(() => dismissActionToast, [dismissActionToast]);
}

/** Registers a toast host. Only the most recently mounted host receives the toast. */
export function useToastHost() {
  const hostId = useId();
  const { registerHost, dismissToast } = useToastActions();
  const { toast, activeHostId, bottomBarHeight } = useContext(ToastStateContext);
  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  return { toast: activeHostId === hostId ? toast : null, bottomBarHeight, dismissToast };
}
