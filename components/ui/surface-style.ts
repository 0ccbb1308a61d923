import type { ViewStyle } from 'react-native';

import { BORDER_WIDTH } from '@/constants/layout';
import { TONES, type Theme, type Tone } from '@/constants/theme';

/** Returns the fill, border and thicker bottom edge of a card: pastel with a `tone`, else plain. */
export function getSurfaceStyle({ colors }: Theme, tone?: Tone): ViewStyle {
  const { fill, border, edge } = tone
    ? TONES[tone]
    : { fill: colors.surface, border: colors.border, edge: colors.borderEdge };
  return {
    backgroundColor: fill,
    borderColor: border,
    borderBottomColor: edge,
    borderWidth: BORDER_WIDTH.regular,
    borderBottomWidth: BORDER_WIDTH.edge,
  };
}
