import { z } from 'zod';

import type { SectionView } from '@/domain/section-view';
import type { FieldsOf } from '@/domain/writes';

type ReminderSettingFields = FieldsOf<'reminderSettings'>;

/** The part of a setting that the user chooses. */
export type ReminderOptions = Omit<ReminderSettingFields, 'timeZone'>;

const DEFAULT_OPTIONS: ReminderOptions = {
  intervalDays: 14,
  quietStart: '21:00',
  quietEnd: '08:00',
  enabled: true,
};

export const MIN_INTERVAL_DAYS = 1;
export const MAX_INTERVAL_DAYS = 60;

const INTERVAL_MESSAGE = `Choose from ${MIN_INTERVAL_DAYS} to ${MAX_INTERVAL_DAYS} days`;

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time');

/** `firestore.rules` enforces the same constraints. */
export const reminderSettingSchema = z.object({
  intervalDays: z
    .int(INTERVAL_MESSAGE)
    .min(MIN_INTERVAL_DAYS, INTERVAL_MESSAGE)
    .max(MAX_INTERVAL_DAYS, INTERVAL_MESSAGE),
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema,
  enabled: z.boolean(),
  timeZone: z.string().regex(/^[\w+:/-]{1,64}$/),
}) satisfies z.ZodType<ReminderSettingFields>;

export function createDefaultReminderSetting(timeZone: string): ReminderSettingFields {
  return { ...DEFAULT_OPTIONS, timeZone };
}

/** The defaults apply from the moment of joining, before a setting has been stored. */
export function getReminderOptions(view: Pick<SectionView, 'reminderSetting'>): ReminderOptions {
  return view.reminderSetting ?? DEFAULT_OPTIONS;
}
