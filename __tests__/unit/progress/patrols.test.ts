import { formatPatrolName, listPatrols, suggestPatrols } from '@/domain/patrols';

function createPatrols(patrolNames: string[]) {
  return listPatrols(patrolNames.map((patrolName, id) => ({ youth: { id: `${id}`, patrolName } })));
}

function listSuggestedNames(text: string) {
  return suggestPatrols(createPatrols(['Otters', 'Élans']), text).map(({ name }) => name);
}

test('names that differ in case or accents are one patrol, in the commonest spelling', () => {
  expect(createPatrols(['elans', 'Élans', 'Élans'])).toEqual([
    { name: 'Élans', youthIds: ['0', '1', '2'] },
  ]);
});

test('youth without a patrol form none', () => {
  expect(createPatrols(['', ''])).toEqual([]);
});

test('a partly typed name suggests the patrols that contain it', () => {
  expect(listSuggestedNames('ela')).toEqual(['Élans']);
});

test('a complete name keeps the other patrols available', () => {
  expect(listSuggestedNames('otters')).toEqual(['Élans', 'Otters']);
});

test.each([
  ['Otters', 'troop', 'Otters patrol'],
  ['Red', 'pack', 'Red six'],
  ['Red Six', 'pack', 'Red Six'],
  ['North', 'crew', 'North team'],
  ['', 'troop', ''],
])('"%s" in a %s is shown as "%s"', (patrolName, sectionType, expectedText) => {
  expect(formatPatrolName(patrolName, sectionType)).toBe(expectedText);
});
