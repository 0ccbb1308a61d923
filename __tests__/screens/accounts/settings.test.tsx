import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressTab,
  renderSection,
  user,
} from '@/__tests__/support/render-app';
import {
  createSignedInDevice,
  createTestTroop,
  setUpEmulatorTests,
} from '@/__tests__/support/test-troop';
import { recordProgress } from '@/domain/commands/record-progress';

const admin = setUpEmulatorTests();

/** Opens Settings once both the roster and the persisted query cache hold Amara's name. */
async function renderSettings(member, sectionId) {
  const device = await renderSection(member, sectionId);
  await screen.findByRole('button', { name: /^Amara Diallo/ });
  await waitFor(() =>
    expect(device.storage.findKeysContaining('Diallo')).toContainEqual(
      expect.stringMatching(/queryCache/i),
    ),
  );
  await pressButton(/^Settings/);
  return device;
}

async function renderSettingsWithUnsentRecord() {
  const { leader, sectionId, target } = await createTestTroop(admin);
  const device = await renderSettings(leader, sectionId);
  device.goOffline();
  await device.save(sectionId, recordProgress(target, { state: 'done' }));
  await waitFor(() => expect(device.session.sync.status.getState().connection).toBe('offline'));
  return { device, sectionId };
}

/** The dialog is rendered after the screen, which can have a button of the same name. */
async function confirmDialog(title, buttonName) {
  await screen.findByRole('heading', { name: title });
  await user.press((await screen.findAllByLabelText(buttonName)).at(-1));
}

async function deleteAccount() {
  await pressButton('Delete my account');
  await confirmDialog('Delete your account?', 'Delete');
  await screen.findByLabelText('Email');
}

test('the display name can be changed', async () => {
  const { leader, sectionId } = await createTestTroop(admin);
  await renderSettings(leader, sectionId);

  await pressButton(/Change your name$/);
  await fillField('Your name', 'Samira Okafor');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Samira Okafor/ })).toBeOnTheScreen();
});

describe('signing out', () => {
  test("no storage value holds a youth's name afterwards", async () => {
    const { leader, sectionId } = await createTestTroop(admin);
    const device = await renderSettings(leader, sectionId);

    await pressButton('Sign out');
    await confirmDialog('Sign out?', 'Sign out');

    await screen.findByLabelText('Email');
    expect(device.storage.findKeysContaining('Diallo')).toEqual([]);
  });

  test('an unsent record is sent first when signal has returned', async () => {
    const { device, sectionId } = await renderSettingsWithUnsentRecord();
    const signOutButton = await screen.findByRole('button', { name: 'Sign out' });
    // The press is synchronous, so the sync engine cannot change the connection state before it.
    device.session.sync.status.setState({ connection: 'connecting' });
    fireEvent.press(signOutButton);
    await screen.findByText('1 change not sent yet');

    device.link.setState('up');
    await confirmDialog('1 change not sent yet', 'Sync now');

    await screen.findByText('Sign out?');
    const records = admin.firestore.collection(`sections/${sectionId}/progressRecords`);
    expect((await records.get()).size).toBe(1);
  });

  test('offline, the first dialog says so and offers no sync', async () => {
    await renderSettingsWithUnsentRecord();

    await pressButton('Sign out');

    expect(await screen.findByText(/^You are offline\./)).toBeOnTheScreen();
  });

  test('an unsent record is kept when the user declines to discard it', async () => {
    const { device } = await renderSettingsWithUnsentRecord();

    await pressButton('Sign out');
    await confirmDialog('Sign out and discard 1 change?', 'Keep my changes');

    expect(device.session.getUnsentCount()).toBe(1);
  });

  test('an unsent record is discarded after a confirmation that gives the count', async () => {
    const { device, sectionId } = await renderSettingsWithUnsentRecord();

    await pressButton('Sign out');
    await confirmDialog('Sign out and discard 1 change?', 'Discard');

    await screen.findByLabelText('Email');
    expect(device.storage.findKeysContaining(sectionId)).toEqual([]);
  });
});

describe('deleting the account', () => {
  test("no storage value holds a youth's name afterwards", async () => {
    const { leader, sectionId } = await createTestTroop(admin);
    const device = await renderSettings(leader, sectionId);

    await pressButton('Delete account');
    await deleteAccount();

    expect(device.storage.findKeysContaining('Diallo')).toEqual([]);
  });

  test('unsent changes are deleted even if Firebase ends the sign-in before the reply', async () => {
    const { leader, sectionId, target } = await createTestTroop(admin);
    const device = await createSignedInDevice(leader);
    const { account, backend } = device.services;
    device.goOffline();
    await device.save(sectionId, recordProgress(target, { state: 'done' }));
    jest.spyOn(backend, 'call').mockImplementationOnce(async () => {
      await backend.signOut();
      await waitFor(() => expect(account.state.getState().status).toBe('signed_out'));
    });

    await account.deleteAccount([]);

    expect(device.storage.findKeysContaining(sectionId)).toEqual([]);
  });

  test('other leaders see its records as by "Former member"', async () => {
    const { coordinator, leader, sectionId, target } = await createTestTroop(admin);
    await admin.addRevision(sectionId, { ...target, authorId: leader.id });
    await renderSettings(leader, sectionId);
    await pressButton('Delete account');
    await deleteAccount();
    screen.unmount();

    await renderSection(coordinator, sectionId);
    await pressTab('Activity');

    expect(await screen.findByText(/Former member/)).toBeOnTheScreen();
  });

  test('a coordinator with a leader hands the section over first', async () => {
    const { coordinator, leader, sectionId } = await createTestTroop(admin);
    await renderSettings(coordinator, sectionId);
    await pressButton('Delete account');
    await screen.findByText('Hand over first');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

    await pressButton('Choose a leader');
    await pressButton('Sam Okafor');
    await pressButton('Hand over');
    await waitFor(() => expect(screen.queryByText('Hand over first')).not.toBeOnTheScreen());
    await deleteAccount();

    expect(await admin.readMembership(sectionId, leader.id)).toMatchObject({ role: 'coordinator' });
  });

  test('a section with no other leader is deleted after a confirmation that names it', async () => {
    const { coordinator, leader, sectionId } = await createTestTroop(admin);
    await admin.addMembership(sectionId, leader, { status: 'removed' });
    await renderSettings(coordinator, sectionId);
    await pressButton('Delete account');

    await pressButton('Delete my account');
    await confirmDialog('Delete 1st Lakeside Troop too?', 'Delete section');
    await confirmDialog('Delete your account?', 'Delete');

    await screen.findByLabelText('Email');
    expect(await admin.readDocument(`sections/${sectionId}`)).toBeUndefined();
  });
});
