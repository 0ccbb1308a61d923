/**
 * The grid is split into pages here, because WebKit does not repeat a table header across pages.
 * Sizes are in points, and fit a landscape page of both A4 and Letter.
 */
export const NAME_COLUMN_WIDTH = 150;
export const MIN_ROW_HEIGHT = 20;
export const LINE_HEIGHT = 10;

const MAX_COLUMN_COUNT = 10;
const TABLE_WIDTH = 720;
const TABLE_HEIGHT = 420;
const CELL_PADDING = 8;
/** The mean advance of a Latin letter, with an allowance for wrapping at word boundaries. */
const CHARACTER_WIDTH = 5.2;

export interface GridPage<Column, Row> {
  columns: Column[];
  firstColumnIndex: number;
  rows: Row[];
}

function estimateCellHeight(text: string, cellWidth: number): number {
  // East Asian characters are twice as wide.
  const textWidth = text.replace(/[\u2e80-\ud7ff]/g, '..').length * CHARACTER_WIDTH;
  return Math.ceil(textWidth / (cellWidth - CELL_PADDING)) * LINE_HEIGHT + CELL_PADDING;
}

function splitRows<Row extends { name: string }>(rows: readonly Row[], maxHeight: number): Row[][] {
  let pageRows: Row[] = [];
  let height = 0;
  const pages = [pageRows];
  for (const row of rows) {
    const rowHeight = Math.max(MIN_ROW_HEIGHT, estimateCellHeight(row.name, NAME_COLUMN_WIDTH));
    if (height + rowHeight > maxHeight && pageRows.length > 0) {
      pageRows = [];
      height = 0;
      pages.push(pageRows);
    }
    pageRows.push(row);
    height += rowHeight;
  }
  return pages;
}

/** Returns at least one page. Columns are spread evenly, so 12 give two pages of 6. */
export function paginateGrid<Column extends { title: string }, Row extends { name: string }>(
  allColumns: readonly Column[],
  allRows: readonly Row[],
): GridPage<Column, Row>[] {
  const groupCount = Math.max(1, Math.ceil(allColumns.length / MAX_COLUMN_COUNT));
  const columnCount = Math.ceil(allColumns.length / groupCount);
  const columnWidth = (TABLE_WIDTH - NAME_COLUMN_WIDTH) / columnCount;
  const titleHeights = allColumns.map(({ title }) => estimateCellHeight(title, columnWidth));
  const headerHeight = LINE_HEIGHT + Math.max(0, ...titleHeights);

  return splitRows(allRows, TABLE_HEIGHT - headerHeight).flatMap((rows) =>
    Array.from({ length: groupCount }, (_, groupIndex) => {
      const firstColumnIndex = groupIndex * columnCount;
      const columns = allColumns.slice(firstColumnIndex, firstColumnIndex + columnCount);
      return { columns, firstColumnIndex, rows };
    }),
  );
}
