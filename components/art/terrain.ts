import type { SceneColors } from '@/constants/scene-colors';

import { CELL_SIZE, createRectPath, snapToCell, type Layer } from './layers';

interface Bounds {
  left: number;
  right: number;
  bottom: number;
}

interface Mountain {
  peakX: number;
  peakY: number;
  bottom: number;
  snowRowCount: number;
}

/** Horizontal points per vertical point of a mountainside. */
const MOUNTAIN_SPREAD = 1.1;

/** Fills the area between the stepped line `getTop(x)` and `bottom`. */
export function drawGround(
  color: string,
  { left, right, bottom }: Bounds,
  getTop: (x: number) => number,
): Layer {
  const start = snapToCell(left) - CELL_SIZE;
  let path = `M${start} ${bottom}`;
  for (let x = start; x < right + CELL_SIZE; x += CELL_SIZE) {
    path += `V${snapToCell(getTop(x))}h${CELL_SIZE}`;
  }
  return { color, path: `${path}V${bottom}z` };
}

/** Draws a stepped mountain with a shaded right face and a snow cap with a toothed edge. */
export function drawMountain(mountain: Mountain, colors: SceneColors): Layer[] {
  const { peakY, bottom, snowRowCount } = mountain;
  const peakX = snapToCell(mountain.peakX);
  const paths = { body: '', shade: '', snow: '' };

  for (let row = 0; peakY + row * CELL_SIZE < bottom; row++) {
    const y = peakY + row * CELL_SIZE;
    const halfWidth = snapToCell(row * CELL_SIZE * MOUNTAIN_SPREAD);
    const left = peakX - halfWidth;
    const width = 2 * halfWidth + CELL_SIZE;
    const shadeInset = halfWidth + snapToCell(halfWidth * 0.3 + 4 * Math.sin(row * 0.9));
    paths.body += createRectPath(left, y, width, CELL_SIZE);
    paths.shade += createRectPath(left + shadeInset, y, width - shadeInset, CELL_SIZE);
    if (row < snowRowCount) paths.snow += createRectPath(left, y, width, CELL_SIZE);
    if (row === snowRowCount) paths.snow += createSnowEdgePath(left, y, width);
  }
  return [
    { color: colors.mountain, path: paths.body },
    { color: colors.mountainShade, path: paths.shade },
    { color: colors.snow, path: paths.snow },
  ];
}

function createSnowEdgePath(left: number, y: number, width: number): string {
  let path = '';
  for (let x = left + CELL_SIZE; x + 2 * CELL_SIZE < left + width; x += 3 * CELL_SIZE) {
    path += createRectPath(x, y, 2 * CELL_SIZE, CELL_SIZE);
    path += createRectPath(x, y + CELL_SIZE, CELL_SIZE, CELL_SIZE);
  }
  return path;
}
