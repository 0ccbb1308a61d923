import { randomUUID } from 'node:crypto';

import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import {
  buildRank,
  buildRankChange,
  buildRequirement,
  buildRevision,
  buildYouth,
} from '@/__tests__/support/admin/section-documents';
import { createDefaultReminderSetting } from '@/domain/reminders/reminder-setting';

import { ADULTS, getOutcome, setUpRulesEnvironment, writeDocument } from './rules-environment';

const { fixtures, clients, userIds, ids, listAllowedActors, getSectionPath } =
  setUpRulesEnvironment();

const listDeleters = (path) => listAllowedActors((client) => deleteDoc(doc(client, path)));
const listSetters = (path, fields) =>
  listAllowedActors((client) => setDoc(doc(client, path), fields));

describe.each([
  ['youth', buildYouth],
  ['ranks', buildRank],
  ['requirements', buildRequirement],
])('%s', (name, buildFields) => {
  async function createDocument() {
    const path = getSectionPath(name);
    await writeDocument(clients.coordinator, path, buildFields());
    return path;
  }

  test('only the coordinator creates one', async () => {
    const actors = await listAllowedActors((client) =>
      writeDocument(client, getSectionPath(name), buildFields()),
    );

    expect(actors).toEqual(['coordinator']);
  });

  test('only the coordinator merges a change', async () => {
    const path = await createDocument();

    const actors = await listAllowedActors((client) =>
      writeDocument(client, path, { archived: true, updatedAt: Date.now() }, { merge: true }),
    );

    expect(actors).toEqual(['coordinator']);
  });

  test('no one deletes one', async () => {
    expect(await listDeleters(await createDocument())).toEqual([]);
  });
});

describe.each([
  ['progressRecords', buildRevision],
  ['rankChanges', buildRankChange],
])('%s', (name, buildFields) => {
  async function createEntry() {
    const path = getSectionPath(name);
    const fields = buildFields({ authorId: userIds.leader, youthId: ids.youth });
    await writeDocument(clients.leader, path, fields);
    return { path, fields };
  }

  test('only adults create one', async () => {
    const actors = await listAllowedActors((client, authorId) =>
      writeDocument(client, getSectionPath(name), buildFields({ authorId, youthId: ids.youth })),
    );

    expect(actors).toEqual(ADULTS);
  });

  test("no one creates one in another user's name", async () => {
    const actors = await listAllowedActors((client) =>
      writeDocument(client, getSectionPath(name), buildFields({ authorId: userIds.leader })),
    );

    expect(actors).toEqual(['leader']);
  });

  test('only its author repeats the write', async () => {
    const { path, fields } = await createEntry();

    const actors = await listAllowedActors((client) => writeDocument(client, path, fields));

    expect(actors).toEqual(['leader']);
  });

  test('no one changes one or takes it over', async () => {
    const { path, fields } = await createEntry();

    const actors = await listAllowedActors((client, authorId) =>
      writeDocument(client, path, { ...fields, authorId, note: 'Changed' }),
    );

    expect(actors).toEqual([]);
  });

  test('no one deletes one', async () => {
    const { path } = await createEntry();

    expect(await listDeleters(path)).toEqual([]);
  });
});

test.each([
  ['progressRecords', { isCoordinatorOverride: true }, buildRevision],
  ['rankChanges', { changeType: 'correction' }, buildRankChange],
])('only the coordinator writes %s with %j', async (name, fields, buildFields) => {
  const actors = await listAllowedActors((client, authorId) =>
    writeDocument(client, getSectionPath(name), buildFields({ ...fields, authorId })),
  );

  expect(actors).toEqual(['coordinator']);
});

describe.each([
  ['favorites', () => ids.youth, () => ({ sectionId: ids.section, youthId: ids.youth })],
  ['reminderSettings', () => ids.section, () => createDefaultReminderSetting('America/Toronto')],
])('%s', (name, getId, buildFields) => {
  const getPath = (userId) => `users/${userId}/${name}/${getId()}`;

  test('only adults of the section write their own', async () => {
    const actors = await listAllowedActors((client, userId) =>
      setDoc(doc(client, getPath(userId)), buildFields()),
    );

    expect(actors).toEqual(ADULTS);
  });

  test('only the owner overwrites one', async () => {
    await fixtures.firestore.doc(getPath(userIds.leader)).set(buildFields());

    expect(await listSetters(getPath(userIds.leader), buildFields())).toEqual(['leader']);
  });
});

test('only the owner deletes a favorite', async () => {
  await fixtures.addFavorite(ids.section, userIds.leader, ids.youth);

  expect(await listDeleters(`users/${userIds.leader}/favorites/${ids.youth}`)).toEqual(['leader']);
});

test('deleting a favorite that does not exist succeeds', async () => {
  const request = deleteDoc(
    doc(clients.leader, `users/${userIds.leader}/favorites/${randomUUID()}`),
  );

  expect(await getOutcome(request)).toBe('allowed');
});

test('no one deletes a reminder setting', async () => {
  expect(await listDeleters(`users/${userIds.leader}/reminderSettings/${ids.section}`)).toEqual([]);
});

describe('documents that only the server writes', () => {
  describe.each([
    ['users', () => `users/${userIds.leader}`],
    ['notifications', () => `users/${userIds.leader}/notifications/${ids.section}_2027-01-11`],
    ['sections', () => `sections/${ids.section}`],
    ['memberships', () => `memberships/${ids.section}_${userIds.leader}`],
    ['inviteCodes', () => 'inviteCodes/ABCDEFGH'],
    ['signInCodes', () => 'signInCodes/any'],
    ['rateLimits', () => `rateLimits/inviteCodeFailures_${userIds.leader}`],
    ['reminderSchedules', () => `reminderSchedules/${ids.section}_${userIds.leader}`],
    ['accountDeletions', () => `accountDeletions/${userIds.leader}`],
    ['an unknown subcollection', () => `sections/${ids.section}/unknown/any`],
  ])('%s', (_, getPath) => {
    const getOwnerFields = () => ({ sectionId: ids.section, userId: userIds.leader });

    test('no one creates one', async () => {
      expect(await listSetters(`${getPath()}2`, getOwnerFields())).toEqual([]);
    });

    test('no one updates one', async () => {
      await fixtures.firestore.doc(getPath()).set(getOwnerFields(), { merge: true });

      const actors = await listAllowedActors((client) =>
        updateDoc(doc(client, getPath()), { role: 'coordinator' }),
      );

      expect(actors).toEqual([]);
    });

    test('no one deletes one', async () => {
      expect(await listDeleters(getPath())).toEqual([]);
    });
  });

  test('no one grants themselves a membership', async () => {
    const membership = await fixtures.readMembership(ids.section, userIds.coordinator);

    const actors = await listAllowedActors((client, userId) =>
      setDoc(doc(client, `memberships/${ids.section}_${userId}`), {
        ...membership,
        userId,
        joinedAt: new Date(),
      }),
    );

    expect(actors).toEqual([]);
  });
});
