import { useStore } from 'zustand';

import { getReminderOptions } from '@/domain/reminders/reminder-setting';

import { useMembership, useSectionQuery } from './use-section';
import { useServices } from './use-services';
import { useSession } from './use-session';
import { useToast } from './use-toast';

/** `permission` is null for a moment after launch, and is read again on each foreground. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const { reminders } = useSession();
  const showToast = useToast();
  const permission = useStore(reminders.state, (state) => state.permission);

  const showError = () =>
    showToast({
      message: "That didn't work. Allow notifications in your phone's settings.",
      tone: 'error',
    });

  return {
    permission,
    requestPermission: () => void reminders.requestPermission().catch(showError),
    openSystemSettings: () => void notifier.openSystemSettings().catch(showError),
  };
}

/** Returns whether the open section's reminders are on but the permission is denied. */
export function useAreRemindersBlocked(): boolean {
  const { permission } = useNotificationPermission();
  const view = useSectionQuery(useMembership().sectionId).data?.view;
  return permission === 'denied' && !!view && getReminderOptions(view).enabled;
}
