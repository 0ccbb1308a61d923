import { memo } from 'react';

import { DAY_SPRITE_PALETTE } from '@/assets/sprites/palettes';
import { getSpriteSize, type SpriteName } from '@/assets/sprites/sprites';

import { drawSprite } from './layers';
import { PixelCanvas } from './pixel-canvas';

interface SpriteProps {
  name: SpriteName;
  /** Points per sprite pixel. */
  scale?: number;
}

/** Uses the day palette in both themes, so it belongs on a pastel surface. */
export const Sprite = memo(function Sprite({ name, scale = 3 }: SpriteProps) {
  const { columnCount, rowCount } = getSpriteSize(name);
  const width = columnCount * scale;
  const height = rowCount * scale;
  const placement = { name, centerX: width / 2, bottom: height, scale };
  return (
    <PixelCanvas layers={drawSprite(placement, DAY_SPRITE_PALETTE)} width={width} height={height} />
  );
});
