import { Badge } from '@/components/ui/badge';
import { BusyIndicator } from '@/components/ui/busy-indicator';
import { LabeledGroup } from '@/components/ui/labeled-group';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { SyncBadge } from '@/components/ui/sync-badge';
import type { ToastOptions } from '@/contexts/toast-context';
import type { EpochMs, IsoDate } from '@/domain/documents';
import {
  useConnection,
  useLastSyncedAt,
  useNotSentCount,
  useSyncNow,
  useUnsentCounts,
} from '@/hooks/use-sync';
import { useToast } from '@/hooks/use-toast';
import { useToday } from '@/hooks/use-today';
import { formatDateAndTime } from '@/utils/format-date';

const RESULT_TOASTS = {
  synced: { message: 'Sync finished' },
  offline: { message: 'No connection. Everything is saved on this phone.', tone: 'error' },
  unfinished: { message: 'The connection is slow. Syncing carries on by itself.', tone: 'error' },
} satisfies Record<string, ToastOptions>;

function formatLastSync(lastSyncedAt: EpochMs | null, today: IsoDate): string {
  return lastSyncedAt === null
    ? 'Not synced yet'
    : `Last sync: ${formatDateAndTime(lastSyncedAt, today)}`;
}

function SyncStatusBadge() {
  const { pendingCount } = useUnsentCounts();
  const isOffline = useConnection() === 'offline';
  if (pendingCount > 0) return <SyncBadge state="pending" label={`${pendingCount} pending`} />;
  return isOffline && <Badge tone="orange" icon="cloud-off" label="Offline" />;
}

export function SyncGroup({ onOpenNotSent }: { onOpenNotSent: () => void }) {
  const { syncNow, isSyncing } = useSyncNow();
  const lastSyncText = formatLastSync(useLastSyncedAt(), useToday());
  const failedCount = useNotSentCount();
  const showToast = useToast();

  return (
    <LabeledGroup label="Sync">
      <ListCard>
        <ListRow
          icon="sync"
          title="Sync now"
          subtitle={lastSyncText}
          trailing={isSyncing ? <BusyIndicator /> : <SyncStatusBadge />}
          hasChevron={false}
          isDisabled={isSyncing}
          onPress={async () => showToast(RESULT_TOASTS[await syncNow()])}
        />
        {failedCount > 0 && (
          <ListRow
            icon="sync-problem"
            title="Not sent"
            trailing={<SyncBadge state="failed" label={`${failedCount} failed`} />}
            onPress={onOpenNotSent}
          />
        )}
      </ListCard>
    </LabeledGroup>
  );
}
