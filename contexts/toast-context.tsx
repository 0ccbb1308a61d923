import { createContext, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { DURATION_MS } from '@/constants/layout';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
}

interface BottomBar {
  /** Measured from the bottom of the window, so it includes the safe area. */
  height: number;
}

interface ToastActions {
  showToast: (options: ToastOptions) => void;
  dismissToast: (toastId: number) => void;
  /** Dismisses the current toast if it offers an action. */
  dismissActionToast: () => void;
  /** Makes `hostId` the host that renders toasts, until the returned function is called. */
  registerHost: (hostId: string) => () => void;
  /** Keeps toasts above `bar`, until the returned function is called. */
  registerBottomBar: (bar: BottomBar) => () => void;
}

interface ToastState {
  toast: Toast | null;
  activeHostId: string | undefined;
  bottomBarHeight: number;
}

export const ToastActionsContext = createContext<ToastActions | null>(null);
export const ToastStateContext = createContext<ToastState>({
  toast: null,
  activeHostId: undefined,
  bottomBarHeight: 0,
});

export type ScreenReaderQuery = typeof AccessibilityInfo.isScreenReaderEnabled;

interface ToastProviderProps {
  children: ReactNode;
  isScreenReaderEnabled?: ScreenReaderQuery;
}

/** Holds one toast at a time: a new one replaces the previous one. */
export function ToastProvider({
  children,
  isScreenReaderEnabled = AccessibilityInfo.isScreenReaderEnabled,
}: ToastProviderProps) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const [bottomBars, setBottomBars] = useState<BottomBar[]>([]);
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
      registerBottomBar: (bar) => {
        setBottomBars((bars) => [...bars, bar]);
        return () => setBottomBars((bars) => bars.filter((candidate) => candidate !== bar));
      },
    }),
    [],
  );
  const state = useMemo(
    () => ({
      toast,
      activeHostId: hostIds.at(-1),
      bottomBarHeight: Math.max(0, ...bottomBars.map(({ height }) => height)),
    }),
    [toast, hostIds, bottomBars],
  );

  useEffect(() => {
    if (!toast) return;
    const dismiss = () => actions.dismissToast(toast.id);
    const dismissOrExtend = async () => {
      if (toast.action && (await isScreenReaderEnabled())) {
        timeout = setTimeout(dismiss, DURATION_MS.screenReaderToastExtension);
      } else {
        dismiss();
      }
    };
    const durationMs =
      toast.action || toast.tone === 'error' ? DURATION_MS.longToast : DURATION_MS.toast;
    let timeout = setTimeout(() => void dismissOrExtend(), durationMs);
    return () => clearTimeout(timeout);
  }, [toast, actions, isScreenReaderEnabled]);

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastActionsContext>
  );
}
