/** Maps each character of a sprite to a color. */
export type SpritePalette = Record<string, string>;

export const DAY_SPRITE_PALETTE: SpritePalette = {
  k: '#2A1650',
  d: '#2A1650',
  w: '#FFFFFF',
  c: '#E3ECFF',
  s: '#9AA0B8',
  S: '#737A99',
  l: '#6FD39A',
  g: '#2F9E63',
  G: '#1B6E47',
  t: '#E2B27A',
  b: '#8A5A34',
  B: '#5E3A20',
  y: '#FDE047',
  o: '#FB923C',
  O: '#D9631A',
  r: '#E5484D',
  v: '#C4B5FD',
  p: '#7C3AED',
  P: '#5B21B6',
  a: '#38BDF8',
};

/** Foliage darkens, poles lighten against the sky, and the tent's door (`d`) glows. */
export const NIGHT_SPRITE_PALETTE: SpritePalette = {
  ...DAY_SPRITE_PALETTE,
  k: '#B9B3D1',
  d: '#FDE68A',
  w: '#E9E6FA',
  c: '#B7BBE3',
  l: '#4BAE8A',
  g: '#24805F',
  G: '#145445',
};
