import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import type { Appearance } from 'react-native';

import type { ThemePreference } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type SetNativeColorScheme = typeof Appearance.setColorScheme;

interface SystemAppearanceProps {
  preference: ThemePreference;
  setNativeColorScheme: SetNativeColorScheme;
}

/** Matches the status bar, the root view and native dialogs to the app's theme. */
export function SystemAppearance({ preference, setNativeColorScheme }: SystemAppearanceProps) {
  const { scheme, colors } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  useEffect(() => {
    setNativeColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [setNativeColorScheme, preference]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
