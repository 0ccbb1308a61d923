import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SkeletonList } from '@/components/ui/skeleton-list';
import { useConnection, useSyncNow } from '@/hooks/use-sync';

import { NotSentBanner } from './not-sent-banner';

interface MembershipsPlaceholderProps {
  actions: ReactNode;
  onOpenNotSent: () => void;
}

/** The home screen until the user's memberships have been pulled once. */
export function MembershipsPlaceholder({ actions, onOpenNotSent }: MembershipsPlaceholderProps) {
  const isOffline = useConnection() === 'offline';
  const { syncNow, isSyncing } = useSyncNow();

  return (
    <Screen>
      <ScreenHeader title="Your sections" actions={actions} />
      {isOffline && !isSyncing ? (
        <ScrollContent>
          <NotSentBanner onOpenNotSent={onOpenNotSent} />
          <ErrorState
            title="Connect once to get your sections"
            message="After that they open with no signal."
            onRetry={syncNow}
          />
        </ScrollContent>
      ) : (
        <SkeletonList rowCount={3} />
      )}
    </Screen>
  );
}
