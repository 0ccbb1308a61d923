import { createContext, useCallback, useRef, useState, type ReactNode } from 'react';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogRequest extends ConfirmOptions {
  settle: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);
export const DialogRequestContext = createContext<DialogRequest | null>(null);

/** Holds one dialog at a time. A new request cancels the open one, so a double tap acts once. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<DialogRequest | null>(null);
  const latestRequest = useRef<DialogRequest | null>(null);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        latestRequest.current?.settle(false);
        const newRequest: DialogRequest = {
          ...options,
          settle: (isConfirmed) => {
            setRequest((current) => (current === newRequest ? null : current));
            resolve(isConfirmed);
          },
        };
        latestRequest.current = newRequest;
        setRequest(newRequest);
      }),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      <DialogRequestContext value={request}>{children}</DialogRequestContext>
    </ConfirmContext>
  );
}
