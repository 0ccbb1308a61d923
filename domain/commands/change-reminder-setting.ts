import {
  getReminderOptions,
  reminderSettingSchema,
  type ReminderOptions,
} from '@/domain/reminders/reminder-setting';

import { assertAdult, type Command } from './command';

/** `timeZone` is the device's, because the user chose the quiet hours by that device's clock. */
export function changeReminderSetting(
  changes: Partial<ReminderOptions>,
  timeZone: string,
): Command {
  return ({ view }) => {
    assertAdult(view);
    const sectionId = view.section.id;
    const fields = reminderSettingSchema.parse({
      ...getReminderOptions(view),
      ...changes,
      timeZone,
    });
    return [{ operation: 'set', collection: 'reminderSettings', sectionId, id: sectionId, fields }];
  };
}
