import { DAY_MS } from '@/domain/dates';
import type { IsoDate } from '@/domain/documents';
import { foldText } from '@/domain/text';

export const DATE_ORDERS = ['day_first', 'month_first', 'year_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a cell gives under each order; null where it gives none. */
export type DateReadings = Record<DateOrder, IsoDate | null>;

/** English, French, German, Spanish and Portuguese, without accents. */
const MONTH_NAMES = [
  'january janvier januar janner enero janeiro',
  'february fevrier februar febrero fevereiro',
  'march mars marz maerz mrz marzo marco',
  'april avril abril',
  'may mai mayo maio',
  'june juin juni junio junho',
  'july juillet juli julio julho',
  'august aout agosto',
  'september septembre septiembre setiembre setembro',
  'october octobre oktober octubre outubro',
  'november novembre noviembre novembro',
  'december decembre dezember diciembre dezembro',
].map((names) => names.split(' '));

const MAX_DATE_LENGTH = 60;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const TIME_SUFFIX_PATTERN = /[\st,]+(at\s+)?\d{1,2}:\d{2}.*$/;

/** Returns the one-based month that `word` names or abbreviates. "jui" names two, and so none. */
function findMonth(word: string): number[] {
  const months = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? [index + 1] : [],
  );
  return word.length >= 3 && months.length === 1 ? months : [];
}

/** A two-digit year is the latest year with those digits that is not after `today`. */
function createDate(yearText: string, month: number, day: number, today: IsoDate): IsoDate | null {
  if (!/^(19|20)?\d\d$/.test(yearText)) return null;
  const currentYear = Number(today.slice(0, 4));
  const year =
    yearText.length === 4
      ? Number(yearText)
      : currentYear - ((currentYear - Number(yearText)) % 100);
  const date = new Date(Date.UTC(year, month - 1, day));
  const isCalendarDate = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isCalendarDate ? date.toISOString().slice(0, 10) : null;
}

function readInEveryOrder(date: IsoDate | null): DateReadings {
  return { day_first: date, month_first: date, year_first: date };
}

/** Undoes a number format that a spreadsheet gave to a date such as 20160503. */
function removeNumberFormat(text: string): string {
  if (/^\d{1,2}([,.' ]\d{3})+$/.test(text)) return text.replace(/\D/g, '');
  // With fewer digits, the exponent form has lost part of the date.
  if (/^\d[.,]\d{7}0*e\+?0?7$/.test(text)) return text.replace(/\D/g, '').slice(0, 8);
  return text.replace(/^(\d{8})[.,]0+$/, '$1');
}

/** Returns the groups of digits, with `YYYYMMDD` and `DDMMYYYY` split into three. */
function listNumbers(text: string): string[] {
  const compactMatch =
    /^((?:19|20)\d\d)([01]\d)(\d\d)$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text);
  return compactMatch?.slice(1) ?? text.match(/\d+/g) ?? [];
}

export function parseDate(cell: string, today: IsoDate): DateReadings {
  if (cell.length > MAX_DATE_LENGTH) return readInEveryOrder(null);
  const text = removeNumberFormat(
    foldText(cell.normalize('NFKC')).replace(TIME_SUFFIX_PATTERN, ''),
  );

  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const serialTime = SPREADSHEET_EPOCH + parseInt(text, 10) * DAY_MS;
    return readInEveryOrder(new Date(serialTime).toISOString().slice(0, 10));
  }

  const numbers = listNumbers(text);
  const [first = '', second = '', third = ''] = numbers;
  // The last match, since a leading weekday such as "mar." (Tuesday) can look like a month.
  const namedMonth = (text.match(/[a-z]+/g) ?? []).flatMap(findMonth).at(-1);
  if (numbers.length === 2 && namedMonth) {
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return readInEveryOrder(createDate(year, namedMonth, Number(day), today));
  }
  if (numbers.length !== 3) return readInEveryOrder(null);

  const yearFirstDate = createDate(first, Number(second), Number(third), today);
  if (first.length === 4) return readInEveryOrder(yearFirstDate);
  return {
    day_first: createDate(third, Number(second), Number(first), today),
    month_first: createDate(third, Number(first), Number(second), today),
    year_first: /^\d\d-\d\d-\d\d$/.test(text) ? yearFirstDate : null,
  };
}
