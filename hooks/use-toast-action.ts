import { getErrorMessage } from '@/domain/errors';

import { useAsyncAction } from './use-async-action';
import { useToast } from './use-toast';

/** `useAsyncAction` for a row or menu item, which has no room for an error: it shows a toast. */
export function useToastAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const showToast = useToast();
  const { run, isRunning } = useAsyncAction((...args: Args) =>
    action(...args).catch((error: unknown) =>
      showToast({ message: getErrorMessage(error), tone: 'error' }),
    ),
  );
  return { run, isRunning };
}
