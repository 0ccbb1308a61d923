import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useKeyboardVisibility } from '@/hooks/use-keyboard-visibility';
import { useIsShortWindow } from '@/hooks/use-short-window';
import { useTheme } from '@/hooks/use-theme';

import { PixelCanvas } from './pixel-canvas';
import { drawStepScene } from './scenes';
import { Sky } from './sky';

/** `exposedHeight` is the part of the landscape that lies below the header. */
const REGULAR_SIZE = { height: 140, exposedHeight: 85 };
const COMPACT_SIZE = { height: 105, exposedHeight: 50 };

/** A short landscape behind a header. It collapses to the header while the keyboard is open. */
export function StepScene({ children }: { children: ReactNode }) {
  const { scheme } = useTheme();
  const { width } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardVisibility();
  const { height, exposedHeight } = useIsShortWindow() ? COMPACT_SIZE : REGULAR_SIZE;
  const layers = useMemo(() => drawStepScene({ width, height, scheme }), [width, height, scheme]);

  return (
    <Sky style={!isKeyboardVisible && { paddingBottom: exposedHeight }}>
      {!isKeyboardVisible && (
        <PixelCanvas layers={layers} width={width} height={height} style={styles.landscape} />
      )}
      {children}
    </Sky>
  );
}

const styles = StyleSheet.create({
  landscape: { position: 'absolute', bottom: 0 },
});
