import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode } from 'react';

import type { SignedInState } from '@/services/account/account';

export const SignedInContext = createContext<SignedInState | null>(null);

interface SessionProviderProps {
  state: SignedInState;
  children: ReactNode;
}

export function SessionProvider({ state, children }: SessionProviderProps) {
  return (
    <SignedInContext value={state}>
      <QueryClientProvider client={state.session.queryCache.client}>{children}</QueryClientProvider>
    </SignedInContext>
  );
}
