import { createContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEMES, type ThemePreference, type Tone } from '@/constants/theme';

export const ThemeContext = createContext(THEMES.light);

/** The tone of the nearest pastel surface, from which text and icons take their color. */
export const ToneContext = createContext<Tone | undefined>(undefined);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}
