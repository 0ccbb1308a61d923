import { createContext, useMemo, useRef, useState, type ReactNode } from 'react';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
}

interface ToastActions {
  showToast: (options: ToastOptions) => void;
  dismissToast: (toastId: number) => void;
  /** Dismisses the current toast if it offers an action. */
  dismissActionToast: () => void;
  /** Makes `hostId` the host that renders toasts, until the returned function is called. */
  registerHost: (hostId: string) => () => void;
}

interface ToastState {
  toast: Toast | null;
  activeHostId: string | undefined;
}

export const ToastActionsContext = createContext<ToastActions | null>(null);
export const ToastStateContext = createContext<ToastState>({
  toast: null,
  activeHostId: undefined,
});

/** Holds one toast at a time: a new one replaces the previous one. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const nextToastId = useRef(0);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: (options) => setToast({ ...options, id: nextToastId.current++ }),
      dismissToast: (toastId) => setToast((current) => (current?.id === toastId ? null : current)),
      dismissActionToast: () => setToast((current) => (current?.action ? null : current)),
      registerHost: (hostId) => {
        setHostIds((ids) => [...ids, hostId]);
        return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
      },
    }),
    [],
  );
  const state = useMemo(() => ({ toast, activeHostId: hostIds.at(-1) }), [toast, hostIds]);

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastActionsContext>
  );
}
