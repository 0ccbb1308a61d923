import { useCallback } from 'react';

import { AppError } from '@/domain/errors';

import { useSession } from './use-session';

/** Returns a function that sends a section's pending entries, and rejects if any stays pending. */
export function useFlushOutbox(sectionId: string): () => Promise<void> {
  const { store, sync } = useSession();

  return useCallback(async () => {
    const hasPendingEntries = () =>
      store
        .listOutboxEntries()
        .some(({ state, write }) => state === 'pending' && write.sectionId === sectionId);

    if (!hasPendingEntries()) return;
    const result = await sync.syncNow();
    if (result === 'offline') throw new AppError('unreachable');
    if (hasPendingEntries()) throw new AppError('unsent_changes');
  }, [store, sync, sectionId]);
}
