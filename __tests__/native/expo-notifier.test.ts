import * as Notifications from 'expo-notifications';

import { MemoryStorage } from '@/__tests__/support/memory-storage';
import { createExpoNotifier } from '@/services/notifications/expo-notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  sectionId: 'troop',
  localDate: '2027-01-11',
  remindAt: Date.parse('2027-01-11T12:00Z'),
  title: 'Time to follow up',
  body: "You haven't recorded progress for Otter Pack in 14 days.",
};
const TAP_RESPONSE = { notification: { request: { content: { data: { sectionId: 'troop' } } } } };

let notifier;

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  notifier = createExpoNotifier(new MemoryStorage());
});

describe('permission', () => {
  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', false, 'denied'],
    ['denied', true, 'undetermined'],
  ])('before a request, %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await notifier.getPermission()).toBe(expected);
  });

  test('one refusal on Android 13 is denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    await notifier.requestPermission();

    expect(await notifier.getPermission()).toBe('denied');
  });

  test('the channel is created before the prompt', async () => {
    await notifier.requestPermission();

    const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(promptCallIndex);
  });
});

describe('notifications', () => {
  test('a reminder is scheduled under the id that the server uses', async () => {
    await notifier.schedule(REMINDER);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'troop_2027-01-11',
      content: {
        title: REMINDER.title,
        body: REMINDER.body,
        sound: true,
        data: { sectionId: 'troop' },
      },
      trigger: { type: 'date', date: REMINDER.remindAt, channelId: 'reminders' },
    });
  });

  test('a presented reminder has no date', async () => {
    await notifier.present(REMINDER);

    const [[{ trigger }]] = Notifications.scheduleNotificationAsync.mock.calls;
    expect(trigger).toEqual({ channelId: 'reminders' });
  });

  test('a reminder shows while the app is open', async () => {
    const [[handler]] = Notifications.setNotificationHandler.mock.calls;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  test('clearing covers scheduled and presented notifications', async () => {
    await notifier.clear();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('taps', () => {
  test('a tap reports its section', () => {
    const listener = jest.fn();
    notifier.onTap(listener);
    const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;

    emitResponse(TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([['troop']]);
  });

  test('the tap that launched the app is reported once', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
    Notifications.clearLastNotificationResponse.mockImplementationOnce(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );

    notifier.onTap(listener)();
    notifier.onTap(listener);

    expect(listener.mock.calls).toEqual([['troop']]);
  });
});
