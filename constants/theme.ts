const LIGHT_COLORS = {
  background: '#F5F3FF',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F3FF',
  border: '#DDD6F3',
  borderEdge: '#C9BFEA',
  controlBorder: '#857EA8',
  divider: '#E5E0F6',
  text: '#1A1035',
  textMuted: '#5F5B7D',
  primary: '#5B21B6',
  primaryBorder: '#3B0FA0',
  onPrimary: '#FFFFFF',
  primarySoft: '#EDE9FE',
  onPrimarySoft: '#5B21B6',
  success: '#157F49',
  onSuccess: '#FFFFFF',
  danger: '#B91C1C',
  dangerBorder: '#7F1D1D',
  onDanger: '#FFFFFF',
  star: '#B07C00',
  progressGreen: '#1FA463',
  progressGold: '#E0A400',
  disabled: '#E4E0F2',
  onDisabled: '#5F5B7D',
  inverseSurface: '#2A1650',
  onInverse: '#FFFFFF',
  inverseAccent: '#FDE047',
  onScene: '#3B2A78',
  logo: '#3B0FA0',
  logoShadow: '#FFFFFF',
  hardShadow: '#2A1650',
  softShadow: '#2A16502E',
  scrim: '#1A103599',
  switchThumb: '#F0EEFF',
  transparent: '#00000000',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#0D0D1F',
  surface: '#1A1A35',
  surfaceMuted: '#25254A',
  border: '#2D2D4F',
  borderEdge: '#3A3A63',
  controlBorder: '#7D76A3',
  divider: '#2D2D4F',
  text: '#F0EEFF',
  textMuted: '#A89EC0',
  primary: '#A78BFA',
  primaryBorder: '#C4B5FD',
  onPrimary: '#1A1035',
  primarySoft: '#2D1B69',
  onPrimarySoft: '#C4B5FD',
  success: '#4ACB88',
  onSuccess: '#0D0D1F',
  danger: '#FC8F8F',
  dangerBorder: '#FECACA',
  onDanger: '#1A1035',
  star: '#E0A400',
  progressGreen: '#4ACB88',
  progressGold: '#E0A400',
  disabled: '#23233F',
  onDisabled: '#A89EC0',
  inverseSurface: '#EDE9FE',
  onInverse: '#1A1035',
  inverseAccent: '#5B21B6',
  onScene: '#DDD6FE',
  logo: '#F0EEFF',
  logoShadow: '#5B21B6',
  hardShadow: '#4C2A9E',
  softShadow: '#00000080',
  scrim: '#000000B3',
  switchThumb: '#F0EEFF',
  transparent: '#00000000',
};

/** Pastel surfaces. They are the same in both themes and always carry their own dark text. */
export const TONES = {
  violet: { fill: '#DDD6FE', border: '#9F7AEA', edge: '#5B21B6', text: '#2D1B69' },
  pink: { fill: '#FBCFE8', border: '#EC4899', edge: '#BE185D', text: '#831843' },
  blue: { fill: '#BAE6FD', border: '#38BDF8', edge: '#0284C7', text: '#0C4A6E' },
  green: { fill: '#B8F5D4', border: '#34C77B', edge: '#159A52', text: '#0B4F2E' },
  yellow: { fill: '#FEF08A', border: '#EAB308', edge: '#A16207', text: '#713F12' },
  orange: { fill: '#FED7AA', border: '#FB923C', edge: '#C2410C', text: '#7C2D12' },
  red: { fill: '#FECACA', border: '#F87171', edge: '#DC2626', text: '#7F1D1D' },
} as const;

export type Tone = keyof typeof TONES;

/** Scanners need dark modules on a light ground in both themes. */
export const QR_CODE_COLORS = { foreground: '#1A1035', background: '#FFFFFF' } as const;

export type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};
