import type { ColorScheme } from './theme';

const DAY_COLORS = {
  /** Bands from the zenith to the horizon. */
  sky: ['#CFC8FB', '#DCD2FB', '#EBD9F7', '#FBDDEB'],
  star: '#FFFFFF',
  snow: '#FFFFFF',
  mountain: '#A793EE',
  mountainShade: '#9A84E8',
  ridge: '#8468DB',
  meadow: '#8FE0AE',
  grass: '#63CB8D',
  trail: '#FFFFFF',
};

export type SceneColors = typeof DAY_COLORS;

const NIGHT_COLORS: SceneColors = {
  sky: ['#15123A', '#1D184B', '#281F5E', '#3A2870'],
  star: '#B9B3F0',
  snow: '#CFC8FB',
  mountain: '#52439F',
  mountainShade: '#483A91',
  ridge: '#30266E',
  meadow: '#1F5C55',
  grass: '#184945',
  trail: '#9CCFC0',
};

export const SCENE_COLORS: Record<ColorScheme, SceneColors> = {
  light: DAY_COLORS,
  dark: NIGHT_COLORS,
};

/** The tile of a rank that is still ahead. It stays light in both themes, like the pastel tones. */
export const UPCOMING_EMBLEM_COLORS = { fill: '#FFFFFF', border: '#6F63A8' } as const;
