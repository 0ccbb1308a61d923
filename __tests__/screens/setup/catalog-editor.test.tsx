import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressTab, renderSection } from '@/__tests__/support/render-app';
import { createTestTroop, setUpEmulatorTests } from '@/__tests__/support/test-troop';
import { listRankDrafts } from '@/domain/catalog-text/format-catalog';

import { createEmptyTroop } from './empty-troop';

const admin = setUpEmulatorTests();

/** Opens the editor with no connection. `readCatalog` returns the stored titles by rank name. */
async function openEditor(createTroop = createTestTroop) {
  const { coordinator, sectionId } = await createTroop(admin);
  const device = await renderSection(coordinator, sectionId);
  await pressTab('Section');
  device.goOffline();
  await pressButton(/^Ranks and requirements/);

  async function readCatalog() {
    const drafts = listRankDrafts((await device.readView(sectionId)).catalog);
    return Object.fromEntries(drafts.map((rank) => [rank.name, rank.requirementTitles]));
  }
  return { device, readCatalog };
}

async function submitField(label, text) {
  await fillField(label, text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

test('a first rank and several requirements are entered in one field that stays open', async () => {
  const { readCatalog } = await openEditor(createEmptyTroop);
  await screen.findByText('Create your first rank');

  await pressButton('Add a rank');
  const input = screen.getByLabelText('Rank name');
  await submitField('Rank name', 'Cub');
  await submitField('Requirement', 'Say the promise');
  await screen.findByText('1. Say the promise');
  await submitField('Requirement', 'Tie a reef knot');
  await screen.findByText('2. Tie a reef knot');

  expect(screen.getByLabelText('Requirement')).toBe(input);
  expect(await readCatalog()).toEqual({ Cub: ['Say the promise', 'Tie a reef knot'] });
});

test('a rank is renamed', async () => {
  await openEditor();

  await pressButton('Edit Newcomer');
  await submitField('Rank name', 'Recruit');

  expect(await screen.findByRole('button', { name: 'Edit Recruit' })).toBeOnTheScreen();
});

test('a requirement is renamed', async () => {
  await openEditor();

  await pressButton('Edit Pitch a tent');
  await fillField('Requirement', 'Pitch a tarp');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Edit Pitch a tarp' })).toBeOnTheScreen();
});

test('a rank name that is in use is refused beside the field', async () => {
  const { readCatalog } = await openEditor();

  await pressButton('Add a rank');
  await submitField('Rank name', 'pathfinder');

  await screen.findByText('There is already a rank with this name');
  expect(Object.keys(await readCatalog())).toEqual(['Newcomer', 'Pathfinder']);
});

test('a requirement moves within its rank', async () => {
  const { readCatalog } = await openEditor();

  await pressButton('Reorder');
  await pressButton('Move Light a fire up');

  await waitFor(async () =>
    expect((await readCatalog()).Newcomer).toEqual([
      'Tie a bowline',
      'Light a fire',
      'Pitch a tent',
    ]),
  );
});

test('a rank moves within the catalog', async () => {
  const { readCatalog } = await openEditor();

  await pressButton('Reorder');
  fireEvent.press(screen.getByRole('radio', { name: 'Ranks' }));
  await pressButton('Move Newcomer down');

  await waitFor(async () =>
    expect(Object.keys(await readCatalog())).toEqual(['Pathfinder', 'Newcomer']),
  );
});

test('Undo brings back an archived requirement', async () => {
  const { readCatalog } = await openEditor();
  await pressButton('Edit Pitch a tent');
  await pressButton('Archive requirement');
  await screen.findByText('Requirement archived');
  expect((await readCatalog()).Newcomer).not.toContain('Pitch a tent');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Edit Pitch a tent' })).toBeOnTheScreen();
});

test('an archived rank is restored with its requirements', async () => {
  const { readCatalog } = await openEditor();
  await pressButton('Edit Pathfinder');
  await pressButton('Archive rank');
  await screen.findByText('Pathfinder archived');

  await pressButton('More');
  await pressButton('Archived (1)');
  await pressButton('Restore Pathfinder');

  await screen.findByText('Nothing is archived.');
  expect((await readCatalog()).Pathfinder).toEqual(['Follow a bearing', 'Plan a day route']);
});

test('a rank that a youth is working on cannot be archived', async () => {
  await openEditor();

  await pressButton('Edit Newcomer');

  await screen.findByText(/^Youth are working on this rank/);
  expect(screen.queryByRole('button', { name: 'Archive rank' })).toBeNull();
});

test('a pasted catalog is stored only after its preview is confirmed', async () => {
  const { readCatalog } = await openEditor(createEmptyTroop);
  await pressButton('Paste a catalog');
  await fillField('Ranks and requirements', 'Cub\n• Say the promise');
  await pressButton('Preview');
  await screen.findByText('Say the promise');
  expect(await readCatalog()).toEqual({});

  await pressButton('Use these ranks');

  expect(await screen.findByRole('button', { name: 'Edit Say the promise' })).toBeOnTheScreen();
});

test('a pasted line with a problem is reported with its number', async () => {
  await openEditor(createEmptyTroop);
  await pressButton('Paste a catalog');

  await fillField('Ranks and requirements', `Cub\n- ${'a'.repeat(121)}`);
  await pressButton('Preview');

  expect(await screen.findByText(/^Line 2: /)).toBeOnTheScreen();
});

test('the catalog is shared as text', async () => {
  const { device } = await openEditor();

  await pressButton('More');
  await pressButton(/^Share as text/);

  await waitFor(() => expect(device.files.sharedTexts[0]).toMatch(/^Newcomer\n- Tie a bowline\n/));
});
