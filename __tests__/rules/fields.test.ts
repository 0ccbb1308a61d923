import { randomUUID } from 'node:crypto';

import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import {
  buildRank,
  buildRankChange,
  buildRequirement,
  buildRevision,
  buildYouth,
} from '@/__tests__/support/admin/section-documents';
import { MAX_LENGTH } from '@/domain/fields';
import {
  createDefaultReminderSetting,
  MAX_INTERVAL_DAYS,
  MIN_INTERVAL_DAYS,
} from '@/domain/reminders/reminder-setting';

import { getOutcome, setUpRulesEnvironment, writeDocument } from './rules-environment';

const { clients, userIds, ids, getSectionPath } = setUpRulesEnvironment();

const authorId = userIds.coordinator;
const favoriteYouthId = randomUUID();

const createTextValues = (maxLength, { isRequired = true } = {}) => ({
  valid: ['é'.repeat(maxLength), '🏕'.repeat(maxLength / 2), ...(isRequired ? [] : [''])],
  invalid: ['a'.repeat(maxLength + 1), 1, ['a'], ...(isRequired ? [''] : [])],
});
const ID = { valid: [randomUUID()], invalid: ['', 'a/b', `${randomUUID()}x`, 1, null] };
const BOOLEAN = { valid: [true, false], invalid: ['true', 0, null] };
const ORDER = { valid: [0, 1000], invalid: [0.5, '1', null] };
const DATE = {
  valid: ['2016-02-29', '2015-08-09', '2015-12-31'],
  invalid: ['2015-02-29', '2015-13-01', '2015-00-10', '2015-1-1', '2015-01-01T00', 20150101, null],
};
const TIME_OF_DAY = { valid: ['00:00', '23:59'], invalid: ['24:00', '8:00', '08:60', 800, null] };
const WRITE_TIMES = {
  updatedAt: { valid: [0, Date.UTC(2099, 0)], invalid: [-1, 1.5, '1', Number.MAX_SAFE_INTEGER] },
  syncedAt: { valid: [], invalid: [new Date(), Date.now(), null] },
};

const describeSectionCollection = (name, fields, valuesByField) => ({
  name,
  getPath: () => getSectionPath(name),
  getFields: () => ({ ...fields, syncedAt: serverTimestamp() }),
  valuesByField: { ...valuesByField, ...WRITE_TIMES },
});

const COLLECTIONS = [
  describeSectionCollection('youth', buildYouth(), {
    firstName: createTextValues(MAX_LENGTH.personName),
    lastName: createTextValues(MAX_LENGTH.personName),
    birthDate: DATE,
    startingRankId: ID,
    patrolName: createTextValues(MAX_LENGTH.patrolName, { isRequired: false }),
    archived: BOOLEAN,
  }),
  describeSectionCollection('ranks', buildRank(), {
    name: createTextValues(MAX_LENGTH.rankName),
    order: ORDER,
    archived: BOOLEAN,
  }),
  describeSectionCollection('requirements', buildRequirement(), {
    rankId: ID,
    title: createTextValues(MAX_LENGTH.requirementTitle),
    order: ORDER,
    archived: BOOLEAN,
  }),
  describeSectionCollection('progressRecords', buildRevision({ authorId }), {
    youthId: ID,
    requirementId: ID,
    state: { valid: [null, 'not_started', 'in_progress', 'done'], invalid: ['finished', 1] },
    date: DATE,
    note: createTextValues(MAX_LENGTH.note, { isRequired: false }),
    isCoordinatorOverride: BOOLEAN,
    recordGroupId: { valid: [null, randomUUID()], invalid: ['', 1] },
  }),
  describeSectionCollection('rankChanges', buildRankChange({ authorId }), {
    youthId: ID,
    fromRankId: ID,
    toRankId: ID,
    changeType: { valid: ['promotion', 'correction'], invalid: ['demotion', null] },
    date: DATE,
    note: createTextValues(MAX_LENGTH.note, { isRequired: false }),
  }),
  {
    name: 'favorites',
    getPath: () => `users/${authorId}/favorites/${favoriteYouthId}`,
    getFields: () => ({ sectionId: ids.section, youthId: favoriteYouthId }),
    valuesByField: {
      sectionId: { valid: [], invalid: [randomUUID(), 1] },
      youthId: { valid: [favoriteYouthId], invalid: [randomUUID(), null] },
    },
  },
  {
    name: 'reminderSettings',
    getPath: () => `users/${authorId}/reminderSettings/${ids.section}`,
    getFields: () => createDefaultReminderSetting('UTC'),
    valuesByField: {
      intervalDays: {
        valid: [MIN_INTERVAL_DAYS, MAX_INTERVAL_DAYS],
        invalid: [MIN_INTERVAL_DAYS - 1, MAX_INTERVAL_DAYS + 1, 1.5, '7'],
      },
      quietStart: TIME_OF_DAY,
      quietEnd: TIME_OF_DAY,
      enabled: BOOLEAN,
      timeZone: {
        valid: ['America/Argentina/Buenos_Aires', 'America/Port-au-Prince', 'Etc/GMT+5'],
        invalid: ['', 'a'.repeat(65), 'New York', null],
      },
    },
  },
];

