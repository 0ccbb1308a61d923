import { screen, waitFor } from '@testing-library/react-native';

import { createDeviceWithFailedRecord } from '@/__tests__/support/failed-record';
import {
  fillField,
  pressButton,
  pressTab,
  renderApp,
  renderSection,
} from '@/__tests__/support/render-app';
import {
  createSignedInDevice,
  createTestTroop,
  setUpEmulatorTests,
} from '@/__tests__/support/test-troop';
import { recordProgress } from '@/domain/commands/record-progress';
import { DAY_MS } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { formatInviteCode } from '@/domain/invitation';

const admin = setUpEmulatorTests();

async function renderOnboarding() {
  const device = await createSignedInDevice(await admin.createUser({ displayName: 'Robin' }));
  renderApp(device);
  return device;
}

async function joinWithCode(text) {
  await pressButton('Join with a code');
  await fillField('Invite code', text);
  await pressButton('Join section');
}

/** The server handles the device's next call, and the device sees it fail. */
function loseNextReply({ services: { backend } }) {
  const call = backend.call;
  jest.spyOn(backend, 'call').mockImplementationOnce(async (name, input) => {
    await call(name, input);
    throw new AppError('unreachable');
  });
}

async function createTroopWithSecondYouth() {
  const troop = await createTestTroop(admin);
  const { sectionId, newcomer, leader } = troop;
  const otherYouthId = await admin.addYouth(sectionId, {
    firstName: 'Theo',
    lastName: 'Brandt',
    startingRankId: newcomer.id,
  });
  await admin.addRevision(sectionId, {
    youthId: otherYouthId,
    requirementId: newcomer.requirementIds[0],
    authorId: leader.id,
  });
  await admin.addMember(sectionId, { displayName: 'Theo B', role: 'youth', youthId: otherYouthId });
  return { ...troop, otherYouthId };
}

test('the back action returns from the section name to its type', async () => {
  await renderOnboarding();
  await pressButton('Create a section');
  await pressButton('Troop');
  await fillField('Section name', '1st Hillcrest');

  await pressButton('Back');
  await pressButton('Pack');

  expect(await screen.findByDisplayValue('1st Hillcrest')).toBeOnTheScreen();
});

describe('joining', () => {
  test('acceptance 10: a youth who joins sees their map with no edit controls or other youth', async () => {
    const { sectionId, youthId } = await createTroopWithSecondYouth();
    const code = await admin.addInviteCode(sectionId, { youthId });
    await renderOnboarding();

    await joinWithCode(code);

    expect(await screen.findByText('Tie a bowline')).toBeOnTheScreen();
    expect(screen.getByText('Amara Diallo')).toBeOnTheScreen();
    expect(screen.queryByText(/Theo/)).toBeNull();
    expect(screen.queryAllByRole('checkbox')).toEqual([]);
    expect(screen.queryAllByRole('tab', { name: 'Youth' })).toEqual([]);
    expect(screen.queryAllByRole('button', { name: /promote|edit|favorite/i })).toEqual([]);
  });

  test("a youth's device never stores another youth's name or id", async () => {
    const { sectionId, youthId, otherYouthId } = await createTroopWithSecondYouth();
    const code = await admin.addInviteCode(sectionId, { youthId });
    const device = await renderOnboarding();
    const setItem = jest.spyOn(device.storage, 'setItem');

    await joinWithCode(code);
    await screen.findByText('Tie a bowline');
    await device.waitUntilSynced();

    const writtenText = setItem.mock.calls.flat().join('\n');
    expect(writtenText).toContain('Diallo');
    expect(writtenText).not.toMatch(new RegExp(`Theo|Brandt|${otherYouthId}`));
  });

  test('acceptance 11: a code created 8 days ago is no longer valid', async () => {
    const { sectionId } = await createTestTroop(admin);
    const code = await admin.addInviteCode(sectionId, { createdAt: Date.now() - 8 * DAY_MS });
    await renderOnboarding();

    await joinWithCode(code);

    expect(await screen.findByText('This code is no longer valid')).toBeOnTheScreen();
  });

  test('a code is accepted in lower case, with spaces and a hyphen', async () => {
    const { sectionId } = await createTestTroop(admin);
    const code = await admin.addInviteCode(sectionId);
    await renderOnboarding();

    await joinWithCode(` ${formatInviteCode(code).toLowerCase()} `);

    expect(await screen.findByRole('button', { name: /^Amara Diallo/ })).toBeOnTheScreen();
  });

  test('a second join is refused in plain words', async () => {
    const { sectionId, leader } = await createTestTroop(admin);
    const code = await admin.addInviteCode(sectionId);
    renderApp(await createSignedInDevice(leader));

    await pressButton('Add a section');
    await joinWithCode(code);

    expect(await screen.findByText('You are already a member of this section.')).toBeOnTheScreen();
  });

  test('a join whose reply was lost opens the section on retry', async () => {
    const { sectionId } = await createTestTroop(admin);
    const code = await admin.addInviteCode(sectionId);
    loseNextReply(await renderOnboarding());
    await joinWithCode(code);
    await screen.findByText(/^This needs a connection/);

    await pressButton('Join section');

    expect(await screen.findByRole('button', { name: /^Amara Diallo/ })).toBeOnTheScreen();
  });
});

