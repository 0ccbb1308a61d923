import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { getOutcome, setUpCallableEnvironment } from './callable-environment';

const { fixtures, createUser, createSection, addMember, listCoordinatorIds } =
  setUpCallableEnvironment();

const buildSectionInput = () => ({ sectionId: randomUUID(), name: 'Otter Pack', type: 'pack' });

describe('createSection', () => {
  test('stores the section and makes the caller its coordinator', async () => {
    const user = await createUser();
    const { sectionId, ...fields } = buildSectionInput();

    await user.call('createSection', { sectionId, ...fields });

    expect(await fixtures.readDocument(`sections/${sectionId}`)).toEqual({
      ...fields,
      createdBy: user.id,
      createdAt: expect.any(Timestamp),
    });
    expect(await fixtures.readMembership(sectionId, user.id)).toEqual({
      sectionId,
      userId: user.id,
      role: 'coordinator',
      youthId: null,
      status: 'active',
      displayName: user.displayName,
      joinedAt: expect.any(Timestamp),
    });
  });

  test('a retry succeeds and does not take back a transferred section', async () => {
    const user = await createUser();
    const input = buildSectionInput();
    await user.call('createSection', input);
    const leader = await addMember(input.sectionId);
    await user.call('transferSection', { sectionId: input.sectionId, userId: leader.id });

    await user.call('createSection', input);

    expect(await listCoordinatorIds(input.sectionId)).toEqual([leader.id]);
  });

  test("refuses the id of another user's section", async () => {
    const { sectionId } = await createSection();
    const user = await createUser();

    const call = user.call('createSection', { ...buildSectionInput(), sectionId });

    expect(await getOutcome(call)).toBe('invalid_input');
  });

  test('refuses a user who is in 50 sections', async () => {
    const user = await createUser();
    await Promise.all(Array.from({ length: 50 }, () => fixtures.addMembership(randomUUID(), user)));

    const call = user.call('createSection', buildSectionInput());

    expect(await getOutcome(call)).toBe('too_many_sections');
  });
});

test('renameSection stores the normalized name', async () => {
  const { coordinator, sectionId } = await createSection();

  await coordinator.call('renameSection', { sectionId, name: '  2nd   Hilltop ' });

  expect((await fixtures.readDocument(`sections/${sectionId}`)).name).toBe('2nd Hilltop');
});

test('updateProfile renames the user and each of their memberships', async () => {
  const { coordinator: user, sectionId } = await createSection();
  const otherSectionId = await fixtures.createSection(user);

  await user.call('updateProfile', { displayName: 'Akela' });

  const documents = await Promise.all([
    fixtures.readDocument(`users/${user.id}`),
    fixtures.readMembership(sectionId, user.id),
    fixtures.readMembership(otherSectionId, user.id),
  ]);
  expect(documents.map(({ displayName }) => displayName)).toEqual(['Akela', 'Akela', 'Akela']);
});

describe.each([
  [
    'removeMember',
    ({ coordinator, sectionId }, user) =>
      coordinator.call('removeMember', { sectionId, userId: user.id }),
  ],
  ['leaveSection', ({ sectionId }, user) => user.call('leaveSection', { sectionId })],
])('%s', (_, endMembership) => {
  test.each(['leader', 'youth'])('marks a %s as removed and keeps the name', async (role) => {
    const section = await createSection();
    const member = await addMember(section.sectionId, { role });

    await endMembership(section, member);

    expect(await fixtures.readMembership(section.sectionId, member.id)).toMatchObject({
      status: 'removed',
      displayName: member.displayName,
    });
  });

  test("deletes the member's own data for that section only", async () => {
    const section = await createSection();
    const leader = await addMember(section.sectionId);
    const otherSectionId = await fixtures.createSection(leader);
    const user = fixtures.firestore.doc(`users/${leader.id}`);
    for (const sectionId of [section.sectionId, otherSectionId]) {
      await fixtures.addFavorite(sectionId, leader.id, sectionId);
      await fixtures.setReminderSetting(sectionId, leader.id);
      await user.collection('notifications').doc(sectionId).set({ sectionId });
    }

    await endMembership(section, leader);

    for (const name of ['favorites', 'reminderSettings', 'notifications']) {
      const { docs } = await user.collection(name).get();
      expect(docs.map(({ id }) => id)).toEqual([otherSectionId]);
    }
  });

  test("deletes the member's reminder schedule", async () => {
    const section = await createSection();
    const leader = await addMember(section.sectionId);
    const schedulePath = `reminderSchedules/${section.sectionId}_${leader.id}`;
    await fixtures.firestore.doc(schedulePath).set({ nextReminderAt: null });

    await endMembership(section, leader);

    expect(await fixtures.readDocument(schedulePath)).toBeUndefined();
  });

  test('a retry succeeds', async () => {
    const section = await createSection();
    const leader = await addMember(section.sectionId);
    await endMembership(section, leader);

    expect(await getOutcome(endMembership(section, leader))).toBe('succeeded');
  });

  test('refuses to end the membership of the coordinator', async () => {
    const section = await createSection();

    expect(await getOutcome(endMembership(section, section.coordinator))).toBe('transfer_required');
  });
});

