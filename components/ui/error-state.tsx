import { EmptyState } from './empty-state';
import { PixelButton } from './pixel-button';

interface ErrorStateProps {
  /** What happened. */
  title: string;
  /** What to do about it. */
  message: string;
  onRetry: () => void;
  retryLabel?: string;
}

export function ErrorState({ title, message, onRetry, retryLabel = 'Try again' }: ErrorStateProps) {
  return (
    <EmptyState illustration="storm" title={title} message={message}>
      <PixelButton label={retryLabel} onPress={onRetry} />
    </EmptyState>
  );
}
