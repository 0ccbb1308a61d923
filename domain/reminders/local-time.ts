import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import type { EpochMs, IsoDate, TimeOfDay } from '@/domain/documents';

/**
 * A time zone, as its offset from UTC at each instant. It is not a zone name because `Intl` on
 * Hermes rejects some valid names: the device uses its own zone, and only the server resolves names.
 */
export interface TimeZone {
  getUtcOffsetMs(time: EpochMs): number;
}

export const DEVICE_TIME_ZONE: TimeZone = {
  getUtcOffsetMs: (time) => -new Date(time).getTimezoneOffset() * MINUTE_MS,
};

interface LocalTime {
  date: IsoDate;
  timeOfDay: TimeOfDay;
}

export function toLocalTime(time: EpochMs, zone: TimeZone): LocalTime {
  const isoText = new Date(time + zone.getUtcOffsetMs(time)).toISOString();
  return { date: isoText.slice(0, 10), timeOfDay: isoText.slice(11, 16) };
}

/**
 * Returns the instant of a local time. Around a daylight-saving change it returns the later
 * candidate: a repeated 01:30 is its second occurrence, and a skipped 02:30 is 03:30.
 */
export function fromLocalTime({ date, timeOfDay }: LocalTime, zone: TimeZone): EpochMs {
  const localMs = Date.parse(`${date}T${timeOfDay}:00Z`);
  const laterOffsetMs = zone.getUtcOffsetMs(localMs + DAY_MS);
  const hasLaterOffset = zone.getUtcOffsetMs(localMs - laterOffsetMs) === laterOffsetMs;
  return localMs - (hasLaterOffset ? laterOffsetMs : zone.getUtcOffsetMs(localMs - DAY_MS));
}
