import type { FileGateway } from '@/services/files/file-gateway';

import { useAsyncAction } from './use-async-action';
import { useServices } from './use-services';
import { useToast } from './use-toast';

/** Runs one share at a time, and shows its failure in a toast. */
export function useShare() {
  const { files } = useServices();
  const showToast = useToast();
  const { run, isRunning } = useAsyncAction(async (send: (files: FileGateway) => Promise<void>) => {
    try {
      await send(files);
    } catch {
      showToast({ message: 'That could not be shared. Try again.', tone: 'error' });
    }
  });
  return { share: run, isSharing: isRunning };
}
