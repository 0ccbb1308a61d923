import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '@/components/ui/error-state';

import { MessageScreen } from './message-screen';

/** Replaces the navigator after a render error. The services, and so the outbox, keep running. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <MessageScreen>
      <ErrorState
        title="Something went wrong"
        message="Everything you saved is still on this phone and will be sent as usual."
        retryLabel="Start again"
        onRetry={resetErrorBoundary}
      />
    </MessageScreen>
  );
}
