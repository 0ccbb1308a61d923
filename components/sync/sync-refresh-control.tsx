import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useSyncNow } from '@/hooks/use-sync';
import { useTheme } from '@/hooks/use-theme';

/** Pull to sync, for `refreshControl`. On Android the scroll view passes itself in through `props`. */
export function SyncRefreshControl(props: Omit<RefreshControlProps, 'refreshing'>) {
  const { colors } = useTheme();
  const { syncNow, isSyncing } = useSyncNow();
  return (
    <RefreshControl
      {...props}
      refreshing={isSyncing}
      onRefresh={syncNow}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
