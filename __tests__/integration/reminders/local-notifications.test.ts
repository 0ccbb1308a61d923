import {
  createReminderDevice,
  createReminderTroop,
  getLocalTime,
  NOON,
} from '@/__tests__/support/reminder-device';
import { setUpEmulatorTests } from '@/__tests__/support/test-troop';
import { waitUntil } from '@/__tests__/support/wait-until';
import { changeReminderSetting } from '@/domain/commands/change-reminder-setting';
import { recordProgress } from '@/domain/commands/record-progress';
import { setFavorite } from '@/domain/commands/set-favorite';
import { DAY_MS, HOUR_MS } from '@/domain/dates';
import { createDatabase } from '@/functions/src/database';
import { createFirestorePushSender } from '@/functions/src/reminders/firestore-push-sender';
import { Emitter } from '@/services/emitter';
import { createFirestorePushReceiver } from '@/services/notifications/firestore-push-receiver';

const admin = setUpEmulatorTests();

const DUE_IN_TWO_HOURS = { lastRecordAt: NOON - 22 * HOUR_MS, setting: { intervalDays: 1 } };
const OVERDUE = { lastRecordAt: NOON - 25 * HOUR_MS, setting: { intervalDays: 1 } };

async function createLeaderDevice(troopOptions = {}, deviceOptions = {}) {
  const troop = await createReminderTroop(admin, troopOptions);
  return { ...troop, ...(await createReminderDevice(troop.leader, deviceOptions)) };
}

const getFirstScheduledTime = (notifier) => notifier.listScheduledReminders()[0]?.remindAt;

describe('scheduling', () => {
  test('acceptance 9: a closed app shows exactly one reminder on the day it falls due', async () => {
    const { device, notifier } = await createLeaderDevice(DUE_IN_TWO_HOURS);
    await device.stopApp();

    notifier.deliverDueReminders(getLocalTime(10, 23, 59));

    expect(notifier.presentedReminders).toMatchObject([
      { body: "You haven't recorded progress for 1st Lakeside Troop in 1 day." },
    ]);
  });

  test('an unsynced record postpones the reminder', async () => {
    const { device, notifier, sectionId, target } = await createLeaderDevice(DUE_IN_TWO_HOURS);
    device.goOffline();

    await device.save(sectionId, recordProgress(target, { state: 'done' }));

    await waitUntil(() => expect(getFirstScheduledTime(notifier)).toBe(NOON + DAY_MS));
  });

  test("the leader's record from another device postpones the reminder", async () => {
    const { notifier, sectionId, leader, target } = await createLeaderDevice(DUE_IN_TWO_HOURS);

    await admin.addRevision(sectionId, { ...target, authorId: leader.id, updatedAt: NOON });

    await waitUntil(() => expect(getFirstScheduledTime(notifier)).toBe(NOON + DAY_MS));
  });

  test('a shortened interval brings the reminder forward', async () => {
    const { device, notifier, sectionId } = await createLeaderDevice();

    await device.save(sectionId, changeReminderSetting({ intervalDays: 3 }, 'UTC'));

    await waitUntil(() => expect(getFirstScheduledTime(notifier)).toBe(NOON + 3 * DAY_MS));
  });

  test('switching reminders off cancels them', async () => {
    const { device, notifier, sectionId } = await createLeaderDevice();

    await device.save(sectionId, changeReminderSetting({ enabled: false }, 'UTC'));

    await waitUntil(() => expect(notifier.listScheduledReminders()).toEqual([]));
  });

  test('a save that moves no reminder schedules nothing again', async () => {
    const { device, notifier, sectionId, youthId } = await createLeaderDevice();
    const schedule = jest.spyOn(notifier, 'schedule');

    await device.save(sectionId, setFavorite(youthId, true));
    await device.session.reminders.refresh();

    expect(schedule).not.toHaveBeenCalled();
  });

  test('a launch restores the alarms that a force stop dropped', async () => {
    const { device, notifier } = await createLeaderDevice();
    await device.stopApp();
    await notifier.clear();

    await device.startApp();

    await waitUntil(() => expect(getFirstScheduledTime(notifier)).toBe(NOON + 14 * DAY_MS));
  });

  test('each of two sections gets its own reminder on the same day', async () => {
    const { leader, sectionId } = await createReminderTroop(admin, OVERDUE);
    const packId = await admin.createSection(leader, { createdAt: NOON - 20 * DAY_MS });

    const { notifier } = await createReminderDevice(leader);

    const remindedIds = notifier.presentedReminders.map((reminder) => reminder.sectionId);
    expect(remindedIds.sort()).toEqual([sectionId, packId].sort());
  });

  test('a youth gets no reminder', async () => {
    const { sectionId, youthId } = await createReminderTroop(admin);
    const youth = await admin.addMember(sectionId, { role: 'youth', youthId, joinedAt: 0 });

    const { notifier } = await createReminderDevice(youth);

    expect([...notifier.presentedReminders, ...notifier.listScheduledReminders()]).toEqual([]);
  });

  test('a reminder that was due without permission arrives once it is granted', async () => {
    const { device, notifier } = await createLeaderDevice(OVERDUE, { permission: 'denied' });

    notifier.permission = 'granted';
    device.bringToForeground();

    await waitUntil(() => expect(notifier.presentedReminders).toHaveLength(1));
  });

  test('a restart does not repeat the reminder of that day', async () => {
    const { device, notifier } = await createLeaderDevice(OVERDUE);

    await device.restartApp();
    await device.session.reminders.refresh();

    expect(notifier.presentedReminders).toHaveLength(1);
  });

  test('a reminder that the system delivers late is not cancelled', async () => {
    const { device, notifier, clock } = await createLeaderDevice(DUE_IN_TWO_HOURS);
    clock.now = getLocalTime(10, 14, 10);

    await device.session.reminders.refresh();
    notifier.deliverDueReminders(clock.now);

    expect(notifier.presentedReminders).toMatchObject([{ remindAt: getLocalTime(10, 14) }]);
  });
});

