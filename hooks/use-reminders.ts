import { useStore } from 'zustand';

import { changeReminderSetting } from '@/domain/commands/change-reminder-setting';
import { getDeviceReminderState } from '@/domain/reminders/device-plan';
import { computeNextReminderAt } from '@/domain/reminders/next-reminder';
import type { ReminderOptions } from '@/domain/reminders/reminder-setting';
import type { SectionView } from '@/domain/section-view';

import { useNotificationPermission } from './use-notification-permission';
import { useNow } from './use-now';
import { useSave } from './use-save';
import { useServices } from './use-services';
import { useSession } from './use-session';

export function useNextReminder(view: SectionView) {
  const now = useNow();
  const lastNotifiedDate = useStore(
    useSession().reminders.state,
    ({ lastNotifiedDates }) => lastNotifiedDates[view.section.id] ?? null,
  );
  const state = getDeviceReminderState(view, lastNotifiedDate);
  const remindAt = computeNextReminderAt(state, now);
  return { remindAt, isDue: remindAt === now, lastRecordAt: state.lastRecordAt };
}

/** Returns a function that saves a change at once. Switching reminders on asks for the permission. */
export function useChangeReminderOptions() {
  const { getTimeZone } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const save = useSave();

  return (changes: Partial<ReminderOptions>): void => {
    void save(changeReminderSetting(changes, getTimeZone()));
    if (changes.enabled && permission === 'undetermined') requestPermission();
  };
}
