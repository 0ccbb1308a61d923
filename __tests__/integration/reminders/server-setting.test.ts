import { createReminderDevice, createReminderTroop } from '@/__tests__/support/reminder-device';
import {
  createSignedInDevice,
  createTestTroop,
  setUpEmulatorTests,
} from '@/__tests__/support/test-troop';
import { waitUntil } from '@/__tests__/support/wait-until';
import { changeReminderSetting } from '@/domain/commands/change-reminder-setting';

const admin = setUpEmulatorTests();

const IN_TORONTO = { getTimeZone: () => 'America/Toronto' };
const IN_PARIS = { getTimeZone: () => 'Europe/Paris' };

const readSetting = (user, sectionId) =>
  admin.readDocument(`users/${user.id}/reminderSettings/${sectionId}`);

test('a new leader gets the default setting in the time zone of their device', async () => {
  const { leader, sectionId } = await createTestTroop(admin);

  await createSignedInDevice(leader, IN_TORONTO);

  await waitUntil(async () =>
    expect(await readSetting(leader, sectionId)).toEqual({
      enabled: true,
      intervalDays: 14,
      quietStart: '21:00',
      quietEnd: '08:00',
      timeZone: 'America/Toronto',
    }),
  );
});

test('a failed write of the default setting is repeated without another event', async () => {
  const { leader, sectionId } = await createTestTroop(admin);
  const getTimeZone = jest.fn(() => 'UTC');
  getTimeZone.mockReturnValueOnce('a zone that the rules refuse');

  await createSignedInDevice(leader, { getTimeZone });

  await waitUntil(async () => expect(await readSetting(leader, sectionId)).toBeDefined());
});

test('the default setting is not a pending change', async () => {
  const { leader, sectionId } = await createTestTroop(admin);
  const device = await createSignedInDevice(leader);
  const unsentCounts = [];
  device.session.store.events.subscribe(() => unsentCounts.push(device.session.getUnsentCount()));

  await waitUntil(async () =>
    expect((await device.readView(sectionId)).reminderSetting).not.toBeNull(),
  );

  expect(unsentCounts.filter((count) => count > 0)).toEqual([]);
});

test('the default does not overwrite a setting that the device has not pulled yet', async () => {
  const { leader, sectionId } = await createTestTroop(admin);
  const { device } = await createReminderDevice(leader);
  await admin.setReminderSetting(sectionId, leader.id, { intervalDays: 3 });

  await device.session.database.setReminderTimeZone(sectionId, 'Europe/Paris');

  expect(await readSetting(leader, sectionId)).toMatchObject({ intervalDays: 3 });
});

test("the setting follows a change of the device's time zone", async () => {
  const { leader, sectionId } = await createReminderTroop(admin);
  let timeZone = 'America/Toronto';
  const { device } = await createReminderDevice(leader, { getTimeZone: () => timeZone });

  timeZone = 'Europe/Paris';
  device.bringToForeground();

  await waitUntil(async () =>
    expect(await readSetting(leader, sectionId)).toMatchObject({ timeZone: 'Europe/Paris' }),
  );
});

test('an edit made offline does not restore the time zone that the device has left', async () => {
  const { leader, sectionId } = await createReminderTroop(admin);
  let timeZone = 'America/Toronto';
  const { device } = await createReminderDevice(leader, { getTimeZone: () => timeZone });
  device.goOffline();
  await device.save(sectionId, changeReminderSetting({ intervalDays: 3 }, timeZone));

  timeZone = 'Europe/Paris';
  device.goOnline();

  await waitUntil(async () =>
    expect(await readSetting(leader, sectionId)).toMatchObject({ intervalDays: 3, timeZone }),
  );
});

test('a device does not write back its time zone over that of another device', async () => {
  const { leader, sectionId } = await createReminderTroop(admin);
  const { device } = await createReminderDevice(leader, IN_TORONTO);
  await createReminderDevice(leader, IN_PARIS);
  await waitUntil(async () =>
    expect((await device.readView(sectionId)).reminderSetting.timeZone).toBe('Europe/Paris'),
  );

  await device.session.reminders.refresh();

  expect(await readSetting(leader, sectionId)).toMatchObject({ timeZone: 'Europe/Paris' });
});
