import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH } from '@/constants/layout';
import { UPCOMING_EMBLEM_COLORS } from '@/constants/scene-colors';
import { TONES } from '@/constants/theme';

import { Sprite } from './sprite';

export type RankStatus = 'passed' | 'current' | 'upcoming';

const EMBLEMS = [
  { sprite: 'paw', tone: 'green' },
  { sprite: 'compass', tone: 'blue' },
  { sprite: 'campfire', tone: 'orange' },
  { sprite: 'summit', tone: 'pink' },
  { sprite: 'star', tone: 'violet' },
  { sprite: 'shelter', tone: 'green' },
  { sprite: 'leaf', tone: 'yellow' },
  { sprite: 'canoe', tone: 'blue' },
  { sprite: 'owl', tone: 'pink' },
  { sprite: 'trophy', tone: 'violet' },
] as const;

const TILE_COLORS = {
  passed: TONES.green,
  current: TONES.yellow,
  upcoming: { ...UPCOMING_EMBLEM_COLORS, edge: UPCOMING_EMBLEM_COLORS.border },
};

export const EMBLEM_SIZES = {
  sm: { length: 38, radius: 10, spriteScale: 2 },
  md: { length: 52, radius: 14, spriteScale: 3 },
  lg: { length: 104, radius: 26, spriteScale: 6 },
} as const;

interface RankEmblemProps {
  /** The rank's zero-based position in the catalog. The emblems repeat after the tenth. */
  index: number;
  /** Colors the tile by a youth's progress instead of by `index`. */
  status?: RankStatus;
  size?: keyof typeof EMBLEM_SIZES;
}

export function RankEmblem({ index, status, size = 'md' }: RankEmblemProps) {
  const { length, radius, spriteScale } = EMBLEM_SIZES[size];
  const { sprite, tone } = EMBLEMS[index % EMBLEMS.length] ?? EMBLEMS[0];
  const { fill, border, edge } = status ? TILE_COLORS[status] : TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: length, height: length, borderRadius: radius },
        { backgroundColor: fill, borderColor: border, borderBottomColor: edge },
      ]}
    >
      <Sprite name={sprite} scale={spriteScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH.regular,
    borderBottomWidth: BORDER_WIDTH.edge,
  },
});
