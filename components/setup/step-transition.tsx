import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { SPACING } from '@/constants/layout';
import { useSlideIn } from '@/hooks/use-slide-in';

/**
 * Slides a step in, and ignores touches meanwhile: its buttons lie where those of the previous
 * step were, so a double tap would answer it unseen. Give it a `key` that changes with the step.
 */
export function StepTransition({ children }: { children: ReactNode }) {
  const offset = useSlideIn(SPACING.xl);
  return (
    <Animated.View style={[styles.step, { transform: [{ translateX: offset }] }]}>
      <DoubleTapGuard style={styles.step}>{children}</DoubleTapGuard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
