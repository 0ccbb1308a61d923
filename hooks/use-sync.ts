import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { countUnsentDocuments, type UnsentCounts } from '@/domain/unsent-counts';
import type { OutboxState } from '@/services/queries/store-queries';
import type { SyncStatus } from '@/services/sync/sync-engine';

import { useSession } from './use-session';

const EMPTY_OUTBOX: OutboxState = { entries: [], unreadableSaveCount: 0 };

export function useConnection(): SyncStatus['connection'] {
  return useStore(useSession().sync.status, ({ connection }) => connection);
}

export function useLastSyncedAt(): SyncStatus['lastSyncedAt'] {
  return useStore(useSession().sync.status, ({ lastSyncedAt }) => lastSyncedAt);
}

export function useOutbox(): OutboxState {
  return useQuery(useSession().queries.outbox).data ?? EMPTY_OUTBOX;
}

/** Counts all sections if `sectionId` is omitted. */
export function useUnsentCounts(sectionId?: string): UnsentCounts {
  const { entries } = useOutbox();
  return countUnsentDocuments(
    sectionId ? entries.filter(({ write }) => write.sectionId === sectionId) : entries,
  );
}

/** Counts the failed and unreadable changes of all sections, including those the user has left. */
export function useNotSentCount(): number {
  return useUnsentCounts().failedCount + useOutbox().unreadableSaveCount;
}

/** For pull to sync and "Sync now". */
export function useSyncNow() {
  const { sync } = useSession();
  const [isSyncing, setIsSyncing] = useState(false);
  const syncNow = useCallback(async () => {
    setIsSyncing(true);
    const result = await sync.syncNow();
    setIsSyncing(false);
    return result;
  }, [sync]);
  return { syncNow, isSyncing };
}
