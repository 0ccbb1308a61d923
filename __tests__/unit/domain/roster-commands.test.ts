import { TestSection } from '@/__tests__/support/test-section';
import { addYouthWithFirstRank, editYouth } from '@/domain/commands/edit-roster';
import { DAY_MS, getAge } from '@/domain/dates';

let section;

beforeEach(() => {
  section = new TestSection();
});

test.each([
  ['2015-01-11', '2027-01-11', 12],
  ['2015-01-12', '2027-01-11', 11],
  ['2016-02-29', '2027-02-28', 10],
  ['2016-02-29', '2027-03-01', 11],
])('a youth born on %s is, on %s, %i years old', (birthDate, today, expectedAge) => {
  expect(getAge(birthDate, today)).toBe(expectedAge);
});

test.each(['2022-01-11', '1996-01-12'])('the birth date %s is accepted', (birthDate) => {
  expect(section.getProgress(section.addYouth({ birthDate })).youth.birthDate).toBe(birthDate);
});

test.each(['2022-01-12', '1996-01-11'])('the birth date %s is refused', (birthDate) => {
  expect(() => section.addYouth({ birthDate })).toThrow('between 5 and 30');
});

test('white space in a name is normalized', () => {
  const youthId = section.addYouth({ firstName: '  Mary\u00a0 Jane ' });

  expect(section.getProgress(youthId).youth.firstName).toBe('Mary Jane');
});

test('an edit sends only the changed fields', () => {
  const youthId = section.addYouth();

  const [write] = section.save(editYouth(youthId, { firstName: 'Amara', patrolName: 'Otters' }));

  expect(write.fields).toEqual({ patrolName: 'Otters', updatedAt: section.now });
});

test('a youth who has passed the age limit can still be edited', () => {
  const youthId = section.addYouth({ birthDate: '1996-06-04' });
  section.now += 800 * DAY_MS;

  section.save(editYouth(youthId, { birthDate: '1996-06-04', patrolName: 'Otters' }));

  expect(section.getProgress(youthId).youth.patrolName).toBe('Otters');
});

test('changing the rank writes a correction', () => {
  const youthId = section.addYouth();

  const writes = section.save(editYouth(youthId, { rankId: section.getRankId('Voyager') }));

  expect(writes).toMatchObject([
    { collection: 'rankChanges', fields: { changeType: 'correction' } },
  ]);
});

test('with an empty catalog, the first rank and the youth are one save', () => {
  section = new TestSection({});
  const details = { firstName: 'Mei', lastName: 'Chen', birthDate: '2014-09-15', patrolName: '' };

  section.save(addYouthWithFirstRank([details], 'Newcomer'));

  expect(section.getView().activeYouth[0].currentRank.name).toBe('Newcomer');
});

test('the roster is sorted by last name, then first name, ignoring accents', () => {
  section.addYouth({ firstName: 'Zoe', lastName: 'Ebert' });
  section.addYouth({ firstName: 'Ana', lastName: 'Fox' });
  section.addYouth({ firstName: 'Ben', lastName: 'Ébert' });

  expect(section.getView().activeYouth.map(({ youth }) => youth.firstName)).toEqual([
    'Ben',
    'Zoe',
    'Ana',
  ]);
});
