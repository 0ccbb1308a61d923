import { StyleSheet, View } from 'react-native';

import type { SpriteName } from '@/assets/sprites/sprites';
import { BORDER_WIDTH } from '@/constants/layout';
import { UPCOMING_EMBLEM_COLORS } from '@/constants/scene-colors';
import { TONES } from '@/constants/theme';

import { Sprite } from './sprite';

export type RankStatus = 'passed' | 'current' | 'upcoming';

const SPRITE_NAMES: SpriteName[] = [
  'paw',
  'compass',
  'campfire',
  'summit',
  'star',
  'shelter',
  'leaf',
  'canoe',
  'owl',
  'trophy',
];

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
  /** The rank's zero-based position in the catalog. The sprites repeat after the tenth. */
  index: number;
  status?: RankStatus;
  size?: keyof typeof EMBLEM_SIZES;
}

export function RankEmblem({ index, status = 'current', size = 'md' }: RankEmblemProps) {
  const { length, radius, spriteScale } = EMBLEM_SIZES[size];
  const { fill, border, edge } = TILE_COLORS[status];
  return (
    <View
      style={[
        styles.tile,
        { width: length, height: length, borderRadius: radius },
        { backgroundColor: fill, borderColor: border, borderBottomColor: edge },
      ]}
    >
      <Sprite name={SPRITE_NAMES[index % SPRITE_NAMES.length] ?? 'paw'} scale={spriteScale} />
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
