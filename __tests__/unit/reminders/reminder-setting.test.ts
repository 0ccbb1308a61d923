import {
  createDefaultReminderSetting,
  reminderSettingSchema,
} from '@/domain/reminders/reminder-setting';

const defaultSetting = createDefaultReminderSetting('America/Toronto');

test('the default is on, every 14 days, quiet from 21:00 to 08:00', () => {
  expect(reminderSettingSchema.parse(defaultSetting)).toEqual({
    enabled: true,
    intervalDays: 14,
    quietStart: '21:00',
    quietEnd: '08:00',
    timeZone: 'America/Toronto',
  });
});

test.each([
  [{ intervalDays: 0 }, 'Choose from 1 to 60 days'],
  [{ intervalDays: 61 }, 'Choose from 1 to 60 days'],
  [{ intervalDays: 1.5 }, 'Choose from 1 to 60 days'],
  [{ quietStart: '24:00' }, 'Choose a time'],
  [{ quietEnd: '8:00' }, 'Choose a time'],
])('%j is refused with: %s', (fields, expectedMessage) => {
  const { error } = reminderSettingSchema.safeParse({ ...defaultSetting, ...fields });

  expect(error.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
