import { z } from 'zod';

import type { YouthDetails } from '@/domain/commands/edit-roster';
import type { IsoDate } from '@/domain/documents';
import {
  firstNameSchema,
  isAllowedAge,
  lastNameSchema,
  MAX_AGE,
  MAX_LENGTH,
  MIN_AGE,
  patrolNameSchema,
} from '@/domain/fields';

import { hasSeparateNameColumns, isCompleteMatch, type ColumnMatch } from './columns';
import { resolveDateOrder, type DateCell, type DateOrderQuestion } from './date-order';
import { parseDate, type DateOrder } from './parse-date';
import { splitFullName, type FullName, type LastNameCount, type PersonName } from './split-name';
import type { RosterTable, TableRow } from './table';

export interface RosterRow extends YouthDetails {
  rowNumber: number;
  /** As written in the file; empty when absent. */
  rankName: string;
  /** Null when the first and last names have their own columns. */
  fullName: FullName | null;
}

export interface SkippedRow {
  rowNumber: number;
  /** The name, or the row's first text if it has none. May be empty. */
  label: string;
  /** For the user. */
  reason: string;
}

export interface ParseAnswers {
  /** Replaces the main block's own match. */
  columns?: ColumnMatch;
  dateOrder?: DateOrder;
  lastNameCount?: LastNameCount;
  /** The user's own split of a full name. */
  nameByRowNumber?: ReadonlyMap<number, PersonName>;
}

export type ParseQuestion =
  { step: 'columns'; columns: ColumnMatch } | ({ step: 'date_order' } & DateOrderQuestion);

interface ParsedRoster {
  step: 'parsed';
  youth: RosterRow[];
  skipped: SkippedRow[];
}

interface RowValues extends Omit<RosterRow, 'birthDate'> {
  label: string;
  /** Null in a block that has no birth date column. */
  dateCell: DateCell | null;
}

const MAX_LABEL_LENGTH = 80;
/** The replacement character, or a control character other than white space. */
const UNREADABLE_CHARACTER_PATTERN = /\ufffd|(?!\s)\p{Cc}/u;

const textFieldsSchema = z.object({
  firstName: firstNameSchema,
  lastName: lastNameSchema,
  patrolName: patrolNameSchema,
});

function readRow(
  { rowNumber, cells }: TableRow,
  columns: ColumnMatch,
  answers: ParseAnswers,
  today: IsoDate,
): RowValues {
  const getCell = (index: number | undefined) => (index === undefined ? '' : (cells[index] ?? ''));
  const fullName = hasSeparateNameColumns(columns)
    ? null
    : {
        text: getCell(columns.fullName ?? columns.reversedFullName),
        isReversed: columns.fullName === undefined,
      };
  const name = fullName
    ? (answers.nameByRowNumber?.get(rowNumber) ?? splitFullName(fullName, answers.lastNameCount))
    : { firstName: getCell(columns.firstName), lastName: getCell(columns.lastName) };
  const label = `${name.firstName} ${name.lastName}`.trim() || (cells.find(Boolean) ?? '');
  const text = getCell(columns.birthDate);
  return {
    ...name,
    fullName,
    rowNumber,
    label: label.slice(0, MAX_LABEL_LENGTH),
    rankName: getCell(columns.rank),
    patrolName: getCell(columns.patrol),
    dateCell: isCompleteMatch(columns)
      ? { rowNumber, text, readings: parseDate(text, today) }
      : null,
  };
}

/** Returns the youth, or the reason that the row is left out. */
function validateRow(row: RowValues, dateOrder: DateOrder, today: IsoDate): RosterRow | string {
  const { rowNumber, firstName, lastName, fullName, rankName, dateCell } = row;
  if (!dateCell) return 'In a part of the list with no birth dates';
  if (!firstName && !lastName) return 'No name';
  if (!firstName) return 'No first name';
  if (!lastName) return 'No last name';
  if (UNREADABLE_CHARACTER_PATTERN.test(firstName + lastName))
    return 'The name has unreadable letters';

  const textFields = textFieldsSchema.safeParse(row);
  if (!textFields.success) {
    return textFields.error.issues[0]?.path[0] === 'patrolName'
      ? `The patrol name is over ${MAX_LENGTH.patrolName} characters`
      : `The name is over ${MAX_LENGTH.personName} characters`;
  }

  const birthDate = dateCell.readings[dateOrder];
  if (!dateCell.text) return 'No birth date';
  if (!birthDate) return `“${dateCell.text.slice(0, MAX_LABEL_LENGTH)}” cannot be read as a date`;
  if (!isAllowedAge(birthDate, today)) return `Not between ${MIN_AGE} and ${MAX_AGE} years old`;
  return { ...textFields.data, birthDate, fullName, rankName, rowNumber };
}

/** Returns the youth in `table`, or the next question that `answers` leaves open. */
export function parseRosterRows(
  { blocks, mainBlock }: RosterTable,
  answers: ParseAnswers,
  today: IsoDate,
): ParsedRoster | ParseQuestion {
  const mainColumns = answers.columns ?? mainBlock.columns;
  if (!isCompleteMatch(mainColumns)) return { step: 'columns', columns: mainColumns };

  const mainHeader = mainBlock.headings.join('\t');
  const rows = blocks.flatMap((block) => {
    const columns = block.headings.join('\t') === mainHeader ? mainColumns : block.columns;
    return block.rows.map((row) => readRow(row, columns, answers, today));
  });

  const dateOrder =
    answers.dateOrder ?? resolveDateOrder(rows.flatMap((row) => row.dateCell ?? []));
  if (typeof dateOrder !== 'string') return { step: 'date_order', ...dateOrder };

  const roster: ParsedRoster = { step: 'parsed', youth: [], skipped: [] };
  for (const row of rows) {
    const result = validateRow(row, dateOrder, today);
    if (typeof result !== 'string') roster.youth.push(result);
    else roster.skipped.push({ rowNumber: row.rowNumber, label: row.label, reason: result });
  }
  return roster;
}
