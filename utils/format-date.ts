import { getCalendars } from 'expo-localization';

import { countDaysBetween, toIsoDate } from '@/domain/dates';
import type { EpochMs, IsoDate, TimeOfDay } from '@/domain/documents';

// A formatter keeps the time zone it was created in. Formatting wall-clock values as UTC keeps
// the cached formatters correct when the device changes zone.
function createFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}

/** `Intl` follows the locale alone, and not the device's 24-hour switch. */
function getHourCycle(): Intl.DateTimeFormatOptions['hourCycle'] {
  const [{ uses24hourClock }] = getCalendars();
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? 'h23' : 'h12';
}

const MONTH_AND_DAY = { month: 'short', day: 'numeric' } as const;
const shortDateFormatter = createFormatter(MONTH_AND_DAY);
const shortDateWithYearFormatter = createFormatter({ ...MONTH_AND_DAY, year: 'numeric' });
const weekdayFormatter = createFormatter({ ...MONTH_AND_DAY, weekday: 'long' });
const longDateFormatter = createFormatter({ year: 'numeric', month: 'long', day: 'numeric' });
const timeFormatter = createFormatter({
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: getHourCycle(),
});

/** About ten months, so that a date without its year cannot be mistaken for a coming one. */
const MAX_DAYS_WITHOUT_YEAR = 300;

function isYearImplied(date: IsoDate, today: IsoDate): boolean {
  const daysAgo = countDaysBetween(date, today);
  const isRecent = daysAgo >= 0 && daysAgo <= MAX_DAYS_WITHOUT_YEAR;
  return isRecent || date.slice(0, 4) === today.slice(0, 4);
}

function getRelativeDayName(date: IsoDate, today: IsoDate): string | undefined {
  return ['Today', 'Yesterday'][countDaysBetween(date, today)];
}

/** Returns "Jan 4", or "Dec 14, 2025" where the year is not implied. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  const formatter = isYearImplied(date, today) ? shortDateFormatter : shortDateWithYearFormatter;
  return formatter.format(Date.parse(date));
}

/** Returns "Today", "Yesterday" or the short date. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  return getRelativeDayName(date, today) ?? formatShortDate(date, today);
}

/** Returns "Today", "Yesterday", "Monday, Jan 4", or the long date where the year is not implied. */
export function formatDayHeading(date: IsoDate, today: IsoDate): string {
  const formatter = isYearImplied(date, today) ? weekdayFormatter : longDateFormatter;
  return getRelativeDayName(date, today) ?? formatter.format(Date.parse(date));
}

/** Returns "January 4, 2027". */
export function formatLongDate(date: IsoDate): string {
  return longDateFormatter.format(Date.parse(date));
}

/** Returns "7:40 PM" for an instant, in the device's time zone. */
export function formatTime(time: EpochMs): string {
  const localTime = new Date(time);
  return timeFormatter.format(Date.UTC(1970, 0, 1, localTime.getHours(), localTime.getMinutes()));
}

/** Returns "Today, 7:40 PM". */
export function formatDateAndTime(time: EpochMs, today: IsoDate): string {
  return `${formatRelativeDate(toIsoDate(time), today)}, ${formatTime(time)}`;
}

/** Returns "9:00 PM" for "21:00". */
export function formatTimeOfDay(timeOfDay: TimeOfDay): string {
  return timeFormatter.format(Date.parse(`1970-01-01T${timeOfDay}:00Z`));
}
