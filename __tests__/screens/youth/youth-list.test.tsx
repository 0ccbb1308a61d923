import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  renderApp,
  renderSection,
  user,
} from '@/__tests__/support/render-app';
import { createTestTroop, setUpEmulatorTests } from '@/__tests__/support/test-troop';
import { recordProgress } from '@/domain/commands/record-progress';
import * as formatProgress from '@/utils/format-progress';

const admin = setUpEmulatorTests();

/** Returns a birth date of January 1, which gives `age` on every day of this year. */
function getBirthDate(age: number) {
  return `${new Date().getFullYear() - age}-01-01`;
}

/** Creates a troop whose youth are, by last name, aged 11, 14 and 12. */
async function createRoster() {
  const coordinator = await admin.createUser();
  const sectionId = await admin.createSection(coordinator);
  const leader = await admin.addMember(sectionId);
  const [rank] = await admin.addCatalog(sectionId, { Newcomer: ['Tie a bowline'] });
  const addYouth = (firstName, lastName, age, patrolName = '') =>
    admin.addYouth(sectionId, {
      firstName,
      lastName,
      birthDate: getBirthDate(age),
      patrolName,
      startingRankId: rank.id,
    });
  const [zoeId] = await Promise.all([
    addYouth('Zoë', 'Abbas', 11),
    addYouth('Marc', 'Émond', 14, 'Otters'),
    addYouth('Ana', 'Fraser', 12),
  ]);
  const target = { youthId: zoeId, requirementId: rank.requirementIds[0] };
  return { sectionId, coordinator, leader, addYouth, target };
}

async function listTexts(pattern: RegExp) {
  return (await screen.findAllByText(pattern)).map(({ props }) => props.children);
}

const listNames = () => listTexts(/^(Favorites|Everyone else|\S+ (Abbas|Émond|Fraser))$/);
const listAges = async () => (await listTexts(/^\d+ yrs/)).map((text) => parseInt(text, 10));

async function sortBy(name: string) {
  await user.press(await screen.findByRole('radio', { name }));
}

test('acceptance 3: sorting by age shows 11, 12, 14', async () => {
  const { leader, sectionId } = await createRoster();
  await renderSection(leader, sectionId);

  await sortBy('Age');

  expect(await listAges()).toEqual([11, 12, 14]);
});

test('acceptance 3: sorting by name orders by last name, ignoring accents', async () => {
  const { leader, sectionId } = await createRoster();
  await renderSection(leader, sectionId);
  await sortBy('Age');

  await sortBy('Name');

  expect(await listNames()).toEqual(['Zoë Abbas', 'Marc Émond', 'Ana Fraser']);
});

test('acceptance 4: a starred youth is under Favorites on reopening, for that leader only', async () => {
  const { leader, sectionId } = await createRoster();
  const secondLeader = await admin.addMember(sectionId, { displayName: 'Jo Park' });
  const device = await renderSection(leader, sectionId);
  await pressButton('Add Ana Fraser to favorites');
  await screen.findByText('Favorites');
  screen.unmount();
  await device.waitUntilSynced();

  await device.restartApp();
  renderApp(device);
  await waitFor(async () =>
    expect(await listNames()).toEqual([
      'Favorites',
      'Ana Fraser',
      'Everyone else',
      'Zoë Abbas',
      'Marc Émond',
    ]),
  );
  screen.unmount();

  await renderSection(secondLeader, sectionId);
  expect(await listNames()).toEqual(['Zoë Abbas', 'Marc Émond', 'Ana Fraser']);
});

test('search finds a youth by patrol', async () => {
  const { leader, sectionId } = await createRoster();
  await renderSection(leader, sectionId);

  await fillField('Search youth', 'OTTER');

  expect(await listNames()).toEqual(['Marc Émond']);
});

test('namesakes are told apart by their patrols', async () => {
  const { leader, sectionId, addYouth } = await createRoster();
  await addYouth('Marc', 'Emond', 14, 'Hawks');

  await renderSection(leader, sectionId);

  expect(await screen.findByRole('button', { name: /^Marc Émond.*Otters/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Marc Emond.*Hawks/ })).toBeOnTheScreen();
});

test('the offline banner counts pending changes', async () => {
  const { leader, sectionId } = await createRoster();
  const device = await renderSection(leader, sectionId);
  device.goOffline();

  await pressButton('Add Ana Fraser to favorites');

  expect(await screen.findByText('1 pending')).toBeOnTheScreen();
  expect(screen.getByText('Offline. All saved on this phone.')).toBeOnTheScreen();
});

test('a save renders only the row that it changed', async () => {
  const { leader, sectionId, target } = await createRoster();
  const device = await renderSection(leader, sectionId);
  await listNames();
  // Each render of a row formats that youth's age once.
  const formatAge = jest.spyOn(formatProgress, 'formatAge');

  await device.save(sectionId, recordProgress(target, { state: 'done' }));
  await screen.findByText('100%');

  const renderedBirthDates = new Set(formatAge.mock.calls.map(([birthDate]) => birthDate));
  formatAge.mockRestore();
  expect([...renderedBirthDates]).toEqual([getBirthDate(11)]);
});

test('a leader of an empty section has no button to add or import youth', async () => {
  const sectionId = await admin.createSection(await admin.createUser());

  await renderSection(await admin.addMember(sectionId), sectionId);

  expect(await screen.findByText('No youth yet — add the first one')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add youth|Import a roster/ })).toBeNull();
});

test('a youth archived on another device closes their open map with an explanation', async () => {
  const { leader, sectionId, youthId } = await createTestTroop(admin);
  await renderSection(leader, sectionId);
  await pressButton(/^Amara Diallo/);

  await admin.firestore
    .doc(`sections/${sectionId}/youth/${youthId}`)
    .update({ archived: true, syncedAt: new Date() });

  expect(await screen.findByText('Amara Diallo is archived')).toBeOnTheScreen();
});
