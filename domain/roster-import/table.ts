import { hasNameColumns, isCompleteMatch, matchColumns, type ColumnMatch } from './columns';

export interface TableRow {
  /** One-based, as a spreadsheet numbers it. */
  rowNumber: number;
  cells: readonly string[];
}

/** A header and the rows under it. Some exports stack several, such as adults and then youth. */
interface TableBlock {
  /** Empty when no header was recognized. */
  headings: readonly string[];
  columns: ColumnMatch;
  rows: readonly TableRow[];
}

export interface RosterTable {
  /** Empty for delimited text. */
  sheetName: string;
  blocks: readonly TableBlock[];
  /** The block whose columns the user sees and corrects. */
  mainBlock: TableBlock;
}

/** Returns 0 unless `columns` comes from a header row. A better header scores higher. */
export function scoreHeader(columns: ColumnMatch): number {
  const fieldCount = Object.keys(columns).length;
  if (fieldCount < 2 || !(hasNameColumns(columns) || columns.birthDate !== undefined)) return 0;
  return isCompleteMatch(columns) ? 2 : 1;
}

export function countFilledCells(cells: readonly string[]): number {
  return cells.filter((cell) => cell !== '').length;
}

/** The title of the next block is one cell, after an empty row. */
function endsWithTitle(rows: readonly TableRow[]): boolean {
  const [previousRow, lastRow] = rows.slice(-2);
  if (!previousRow || !lastRow) return false;
  return countFilledCells(lastRow.cells) === 1 && lastRow.rowNumber > previousRow.rowNumber + 1;
}

/** Splits `rows`, none of which is empty, at each header. Rows above the first one are titles. */
export function buildTable(sheetName: string, rows: readonly TableRow[]): RosterTable {
  const blocks: (TableBlock & { rows: TableRow[] })[] = [];
  for (const row of rows) {
    const columns = matchColumns(row.cells);
    const blockRows = blocks.at(-1)?.rows;
    if (scoreHeader(columns) === 0) {
      blockRows?.push(row);
    } else {
      if (blockRows && endsWithTitle(blockRows)) blockRows.pop();
      blocks.push({ headings: row.cells, columns, rows: [] });
    }
  }

  const filledBlocks = blocks.filter((block) => block.rows.length > 0);
  const mainBlock = filledBlocks.find(({ columns }) => isCompleteMatch(columns)) ?? filledBlocks[0];
  if (mainBlock) return { sheetName, blocks: filledBlocks, mainBlock };

  const isHeaderOnly =
    blocks.length === rows.length || blocks.some(({ columns }) => isCompleteMatch(columns));
  const headerlessBlock = { headings: [], columns: {}, rows: isHeaderOnly ? [] : rows };
  return { sheetName, blocks: [headerlessBlock], mainBlock: headerlessBlock };
}

export function countTableRows(table: RosterTable): number {
  return table.blocks.reduce((rowCount, block) => rowCount + block.rows.length, 0);
}

export interface ColumnSummary {
  index: number;
  heading: string;
  sampleValues: string[];
}

const SAMPLE_VALUE_COUNT = 3;

/** Lists the main block's columns that hold a value, for the user to match. */
export function listColumns({ mainBlock }: RosterTable): ColumnSummary[] {
  const summaries = new Map<number, ColumnSummary>();
  for (const { cells } of mainBlock.rows) {
    cells.forEach((cell, index) => {
      if (cell === '') return;
      const heading = mainBlock.headings[index] || `Column ${index + 1}`;
      const summary = summaries.get(index) ?? { index, heading, sampleValues: [] };
      if (summary.sampleValues.length < SAMPLE_VALUE_COUNT) summary.sampleValues.push(cell);
      summaries.set(index, summary);
    });
  }
  return [...summaries.values()].sort((left, right) => left.index - right.index);
}
