import { randomUUID } from 'node:crypto';

import { generateInviteCode } from '@/__tests__/support/admin/fixtures';
import { startAccountDeletion } from '@/functions/src/account/delete-account';
import {
  finishAccountDeletion,
  finishPendingAccountDeletions,
} from '@/functions/src/account/finish-account-deletion';
import { createDatabase } from '@/functions/src/database';
import { hashEmail } from '@/functions/src/sign-in/hashes';

import { getOutcome, setUpCallableEnvironment } from './callable-environment';

const { fixtures, createUser, createSection, addMember, requestCode, signInByEmail } =
  setUpCallableEnvironment();
const { firestore, auth } = fixtures;
const context = { database: createDatabase(firestore), auth, now: Date.now() };

const deleteAccount = (user, deletedSectionIds = []) =>
  getOutcome(user.call('deleteAccount', { deletedSectionIds }));

/** Leaves the state of a call that stopped after its first step. */
const interruptDeletion = (user, sectionIds) =>
  startAccountDeletion(sectionIds, { ...context, userId: user.id });

async function listPaths(references, queries) {
  const snapshots = await firestore.getAll(...references);
  const results = await Promise.all(queries.map((query) => query.get()));
  return [...snapshots.filter(({ exists }) => exists), ...results.flatMap(({ docs }) => docs)].map(
    ({ ref }) => ref.path,
  );
}

async function listAccountData({ id, email }) {
  const user = firestore.doc(`users/${id}`);
  const paths = await listPaths(
    [
      user,
      firestore.doc(`accountDeletions/${id}`),
      firestore.doc(`signInCodes/${hashEmail(email)}`),
      firestore.doc(`rateLimits/signInCodeRequests_${hashEmail(email)}`),
      firestore.doc(`rateLimits/inviteCodeFailures_${id}`),
    ],
    [
      ...(await user.listCollections()),
      firestore.collection('memberships').where('userId', '==', id),
      firestore.collection('reminderSchedules').where('userId', '==', id),
    ],
  );
  const { users } = await auth.getUsers([{ uid: id }]);
  return [...paths, ...users.map(({ uid }) => `Auth user ${uid}`)];
}

async function listSectionData(sectionId) {
  const section = firestore.doc(`sections/${sectionId}`);
  return listPaths(
    [section],
    [
      ...(await section.listCollections()),
      firestore.collection('memberships').where('sectionId', '==', sectionId),
      firestore.collection('inviteCodes').where('sectionId', '==', sectionId),
    ],
  );
}

/** Creates a section with data in every collection, and with no active leader. */
async function createFilledSection() {
  const { coordinator, sectionId } = await createSection();
  const youthId = await fixtures.addYouth(sectionId);
  await Promise.all([
    fixtures.addCatalog(sectionId, { Pathfinder: ['Tie a bowline'] }),
    fixtures.addRevision(sectionId, { youthId }),
    fixtures.addRankChange(sectionId, { youthId }),
    fixtures.addMember(sectionId, { role: 'youth', youthId }),
    fixtures.addMember(sectionId, { status: 'removed' }),
    fixtures.addFavorite(sectionId, coordinator.id, youthId),
  ]);
  return { coordinator, sectionId, code: await fixtures.addInviteCode(sectionId) };
}

test("deletes everything that belongs to a leader's account", async () => {
  const { sectionId } = await createSection();
  const leader = await addMember(sectionId);
  await fixtures.addMembership(randomUUID(), leader, { status: 'removed' });
  await fixtures.addFavorite(sectionId, leader.id, randomUUID());
  await fixtures.setReminderSetting(sectionId, leader.id);
  await firestore.collection('reminderSchedules').add({ sectionId, userId: leader.id });
  await requestCode(leader.email);
  await getOutcome(leader.call('redeemInviteCode', { code: generateInviteCode() }));

  expect(await deleteAccount(leader)).toBe('succeeded');
  expect(await listAccountData(leader)).toEqual([]);
});

