import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { BORDER_WIDTH, SIZE, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-theme';

interface MapTopBarProps {
  title: string;
  scrollY: Animated.Value;
  onBack?: () => void;
  actions: ReactNode;
}

/** Floats on the sky. Its background and title fade in as the map's own heading scrolls under it. */
export function MapTopBar({ title, scrollY, onBack, actions }: MapTopBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const createFadeIn = (startY: number, endY: number) => ({
    opacity: scrollY.interpolate({
      inputRange: [startY, endY],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
  });

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, createFadeIn(0, SPACING.lg)]}
      />
      <Row gap="xxs" style={styles.content}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
        <Animated.View
          aria-hidden
          style={[
            styles.title,
            !onBack && styles.titleWithoutBack,
            createFadeIn(SPACING.lg, SIZE.touchTarget),
          ]}
        >
          <AppText variant="name" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.pixel}>
            {title}
          </AppText>
        </Animated.View>
        {actions}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: {
    borderBottomWidth: BORDER_WIDTH.regular,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { height: SIZE.touchTarget, paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
  titleWithoutBack: { paddingLeft: SPACING.md },
}));