describe.each(COLLECTIONS)('$name', ({ getPath, getFields, valuesByField }) => {
  const write = (fields) => getOutcome(setDoc(doc(clients.coordinator, getPath()), fields));

  async function listAcceptedValues(fieldName, values) {
    const outcomes = await Promise.all(
      values.map((value) => write({ ...getFields(), [fieldName]: value })),
    );
    return values.filter((_, index) => outcomes[index] === 'allowed');
  }

  test.each(Object.entries(valuesByField))(
    '%s accepts only valid values',
    async (fieldName, { valid, invalid }) => {
      expect(await listAcceptedValues(fieldName, [...valid, ...invalid])).toEqual(valid);
    },
  );

  test.each(Object.keys(getFields()))('%s is required', async (fieldName) => {
    const fields = getFields();
    delete fields[fieldName];

    expect(await write(fields)).toBe('denied');
  });

  test('an additional field is denied', async () => {
    expect(await write({ ...getFields(), syncState: 'synced' })).toBe('denied');
  });
});

test.each(COLLECTIONS)('$name denies a document id that is not a uuid', async (collection) => {
  const request = setDoc(
    doc(clients.coordinator, `${collection.getPath()}x`),
    collection.getFields(),
  );

  expect(await getOutcome(request)).toBe('denied');
});

const NO_CHANGE = { state: null, date: null, note: null };

test.each([
  ['a note alone', 'allowed', { ...NO_CHANGE, note: 'Tied it twice' }],
  ['an undo', 'allowed', { ...NO_CHANGE, undoneId: randomUUID() }],
  ['an undo with a change', 'denied', { undoneId: randomUUID() }],
  ['an undo of a malformed id', 'denied', { ...NO_CHANGE, undoneId: 'a/b' }],
  ['no change', 'denied', NO_CHANGE],
])('a revision that holds %s is %s', async (_, expectedOutcome, fields) => {
  const revision = buildRevision({ ...fields, authorId });

  const request = writeDocument(clients.coordinator, getSectionPath('progressRecords'), revision);

  expect(await getOutcome(request)).toBe(expectedOutcome);
});

test.each([
  ['an undo with its target', 'allowed', { changeType: 'undo', undoneId: randomUUID() }],
  ['an undo without a target', 'denied', { changeType: 'undo' }],
  ['a promotion with a target', 'denied', { undoneId: randomUUID() }],
])('a rank change that is %s is %s', async (_, expectedOutcome, fields) => {
  const change = buildRankChange({ ...fields, authorId });

  const request = writeDocument(clients.coordinator, getSectionPath('rankChanges'), change);

  expect(await getOutcome(request)).toBe(expectedOutcome);
});

test.each([
  ['youth', 'startingRankId', buildYouth],
  ['requirements', 'rankId', buildRequirement],
])('in %s, %s is fixed at creation', async (name, fieldName, buildFields) => {
  const path = getSectionPath(name);
  await writeDocument(clients.coordinator, path, buildFields());

  const change = { [fieldName]: randomUUID() };
  const request = writeDocument(clients.coordinator, path, change, { merge: true });

  expect(await getOutcome(request)).toBe('denied');
});
