import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import {
  createReminderDevice,
  createReminderTroop,
  NOON,
} from '@/__tests__/support/reminder-device';
import { TestDevice } from '@/__tests__/support/test-device';
import { setUpEmulatorTests } from '@/__tests__/support/test-troop';
import { waitUntil } from '@/__tests__/support/wait-until';
import { recordProgress } from '@/domain/commands/record-progress';
import { DAY_MS } from '@/domain/dates';
import { registerBackgroundSync } from '@/services/notifications/background-sync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(() => Promise.resolve()),
}));

const admin = setUpEmulatorTests();

/** Launches the app as the system does for a task, with nothing mounted, and returns the task. */
function launchHeadless(device) {
  device.launchApp();
  registerBackgroundSync(device.services.account);
  const [, runTask] = defineTask.mock.lastCall;
  return runTask;
}

/** The system runs a failed task again, as a slow machine may require. */
const runUntilSuccess = (runTask) =>
  waitUntil(async () => expect(await runTask()).toBe(BackgroundTaskResult.Success));

test('the task that is defined is registered', async () => {
  const device = await TestDevice.create();

  registerBackgroundSync(device.services.account);

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 60 });
});

test('the task sends a record that was pending when the app closed', async () => {
  const { leader, sectionId, target } = await createReminderTroop(admin);
  const { device } = await createReminderDevice(leader);
  device.goOffline();
  const [{ id }] = await device.save(sectionId, recordProgress(target, { state: 'done' }));
  await device.stopApp();
  device.goOnline();

  await runUntilSuccess(launchHeadless(device));

  const revision = await admin.readDocument(`sections/${sectionId}/progressRecords/${id}`);
  expect(revision).toMatchObject({ state: 'done' });
});

test('the task reschedules after a setting changed on another device', async () => {
  const { leader, sectionId } = await createReminderTroop(admin);
  const { device, notifier } = await createReminderDevice(leader);
  await device.stopApp();
  await admin.setReminderSetting(sectionId, leader.id, { intervalDays: 3 });

  await runUntilSuccess(launchHeadless(device));

  expect(notifier.listScheduledReminders()[0].remindAt).toBe(NOON + 3 * DAY_MS);
});

test('the task succeeds when nobody is signed in', async () => {
  const device = await TestDevice.create();
  await device.stopApp();

  expect(await launchHeadless(device)()).toBe(BackgroundTaskResult.Success);
});
