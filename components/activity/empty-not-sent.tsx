import { EmptyState } from '@/components/ui/empty-state';
import { PixelButton } from '@/components/ui/pixel-button';
import { formatCount } from '@/domain/text';
import { useUnsentCounts } from '@/hooks/use-sync';

export function EmptyNotSent({ onBack }: { onBack: () => void }) {
  const { pendingCount } = useUnsentCounts();
  return (
    <EmptyState
      illustration="summit"
      title="Nothing to review"
      message={
        pendingCount > 0
          ? `${formatCount(pendingCount, 'change')} will be sent as soon as there is signal.`
          : 'Changes that are not accepted show here.'
      }
    >
      <PixelButton label="Go back" onPress={onBack} />
    </EmptyState>
  );
}
