import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCENE_COLORS } from '@/constants/scene-colors';
import { useTheme } from '@/hooks/use-theme';

interface SkyProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A banded sky that extends under the status bar and keeps its children below it. */
export function Sky({ children, style }: SkyProps) {
  const bandColors = SCENE_COLORS[useTheme().scheme].sky;
  const insets = useSafeAreaInsets();
  return (
    <View style={[{ paddingTop: insets.top, backgroundColor: bandColors[1] }, style]}>
      <View style={StyleSheet.absoluteFill}>
        {bandColors.map((backgroundColor) => (
          <View key={backgroundColor} style={{ flex: 1, backgroundColor }} />
        ))}
      </View>
      {children}
    </View>
  );
}
