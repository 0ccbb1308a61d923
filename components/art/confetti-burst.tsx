import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DURATION_MS } from '@/constants/layout';
import { TONES } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

const PARTICLE_COUNT = 42;
const GOLDEN_ANGLE = 2.39996;
const KEYFRAMES = [0, 0.05, 0.1, 0.2, 0.3, 0.45, 0.6, 0.8, 1];
const COLORS = Object.values(TONES).map((tone) => tone.border);

/** Directions and speeds form a sunflower spiral, which spreads evenly without randomness. */
const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const speed = Math.sqrt((index + 1) / PARTICLE_COUNT);
  return {
    velocityX: speed * Math.cos(index * GOLDEN_ANGLE),
    velocityY: speed * Math.sin(index * GOLDEN_ANGLE),
    size: 6 + 2 * (index % 3),
    color: COLORS[index % COLORS.length],
  };
});

/** Plays once over its parent when it mounts; change its `key` to replay. */
export function ConfettiBurst() {
  const isMotionReduced = useReducedMotion();
  const radius = useWindowDimensions().width / 2;
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS.confetti,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  if (isMotionReduced) return null;

  const opacity = progress.interpolate({ inputRange: [0, 0.7, 1], outputRange: [1, 1, 0] });
  const createMotion = (velocity: number, gravity: number) =>
    progress.interpolate({
      inputRange: KEYFRAMES,
      outputRange: KEYFRAMES.map(
        (time) => radius * (velocity * (1 - (1 - time) ** 5) + gravity * time ** 2),
      ),
    });

  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.container]}>
      {PARTICLES.map(({ velocityX, velocityY, size, color }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.particle,
            { width: size, height: size, backgroundColor: color, opacity },
            {
              transform: [
                { translateX: createMotion(velocityX, 0) },
                { translateY: createMotion(velocityY, 1.5) },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  particle: { position: 'absolute', top: '32%', left: '50%' },
});
