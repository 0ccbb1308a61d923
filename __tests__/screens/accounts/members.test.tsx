import { screen, waitFor } from '@testing-library/react-native';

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
import { addYouth } from '@/domain/commands/edit-roster';
import { DAY_MS } from '@/domain/dates';

const admin = setUpEmulatorTests();

async function renderMembers({ coordinator, sectionId }) {
  const device = await renderSection(coordinator, sectionId);
  await pressTab('Section');
  await pressButton(/^Members/);
  return device;
}

test('a shared invitation, pasted whole, admits a leader', async () => {
  const device = await renderMembers(await createTestTroop(admin));
  await pressButton('Invite a leader');
  await pressButton('Share invite');
  const [invitation] = device.files.sharedTexts;
  screen.unmount();

  renderApp(await createSignedInDevice(await admin.createUser()));
  await pressButton('Join with a code');
  await fillField('Invite code', invitation);
  await pressButton('Join section');

  expect(invitation).toMatch(/trailmark:\/\/join\/\w{8}$/);
  expect(await screen.findByRole('button', { name: /^Amara Diallo/ })).toBeOnTheScreen();
});

test("a youth's code screen says when they have joined", async () => {
  const troop = await createTestTroop(admin);
  const youthDevice = await createSignedInDevice(await admin.createUser({ displayName: 'Amara' }));
  await renderMembers(troop);
  await pressButton('Invite Amara Diallo');
  const code = (await screen.findByLabelText(/^Code /)).props.children;

  await youthDevice.services.backend.call('redeemInviteCode', { code });

  expect(await screen.findByText('Amara has joined')).toBeOnTheScreen();
});

test('an open code shows its time left and can be revoked', async () => {
  const troop = await createTestTroop(admin);
  const code = await admin.addInviteCode(troop.sectionId, { createdAt: Date.now() - 2 * DAY_MS });
  await renderMembers(troop);

  await pressButton(/5 days left/);
  await pressButton('Revoke');
  await pressButton('Revoke code');

  await screen.findByText('Code revoked');
  expect(await admin.readDocument(`inviteCodes/${code}`)).toMatchObject({
    revoked: true,
  });
});

test('a leader who has recorded nothing for longer than the interval stands out', async () => {
  const troop = await createTestTroop(admin);
  await admin.addMembership(troop.sectionId, troop.leader, { joinedAt: Date.now() - 20 * DAY_MS });

  await renderMembers(troop);

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test("an archived youth's access can be removed", async () => {
  const troop = await createTestTroop(admin);
  const { sectionId, newcomer } = troop;
  const youthId = await admin.addYouth(sectionId, { startingRankId: newcomer.id, archived: true });
  await admin.addMember(sectionId, { displayName: 'Noah', role: 'youth', youthId });
  await renderMembers(troop);
  await screen.findByText('Still has access');

  await pressButton('Options for Noah Tremblay');
  await pressButton('Remove access for Noah');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('Still has access')).not.toBeOnTheScreen());
});

test('handing over makes the coordinator a leader and closes Members', async () => {
  await renderMembers(await createTestTroop(admin));

  await pressButton('Options for Sam Okafor');
  await pressButton(/^Make coordinator/);
  await pressButton('Hand over');

  expect(await screen.findByRole('button', { name: 'Leave 1st Lakeside Troop' })).toBeOnTheScreen();
});

test('a section is not handed over while a roster change is unsent', async () => {
  const troop = await createTestTroop(admin);
  const device = await renderMembers(troop);
  const commit = jest.spyOn(device.session.database, 'commit');
  commit.mockRejectedValue(new Error('Injected commit error'));
  jest.spyOn(device.session.sync, 'syncNow').mockResolvedValue('unfinished');
  const draft = { firstName: 'Theo', lastName: 'Brandt', birthDate: '2014-06-04', patrolName: '' };
  await device.save(troop.sectionId, addYouth([{ ...draft, rankId: troop.newcomer.id }]));

  await pressButton('Options for Sam Okafor');
  await pressButton(/^Make coordinator/);
  await pressButton('Hand over');

  expect(await screen.findByText(/^Some changes on this phone are not sent yet/)).toBeOnTheScreen();
  expect(device.session.store.getMemberships()).toMatchObject([{ role: 'coordinator' }]);
});

test('the coordinator renames the section', async () => {
  const { coordinator, sectionId } = await createTestTroop(admin);
  await renderSection(coordinator, sectionId);
  await pressTab('Section');

  await pressButton('Rename section');
  await fillField('Section name', '2nd Lakeside Troop');
  await pressButton('Save');

  expect(await screen.findByText('2nd Lakeside Troop')).toBeOnTheScreen();
});
