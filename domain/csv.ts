import Papa from 'papaparse';

/** Tells a spreadsheet that the file is UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

/** Includes the apostrophe, so that `unescapeCell` can reverse every escape. */
const FORMULA_PATTERN = /^[=+\-@'\t\r]/;

/** Returns CSV lines. A cell that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsvRows(rows: string[][]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Removes the apostrophe that `formatCsvRows` adds, and keeps the one in "'t Hart". */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}
