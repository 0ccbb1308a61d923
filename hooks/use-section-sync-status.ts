import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { SyncState } from '@/domain/documents';

import { useSession } from './use-session';
import { useConnection, useUnsentCounts } from './use-sync';

/** Returns the state and label of a section's sync badge. */
export function useSectionSyncStatus(sectionId: string): { state: SyncState; label: string } {
  const { pendingCount, failedCount } = useUnsentCounts(sectionId);
  const isOffline = useConnection() === 'offline';
  // The picker stays mounted under the open section, where it must not resolve all the others.
  const { data } = useQuery({
    ...useSession().queries.getSection(sectionId),
    enabled: useIsFocused(),
  });

  if (failedCount > 0) return { state: 'failed', label: `${failedCount} failed` };
  if (pendingCount > 0) return { state: 'pending', label: `${pendingCount} pending` };
  if (data?.view === null) {
    return { state: 'pending', label: isOffline ? 'Not downloaded' : 'Downloading' };
  }
  return { state: 'synced', label: isOffline ? 'Works offline' : 'Synced' };
}
