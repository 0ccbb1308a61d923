import {
  DAY_SPRITE_PALETTE,
  NIGHT_SPRITE_PALETTE,
  type SpritePalette,
} from '@/assets/sprites/palettes';
import { getPixelRuns, getSpriteSize, type SpriteName } from '@/assets/sprites/sprites';
import type { ColorScheme } from '@/constants/theme';

/** The side of one landscape pixel, in points. */
export const CELL_SIZE = 5;

const SPRITE_PALETTES: Record<ColorScheme, SpritePalette> = {
  light: DAY_SPRITE_PALETTE,
  dark: NIGHT_SPRITE_PALETTE,
};

/** One SVG path in one color. Later layers cover earlier ones. */
export interface Layer {
  color: string;
  path: string;
}

export interface SpritePlacement {
  name: SpriteName;
  centerX: number;
  bottom: number;
  /** Points per sprite pixel. */
  scale: number;
}

export function snapToCell(value: number): number {
  return Math.round(value / CELL_SIZE) * CELL_SIZE;
}

export function createRectPath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** Returns one layer per color of the sprite. */
export function drawSprite(placement: SpritePlacement, palette: SpritePalette): Layer[] {
  const { name, centerX, bottom, scale } = placement;
  const { columnCount, rowCount } = getSpriteSize(name);
  const left = Math.round(centerX - (columnCount * scale) / 2);
  const top = bottom - rowCount * scale;
  const pathsByColor = new Map<string, string>();

  for (const { character, column, row, length } of getPixelRuns(name)) {
    const color = palette[character];
    if (!color) throw new Error(`Sprite "${name}" uses "${character}", which has no color.`);
    const path = createRectPath(left + column * scale, top + row * scale, length * scale, scale);
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + path);
  }
  return Array.from(pathsByColor, ([color, path]) => ({ color, path }));
}

export function drawSprites(placements: SpritePlacement[], scheme: ColorScheme): Layer[] {
  return placements.flatMap((placement) => drawSprite(placement, SPRITE_PALETTES[scheme]));
}
