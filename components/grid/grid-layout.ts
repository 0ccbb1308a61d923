import { SIZE } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';

/** Fixed lengths let the list position its rows without measuring them. */
export interface GridLayout {
  nameWidth: number;
  columnWidth: number;
  rowHeight: number;
}

/** The largest share of the window that the fixed column may cover. */
const MAX_NAME_WIDTH_RATIO = 0.36;

export function getGridLayout(windowWidth: number, fontScale: number): GridLayout {
  const scale = Math.min(Math.max(1, fontScale), MAX_FONT_SCALE.compact);
  return {
    nameWidth: Math.round(
      Math.min(SIZE.gridNameColumn * scale, windowWidth * MAX_NAME_WIDTH_RATIO),
    ),
    columnWidth: Math.round(SIZE.gridColumn * scale),
    rowHeight: Math.round(SIZE.row * scale),
  };
}
