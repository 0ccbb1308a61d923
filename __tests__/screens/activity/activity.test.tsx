import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { createDeviceWithFailedRecord } from '@/__tests__/support/failed-record';
import {
  fillField,
  pressButton,
  pressTab,
  renderApp,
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

const SENTENCE = 'Amara Diallo finished Tie a bowline';

/** Replaces the app on the screen with that of `device`. The other device keeps syncing. */
function showDevice(device, sectionId) {
  screen.unmount();
  device.services.preferences.update({ lastSectionId: sectionId });
  renderApp(device);
}

async function saveNote(note) {
  await pressButton(/^Amara Diallo/);
  await pressButton(/^Tie a bowline, /);
  await fillField('Note', note);
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Undo' });
}

async function renderFailedRecord() {
  const troop = await createTestTroop(admin);
  const device = await createDeviceWithFailedRecord(admin, troop);
  renderApp(device);
  await pressTab('Activity');
  await screen.findByText('Failed');
  return { ...troop, device };
}

test('acceptance 6: an offline record turns synced and reaches a second device’s feed', async () => {
  const { leader, coordinator, sectionId } = await createTestTroop(admin);
  const secondDevice = await createSignedInDevice(coordinator);
  const firstDevice = await renderSection(leader, sectionId);
  firstDevice.goOffline();
  await pressButton(/^Amara Diallo/);
  await user.press(await screen.findByRole('checkbox', { name: 'Tie a bowline' }));
  await screen.findByText('Pending');
  showDevice(secondDevice, sectionId);
  await pressTab('Activity');
  await screen.findByText('Nothing recorded yet');

  firstDevice.goOnline();

  expect(await screen.findByText(SENTENCE)).toBeOnTheScreen();
  expect(screen.getByText(/^Sam Okafor · /)).toBeOnTheScreen();
  showDevice(firstDevice, sectionId);
  await pressTab('Activity');
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('acceptance 7: the later of two offline notes is on the map and the earlier is in the feed', async () => {
  const { leader, coordinator, sectionId } = await createTestTroop(admin);
  const secondDevice = await createSignedInDevice(coordinator);
  const firstDevice = await renderSection(leader, sectionId);
  firstDevice.goOffline();
  secondDevice.goOffline();
  await saveNote('Needs a looser loop');
  showDevice(secondDevice, sectionId);
  await saveNote('Tied it blindfolded');
  screen.unmount();

  // The later note arrives first, so the order of arrival cannot decide the result.
  for (const device of [secondDevice, firstDevice]) {
    device.goOnline();
    await device.waitUntilSynced();
  }

  renderApp(firstDevice);
  await pressTab('Activity');
  expect(await screen.findByText('Earlier note, You: Needs a looser loop')).toBeOnTheScreen();
  await pressButton(/Tied it blindfolded/);
  expect(
    await screen.findByRole('button', { name: /^Tie a bowline, .*Tied it blindfolded/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Needs a looser loop/)).toBeNull();
});

test('the feed is filtered by author and by youth', async () => {
  const { leader, coordinator, sectionId, target, newcomer } = await createTestTroop(admin);
  const youthId = await admin.addYouth(sectionId, { startingRankId: newcomer.id });
  await admin.addRevision(sectionId, { ...target, authorId: leader.id });
  await admin.addRevision(sectionId, { ...target, youthId, authorId: coordinator.id });
  await renderSection(leader, sectionId);
  await pressTab('Activity');

  await pressButton('Filter');
  await pressButton('You');
  expect(screen.getAllByText(/ finished /)).toEqual([screen.getByText(SENTENCE)]);

  await pressButton('Filter');
  await pressButton(/^Noah Tremblay/);
  expect(screen.getByText('No records match this filter')).toBeOnTheScreen();

  await pressButton('Remove filter: By Sam Okafor');
  expect(screen.getByText(/ finished /)).toHaveTextContent('Noah Tremblay finished Tie a bowline');
});

test('only the author’s own record has Undo, and it applies after a confirmation', async () => {
  const { leader, coordinator, sectionId, target, newcomer } = await createTestTroop(admin);
  const youthId = await admin.addYouth(sectionId, { startingRankId: newcomer.id });
  await admin.addRevision(sectionId, { ...target, authorId: leader.id });
  await admin.addRevision(sectionId, { ...target, youthId, authorId: coordinator.id });
  await renderSection(leader, sectionId);
  await pressTab('Activity');

  await pressButton(`Undo: ${SENTENCE}`);
  await user.press(await screen.findByLabelText('Undo record'));

  await waitFor(() => expect(screen.queryByText(SENTENCE)).toBeNull());
  expect(screen.getByText('Noah Tremblay finished Tie a bowline')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Undo: / })).toBeNull();
});

test('a whole group record is undone from the feed', async () => {
  const { leader, sectionId, target, newcomer } = await createTestTroop(admin);
  const youthId = await admin.addYouth(sectionId, { startingRankId: newcomer.id });
  const fields = { ...target, authorId: leader.id, recordGroupId: randomUUID() };
  await admin.addRevision(sectionId, fields);
  await admin.addRevision(sectionId, { ...fields, youthId });
  await renderSection(leader, sectionId);
  await pressTab('Activity');
  await pressButton(/^2 youth finished/);

  await pressButton('Undo all 2');
  await user.press(await screen.findByLabelText('Undo records'));

  expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
});

test('a removed leader with unsent work is told that rejoining can send it', async () => {
  const { leader, sectionId, target } = await createTestTroop(admin);
  const device = await renderSection(leader, sectionId);
  await screen.findByRole('button', { name: /^Amara Diallo/ });
  device.goOffline();
  await device.save(sectionId, recordProgress(target, { state: 'done' }));
  await admin.addMembership(sectionId, leader, { status: 'removed' });

  device.goOnline();

  await screen.findByText(/except for your 1 unsent change\. .* rejoin/);
  await pressButton('My sections');
  await pressButton('Review');
  await pressButton('Rejoin');
  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
});

test('Retry sends a failed record', async () => {
  const { sectionId } = await renderFailedRecord();

  await pressButton(`Retry: ${SENTENCE}`);

  await screen.findByText('Synced');
  expect(
    (await admin.firestore.collection(`sections/${sectionId}/progressRecords`).get()).size,
  ).toBe(1);
});

test('Discard removes a failed record only after a confirmation', async () => {
  const { device } = await renderFailedRecord();

  await pressButton(`Discard: ${SENTENCE}`);
  await pressButton('Keep');
  expect(device.session.store.listOutboxEntries()).toHaveLength(1);

  await pressButton(`Discard: ${SENTENCE}`);
  await user.press(await screen.findByLabelText('Discard'));
  await screen.findByText('Nothing recorded yet');
  expect(device.session.store.listOutboxEntries()).toEqual([]);
});

test('Not sent names and retries a record of a current section', async () => {
  await renderFailedRecord();
  await pressButton('Review');
  await screen.findByText('1st Lakeside Troop');

  await pressButton(`Retry: ${SENTENCE}`);

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('Not sent shows a removed leader’s record without a name or Retry, and discards it', async () => {
  const { leader, sectionId, target } = await createTestTroop(admin);
  const device = await createSignedInDevice(leader);
  device.goOffline();
  await device.save(sectionId, recordProgress(target, { state: 'done', note: 'Amara led' }));
  await admin.addMembership(sectionId, leader, { status: 'removed' });
  device.goOnline();
  await waitFor(() => expect(device.session.store.getMemberships()).toEqual([]));
  renderApp(device);

  await pressButton('Review');

  await screen.findByText('A youth finished a requirement');
  expect(screen.queryByText(/Amara|Retry/)).toBeNull();
  await pressButton(/^Discard: /);
  await user.press(await screen.findByLabelText('Discard'));
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
