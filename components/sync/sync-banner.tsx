import { Banner } from '@/components/ui/banner';
import { useMembership } from '@/hooks/use-section';
import { useConnection, useUnsentCounts } from '@/hooks/use-sync';

import { FailedBanner } from './failed-banner';

/**
 * Shows the open section's failed changes and, while offline, its pending count. Online, a change
 * is pending only briefly, and a banner would move the content under the user's finger.
 */
export function SyncBanner({ onOpenNotSent }: { onOpenNotSent: () => void }) {
  const { sectionId, role } = useMembership();
  const { pendingCount, failedCount } = useUnsentCounts(sectionId);
  const isOffline = useConnection() === 'offline';

  return (
    <>
      <FailedBanner changeCount={failedCount} onReview={onOpenNotSent} />
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloud-off"
          message={
            role === 'youth'
              ? 'Offline. New records will appear when you have signal.'
              : 'Offline. All saved on this phone.'
          }
          detail={pendingCount > 0 ? `${pendingCount} pending` : undefined}
        />
      )}
    </>
  );
}