describe('transferSection', () => {
  test('swaps the roles of the coordinator and the leader', async () => {
    const { coordinator, sectionId } = await createSection();
    const leader = await addMember(sectionId);

    await coordinator.call('transferSection', { sectionId, userId: leader.id });

    expect(await listCoordinatorIds(sectionId)).toEqual([leader.id]);
    expect((await fixtures.readMembership(sectionId, coordinator.id)).role).toBe('leader');
  });

  test('revokes the open invite codes', async () => {
    const { coordinator, sectionId } = await createSection();
    const leader = await addMember(sectionId);
    const code = await fixtures.addInviteCode(sectionId);

    await coordinator.call('transferSection', { sectionId, userId: leader.id });

    expect((await fixtures.readDocument(`inviteCodes/${code}`)).revoked).toBe(true);
  });

  test('a retry succeeds and changes nothing', async () => {
    const { coordinator, sectionId } = await createSection();
    const leader = await addMember(sectionId);
    await coordinator.call('transferSection', { sectionId, userId: leader.id });

    await coordinator.call('transferSection', { sectionId, userId: leader.id });

    expect(await listCoordinatorIds(sectionId)).toEqual([leader.id]);
  });

  test.each([
    ['a youth', ({ sectionId }) => fixtures.addMember(sectionId, { role: 'youth' })],
    ['a removed leader', ({ sectionId }) => fixtures.addMember(sectionId, { status: 'removed' })],
    ['a stranger', () => fixtures.createUser()],
    ['the caller', ({ coordinator }) => coordinator],
  ])('refuses %s as the target', async (_, getTarget) => {
    const section = await createSection();
    const { id: userId } = await getTarget(section);

    const call = section.coordinator.call('transferSection', {
      sectionId: section.sectionId,
      userId,
    });

    expect(await getOutcome(call)).toBe('target_not_leader');
  });

  test.each([
    ['the target leaving', ({ leader, sectionId }) => leader.call('leaveSection', { sectionId })],
    [
      'the removal of the target',
      ({ coordinator, leader, sectionId }) =>
        coordinator.call('removeMember', { sectionId, userId: leader.id }),
    ],
    [
      'the target deleting their account',
      ({ leader }) => leader.call('deleteAccount', { deletedSectionIds: [] }),
    ],
    [
      'a transfer to another leader',
      ({ coordinator, otherLeader, sectionId }) =>
        coordinator.call('transferSection', { sectionId, userId: otherLeader.id }),
    ],
  ])('leaves exactly one coordinator when it races with %s', async (_, startRivalCall) => {
    const { coordinator, sectionId } = await createSection();
    const leader = await addMember(sectionId);
    const otherLeader = await addMember(sectionId);

    const outcomes = await Promise.all([
      getOutcome(coordinator.call('transferSection', { sectionId, userId: leader.id })),
      getOutcome(startRivalCall({ coordinator, leader, otherLeader, sectionId })),
    ]);

    expect(outcomes.filter((outcome) => outcome === 'succeeded')).toHaveLength(1);
    expect(await listCoordinatorIds(sectionId)).toHaveLength(1);
  });
});
