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

/** Resolves a text or icon color. A pastel surface replaces the default, muted and primary ones. */
export function useForegroundColor(colorName: ColorName | undefined): string {
  const { colors } = useTheme();
  const tone = useContext(ToneContext);
  const isReplaceable = !colorName || colorName === 'textMuted' || colorName === 'primary';
  return tone && isReplaceable ? TONES[tone].text : colors[colorName ?? 'text'];
}