test('keeps the section and the records that a leader wrote', async () => {
  const { sectionId } = await createSection();
  await fixtures.addRevision(sectionId);
  const expectedPaths = await listSectionData(sectionId);
  const leader = await addMember(sectionId);
  const revisionId = await fixtures.addRevision(sectionId, { authorId: leader.id });

  await deleteAccount(leader, [sectionId]);

  expect((await listSectionData(sectionId)).sort()).toEqual(
    [...expectedPaths, `sections/${sectionId}/progressRecords/${revisionId}`].sort(),
  );
});

test('deletes a confirmed section that has no active leader, with all its data', async () => {
  const { coordinator, sectionId } = await createFilledSection();

  expect(await deleteAccount(coordinator, [sectionId])).toBe('succeeded');
  expect(await listSectionData(sectionId)).toEqual([]);
});

test('deletes nothing if one of the sections was not confirmed', async () => {
  const { coordinator, sectionId } = await createFilledSection();
  await fixtures.createSection(coordinator);
  const expectedPaths = await listSectionData(sectionId);

  expect(await deleteAccount(coordinator, [sectionId])).toBe('section_deletion_unconfirmed');
  expect(await listSectionData(sectionId)).toEqual(expectedPaths);
});

test('deletes nothing while one of the sections has an active leader', async () => {
  const { coordinator, sectionId } = await createSection();
  await fixtures.addMember(sectionId);
  const expectedPaths = await listAccountData(coordinator);

  expect(await deleteAccount(coordinator, [sectionId])).toBe('transfer_required');
  expect(await listAccountData(coordinator)).toEqual(expectedPaths);
});

test('either a joining leader or the deletion of the section succeeds, never both', async () => {
  const { coordinator, sectionId, code } = await createFilledSection();
  const user = await createUser();

  const outcomes = await Promise.all([
    deleteAccount(coordinator, [sectionId]),
    getOutcome(user.call('redeemInviteCode', { code })),
  ]);

  expect([
    ['succeeded', 'invalid_invite_code'],
    ['transfer_required', 'succeeded'],
  ]).toContainEqual(outcomes);
});

test('a retry after a complete deletion succeeds and leaves nothing', async () => {
  const user = await createUser();
  await deleteAccount(user);

  expect(await deleteAccount(user)).toBe('succeeded');
  expect(await listAccountData(user)).toEqual([]);
});

test('a retry that overlaps the first call succeeds too', async () => {
  const user = await createUser();
  await interruptDeletion(user, []);

  const outcomes = await Promise.all(
    [1, 2].map(() => getOutcome(finishAccountDeletion(user.id, context))),
  );

  expect(outcomes).toEqual(['succeeded', 'succeeded']);
});

test("a deleted account's ID token creates nothing", async () => {
  const { sectionId } = await createSection();
  const code = await fixtures.addInviteCode(sectionId);
  const user = await createUser();
  await deleteAccount(user);

  const outcomes = await Promise.all(
    [
      user.call('updateProfile', { displayName: 'Maya' }),
      user.call('createSection', { sectionId: randomUUID(), name: 'Otters', type: 'pack' }),
      user.call('redeemInviteCode', { code }),
    ].map(getOutcome),
  );

  expect(outcomes).toEqual(['signed_out', 'signed_out', 'signed_out']);
  expect(await listAccountData(user)).toEqual([]);
});

describe('an interrupted deletion', () => {
  let coordinator;
  let sectionId;

  beforeEach(async () => {
    ({ coordinator, sectionId } = await createFilledSection());
    await interruptDeletion(coordinator, [sectionId]);
  });

  test.each([
    ['deleteAccount runs again', () => deleteAccount(coordinator)],
    ['the scheduled job runs', () => finishPendingAccountDeletions(context)],
    ['the user signs in again', () => signInByEmail(coordinator.email)],
  ])('finishes when %s', async (_, resumeDeletion) => {
    await resumeDeletion();

    expect(await listAccountData(coordinator)).toEqual([]);
    expect(await listSectionData(sectionId)).toEqual([]);
  });

  test("does not let anyone take over the section's remaining data by reusing its id", async () => {
    const user = await createUser();

    const call = user.call('createSection', { sectionId, name: 'Otters', type: 'pack' });

    expect(await getOutcome(call)).toBe('invalid_input');
  });
});
