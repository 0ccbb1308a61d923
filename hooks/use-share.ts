import type { FileGateway } from '@/services/files/file-gateway';

import { useServices } from './use-services';
import { useToastAction } from './use-toast-action';

/** Runs one share at a time, and shows its failure in a toast. */
export function useShare() {
  const { files } = useServices();
  const { run, isRunning } = useToastAction((send: (files: FileGateway) => Promise<void>) =>
    send(files),
  );
  return { share: run, isSharing: isRunning };
}
