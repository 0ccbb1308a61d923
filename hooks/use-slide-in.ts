import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { DURATION_MS } from '@/constants/layout';

import { useReducedMotion } from './use-reduced-motion';

/** Returns a `translateY` value that moves from `distance` to 0 on mount. */
export function useSlideIn(distance: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : distance));

  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: DURATION_MS.transition,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [offset]);

  return offset;
}
