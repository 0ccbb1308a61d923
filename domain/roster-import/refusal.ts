export const MAX_ROSTER_BYTE_COUNT = 2 * 1024 * 1024;
/** Rows under the header. Empty rows do not count. */
export const MAX_ROSTER_ROW_COUNT = 2000;

export const REFUSAL_MESSAGES = {
  too_large: 'This list is over 2 MB. Keep only the names and birth dates, then try again.',
  too_many_rows: 'This list has more than 2,000 rows. Keep only your section, then try again.',
  workbook_too_large:
    'This workbook holds too much to open on a phone. Save the youth sheet as CSV, then try again.',
  empty: 'There are no rows to import here. Check that the list has names in it.',
  unreadable: 'This file cannot be read. Save it as CSV or XLSX with no password, then try again.',
  unclosed_quote: 'A quotation mark (") is out of place. Remove it, then try again.',
} as const;

type RefusalReason = keyof typeof REFUSAL_MESSAGES;

export interface Refusal {
  status: 'refused';
  reason: RefusalReason;
  /** For the user. */
  message: string;
}

export function createRefusal(reason: RefusalReason, rowNumber?: number): Refusal {
  const prefix = rowNumber === undefined ? '' : `Row ${rowNumber}: `;
  return { status: 'refused', reason, message: prefix + REFUSAL_MESSAGES[reason] };
}
