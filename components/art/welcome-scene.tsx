import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/column';
import { PixelHeading } from '@/components/ui/pixel-heading';
import { SPACING } from '@/constants/layout';
import { useKeyboardVisibility } from '@/hooks/use-keyboard-visibility';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { snapToCell } from './layers';
import { PixelCanvas } from './pixel-canvas';
import { drawHighSky, drawWelcomeScene } from './scenes';
import { Sky } from './sky';

const MIN_LANDSCAPE_HEIGHT = 200;
const MAX_LANDSCAPE_HEIGHT = 350;
const HIGH_SKY_HEIGHT = 100;
/** The window height that the wordmark and the sign-in form need. */
const RESERVED_HEIGHT = 470;

/**
 * The wordmark over a mountain camp, for the top of a full-bleed screen. It takes the free height
 * of its parent, and drops the landscape while the keyboard is open.
 */
export function WelcomeScene() {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { width, height: windowHeight } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardVisibility();
  const freeHeight = snapToCell(windowHeight - RESERVED_HEIGHT);
  const height = Math.min(Math.max(freeHeight, MIN_LANDSCAPE_HEIGHT), MAX_LANDSCAPE_HEIGHT);
  const hasHighSky = !isKeyboardVisible && height === MAX_LANDSCAPE_HEIGHT;
  const layers = useMemo(
    () => drawWelcomeScene({ width, height, scheme }),
    [width, height, scheme],
  );

  return (
    <Sky style={styles.sky}>
      {hasHighSky && (
        <PixelCanvas
          layers={drawHighSky({ width, height: HIGH_SKY_HEIGHT, scheme })}
          width={width}
          height={HIGH_SKY_HEIGHT}
          style={styles.highSky}
        />
      )}
      <Column style={styles.titles}>
        <PixelHeading
          size="logo"
          color="logo"
          maxFontSizeMultiplier={1}
          isCentered
          style={styles.wordmark}
        >
          Trailmark
        </PixelHeading>
        <AppText variant="bodyStrong" color="onScene" isCentered>
          Every scout’s progress, even at camp.
        </AppText>
      </Column>
      {!isKeyboardVisible && <PixelCanvas layers={layers} width={width} height={height} />}
    </Sky>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sky: { flexGrow: 1 },
  highSky: { marginBottom: -HIGH_SKY_HEIGHT * 0.6 },
  titles: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  wordmark: {
    textShadowColor: colors.logoShadow,
    textShadowOffset: { width: 3, height: 3 },
    // Android draws no shadow with a radius of 0.
    textShadowRadius: 0.1,
  },
}));
