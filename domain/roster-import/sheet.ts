import { unescapeCell } from '@/domain/csv';

import type { TableRow } from './table';

/** The non-empty rows of a worksheet or of delimited text. */
export interface Sheet {
  name: string;
  rows: readonly TableRow[];
}

/** Zero-width spaces, direction marks and byte order marks. Joiners are part of some names. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/** Returns null for a row with no text. */
export function createRow(rowNumber: number, values: readonly string[]): TableRow | null {
  const cells = values.map((value) =>
    unescapeCell(value.replace(INVISIBLE_CHARACTER_PATTERN, '').trim()),
  );
  return cells.some((cell) => cell !== '') ? { rowNumber, cells } : null;
}
