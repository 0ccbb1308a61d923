import { randomUUID } from 'node:crypto';

import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';

import { ADULTS, getOutcome, MEMBERS, setUpRulesEnvironment } from './rules-environment';

const { fixtures, clients, userIds, ids, listAllowedActors, createClient, getSectionPath } =
  setUpRulesEnvironment();

const listReaders = (path) => listAllowedActors((client) => getDoc(doc(client, path)));
const listQueriers = (path, ...filters) =>
  listAllowedActors((client) => getDocs(query(collection(client, path), ...filters)));
const afterCursor = where('syncedAt', '>', Timestamp.fromMillis(0));

describe('sections', () => {
  test('active members get their section', async () => {
    expect(await listReaders(`sections/${ids.section}`)).toEqual(MEMBERS);
  });

  test('no one lists sections', async () => {
    expect(await listQueriers('sections')).toEqual([]);
  });

  test('a membership grants nothing to another section and user with the same joined id', async () => {
    const sectionId = randomUUID();
    await fixtures.addMembership(sectionId, { id: 'first_second', displayName: 'Sam' });

    const request = getDoc(doc(createClient('second'), `sections/${sectionId}_first`));

    expect(await getOutcome(request)).toBe('denied');
  });
});

describe.each(['ranks', 'requirements'])('%s', (name) => {
  test('active members get one', async () => {
    expect(await listReaders(getSectionPath(name))).toEqual(MEMBERS);
  });

  test('active members list them', async () => {
    expect(await listQueriers(`sections/${ids.section}/${name}`, afterCursor)).toEqual(MEMBERS);
  });
});

describe('youth', () => {
  test('adults and that youth get one', async () => {
    expect(await listReaders(getSectionPath('youth', ids.youth))).toEqual([...ADULTS, 'youth']);
  });

  test('only adults list them', async () => {
    expect(await listQueriers(`sections/${ids.section}/youth`)).toEqual(ADULTS);
  });
});

describe.each([
  ['progressRecords', 'addRevision'],
  ['rankChanges', 'addRankChange'],
])('%s', (name, fixtureName) => {
  test('adults and the youth that it concerns get one', async () => {
    const id = await fixtures[fixtureName](ids.section, { youthId: ids.youth });

    expect(await listReaders(getSectionPath(name, id))).toEqual([...ADULTS, 'youth']);
  });

  test('only adults list them for all youth', async () => {
    expect(await listQueriers(`sections/${ids.section}/${name}`, afterCursor)).toEqual(ADULTS);
  });

  test('adults and that youth list them for one youth', async () => {
    const filters = [where('youthId', '==', ids.youth), afterCursor];

    const actors = await listQueriers(`sections/${ids.section}/${name}`, ...filters);

    expect(actors).toEqual([...ADULTS, 'youth']);
  });
});

describe('memberships', () => {
  const inSection = () => where('sectionId', '==', ids.section);

  test.each([
    ['coordinator', MEMBERS],
    ['leader', MEMBERS],
    ['youth', [...ADULTS, 'youth']],
    ['removedLeader', [...MEMBERS, 'removedLeader']],
  ])('the membership of %s is read by %j', async (owner, expectedActors) => {
    const actors = await listReaders(`memberships/${ids.section}_${userIds[owner]}`);

    expect(actors).toEqual(expectedActors);
  });

  test.each(['leader', 'youth', 'removedLeader', 'stranger'])(
    'only %s lists their memberships',
    async (owner) => {
      const actors = await listQueriers('memberships', where('userId', '==', userIds[owner]));

      expect(actors).toEqual([owner]);
    },
  );

  test('only adults list all members of a section', async () => {
    expect(await listQueriers('memberships', inSection())).toEqual(ADULTS);
  });

  test('active members list the adults of a section', async () => {
    const isAdult = where('role', 'in', ['coordinator', 'leader']);

    expect(await listQueriers('memberships', inSection(), isAdult)).toEqual(MEMBERS);
  });

  test('a youth cannot add youth to the list of roles', async () => {
    const hasRole = where('role', 'in', ['leader', 'youth']);

    expect(await listQueriers('memberships', inSection(), hasRole)).toEqual(ADULTS);
  });

  test('no one lists the memberships of all sections', async () => {
    expect(await listQueriers('memberships')).toEqual([]);
  });
});

describe('inviteCodes', () => {
  test('only the coordinator gets one', async () => {
    const code = await fixtures.addInviteCode(ids.section);

    expect(await listReaders(`inviteCodes/${code}`)).toEqual(['coordinator']);
  });

  test('an unknown code is denied too, so a read cannot confirm a guess', async () => {
    expect(await listReaders('inviteCodes/AAAAAAAA')).toEqual([]);
  });

  test("only the coordinator lists a section's codes", async () => {
    const actors = await listQueriers('inviteCodes', where('sectionId', '==', ids.section));

    expect(actors).toEqual(['coordinator']);
  });

  test('no one lists the codes of all sections', async () => {
    expect(await listQueriers('inviteCodes')).toEqual([]);
  });
});

describe('users', () => {
  test('only the user gets their profile', async () => {
    expect(await listReaders(`users/${userIds.leader}`)).toEqual(['leader']);
  });

  test('no one lists users', async () => {
    expect(await listQueriers('users')).toEqual([]);
  });

  describe.each(['favorites', 'reminderSettings', 'notifications'])('%s', (name) => {
    test('only the user gets one', async () => {
      expect(await listReaders(`users/${userIds.leader}/${name}/any`)).toEqual(['leader']);
    });

    test('only the user lists them', async () => {
      expect(await listQueriers(`users/${userIds.leader}/${name}`)).toEqual(['leader']);
    });
  });
});

test.each(['signInCodes', 'rateLimits', 'reminderSchedules', 'accountDeletions', 'unknown'])(
  'no one reads %s',
  async (name) => {
    expect(await listReaders(`${name}/${userIds.leader}`)).toEqual([]);
    expect(await listQueriers(name)).toEqual([]);
  },
);

test.each(['youth', 'progressRecords', 'rankChanges', 'favorites'])(
  'the coordinator cannot query the collection group %s',
  async (name) => {
    expect(await getOutcome(getDocs(collectionGroup(clients.coordinator, name)))).toBe('denied');
  },
);
