import { z } from 'zod';

import {
  createYouthDetailsSchema,
  type YouthDetails,
  type YouthDraft,
} from './commands/edit-roster';
import type { IsoDate, Youth } from './documents';
import { createBirthDateSchema, noteSchema, rankNameSchema } from './fields';
import { getIdentityKey } from './roster-import/identity';

const datePartsSchema = z.object({ day: z.string(), month: z.string(), year: z.string() });

/** A date as the digits typed into three fields. */
export type DateParts = z.output<typeof datePartsSchema>;

export function splitDate(date: IsoDate): DateParts {
  const [year = '', month = '', day = ''] = date.split('-');
  return { day, month, year };
}

/** Returns null unless `parts` is a calendar date with a four-digit year. */
export function joinDateParts({ day, month, year }: DateParts): IsoDate | null {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.iso.date().safeParse(date).data ?? null;
}

const typedDateSchema = datePartsSchema
  .refine(
    ({ day, month, year }) => day !== '' && month !== '' && year.length === 4,
    'Enter the day, the month and a four-digit year',
  )
  .transform(joinDateParts)
  .pipe(z.string('That date does not exist. Check the day and month'));

interface YouthFormOptions {
  today: IsoDate;
  storedBirthDate?: IsoDate;
  /** With an empty catalog, the form takes `firstRankName` instead of `rankId`. */
  needsFirstRank: boolean;
}

export function createYouthFormSchema({
  today,
  storedBirthDate,
  needsFirstRank,
}: YouthFormOptions) {
  return createYouthDetailsSchema(today).extend({
    birthDate: typedDateSchema.pipe(createBirthDateSchema(today, storedBirthDate)),
    rankId: needsFirstRank ? z.string() : z.string().min(1, 'Choose a rank'),
    firstRankName: needsFirstRank ? rankNameSchema : z.string(),
    rankChangeNote: noteSchema,
  });
}

export type YouthFormInput = z.input<ReturnType<typeof createYouthFormSchema>>;
export type YouthFormOutput = z.output<ReturnType<typeof createYouthFormSchema>>;

const DRAFT_FIELDS = ['firstName', 'lastName', 'birthDate', 'patrolName', 'rankId'] as const;

/** Returns the fields that the user edited, so that a save keeps another device's changes. */
export function findDraftChanges(initialDraft: YouthDraft, draft: YouthDraft): Partial<YouthDraft> {
  const changedFields = DRAFT_FIELDS.filter((field) => draft[field] !== initialDraft[field]);
  return Object.fromEntries(changedFields.map((field) => [field, draft[field]]));
}

/**
 * Returns a youth in `roster` with the name and birth date of `details`. An edit that keeps the
 * name and birth date of `editedYouth` has no duplicate, so the user is warned only once.
 */
export function findDuplicateYouth(
  roster: readonly Youth[],
  details: YouthDetails,
  editedYouth?: Youth,
): Youth | undefined {
  const identityKey = getIdentityKey(details);
  if (editedYouth && getIdentityKey(editedYouth) === identityKey) return undefined;
  return roster.find((youth) => getIdentityKey(youth) === identityKey);
}
