import type { TextStyle } from 'react-native';

export const PIXEL_FONT_FAMILY = 'PressStart2P';

export const TEXT_STYLES = {
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  name: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  input: { fontSize: 16, fontWeight: '400' },
  code: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: 4 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Every glyph of the pixel font is 1 em wide, so a line is `fontSize` times its length. */
export const PIXEL_TEXT_STYLES = {
  logo: { fontSize: 30, lineHeight: 40 },
  number: { fontSize: 24, lineHeight: 32 },
  title: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 13, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

export type PixelTextSize = keyof typeof PIXEL_TEXT_STYLES;

/** Limits on the system font scale, for text that cannot wrap. All other text scales freely. */
export const MAX_FONT_SCALE = { pixel: 1.5, compact: 1.3 } as const;
