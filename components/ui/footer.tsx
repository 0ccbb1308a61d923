import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createThemedStyles } from '@/hooks/use-theme';
import { useToastClearance } from '@/hooks/use-toast-clearance';

import { AppText } from './app-text';

interface FooterProps {
  children: ReactNode;
  /** One line above the action, such as why it is disabled. */
  hint?: string;
  /** Omits the bar's border and fill, for a footer that scrolls with the content. */
  isInline?: boolean;
}

/** Pins the main action to the bottom of a `Screen`, above the keyboard and the home bar. */
export function Footer({ children, hint, isInline }: FooterProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() - SPACING.xs;
  const reportLayout = useToastClearance();
  return (
    <View
      onLayout={reportLayout}
      style={[styles.footer, !isInline && styles.bar, { paddingBottom }]}
    >
      {!!hint && (
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE.pixel}
          isCentered
        >
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  bar: {
    paddingTop: SPACING.md,
    borderTopWidth: BORDER_WIDTH.regular,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
