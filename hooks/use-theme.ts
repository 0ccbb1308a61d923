import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES, TONES, type ColorName, type Theme } from '@/constants/theme';
import { ThemeContext, ToneContext } from '@/contexts/theme-context';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(THEMES.light)),
    dark: StyleSheet.create(defineStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}

const TONE_REPLACED_COLORS: ColorName[] = ['textMuted', 'primary', 'success'];

/** Resolves a text or icon color. A pastel surface replaces the default and `TONE_REPLACED_COLORS`. */
export function useForegroundColor(colorName: ColorName | undefined): string {
  const { colors } = useTheme();
  const tone = useContext(ToneContext);
  const isReplaceable = !colorName || TONE_REPLACED_COLORS.includes(colorName);
  return tone && isReplaceable ? TONES[tone].text : colors[colorName ?? 'text'];
}
