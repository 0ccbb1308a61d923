import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { PixelButton } from '@/components/ui/pixel-button';
import type { Youth } from '@/domain/documents';
import { getFullName } from '@/domain/text';
import { useMembership } from '@/hooks/use-section';
import { useSyncNow } from '@/hooks/use-sync';
import { useYouthArchive } from '@/hooks/use-youth-archive';

/** Explains why there is no map: `youth` is archived, or they or their rank are not pulled yet. */
export function UnavailableMap({ youth }: { youth: Youth | undefined }) {
  const { role } = useMembership();
  const { restoreYouth } = useYouthArchive();
  const { syncNow } = useSyncNow();

  if (!youth?.archived) {
    return (
      <ErrorState
        title="This map is not on your phone yet"
        message="It will appear after the next sync."
        retryLabel="Sync now"
        onRetry={syncNow}
      />
    );
  }
  if (role === 'youth') {
    return (
      <EmptyState
        illustration="logbook"
        title="Your map has been archived"
        message="You are no longer on this section's list. Everything you did is kept. If this is a mistake, ask a leader."
      />
    );
  }
  return (
    <EmptyState
      illustration="logbook"
      title={`${getFullName(youth)} is archived`}
      message="Their records are kept. The coordinator can restore them to the list."
    >
      {role === 'coordinator' && (
        <PixelButton label="Restore" onPress={() => restoreYouth(youth)} />
      )}
    </EmptyState>
  );
}
