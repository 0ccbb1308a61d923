import { addDaysToDate, HOUR_MS } from '@/domain/dates';
import type { EpochMs, ReminderSetting, TimeOfDay } from '@/domain/documents';

import { fromLocalTime, toLocalTime, type TimeZone } from './local-time';

/** From `quietStart` up to but excluding `quietEnd`. Equal times mean no quiet hours. */
export type QuietHours = Pick<ReminderSetting, 'quietStart' | 'quietEnd'>;

/** Android may deliver a scheduled notification this much later than requested. */
const DELIVERY_MARGIN_MS = HOUR_MS;

export function isInQuietHours(time: EpochMs, quietHours: QuietHours, zone: TimeZone): boolean {
  const { quietStart, quietEnd } = quietHours;
  const { timeOfDay } = toLocalTime(time, zone);
  const crossesMidnight = quietStart > quietEnd;
  return crossesMidnight
    ? timeOfDay >= quietStart || timeOfDay < quietEnd
    : timeOfDay >= quietStart && timeOfDay < quietEnd;
}

/** Returns the first instant at or after `time` whose local time is `timeOfDay`. */
function findNextOccurrence(time: EpochMs, timeOfDay: TimeOfDay, zone: TimeZone): EpochMs {
  const { date } = toLocalTime(time, zone);
  const occurrence = fromLocalTime({ date, timeOfDay }, zone);
  return occurrence >= time
    ? occurrence
    : fromLocalTime({ date: addDaysToDate(date, 1), timeOfDay }, zone);
}

/** Returns `time` if it is outside the quiet hours, and otherwise their end. */
function skipQuietHours(time: EpochMs, quietHours: QuietHours, zone: TimeZone): EpochMs {
  let allowedTime = time;
  // Repeats only if a daylight-saving change skips the whole period outside the quiet hours.
  while (isInQuietHours(allowedTime, quietHours, zone)) {
    allowedTime = findNextOccurrence(allowedTime + 1, quietHours.quietEnd, zone);
  }
  return allowedTime;
}

/** Like `skipQuietHours`, but also skips them if a late delivery would fall inside them. */
export function skipQuietHoursWithMargin(
  time: EpochMs,
  quietHours: QuietHours,
  zone: TimeZone,
): EpochMs {
  const { quietStart, quietEnd } = quietHours;
  const isInMargin =
    quietStart !== quietEnd &&
    findNextOccurrence(time, quietStart, zone) - time < DELIVERY_MARGIN_MS;
  const earliestTime = isInMargin ? findNextOccurrence(time, quietEnd, zone) : time;
  return skipQuietHours(earliestTime, quietHours, zone);
}
