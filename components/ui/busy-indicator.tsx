import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** Shows that the action of a row is in progress. */
export function BusyIndicator() {
  return <ActivityIndicator accessibilityLabel="Working" color={useTheme().colors.primary} />;
}