describe('creating', () => {
  async function createPack() {
    await pressButton('Create a section');
    await pressButton('Pack');
    await fillField('Section name', 'Willow Creek Pack');
    await pressButton('Create section');
  }

  test('with no signal the form says so and keeps the name', async () => {
    const device = await renderOnboarding();
    device.goOffline();

    await createPack();

    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Section name')).toHaveDisplayValue('Willow Creek Pack');
  });

  test('a section whose reply was lost opens without a retry', async () => {
    const device = await renderOnboarding();
    loseNextReply(device);

    await createPack();

    expect(await screen.findByRole('tab', { name: 'Youth' })).toBeOnTheScreen();
    expect(device.session.store.getMemberships()).toHaveLength(1);
  });
});

test('each section opens offline with the screens of the role held in it', async () => {
  const { sectionId, youthId, leader } = await createTestTroop(admin);
  const rover = await admin.addMember(sectionId, { role: 'youth', youthId });
  await admin.createSection(rover, { name: 'Willow Creek Pack', type: 'pack' });
  const crewId = await admin.createSection(leader, { name: 'North Ridge Crew', type: 'crew' });
  await admin.addMembership(crewId, rover);
  const device = await createSignedInDevice(rover);
  device.goOffline();
  await device.restartApp();
  renderApp(device);

  await pressButton(/^1st Lakeside Troop, Youth/);
  expect(await screen.findByText('Tie a bowline')).toBeOnTheScreen();
  await pressButton('My sections');

  await pressButton(/^Willow Creek Pack, Coordinator/);
  await pressTab('Section');
  expect(await screen.findByRole('button', { name: /^Members/ })).toBeOnTheScreen();
  await pressButton('Switch section');

  await pressButton(/^North Ridge Crew, Leader/);
  await pressTab('Section');
  expect(await screen.findByRole('button', { name: 'Leave North Ridge Crew' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /Members|Rename|Import|Ranks/ })).toEqual([]);
});

describe('leaving', () => {
  test('a leader leaves from the Section tab', async () => {
    const { sectionId, leader } = await createTestTroop(admin);
    await renderSection(leader, sectionId);

    await pressTab('Section');
    await pressButton('Leave 1st Lakeside Troop');
    await pressButton('Leave');

    expect(await screen.findByRole('button', { name: 'Join with a code' })).toBeOnTheScreen();
  });

  test('a youth leaves from Settings', async () => {
    const { sectionId, youthId } = await createTestTroop(admin);
    await renderSection(await admin.addMember(sectionId, { role: 'youth', youthId }), sectionId);

    await pressButton('Settings');
    await pressButton('Leave 1st Lakeside Troop');
    await pressButton('Leave');

    expect(await screen.findByRole('button', { name: 'Join with a code' })).toBeOnTheScreen();
  });

  test('a failed record is discarded after a confirmation that gives the count', async () => {
    const device = await createDeviceWithFailedRecord(admin, await createTestTroop(admin));
    renderApp(device);

    await pressTab('Section');
    await pressButton('Leave 1st Lakeside Troop');
    await screen.findByText('Leave and discard 1 change?');
    await pressButton('Discard');

    await screen.findByText('You left 1st Lakeside Troop');
    expect(device.session.store.listOutboxEntries()).toEqual([]);
  });

  test('unsent records are kept when the request to leave fails', async () => {
    const { sectionId, leader, target } = await createTestTroop(admin);
    const device = await renderSection(leader, sectionId);
    device.goOffline();
    await device.save(sectionId, recordProgress(target, { state: 'done' }));
    await screen.findByText('Offline. All saved on this phone.');

    await pressTab('Section');
    await pressButton('Leave 1st Lakeside Troop');
    await screen.findByText('Leave and discard 1 change?');
    await pressButton('Discard');

    await screen.findByText(/^This needs a connection/);
    expect(device.session.store.listOutboxEntries()).toMatchObject([{ state: 'pending' }]);
  });
});

describe('removal', () => {
  test("acceptance 12: a removed leader's section leaves their picker when the device syncs", async () => {
    const { sectionId, coordinator, leader } = await createTestTroop(admin);
    await admin.createSection(leader, { name: 'Willow Creek Pack', type: 'pack' });
    const leaderDevice = await createSignedInDevice(leader);
    leaderDevice.goOffline();
    await renderSection(coordinator, sectionId);
    await pressTab('Section');
    await pressButton(/^Members/);
    await pressButton('Options for Sam Okafor');
    await pressButton('Remove from section');
    await pressButton('Remove');
    await screen.findByText('Sam Okafor no longer has access');
    screen.unmount();
    renderApp(leaderDevice);
    await screen.findByText('1st Lakeside Troop');

    leaderDevice.goOnline();

    await waitFor(() => expect(screen.queryByText('1st Lakeside Troop')).not.toBeOnTheScreen());
    expect(screen.getByText('Willow Creek Pack')).toBeOnTheScreen();
  });

  test("onboarding leads to a removed leader's unsent records", async () => {
    const { sectionId, leader, target } = await createTestTroop(admin);
    const device = await createSignedInDevice(leader);
    device.goOffline();
    await device.save(sectionId, recordProgress(target, { state: 'done' }));
    await admin.addMembership(sectionId, leader, { status: 'removed' });
    device.goOnline();
    renderApp(device);
    await screen.findByText('Start your trail');

    await pressButton('Review');

    expect(await screen.findByRole('heading', { name: 'Not sent' })).toBeOnTheScreen();
  });
});
