import type { ReactNode } from 'react';
import { Animated } from 'react-native';

import { BORDER_WIDTH, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

interface FixedCellProps {
  scrollX: Animated.Value;
  width: number;
  children: ReactNode;
}

/** The first cell of a row. It cancels the horizontal scroll on the native thread. */
export function FixedCell({ scrollX, width, children }: FixedCellProps) {
  const styles = useStyles();
  return (
    <Animated.View style={[styles.cell, { width, transform: [{ translateX: scrollX }] }]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    zIndex: 1,
    justifyContent: 'flex-end',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRightWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
