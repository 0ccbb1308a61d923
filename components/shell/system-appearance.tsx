import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '@/hooks/use-theme';

/** Matches the status bar and the native root view to the app's theme. */
export function SystemAppearance() {
  const { scheme, colors } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
