import {
  createYouthFormSchema,
  findDraftChanges,
  findDuplicateYouth,
  splitDate,
} from '@/domain/youth-form';
import { getDatePartOrder } from '@/utils/date-part-order';

const AMARA = {
  firstName: 'Amara',
  lastName: 'Diallo',
  birthDate: '2014-06-04',
  patrolName: '',
  rankId: 'rank-1',
};

function parseBirthDate(typedDate: string, storedBirthDate?: string) {
  const schema = createYouthFormSchema({
    today: '2027-01-11',
    storedBirthDate,
    needsFirstRank: false,
  });
  const { data, error } = schema.safeParse({
    ...AMARA,
    birthDate: splitDate(typedDate),
    firstRankName: '',
    rankChangeNote: '',
  });
  return data?.birthDate ?? error.issues[0].message;
}

test.each([
  ['2014-6-4', '2014-06-04'],
  ['2016-2-29', '2016-02-29'],
  ['2015-2-29', 'That date does not exist. Check the day and month'],
  ['2014-13-4', 'That date does not exist. Check the day and month'],
  ['14-6-4', 'Enter the day, the month and a four-digit year'],
  ['', 'Enter the day, the month and a four-digit year'],
  ['2030-1-1', 'Age must be between 5 and 30 years'],
])('the typed birth date "%s" gives "%s"', (typedDate, expectedResult) => {
  expect(parseBirthDate(typedDate)).toBe(expectedResult);
});

test('a stored birth date stays valid past the age limit', () => {
  expect(parseBirthDate('1990-06-04', '1990-06-04')).toBe('1990-06-04');
});

test('an edit holds only the changed fields', () => {
  expect(findDraftChanges(AMARA, { ...AMARA, patrolName: 'Otters' })).toEqual({
    patrolName: 'Otters',
  });
});

test('a namesake with another birth date is not a duplicate', () => {
  expect(findDuplicateYouth([AMARA], { ...AMARA, birthDate: '2013-06-04' })).toBeUndefined();
});

test('an edited youth is not their own duplicate', () => {
  expect(findDuplicateYouth([AMARA], { ...AMARA, patrolName: 'Otters' }, AMARA)).toBeUndefined();
});

test.each([
  ['en-US', ['month', 'day', 'year']],
  ['fr-FR', ['day', 'month', 'year']],
  ['sv-SE', ['year', 'month', 'day']],
])('the birth date fields follow the order of %s', (locale, expectedOrder) => {
  expect(getDatePartOrder(locale)).toEqual(expectedOrder);
});
