import { useContext, useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { DURATION_MS } from '@/constants/layout';
import { BlockTouchesContext } from '@/contexts/touch-shield-context';
import { useTheme } from '@/hooks/use-theme';

/** Hidden from screen readers, which use the close control of the sheet or dialog instead. */
export function Scrim({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  const [mountedAt] = useState(Date.now);
  const blockTouches = useContext(BlockTouchesContext);

  // Unmounting reveals other controls under the finger.
  useEffect(() => blockTouches, [blockTouches]);

  function handlePress() {
    // An earlier press is the second tap of the double tap that opened the sheet or dialog.
    if (Date.now() - mountedAt >= DURATION_MS.doubleTap) onPress();
  }

  return (
    <Pressable
      testID="scrim"
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={handlePress}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim, outlineWidth: 0, outlineStyle: 'solid' },
      ]}
    />
  );
}
