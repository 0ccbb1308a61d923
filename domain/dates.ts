import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { formatISO } from 'date-fns/formatISO';

import type { EpochMs, IsoDate } from './documents';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the calendar date of `time` in the device's time zone. */
export function toIsoDate(time: EpochMs | Date): IsoDate {
  return formatISO(time, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function parseIsoDate(date: IsoDate): Date {
  return parseISO(date);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseIsoDate(date), dayCount));
}

/** Returns the number of calendar days from `startDate` to `endDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns whole years. In a common year, a February 29 birthday counts from March 1. */
export function getAge(birthDate: IsoDate, today: IsoDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}
