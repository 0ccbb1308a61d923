import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';

interface FooterProps {
  children: ReactNode;
  /** One line above the action, such as why it is disabled. */
  hint?: string;
  /** Draws the footer as a bordered bar, for one that holds more than a button. */
  isRaised?: boolean;
}

/** Pins the main action to the bottom of a `Screen`, above the keyboard and the home bar. */
export function Footer({ children, hint, isRaised }: FooterProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() - SPACING.xs;
  return (
    <View style={[styles.footer, isRaised && styles.raisedFooter, { paddingBottom }]}>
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
  raisedFooter: {
    borderTopWidth: BORDER_WIDTH.regular,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
