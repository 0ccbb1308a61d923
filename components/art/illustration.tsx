import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { SpriteName } from '@/assets/sprites/sprites';
import { SCENE_COLORS } from '@/constants/scene-colors';
import { useTheme } from '@/hooks/use-theme';

import { createRectPath, drawSprites, type Layer, type SpritePlacement } from './layers';
import { PixelCanvas } from './pixel-canvas';
import { drawStars } from './scenes';

const WIDTH = 264;
const HEIGHT = 144;
const GROUND_TOP = 126;
const COMPACT_SCALE = 2 / 3;

function placeSprite(
  name: SpriteName,
  centerX: number,
  scale: number,
  bottom = GROUND_TOP,
): SpritePlacement {
  return { name, centerX, bottom, scale };
}

const PLACEMENTS = {
  camp: [
    placeSprite('pine', 38, 6),
    placeSprite('tent', 124, 5),
    placeSprite('campfire', 196, 3),
    placeSprite('pine', 236, 4),
  ],
  signpost: [
    placeSprite('pine', 38, 5),
    placeSprite('signpost', 134, 6),
    placeSprite('flower', 96, 4),
    placeSprite('rock', 176, 4),
    placeSprite('bush', 226, 5),
  ],
  logbook: [
    placeSprite('pine', 34, 5),
    placeSprite('stump', 132, 6),
    placeSprite('logbook', 132, 5, GROUND_TOP - 22),
    placeSprite('lantern', 206, 4),
    placeSprite('flower', 242, 4),
  ],
  search: [
    placeSprite('pine', 36, 5),
    placeSprite('bush', 96, 5),
    placeSprite('magnifier', 140, 6, GROUND_TOP - 12),
    placeSprite('pine', 232, 4),
  ],
  summit: [
    placeSprite('pine', 40, 5),
    placeSprite('summit', 132, 10),
    placeSprite('flag', 143, 3, GROUND_TOP - 90),
    placeSprite('pine', 226, 4),
  ],
  storm: [
    placeSprite('pine', 36, 5),
    placeSprite('stormCloud', 140, 5, 68),
    placeSprite('tent', 126, 4),
    placeSprite('rock', 192, 4),
    placeSprite('pine', 234, 4),
  ],
};

export type IllustrationName = keyof typeof PLACEMENTS;

interface IllustrationProps {
  name: IllustrationName;
  isCompact?: boolean;
}

/** A small scene for an empty or error state. */
export const Illustration = memo(function Illustration({ name, isCompact }: IllustrationProps) {
  const { scheme } = useTheme();
  const colors = SCENE_COLORS[scheme];
  const isNight = scheme === 'dark';
  const skySprites = name === 'storm' ? [] : [placeSprite(isNight ? 'moon' : 'cloud', 222, 3, 30)];
  const layers: Layer[] = [
    ...(isNight ? [drawStars({ width: WIDTH, height: HEIGHT, scheme })] : []),
    { color: colors.grass, path: createRectPath(6, GROUND_TOP, WIDTH - 12, HEIGHT - GROUND_TOP) },
    { color: colors.meadow, path: createRectPath(0, GROUND_TOP, WIDTH, 12) },
    ...drawSprites([...skySprites, ...PLACEMENTS[name]], scheme),
  ];
  return (
    <PixelCanvas
      layers={layers}
      width={WIDTH}
      height={HEIGHT}
      scale={isCompact ? COMPACT_SCALE : 1}
      style={styles.canvas}
    />
  );
});

const styles = StyleSheet.create({ canvas: { alignSelf: 'center' } });