describe('cancellation', () => {
  test("a removed member's reminders are cancelled", async () => {
    const { notifier, sectionId, leader } = await createLeaderDevice();
    expect(notifier.listScheduledReminders()).toHaveLength(60);

    await admin.addMembership(sectionId, leader, { status: 'removed' });

    await waitUntil(() => expect(notifier.listScheduledReminders()).toEqual([]));
  });

  test.each([
    ['signing out', (account) => account.signOut()],
    ['deleting the account', (account) => account.deleteAccount([])],
  ])('%s removes every notification', async (_, endSession) => {
    const { device, notifier } = await createLeaderDevice(OVERDUE);

    await endSession(device.services.account);

    expect([...notifier.presentedReminders, ...notifier.listScheduledReminders()]).toEqual([]);
  });
});

describe('the production gateway', () => {
  /** Due at 20:30. The device schedules nothing in the hour before the quiet hours. */
  const DUE_BEFORE_QUIET_HOURS = {
    lastRecordAt: getLocalTime(9, 20, 30),
    setting: { intervalDays: 1 },
  };

  /** Adds `sendReminder`, which resolves once the device has handled the message at `arrivalTime`. */
  async function createReceivingDevice(troopOptions) {
    const messages = new Emitter();
    const createPushReceiver = (database) => {
      const receiver = createFirestorePushReceiver(database);
      receiver.onReceive((message) => messages.emit(message));
      return receiver;
    };
    const context = await createLeaderDevice(troopOptions, { createPushReceiver });
    const { leader, sectionId, device, clock } = context;

    async function sendReminder(arrivalTime) {
      // The clock moves on arrival, so that no earlier refresh finds the reminder due.
      const handleMessage = jest.fn(() => (clock.now = arrivalTime));
      messages.subscribe(handleMessage);
      const sender = createFirestorePushSender(createDatabase(admin.firestore));
      await sender.send(leader.id, 'Title', 'From the server', {
        sectionId,
        localDate: '2025-01-10',
      });
      await waitUntil(() => expect(handleMessage).toHaveBeenCalled());
      await device.session.reminders.refresh();
    }
    return { ...context, sendReminder };
  }

  test('server first: the device adds no second reminder that day', async () => {
    const { notifier, sendReminder } = await createReceivingDevice(DUE_BEFORE_QUIET_HOURS);

    await sendReminder(getLocalTime(10, 20, 45));
    notifier.deliverDueReminders(getLocalTime(10, 23, 59));

    expect(notifier.presentedReminders).toMatchObject([{ body: 'From the server' }]);
  });

  test("device first: the server's reminder of that day is dropped", async () => {
    const { notifier, clock, sendReminder } = await createReceivingDevice(DUE_IN_TWO_HOURS);
    clock.now = getLocalTime(10, 14);
    notifier.deliverDueReminders(clock.now);

    await sendReminder(getLocalTime(10, 14, 15));

    expect(notifier.presentedReminders).toMatchObject([{ remindAt: getLocalTime(10, 14) }]);
  });

  test('a reminder that arrives in quiet hours is dropped', async () => {
    const { notifier, sendReminder } = await createReceivingDevice(DUE_BEFORE_QUIET_HOURS);

    await sendReminder(getLocalTime(10, 21, 5));

    expect(notifier.presentedReminders).toEqual([]);
  });

  test('a reminder that a later record has outdated is dropped', async () => {
    const { notifier, sendReminder } = await createReceivingDevice({ lastRecordAt: NOON });

    await sendReminder(getLocalTime(10, 12, 15));

    expect(notifier.presentedReminders).toEqual([]);
  });
});
