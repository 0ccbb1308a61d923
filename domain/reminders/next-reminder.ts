import { addDaysToDate, DAY_MS } from '@/domain/dates';
import type { EpochMs, IsoDate, Membership } from '@/domain/documents';
import { formatCount } from '@/domain/text';

import { fromLocalTime, toLocalTime, type TimeZone } from './local-time';
import { isInQuietHours, skipQuietHoursWithMargin } from './quiet-hours';
import type { ReminderOptions } from './reminder-setting';

/** What determines the reminders of one member in one section. */
export interface ReminderState {
  sectionName: string;
  membership: Pick<Membership, 'sectionId' | 'role' | 'status' | 'joinedAt'>;
  setting: ReminderOptions;
  zone: TimeZone;
  lastRecordAt: EpochMs | null;
  /** The local date of the last reminder that was delivered. */
  lastNotifiedDate: IsoDate | null;
}

export interface Reminder {
  sectionId: string;
  localDate: IsoDate;
  remindAt: EpochMs;
  title: string;
  body: string;
}

/** The device and the server use this id for the same day's reminder. */
export function getReminderId(reminder: Pick<Reminder, 'sectionId' | 'localDate'>): string {
  return `${reminder.sectionId}_${reminder.localDate}`;
}

/** A member who has recorded nothing since they joined, or rejoined, counts from `joinedAt`. */
function getInactiveSince({ membership, lastRecordAt }: ReminderState): EpochMs {
  return Math.max(membership.joinedAt, lastRecordAt ?? 0);
}

/** The next day's reminder waits for the end of the quiet hours, so it does not fire at midnight. */
function getEarliestRepeatTime({ setting, zone, lastNotifiedDate }: ReminderState): EpochMs {
  if (lastNotifiedDate === null) return 0;
  const date = addDaysToDate(lastNotifiedDate, 1);
  return fromLocalTime({ date, timeOfDay: setting.quietEnd }, zone);
}

/** Returns `now` if a reminder is due, a later time if one will be, or null if none can be. */
export function computeNextReminderAt(state: ReminderState, now: EpochMs): EpochMs | null {
  const { membership, setting, zone } = state;
  if (!setting.enabled || membership.status !== 'active' || membership.role === 'youth')
    return null;

  const overdueAt = getInactiveSince(state) + setting.intervalDays * DAY_MS;
  const earliestTime = Math.max(now, overdueAt, getEarliestRepeatTime(state));
  // A reminder that is due now is delivered at once, so it needs no margin.
  if (earliestTime === now && !isInQuietHours(now, setting, zone)) return now;
  return skipQuietHoursWithMargin(earliestTime, setting, zone);
}

export function createReminder(state: ReminderState, remindAt: EpochMs): Reminder {
  const dayCount = Math.floor((remindAt - getInactiveSince(state)) / DAY_MS);
  return {
    sectionId: state.membership.sectionId,
    localDate: toLocalTime(remindAt, state.zone).date,
    remindAt,
    title: 'Time to follow up',
    body: `You haven't recorded progress for ${state.sectionName} in ${formatCount(dayCount, 'day')}.`,
  };
}

/** Returns the next `count` reminders, one a day, that fall due if nothing is recorded. */
export function listUpcomingReminders(
  state: ReminderState,
  now: EpochMs,
  count: number,
): Reminder[] {
  const remindAt = count > 0 ? computeNextReminderAt(state, now) : null;
  if (remindAt === null) return [];
  const reminder = createReminder(state, remindAt);
  const nextState = { ...state, lastNotifiedDate: reminder.localDate };
  return [reminder, ...listUpcomingReminders(nextState, now, count - 1)];
}
