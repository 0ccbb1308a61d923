import { useMemo } from 'react';

import { AppError, getErrorMessage } from '@/domain/errors';
import type { OutboxEntry } from '@/domain/writes';

import { useConfirm } from './use-confirm';
import { useSession } from './use-session';
import { useToast } from './use-toast';

/** Returns stable `retry` and `discard` functions, which show their own errors. */
export function useFailedEntryActions() {
  const { store } = useSession();
  const confirm = useConfirm();
  const showToast = useToast();

  return useMemo(() => {
    const showStorageError = (cause: unknown) =>
      showToast({
        message: getErrorMessage(new AppError('storage_failed', { cause })),
        tone: 'error',
      });

    return {
      retry: (entries: readonly OutboxEntry[]) =>
        store.retryEntries(entries).catch(showStorageError),

      discard: async (entries: readonly OutboxEntry[]) => {
        const isSingle = entries.length === 1;
        const isConfirmed = await confirm({
          title: isSingle ? 'Discard this change?' : `Discard ${entries.length} changes?`,
          message: `${isSingle ? 'It is' : 'They are'} only on this phone and cannot be brought back.`,
          confirmLabel: 'Discard',
          cancelLabel: 'Keep',
          isDestructive: true,
        });
        if (isConfirmed) await store.discardEntries(entries).catch(showStorageError);
      },
    };
  }, [store, confirm, showToast]);
}
