import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, renderSection } from '@/__tests__/support/render-app';
import { createTestTroop, setUpEmulatorTests } from '@/__tests__/support/test-troop';

const admin = setUpEmulatorTests();

async function fillYouth(firstName: string, lastName: string, age: number) {
  await fillField('First name', firstName);
  await fillField('Last name', lastName);
  await fillField('Birth day', '1');
  await fillField('Birth month', '1');
  await fillField('Birth year', String(new Date().getFullYear() - age));
}

async function openAddForm() {
  const troop = await createTestTroop(admin);
  const device = await renderSection(troop.coordinator, troop.sectionId);
  await pressButton('Add youth');
  return { ...troop, device };
}

async function openEditForm() {
  const troop = await createTestTroop(admin);
  const device = await renderSection(troop.coordinator, troop.sectionId);
  await pressButton(/^Amara Diallo/);
  await pressButton('More');
  await pressButton(/^Edit youth/);
  return { ...troop, device };
}

test('acceptance 2: a birth date 3 years ago shows an age error and stores nothing', async () => {
  const { device, sectionId } = await openAddForm();
  await fillYouth('Nia', 'Brown', 3);

  await pressButton('Save');

  expect(await screen.findByText('Age must be between 5 and 30 years')).toBeOnTheScreen();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Nia');
  expect((await device.readView(sectionId)).youth).toHaveLength(1);
});

test('with an empty catalog, the form saves the first rank with the youth', async () => {
  const coordinator = await admin.createUser();
  await renderSection(coordinator, await admin.createSection(coordinator));
  await screen.findByText('No youth yet — add the first one');
  await pressButton('Add youth');
  await fillYouth('Nia', 'Brown', 11);
  await fillField('Starting rank', 'Tenderfoot');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Nia Brown.*Tenderfoot/ })).toBeOnTheScreen();
});

test('a double tap on Save adds one youth', async () => {
  const { device, sectionId } = await openAddForm();
  await fillYouth('Nia', 'Brown', 11);
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByRole('button', { name: /^Nia Brown/ });
  expect((await device.readView(sectionId)).youth).toHaveLength(2);
});

test('"Save and add another" clears the name and keeps the patrol', async () => {
  await openAddForm();
  await fillYouth('Nia', 'Brown', 11);
  await fillField('Patrol', 'Hawks');

  await pressButton('Save and add another');

  await screen.findByRole('button', { name: 'Hawks', selected: true });
  await screen.findByText('Nia Brown added');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
});

test('a second youth with the same name and birth date needs a confirmation', async () => {
  await openAddForm();
  await fillYouth('Nia', 'Brown', 11);
  await pressButton('Save and add another');
  await screen.findByText('Nia Brown added');
  await fillYouth('nia', 'BROWN', 11);

  await pressButton('Save');

  expect(await screen.findByText('Nia Brown is already here')).toBeOnTheScreen();
});

test('"Save and invite" creates a code for the new youth', async () => {
  const { device, sectionId } = await openAddForm();
  await fillYouth('Nia', 'Brown', 11);

  await pressButton(/^Save and invite/);

  await screen.findByRole('button', { name: /^Share/ });
  const nia = (await device.readView(sectionId)).youth.find(({ firstName }) => firstName === 'Nia');
  const codes = await admin.firestore
    .collection('inviteCodes')
    .where('youthId', '==', nia.id)
    .get();
  expect(codes.size).toBe(1);
});

test('an invite without a connection says so and keeps what was typed', async () => {
  const { device } = await openEditForm();
  await fillField('Patrol', 'Hawks');
  device.goOffline();

  await pressButton(/^Invite Amara/);

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Patrol')).toHaveDisplayValue('Hawks');
});

test('a changed rank appears in the rank history with its note', async () => {
  await openEditForm();
  await pressButton('Rank');
  await pressButton('Pathfinder');
  await fillField('Why the rank changed', 'Earned in her last troop');

  await pressButton('Save');

  expect(await screen.findByText('Rank changed to Pathfinder')).toBeOnTheScreen();
  expect(screen.getByText('“Earned in her last troop”')).toBeOnTheScreen();
});

test('a deleted youth is archived and can be restored', async () => {
  await openEditForm();
  await pressButton('Delete youth');
  await pressButton('Delete');
  await screen.findByText('No youth yet — add the first one');

  await pressButton('Archived youth (1)');
  await pressButton('Restore Amara Diallo');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Amara Diallo/ })).toBeOnTheScreen();
});
