import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** Hidden from screen readers, which use the close control of the sheet or dialog instead. */
export function Scrim({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim, outlineWidth: 0, outlineStyle: 'solid' },
      ]}
    />
  );
}
