import { TestDevice } from '@/__tests__/support/test-device';
import {
  createSignedInDevice,
  createTestTroop,
  setUpEmulatorTests,
  signIn,
} from '@/__tests__/support/test-troop';
import { waitUntil } from '@/__tests__/support/wait-until';
import { addYouth, editYouth } from '@/domain/commands/edit-roster';
import { recordProgress } from '@/domain/commands/record-progress';
import { setFavorite } from '@/domain/commands/set-favorite';
import { getRecord } from '@/domain/youth-progress';

const admin = setUpEmulatorTests();

async function readRecord(device, { sectionId, target }) {
  const view = await device.readView(sectionId);
  return getRecord(view.youthById.get(target.youthId), target.requirementId);
}

async function countServerRevisions(sectionId) {
  return (await admin.firestore.collection(`sections/${sectionId}/progressRecords`).get()).size;
}

test('a pending record survives a restart while offline', async () => {
  const troop = await createTestTroop(admin);
  const device = await createSignedInDevice(troop.leader);
  device.goOffline();
  await device.save(troop.sectionId, recordProgress(troop.target, { state: 'done' }));

  await device.restartApp();

  expect(await readRecord(device, troop)).toMatchObject({ state: 'done', syncState: 'pending' });
});

test('a record saved before an offline restart syncs once', async () => {
  const troop = await createTestTroop(admin);
  const device = await createSignedInDevice(troop.leader);
  device.goOffline();
  await device.save(troop.sectionId, recordProgress(troop.target, { state: 'done' }));
  await device.restartApp();

  device.goOnline();

  await waitUntil(async () => expect((await readRecord(device, troop)).syncState).toBe('synced'));
  expect(await countServerRevisions(troop.sectionId)).toBe(1);
});

test('a save reaches a second device without any action on it', async () => {
  const troop = await createTestTroop(admin);
  const author = await createSignedInDevice(troop.leader);
  const reader = await createSignedInDevice(troop.coordinator);

  await author.save(troop.sectionId, recordProgress(troop.target, { state: 'done' }));

  await waitUntil(async () => expect((await readRecord(reader, troop)).state).toBe('done'));
});

test('a device receives the changes that it missed while it was closed', async () => {
  const troop = await createTestTroop(admin);
  const device = await createSignedInDevice(troop.leader);
  await device.stopApp();
  await admin.addRevision(troop.sectionId, { ...troop.target, authorId: troop.coordinator.id });

  await device.startApp();

  await waitUntil(async () => expect((await readRecord(device, troop)).state).toBe('done'));
});

test('a youth who was added and then edited offline arrives with the edit', async () => {
  const { sectionId, coordinator, newcomer } = await createTestTroop(admin);
  const device = await createSignedInDevice(coordinator);
  device.goOffline();
  const birthDate = `${new Date().getFullYear() - 11}-01-01`;
  const draft = {
    firstName: 'Mei',
    lastName: 'Chen',
    birthDate,
    patrolName: '',
    rankId: newcomer.id,
  };
  const [{ id }] = await device.save(sectionId, addYouth([draft]));
  await device.save(sectionId, editYouth(id, { patrolName: 'Otters' }));

  device.goOnline();
  await device.waitUntilSynced();

  expect(await admin.readDocument(`sections/${sectionId}/youth/${id}`)).toMatchObject({
    firstName: 'Mei',
    patrolName: 'Otters',
  });
});

test('edits to different fields of one youth on two devices are both kept', async () => {
  const { sectionId, coordinator, youthId } = await createTestTroop(admin);
  const phone = await createSignedInDevice(coordinator);
  const tablet = await createSignedInDevice(coordinator);
  phone.goOffline();
  await phone.save(sectionId, editYouth(youthId, { patrolName: 'Otters' }));
  await tablet.save(sectionId, editYouth(youthId, { firstName: 'Amarachi' }));
  await tablet.waitUntilSynced();

  phone.goOnline();

  await waitUntil(async () =>
    expect((await phone.readView(sectionId)).youthById.get(youthId).youth).toMatchObject({
      firstName: 'Amarachi',
      patrolName: 'Otters',
    }),
  );
});

test('removing a star on one device removes it on the same user’s other device', async () => {
  const { sectionId, leader, youthId } = await createTestTroop(admin);
  await admin.addFavorite(sectionId, leader.id, youthId);
  const phone = await createSignedInDevice(leader);
  const tablet = await createSignedInDevice(leader);

  await phone.save(sectionId, setFavorite(youthId, false));

  await waitUntil(async () => expect((await tablet.readView(sectionId)).favorites).toEqual([]));
});

describe('after a leader is removed while offline', () => {
  async function syncAfterRemoval() {
    const troop = await createTestTroop(admin);
    const device = await createSignedInDevice(troop.leader);
    await device.session.queryCache.client.fetchQuery(
      device.session.queries.getYouthRows(troop.sectionId),
    );
    await waitUntil(() => expect(device.storage.findKeysContaining('Diallo')).toHaveLength(2));
    device.goOffline();
    await device.save(troop.sectionId, recordProgress(troop.target, { state: 'done' }));
    await admin.addMembership(troop.sectionId, troop.leader, { status: 'removed' });
    device.goOnline();
    await waitUntil(() => expect(device.session.store.getMemberships()).toEqual([]));
    return device;
  }

  test('their unsent record is failed', async () => {
    const device = await syncAfterRemoval();

    expect(device.session.store.listOutboxEntries()).toMatchObject([{ state: 'failed' }]);
  });

  test('no stored value holds a youth’s name', async () => {
    const device = await syncAfterRemoval();

    await waitUntil(() => expect(device.storage.findKeysContaining('Diallo')).toEqual([]));
  });
});

describe('when Firebase ends the sign-in', () => {
  async function expireWithUnsentRecord() {
    const troop = await createTestTroop(admin);
    const device = await createSignedInDevice(troop.leader);
    device.goOffline();
    await device.save(troop.sectionId, recordProgress(troop.target, { state: 'done' }));
    await device.services.backend.signOut();
    await waitUntil(() =>
      expect(device.services.account.state.getState().status).toBe('signed_out'),
    );
    device.goOnline();
    return { troop, device };
  }

  test('the section is purged', async () => {
    const { device } = await expireWithUnsentRecord();

    expect(device.storage.findKeysContaining('Diallo')).toEqual([]);
  });

  test('the outbox is sent when the same user signs in again', async () => {
    const { troop, device } = await expireWithUnsentRecord();

    await signIn(device, troop.leader);

    expect(await countServerRevisions(troop.sectionId)).toBe(1);
  });

  test('another user does not receive the outbox', async () => {
    const { troop, device } = await expireWithUnsentRecord();

    await signIn(device, troop.coordinator);

    expect((await readRecord(device, troop)).state).toBe('not_started');
  });
});

test('a first sign-in without a connection is refused with its own reason', async () => {
  const device = await TestDevice.create();
  device.goOffline();

  await expect(
    device.services.account.requestSignInCode('maya@trailmark.test'),
  ).rejects.toMatchObject({
    reason: 'sign_in_unreachable',
  });
});
