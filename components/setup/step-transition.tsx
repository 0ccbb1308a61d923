import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useSlideIn } from '@/hooks/use-slide-in';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Slides a step in, and ignores touches meanwhile: its buttons lie where those of the previous
 * step were, so a double tap would answer it unseen. Give it a `key` that changes with the step.
 */
export function StepTransition({ children }: { children: ReactNode }) {
  const offset = useSlideIn(SPACING.xl);
  const [isEntering, setIsEntering] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsEntering(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Animated.View
      aria-hidden={isEntering}
      style={[styles.step, isEntering && styles.entering, { transform: [{ translateX: offset }] }]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  entering: { pointerEvents: 'none' },
});
