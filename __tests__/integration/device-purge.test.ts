import {
  createSignedInDevice,
  createTestTroop,
  setUpEmulatorTests,
} from '@/__tests__/support/test-troop';
import { waitUntil } from '@/__tests__/support/wait-until';
import { recordProgress } from '@/domain/commands/record-progress';
import { startAccountDeletion } from '@/functions/src/account/delete-account';
import { createDatabase } from '@/functions/src/database';

const admin = setUpEmulatorTests();

function deleteAccountOnServer(user) {
  return startAccountDeletion([], { database: createDatabase(admin.firestore), userId: user.id });
}

function waitUntilSignedOut({ services }) {
  return waitUntil(() => expect(services.account.state.getState().status).toBe('signed_out'));
}

describe('when the account is deleted without a reply to this device', () => {
  async function reconnectAfterDeletion() {
    const { leader, sectionId, target } = await createTestTroop(admin);
    const device = await createSignedInDevice(leader);
    device.goOffline();
    await device.save(sectionId, recordProgress(target, { note: 'Amara led the hike' }));
    await deleteAccountOnServer(leader);
    device.goOnline();
    await waitUntilSignedOut(device);
    return { device, leader };
  }

  test("no stored value holds a youth's name, even in an unsent note", async () => {
    const { device } = await reconnectAfterDeletion();

    expect(device.storage.findKeysContaining('Amara')).toEqual([]);
  });

  test("no stored value holds the user's address", async () => {
    const { device, leader } = await reconnectAfterDeletion();

    await waitUntil(() => expect(device.storage.findKeysContaining(leader.email)).toEqual([]));
  });
});

test('a missing profile alone does not sign a member out', async () => {
  const { leader } = await createTestTroop(admin);
  await admin.firestore.doc(`users/${leader.id}`).delete();

  const device = await createSignedInDevice(leader);

  expect(device.services.account.state.getState().status).toBe('signed_in');
});

test('an online device signs out when its account is deleted on another', async () => {
  const { leader } = await createTestTroop(admin);
  const device = await createSignedInDevice(leader);

  await deleteAccountOnServer(leader);

  await waitUntilSignedOut(device);
});

describe('when a leader is removed while their app is open and online', () => {
  async function removeOnlineLeader() {
    const { leader, sectionId } = await createTestTroop(admin);
    const device = await createSignedInDevice(leader);
    await device.files.shareCsv({ fileName: 'roster.csv', text: 'Amara,Diallo' });
    await admin.addMembership(sectionId, leader, { status: 'removed' });
    return device;
  }

  test("no stored value holds a youth's name", async () => {
    const { storage } = await removeOnlineLeader();

    await waitUntil(() => expect(storage.findKeysContaining('Diallo')).toEqual([]));
  });

  test('the shared files are deleted', async () => {
    const { files } = await removeOnlineLeader();

    await waitUntil(() => expect(files.sharedCsvs).toEqual([]));
  });
});
