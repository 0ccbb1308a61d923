import { MINUTE_MS } from '@/domain/dates';
import type { TimeZone } from '@/domain/reminders/local-time';

/** Matches the end of "1/11/2027, GMT-03:30". UTC itself may be formatted with no offset. */
const OFFSET_PATTERN = /GMT([+-])(\d{2}):(\d{2})$/;

/** Returns null if `name` is not a time zone that this runtime knows. */
export function findTimeZone(name: string): TimeZone | null {
  let formatter: Intl.DateTimeFormat;
  try {
    formatter = new Intl.DateTimeFormat('en-US', { timeZone: name, timeZoneName: 'longOffset' });
  } catch {
    return null;
  }

  return {
    getUtcOffsetMs(time) {
      const [, sign, hours = 0, minutes = 0] = OFFSET_PATTERN.exec(formatter.format(time)) ?? [];
      const offsetMs = (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
      return sign === '-' ? -offsetMs : offsetMs;
    },
  };
}
