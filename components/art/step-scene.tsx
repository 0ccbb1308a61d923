import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useKeyboardVisibility } from '@/hooks/use-keyboard-visibility';
import { useTheme } from '@/hooks/use-theme';

import { PixelCanvas } from './pixel-canvas';
import { drawStepScene } from './scenes';
import { Sky } from './sky';

const HEIGHT = 140;
/** The part of the landscape that lies below the header. */
const EXPOSED_HEIGHT = 85;

/** A short landscape behind a header. It collapses to the header while the keyboard is open. */
export function StepScene({ children }: { children: ReactNode }) {
  const { scheme } = useTheme();
  const { width } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardVisibility();
  const layers = useMemo(() => drawStepScene({ width, height: HEIGHT, scheme }), [width, scheme]);

  return (
    <Sky style={!isKeyboardVisible && styles.expandedSky}>
      {!isKeyboardVisible && (
        <PixelCanvas layers={layers} width={width} height={HEIGHT} style={styles.landscape} />
      )}
      {children}
    </Sky>
  );
}

const styles = StyleSheet.create({
  expandedSky: { paddingBottom: EXPOSED_HEIGHT },
  landscape: { position: 'absolute', bottom: 0 },
});
