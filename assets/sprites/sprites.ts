import { EMBLEM_SPRITES } from './emblems';
import { SCENERY_SPRITES } from './scenery';

export const SPRITES = { ...SCENERY_SPRITES, ...EMBLEM_SPRITES };

export type SpriteName = keyof typeof SPRITES;

interface PixelRun {
  character: string;
  column: number;
  row: number;
  length: number;
}

export function getSpriteSize(name: SpriteName): { columnCount: number; rowCount: number } {
  return { columnCount: SPRITES[name][0]?.length ?? 0, rowCount: SPRITES[name].length };
}

/** Returns each horizontal run of equal, opaque pixels. */
export function getPixelRuns(name: SpriteName): PixelRun[] {
  return SPRITES[name].flatMap((pixels, row) =>
    Array.from(pixels.matchAll(/([^.])\1*/g), (match) => ({
      character: match[0].charAt(0),
      column: match.index,
      row,
      length: match[0].length,
    })),
  );
}
