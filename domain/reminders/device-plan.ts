import type { EpochMs, IsoDate } from '@/domain/documents';
import { findLastRecordAt, type SectionView } from '@/domain/section-view';

import { DEVICE_TIME_ZONE } from './local-time';
import {
  computeNextReminderAt,
  getReminderId,
  listUpcomingReminders,
  type Reminder,
  type ReminderState,
} from './next-reminder';
import { getReminderOptions } from './reminder-setting';

/** iOS keeps 64 pending notifications for an app. */
const MAX_SCHEDULED_COUNT = 60;

/** What a device does with its local notifications at one instant. */
export interface DevicePlan {
  dueReminders: Reminder[];
  /** Ordered by time. */
  futureReminders: Reminder[];
  /** Reminders that count as delivered and still apply. The system may deliver them late. */
  retainedIds: string[];
}

/** Returns the state as this device knows it, which includes its unsent records and settings. */
export function getDeviceReminderState(
  view: SectionView,
  lastNotifiedDate: IsoDate | null,
): ReminderState {
  return {
    sectionName: view.section.name,
    membership: view.membership,
    setting: getReminderOptions(view),
    zone: DEVICE_TIME_ZONE,
    lastRecordAt: findLastRecordAt(view, view.membership.userId),
    lastNotifiedDate,
  };
}

function listRetainedIds(state: ReminderState, now: EpochMs): string[] {
  const { membership, lastNotifiedDate } = state;
  const isStillDue = computeNextReminderAt({ ...state, lastNotifiedDate: null }, now) === now;
  if (lastNotifiedDate === null || !isStillDue) return [];
  return [getReminderId({ sectionId: membership.sectionId, localDate: lastNotifiedDate })];
}

/**
 * Shares the limit equally between the sections, so that the daily reminders of an overdue section
 * cannot displace the first reminder of another.
 */
export function createDevicePlan(states: readonly ReminderState[], now: EpochMs): DevicePlan {
  const activeStates = states.filter((state) => computeNextReminderAt(state, now) !== null);
  const countPerSection = Math.floor(MAX_SCHEDULED_COUNT / activeStates.length);
  const reminders = activeStates
    .flatMap((state) => listUpcomingReminders(state, now, countPerSection))
    .sort((left, right) => left.remindAt - right.remindAt);

  return {
    dueReminders: reminders.filter(({ remindAt }) => remindAt <= now),
    futureReminders: reminders.filter(({ remindAt }) => remindAt > now),
    retainedIds: activeStates.flatMap((state) => listRetainedIds(state, now)),
  };
}
