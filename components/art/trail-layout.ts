import { SCENE_COLORS } from '@/constants/scene-colors';
import type { Theme } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';

import { createRectPath, drawSprites, snapToCell, type Layer } from './layers';
import { drawGround } from './terrain';

export const TRAIL_HEIGHT = 200;
const MIN_STAGE_WIDTH = 90;
const FIRST_STAGE_Y = 125;
const MAX_RISE = 60;
const MAX_RISE_PER_STAGE = 25;
/** On a trail too long to climb visibly at each stage, alternate stages are raised by this much. */
const ZIGZAG_RISE = 15;
const MAX_STRAIGHT_STAGE_COUNT = 5;
const PATH_WIDTH = 8;
const DOT_SIZE = 6;
const DOT_PITCH = 11;

export interface TrailLayout {
  stageCount: number;
  stageWidth: number;
  /** The path is solid up to the stage at this index. */
  reachedIndex: number;
}

/** Stages share the viewport while they fit, and widen with the text of their labels. */
export function getStageWidth(
  stageCount: number,
  viewportWidth: number,
  fontScale: number,
): number {
  const labelScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE.compact);
  return Math.max(MIN_STAGE_WIDTH * labelScale, viewportWidth / Math.max(stageCount, 1));
}

/** Returns the offset that centers the stage at `index`, within the scrollable range. */
export function getScrollOffset(layout: TrailLayout, index: number, viewportWidth: number): number {
  const maxOffset = layout.stageCount * layout.stageWidth - viewportWidth;
  return Math.max(0, Math.min(getStageX(layout, index) - viewportWidth / 2, maxOffset));
}

function getStageX({ stageWidth }: TrailLayout, index: number): number {
  return Math.round((index + 0.5) * stageWidth);
}

/** Returns the height of the slope at `position`, a stage index that may be fractional. */
function getSlopeY({ stageCount }: TrailLayout, position: number): number {
  return FIRST_STAGE_Y - position * Math.min(MAX_RISE_PER_STAGE, MAX_RISE / (stageCount - 1));
}

/** Returns the y coordinate of the center of the emblem at `index`. */
export function getStageY(layout: TrailLayout, index: number): number {
  const isRaised = layout.stageCount > MAX_STRAIGHT_STAGE_COUNT && index % 2 === 1;
  return snapToCell(getSlopeY(layout, index)) - (isRaised ? ZIGZAG_RISE : 0);
}

/** Draws the stepped path from the stage at `index` to the next one. */
function drawPathSegment(layout: TrailLayout, index: number, theme: Theme): Layer {
  const [startX, endX] = [getStageX(layout, index), getStageX(layout, index + 1)];
  const [startY, endY] = [getStageY(layout, index), getStageY(layout, index + 1)];
  const middleX = Math.round((startX + endX) / 2);
  const createSquare = (x: number, y: number, size: number) =>
    createRectPath(x - size / 2, y - size / 2, size, size);

  if (index < layout.reachedIndex) {
    const inset = PATH_WIDTH / 2;
    const riserHeight = Math.abs(endY - startY) + PATH_WIDTH;
    const path = [
      createRectPath(startX, startY - inset, middleX - startX, PATH_WIDTH),
      createRectPath(middleX - inset, Math.min(startY, endY) - inset, PATH_WIDTH, riserHeight),
      createRectPath(middleX, endY - inset, endX - middleX, PATH_WIDTH),
    ].join('');
    return { color: theme.colors.primary, path };
  }

  let path = createSquare(middleX, Math.round((startY + endY) / 2), DOT_SIZE);
  for (let distance = DOT_PITCH; distance < middleX - startX; distance += DOT_PITCH) {
    const progress = Math.min(1, distance / (2 * DOT_PITCH));
    const offsetY = Math.round(((endY - startY) / 2) * (1 - progress));
    path += createSquare(middleX - distance, startY + offsetY, DOT_SIZE);
    path += createSquare(middleX + distance, endY - offsetY, DOT_SIZE);
  }
  return { color: SCENE_COLORS[theme.scheme].trail, path };
}

/** Draws a pine below the stage where its label leaves room, and on the skyline otherwise. */
function drawVegetation(layout: TrailLayout, index: number, { scheme }: Theme): Layer[] {
  const x = getStageX(layout, index);
  const slopeY = snapToCell(getSlopeY(layout, index));
  const bottom = TRAIL_HEIGHT - 4;
  const hasRoomBelow = slopeY <= FIRST_STAGE_Y - 40;
  return drawSprites(
    hasRoomBelow
      ? [
          { name: 'pine', centerX: x + (index % 2 ? 18 : -14), bottom, scale: index % 2 ? 4 : 3 },
          { name: 'bush', centerX: x + (index % 2 ? -22 : 24), bottom, scale: 2 },
        ]
      : [{ name: 'pine', centerX: x - 27, bottom: slopeY - 14, scale: 3 }],
    scheme,
  );
}

/**
 * Draws the slice of the landscape behind the stage at `index`, in the coordinates of the whole
 * trail. One canvas per stage keeps a long trail within Android's bitmap size limit.
 */
export function drawTrailSlice(layout: TrailLayout, index: number, theme: Theme): Layer[] {
  const { stageCount, stageWidth } = layout;
  const colors = SCENE_COLORS[theme.scheme];
  const left = index * stageWidth;
  const bounds = { left, right: left + stageWidth, bottom: TRAIL_HEIGHT };
  const getGroundY = (x: number) => getSlopeY(layout, x / stageWidth - 0.5);
  const segmentIndexes = [index - 1, index].filter((start) => start >= 0 && start < stageCount - 1);

  return [
    drawGround(colors.meadow, bounds, (x) => getGroundY(x) - 28 + 3 * Math.sin(x / 24)),
    drawGround(colors.grass, bounds, (x) => getGroundY(x) / 2 + 108 + 3 * Math.sin(x / 31)),
    ...drawVegetation(layout, index, theme),
    ...segmentIndexes.map((start) => drawPathSegment(layout, start, theme)),
  ];
}
