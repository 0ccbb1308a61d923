import { screen } from '@testing-library/react-native';

import {
  confirmPicker,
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
import { addDaysToDate, DAY_MS, toIsoDate } from '@/domain/dates';
import { getRecord } from '@/domain/youth-progress';

const admin = setUpEmulatorTests();

async function createTroop(otherYouth = []) {
  const troop = await createTestTroop(admin);
  const otherIds = await Promise.all(
    otherYouth.map((fields) =>
      admin.addYouth(troop.sectionId, { startingRankId: troop.newcomer.id, ...fields }),
    ),
  );
  const addRevision = (fields) =>
    admin.addRevision(troop.sectionId, {
      ...troop.target,
      authorId: troop.coordinator.id,
      ...fields,
    });
  /** Returns the records of "Tie a bowline": Amara's, then those of `otherYouth`. */
  const readRecords = async (device) => {
    const { youthById } = await device.readView(troop.sectionId);
    return [troop.youthId, ...otherIds].map((id) =>
      getRecord(youthById.get(id), troop.target.requirementId),
    );
  };
  return { ...troop, otherIds, addRevision, readRecords };
}

const findButton = (name) => screen.findByRole('button', { name });

async function pressCheckBox(name) {
  await user.press(await screen.findByRole('checkbox', { name }));
}

async function openGroupRecord() {
  await pressTab('Plan');
  await pressButton(/^Tie a bowline/);
}

afterEach(() => jest.restoreAllMocks());

test('18 youth finish one requirement in 3 presses from the youth list', async () => {
  const troop = await createTroop(
    Array.from({ length: 17 }, (_, index) => ({ lastName: `Roy ${index}` })),
  );
  const device = await renderSection(troop.leader, troop.sectionId);
  await findButton(/^Amara Diallo/);
  const press = jest.spyOn(user, 'press');

  await openGroupRecord();
  await pressButton('Save for 18');

  await screen.findByText('Done for 18 youth: Tie a bowline');
  expect(press).toHaveBeenCalledTimes(3);
  expect((await troop.readRecords(device)).map(({ state }) => state)).toEqual(
    Array(18).fill('done'),
  );
});

test('one Undo reverses a group record', async () => {
  const troop = await createTroop([{}, {}]);
  await troop.addRevision({ state: 'in_progress' });
  const device = await renderSection(troop.leader, troop.sectionId);
  await openGroupRecord();
  await pressButton('Save for 3');

  await pressButton('Undo');

  await screen.findByText('Undone');
  expect((await troop.readRecords(device)).map(({ state }) => state)).toEqual([
    'in_progress',
    'not_started',
    'not_started',
  ]);
});

test('a patrol and a youth of another rank get one state, date and note', async () => {
  const troop = await createTroop([{ patrolName: 'Otters' }]);
  const { sectionId, pathfinder, otherIds } = troop;
  otherIds.push(
    await admin.addYouth(sectionId, { firstName: 'Kai', startingRankId: pathfinder.id }),
  );
  const device = await renderSection(troop.leader, sectionId);
  const date = addDaysToDate(toIsoDate(Date.now()), -3);
  await openGroupRecord();

  await pressButton('Otters');
  await pressCheckBox(/^Kai/);
  await pressButton('Mark as: Done');
  await pressButton('In progress');
  await pressButton('Date: Today');
  await confirmPicker(date);
  await pressButton('Add note');
  await screen.findByText('Each selected youth can read this note.');
  await fillField('Note', 'Practised in pairs');
  await pressButton('Continue');
  await findButton('Edit note');
  await pressButton('Save for 2');

  await findButton('Undo');
  const expected = { state: 'in_progress', date, note: 'Practised in pairs' };
  expect(await troop.readRecords(device)).toMatchObject([
    { state: 'not_started' },
    expected,
    expected,
  ]);
});

test('a youth whom another leader marks done leaves the open selection and keeps that author', async () => {
  const troop = await createTroop([{}]);
  const device = await renderSection(troop.leader, troop.sectionId);
  await openGroupRecord();
  await findButton('Save for 2');

  await troop.addRevision({ date: '2026-05-01' });
  await pressButton('Save for 1');

  await findButton('Undo');
  expect(await troop.readRecords(device)).toMatchObject([
    { completedByUserId: troop.coordinator.id, date: '2026-05-01' },
    { completedByUserId: troop.leader.id },
  ]);
});

test('a group record made offline appears whole on a second device', async () => {
  const troop = await createTroop([{}, {}]);
  const secondDevice = await createSignedInDevice(troop.coordinator);
  const device = await renderSection(troop.leader, troop.sectionId);
  device.goOffline();
  await openGroupRecord();
  await pressButton('Save for 3');
  await findButton('Undo');
  screen.unmount();

  device.goOnline();
  secondDevice.services.preferences.update({ lastSectionId: troop.sectionId });
  renderApp(secondDevice);
  await pressTab('Activity');
  await pressButton(/^3 youth finished Tie a bowline/);

  expect(await findButton(/Amara Diallo/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Noah Tremblay/ })).toHaveLength(2);
});

