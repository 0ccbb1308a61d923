import { useContext, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { BlockTouchesContext } from '@/contexts/touch-shield-context';
import { useTheme } from '@/hooks/use-theme';

/** Hidden from screen readers, which use the close control of the sheet or dialog instead. */
export function Scrim({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  const blockTouches = useContext(BlockTouchesContext);

  // Unmounting reveals other controls under the finger.
  useEffect(() => blockTouches, [blockTouches]);

  return (
    <Pressable
      testID="scrim"
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim, outlineWidth: 0, outlineStyle: 'solid' },
      ]}
    />
  );
}
