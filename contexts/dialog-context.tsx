import { createContext, useMemo, useRef, useState, type ReactNode } from 'react';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogRequest extends ConfirmOptions {
  /** Identifies the component that asked. */
  ownerId: string;
  settle: (isConfirmed: boolean) => void;
}

interface DialogActions {
  openDialog: (ownerId: string, options: ConfirmOptions) => Promise<boolean>;
  cancelDialog: (ownerId: string) => void;
}

export const DialogActionsContext = createContext<DialogActions | null>(null);

export const DialogRequestContext = createContext<DialogRequest | null>(null);

/** Holds one dialog at a time. A new request cancels the open one, so a double tap acts once. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<DialogRequest | null>(null);
  const latestRequest = useRef<DialogRequest | null>(null);

  const actions = useMemo<DialogActions>(
    () => ({
      openDialog: (ownerId, options) =>
        new Promise((resolve) => {
          latestRequest.current?.settle(false);
          const newRequest: DialogRequest = {
            ...options,
            ownerId,
            settle: (isConfirmed) => {
              setRequest((current) => (current === newRequest ? null : current));
              resolve(isConfirmed);
            },
          };
          latestRequest.current = newRequest;
          setRequest(newRequest);
        }),
      cancelDialog: (ownerId) => {
        if (latestRequest.current?.ownerId === ownerId) latestRequest.current.settle(false);
      },
    }),
    [],
  );

  return (
    <DialogActionsContext value={actions}>
      <DialogRequestContext value={request}>{children}</DialogRequestContext>
    </DialogActionsContext>
  );
}