test('Record several opens with nothing selected', async () => {
  const troop = await createTroop();
  await renderSection(troop.leader, troop.sectionId);
  await pressButton(/^Amara Diallo/);
  await pressButton(/^More/);

  await pressButton(/^Record several/);

  await findButton('All that are left');
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(3);
});

test('Plan says "No record yet" while the section has no records', async () => {
  const troop = await createTroop([{}]);
  await renderSection(troop.leader, troop.sectionId);

  await pressTab('Plan');

  expect(await findButton('No record yet: 2 youth')).toBeOnTheScreen();
});

test('several requirements of one youth are saved at once', async () => {
  const troop = await createTroop();
  await renderSection(troop.leader, troop.sectionId);
  await pressButton(/^Amara Diallo/);
  await pressButton(/^More/);
  await pressButton(/^Record several/);

  await pressCheckBox('Tie a bowline');
  await pressCheckBox('Light a fire');
  await pressButton('Save 2');

  expect(await screen.findByText('2 of 3 · 66%')).toBeOnTheScreen();
});

test('Plan, the grid, the list and the map agree', async () => {
  const troop = await createTroop([
    { firstName: 'Amara', lastName: 'Diallo', patrolName: 'Hawks' },
    { archived: true },
  ]);
  const { sectionId, newcomer, otherIds, addRevision } = troop;
  const [, tentId, fireId] = newcomer.requirementIds;
  await addRevision({ youthId: otherIds[0] });
  await addRevision({ youthId: otherIds[0], requirementId: fireId });
  const undoneId = await addRevision({ youthId: otherIds[0], requirementId: tentId });
  await addRevision({
    youthId: otherIds[0],
    requirementId: tentId,
    state: null,
    date: null,
    undoneId,
  });
  await admin.firestore
    .doc(`sections/${sectionId}/requirements/${fireId}`)
    .update({ archived: true });
  await renderSection(troop.leader, sectionId);
  const countButtons = (name) => screen.queryAllByRole('button', { name }).length;

  await findButton(/^Amara Diallo, .*, 0%/);
  await pressButton(/^Amara Diallo, .*Hawks.*, 50%/);
  await screen.findByText('1 of 2 · 50%');
  await pressButton('Back');

  await pressTab('Plan');
  await findButton('Tie a bowline, Newcomer, 1 needs it');
  await findButton('Pitch a tent, Newcomer, 2 need it');
  expect(countButtons(/Light a fire/)).toBe(0);

  await pressButton('Grid');
  await findButton('Tie a bowline, 1 needs it');
  await findButton('Pitch a tent, 2 need it');
  await findButton('Amara Diallo, 50% · Hawks');
  expect([countButtons(/: Done$/), countButtons(/: Not started$/)]).toEqual([1, 3]);
});

test('a grid cell opens the record sheet and shows the saved state', async () => {
  const troop = await createTroop();
  await renderSection(troop.leader, troop.sectionId);
  await pressTab('Plan');
  await pressButton('Grid');

  await pressButton('Amara Diallo, Pitch a tent: Not started');
  await user.press(await screen.findByRole('radio', { name: 'In progress' }));
  await pressButton('Save');

  expect(await findButton('Amara Diallo, Pitch a tent: In progress')).toBeOnTheScreen();
});

test('a ready youth is promoted from Plan', async () => {
  const troop = await createTroop();
  await Promise.all(
    troop.newcomer.requirementIds.map((requirementId) => troop.addRevision({ requirementId })),
  );
  await renderSection(troop.leader, troop.sectionId);
  await pressTab('Plan');
  await pressButton('Ready to promote: 1 youth');

  await pressButton('Promote Amara Diallo');
  await screen.findByText('Promote Amara to Pathfinder?');
  await user.press(screen.getAllByRole('button', { name: 'Promote' }).at(-1));

  await pressButton('Back to Plan');
  expect(await findButton('Follow a bearing, Pathfinder, 1 needs it')).toBeOnTheScreen();
});

test("the follow-up list uses the leader's reminder interval", async () => {
  const troop = await createTroop([{}]);
  await admin.setReminderSetting(troop.sectionId, troop.leader.id, { intervalDays: 3 });
  await troop.addRevision({ updatedAt: Date.now() - 5 * DAY_MS });
  await troop.addRevision({ youthId: troop.otherIds[0] });
  await renderSection(troop.leader, troop.sectionId);
  await pressTab('Plan');

  await pressButton('No record in 3 days: 1 youth');

  expect(await findButton(/^Amara Diallo, Newcomer, last record \d days ago/)).toBeOnTheScreen();
});
