import { screen } from '@testing-library/react-native';

import { pressButton, pressTab, renderApp, renderSection } from '@/__tests__/support/render-app';
import { TestDevice } from '@/__tests__/support/test-device';
import {
  createSignedInDevice,
  createTestTroop,
  setUpEmulatorTests,
} from '@/__tests__/support/test-troop';
import { recordProgress } from '@/domain/commands/record-progress';
import { FORMAT_VERSION } from '@/services/storage/format-version';
import { FORMAT_VERSION_KEY } from '@/services/storage/storage-keys';

const admin = setUpEmulatorTests();

test('the app opens offline on the section that was used last', async () => {
  const { leader, sectionId } = await createTestTroop(admin);
  const device = await createSignedInDevice(leader);
  device.services.preferences.update({ lastSectionId: sectionId });
  device.goOffline();
  await device.restartApp();

  renderApp(device);

  expect(await screen.findByRole('tab', { name: 'Youth' })).toBeOnTheScreen();
});

test('an open section closes with an explanation when the member is removed', async () => {
  const { leader, sectionId } = await createTestTroop(admin);
  await renderSection(leader, sectionId);
  await screen.findByRole('tab', { name: 'Youth' });

  await admin.addMembership(sectionId, leader, { status: 'removed' });

  expect(await screen.findByText('You are no longer in this section')).toBeOnTheScreen();
});

test('a covered tab skips a save and shows it when it is opened again', async () => {
  const { leader, sectionId, target } = await createTestTroop(admin);
  const device = await renderSection(leader, sectionId);
  await pressTab('Activity');
  await screen.findByText('Nothing recorded yet');
  await pressTab('Youth');

  await device.save(sectionId, recordProgress(target, { state: 'done' }));
  await screen.findByText('33%');

  expect(screen.getByText('Nothing recorded yet', { includeHiddenElements: true })).toBeTruthy();
  await pressTab('Activity');
  expect(await screen.findByText('Tie a bowline')).toBeOnTheScreen();
});

test('data from a newer format version shows a message to update', async () => {
  const device = await TestDevice.create();
  await device.storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION + 1));
  await device.restartApp();

  renderApp(device);

  expect(await screen.findByText('Update Trailmark to continue')).toBeOnTheScreen();
});

test('an unsent record survives a render error and the recovery screen', async () => {
  const { leader, sectionId, target } = await createTestTroop(admin);
  const device = await createSignedInDevice(leader);
  device.goOffline();
  await device.save(sectionId, recordProgress(target, { state: 'done' }));
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getMemberships = jest
    .spyOn(device.session.store, 'getMemberships')
    .mockImplementation(() => {
      throw new Error('Injected render error');
    });
  renderApp(device);
  await screen.findByText('Something went wrong');
  getMemberships.mockRestore();
  consoleError.mockRestore();

  await pressButton('Start again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(device.session.store.listOutboxEntries()).toMatchObject([{ state: 'pending' }]);
});
