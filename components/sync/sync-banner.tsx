import { Banner } from '@/components/ui/banner';
import { formatCount } from '@/domain/text';
import { useMembership } from '@/hooks/use-section';
import { useConnection, useUnsentCounts } from '@/hooks/use-sync';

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
      {failedCount > 0 && (
        <Banner
          tone="error"
          message={`${formatCount(failedCount, 'change')} could not be sent.`}
          action={{ label: 'Review', onPress: onOpenNotSent }}
        />
      )}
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
