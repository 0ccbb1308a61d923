import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { getReminderId, type Reminder } from '@/domain/reminders/next-reminder';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

import type { Notifier } from './notifier';

const CHANNEL_ID = 'reminders';
const HAS_REQUESTED_PERMISSION_KEY = 'trailmark/hasRequestedNotificationPermission';

/** Creates or updates the Android channel. It has no effect on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Follow-up reminders',
    description: "When you haven't recorded progress for a while",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function addNotification(
  reminder: Reminder,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const { title, body, sectionId } = reminder;
  // Android 12 and earlier grant the permission without a request, so the channel may not exist.
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: getReminderId(reminder),
    content: { title, body, sound: true, data: { sectionId } },
    trigger,
  });
}

export function createExpoNotifier(storage: KeyValueStorage): Notifier {
  // Without a handler, the system discards a notification that arrives while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async getPermission() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
      if (status === Notifications.PermissionStatus.UNDETERMINED) return 'undetermined';
      // Android 13 reports "denied" with `canAskAgain` both before the first request and after one refusal.
      const hasRequested = (await storage.getItem(HAS_REQUESTED_PERMISSION_KEY)) !== null;
      return canAskAgain && !hasRequested ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      // Android 13 shows the prompt only if a channel exists.
      await createChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      await storage.setItem(HAS_REQUESTED_PERMISSION_KEY, 'true');
    },
    openSystemSettings: openSettings,
    present: (reminder) => addNotification(reminder, { channelId: CHANNEL_ID }),
    schedule: (reminder) =>
      addNotification(reminder, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.remindAt,
        channelId: CHANNEL_ID,
      }),
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    onTap(listener) {
      const handleResponse = ({ notification }: Notifications.NotificationResponse) => {
        Notifications.clearLastNotificationResponse();
        const sectionId = notification.request.content.data?.sectionId;
        if (typeof sectionId === 'string') listener(sectionId);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const earlierResponse = Notifications.getLastNotificationResponse();
      if (earlierResponse) handleResponse(earlierResponse);
      return () => subscription.remove();
    },
  };
}
