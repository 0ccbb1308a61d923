import { z } from 'zod';

import { getAge } from './dates';
import { PROGRESS_STATES, SECTION_TYPES, type IsoDate } from './documents';

/** Maximum lengths in UTF-16 code units. `firestore.rules` enforces the same values. */
export const MAX_LENGTH = {
  email: 254,
  displayName: 60,
  sectionName: 60,
  personName: 60,
  patrolName: 40,
  rankName: 60,
  requirementTitle: 120,
  note: 500,
} as const;

const MIN_SECTION_NAME_LENGTH = 3;
export const MIN_AGE = 5;
export const MAX_AGE = 30;
export const SIGN_IN_CODE_LENGTH = 6;

function limitLength(maxLength: number) {
  return [
    (text: string) => text.length <= maxLength,
    `Use ${maxLength} characters or fewer`,
  ] as const;
}

/** Text on one line, in NFC, with each run of white space reduced to one space. */
function createLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .refine(...limitLength(maxLength));
}

export const idSchema = z.uuid();

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(...limitLength(MAX_LENGTH.email))
  .pipe(z.email('Enter an email address like you@example.org'));

export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'Enter the 6 digits from the email');

export const displayNameSchema = createLineSchema(MAX_LENGTH.displayName).min(1, 'Enter your name');
export const sectionNameSchema = createLineSchema(MAX_LENGTH.sectionName).min(
  MIN_SECTION_NAME_LENGTH,
  `Use at least ${MIN_SECTION_NAME_LENGTH} characters`,
);
export const sectionTypeSchema = z.enum(SECTION_TYPES, 'Choose a troop, a pack or a crew');
export const firstNameSchema = createLineSchema(MAX_LENGTH.personName).min(1, 'Enter a first name');
export const lastNameSchema = createLineSchema(MAX_LENGTH.personName).min(1, 'Enter a last name');
export const patrolNameSchema = createLineSchema(MAX_LENGTH.patrolName);
export const rankNameSchema = createLineSchema(MAX_LENGTH.rankName).min(1, 'Enter a rank name');
export const requirementTitleSchema = createLineSchema(MAX_LENGTH.requirementTitle).min(
  1,
  'Enter the requirement',
);
export const progressStateSchema = z.enum(PROGRESS_STATES);
export const noteSchema = z
  .string()
  .trim()
  .refine(...limitLength(MAX_LENGTH.note));

export function isAllowedAge(birthDate: IsoDate, today: IsoDate): boolean {
  const age = getAge(birthDate, today);
  return age >= MIN_AGE && age <= MAX_AGE;
}

/** `storedBirthDate` stays valid at any age, so that other fields can be edited years later. */
export function createBirthDateSchema(today: IsoDate, storedBirthDate?: IsoDate) {
  return z.iso
    .date('Choose a birth date')
    .refine(
      (birthDate) => birthDate === storedBirthDate || isAllowedAge(birthDate, today),
      `Age must be between ${MIN_AGE} and ${MAX_AGE} years`,
    );
}

export function createRecordDateSchema(today: IsoDate) {
  return z.iso
    .date('Choose a date')
    .refine((date) => date <= today, 'Choose today or an earlier date');
}
