import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Divider } from './divider';
import { getSurfaceStyle } from './surface-style';

export type SegmentPosition = 'first' | 'middle' | 'last' | 'only';

export function getSegmentPosition(index: number, rowCount: number): SegmentPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

interface CardSegmentProps {
  position: SegmentPosition;
  children: ReactNode;
}

/** One row's part of a card that spans several rows of a virtualized list. */
export function CardSegment({ position, children }: CardSegmentProps) {
  const isTop = position === 'first' || position === 'only';
  const isBottom = position === 'last' || position === 'only';
  return (
    <View
      style={[
        styles.segment,
        getSurfaceStyle(useTheme()),
        isTop ? styles.closedTop : { borderTopWidth: 0 },
        isBottom ? styles.closedBottom : { borderBottomWidth: 0 },
      ]}
    >
      {!isTop && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACING.md },
  closedTop: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  closedBottom: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
});
