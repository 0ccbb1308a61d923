import { EmptyState } from '@/components/ui/empty-state';
import { PixelButton } from '@/components/ui/pixel-button';
import { formatCount } from '@/domain/text';
import { useUnsentCounts } from '@/hooks/use-sync';

import { MessageScreen } from './message-screen';

interface RemovedScreenProps {
  sectionId: string;
  onOpenSections: () => void;
}

export function RemovedScreen({ sectionId, onOpenSections }: RemovedScreenProps) {
  const { pendingCount, failedCount } = useUnsentCounts(sectionId);
  const unsentCount = pendingCount + failedCount;
  return (
    <MessageScreen>
      <EmptyState
        illustration="storm"
        title="You are no longer in this section"
        message={
          unsentCount > 0
            ? `Its records have been removed from this phone, except for your ${formatCount(unsentCount, 'unsent change')}. To send your work, ask the coordinator for a new code and rejoin.`
            : 'Its records have been removed from this phone. If that is a mistake, ask the coordinator for a new code.'
        }
      >
        <PixelButton label="My sections" onPress={onOpenSections} />
      </EmptyState>
    </MessageScreen>
  );
}
