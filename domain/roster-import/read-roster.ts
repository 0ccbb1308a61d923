import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { readDelimitedText } from './read-delimited';
import { isZipArchive, readWorkbook } from './read-workbook';
import {
  createRefusal,
  MAX_ROSTER_BYTE_COUNT,
  MAX_ROSTER_ROW_COUNT,
  type Refusal,
} from './refusal';
import type { Sheet } from './sheet';
import { buildTable, countTableRows, type RosterTable } from './table';

/** `tables` has several items when the user must choose one sheet of a workbook. */
export type ReadResult = { status: 'read'; tables: [RosterTable, ...RosterTable[]] } | Refusal;

/** Keeps the sheets that have a roster header, or all sheets with rows if none has one. */
function selectTables(sheets: Sheet[] | Refusal): ReadResult {
  if (!Array.isArray(sheets)) return sheets;
  const filledTables = sheets
    .map(({ name, rows }) => buildTable(name, rows))
    .filter((table) => countTableRows(table) > 0);
  const headedTables = filledTables.filter(({ mainBlock }) => mainBlock.headings.length > 0);
  const candidates = headedTables.length > 0 ? headedTables : filledTables;

  if (candidates.some((table) => countTableRows(table) > MAX_ROSTER_ROW_COUNT)) {
    return createRefusal('too_many_rows');
  }
  const [firstTable, ...otherTables] = candidates;
  if (!firstTable) return createRefusal('empty');
  return { status: 'read', tables: [firstTable, ...otherTables] };
}

export function readRosterText(text: string): ReadResult {
  if (text.length > MAX_ROSTER_BYTE_COUNT) return createRefusal('too_large');
  return selectTables(readDelimitedText(text));
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[] | Refusal> {
  if (isZipArchive(bytes)) return readWorkbook(bytes);
  return readDelimitedText(legacyHookDecode(bytes, detect(bytes) ?? undefined));
}

/** Reads a CSV, TSV or XLSX file. The content decides the format, not the file name. */
export async function readRosterFile(bytes: Uint8Array): Promise<ReadResult> {
  if (bytes.length > MAX_ROSTER_BYTE_COUNT) return createRefusal('too_large');
  return selectTables(await readSheets(bytes).catch(() => createRefusal('unreadable')));
}
