import type { IsoDate } from '@/domain/documents';

import { DATE_ORDERS, type DateOrder, type DateReadings } from './parse-date';

export interface DateCell {
  rowNumber: number;
  text: string;
  readings: DateReadings;
}

export interface DateOrderQuestion {
  /** A row whose date depends on the answer. */
  rowNumber: number;
  text: string;
  /** `date` is what `text` means under `order`, or null if it is then no date. */
  options: { order: DateOrder; date: IsoDate | null }[];
}

function countDistinct(dates: readonly (IsoDate | null)[]): number {
  return new Set(dates).size;
}

/**
 * Returns the order under which every date in the column exists. Returns a question if several
 * orders do and give different dates, or if the column mixes orders.
 */
export function resolveDateOrder(cells: readonly DateCell[]): DateOrder | DateOrderQuestion {
  const orderedCells = cells.filter(({ readings }) => countDistinct(Object.values(readings)) > 1);
  const fittingOrders = DATE_ORDERS.filter((order) =>
    orderedCells.every(({ readings }) => readings[order]),
  );
  const orders =
    fittingOrders.length > 0
      ? fittingOrders
      : DATE_ORDERS.filter((order) => orderedCells.some(({ readings }) => readings[order]));

  const listDates = ({ readings }: DateCell) => orders.map((order) => readings[order]);
  const ambiguousCells = orderedCells.filter((cell) => countDistinct(listDates(cell)) > 1);
  const example =
    ambiguousCells.find((cell) => listDates(cell).every(Boolean)) ?? ambiguousCells[0];
  if (!example) return orders[0] ?? 'day_first';

  const { rowNumber, text, readings } = example;
  return { rowNumber, text, options: orders.map((order) => ({ order, date: readings[order] })) };
}
