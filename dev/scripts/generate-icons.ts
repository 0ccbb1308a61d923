import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import { APP_ICON_SPRITE } from '@/assets/sprites/app-icon';
import { DAY_SPRITE_PALETTE, type SpritePalette } from '@/assets/sprites/palettes';
import { SCENE_COLORS } from '@/constants/scene-colors';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/images');
const SCENE = SCENE_COLORS.light;
const WHITE = '#FFFFFF';

/** Android tints these icons, so their detail must come from transparency: the trail is cut out. */
const SILHOUETTE_PALETTE: SpritePalette = {
  k: WHITE,
  w: WHITE,
  c: WHITE,
  p: WHITE,
  P: WHITE,
  r: WHITE,
};

interface IconOptions {
  size: number;
  /** Image pixels per sprite pixel. */
  scale: number;
  palette: SpritePalette;
  /** Returns the color behind the sprite at a sprite row, which may lie outside the sprite. */
  getBackground?: (row: number) => string | undefined;
}

function getLandscapeColor(row: number): string | undefined {
  const rowsBelowGround = row - APP_ICON_SPRITE.length;
  if (rowsBelowGround >= 0) return rowsBelowGround < 2 ? SCENE.meadow : SCENE.grass;
  return SCENE.sky[Math.max(0, Math.floor((row / APP_ICON_SPRITE.length) * SCENE.sky.length))];
}

function renderIcon({ size, scale, palette, getBackground }: IconOptions): Buffer {
  const image = new PNG({ width: size, height: size, fill: true });
  const left = (size - (APP_ICON_SPRITE[0]?.length ?? 0) * scale) / 2;
  const top = (size - APP_ICON_SPRITE.length * scale) / 2;

  for (let y = 0; y < size; y++) {
    const row = Math.floor((y - top) / scale);
    for (let x = 0; x < size; x++) {
      const character = APP_ICON_SPRITE[row]?.[Math.floor((x - left) / scale)] ?? '.';
      const color = palette[character] ?? getBackground?.(row);
      if (color) image.data.write(`${color.slice(1)}FF`, (y * size + x) * 4, 'hex');
    }
  }
  // The App Store rejects an icon with an alpha channel.
  return PNG.sync.write(image, { colorType: getBackground ? 2 : 6 });
}

const ICONS: Record<string, IconOptions> = {
  icon: { size: 1024, scale: 36, palette: DAY_SPRITE_PALETTE, getBackground: getLandscapeColor },
  // A launcher may crop an adaptive icon to the central circle of 61% of its size.
  'adaptive-icon': {
    size: 1024,
    scale: 20,
    palette: DAY_SPRITE_PALETTE,
    getBackground: getLandscapeColor,
  },
  'monochrome-icon': { size: 1024, scale: 20, palette: SILHOUETTE_PALETTE },
  'notification-icon': { size: 96, scale: 4, palette: SILHOUETTE_PALETTE },
  // The pole and the snow are tinted to show on both the light and the dark splash background.
  splash: {
    size: 1024,
    scale: 30,
    palette: { ...DAY_SPRITE_PALETTE, k: SCENE.mountain, w: '#DCD2FB', c: '#C4B5FD' },
  },
};

for (const [name, options] of Object.entries(ICONS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), renderIcon(options));
}
