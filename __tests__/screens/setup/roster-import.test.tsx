import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { fireEvent, screen } from '@testing-library/react-native';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import {
  fillField,
  pressButton,
  pressTab,
  renderSection,
  user,
} from '@/__tests__/support/render-app';
import { createTestTroop, setUpEmulatorTests } from '@/__tests__/support/test-troop';

import { createEmptyTroop } from './empty-troop';

const admin = setUpEmulatorTests();

const HEADER = 'First name,Last name,Birth date,Rank\n';
const BIRTH_YEAR = new Date().getFullYear() - 12;
const BIRTH_DATE = `${BIRTH_YEAR}-01-24`;
const IVY_ROW = `Ivy,Park,${BIRTH_DATE},Newcomer\n`;

async function openImport(createTroop = createTestTroop) {
  const { coordinator, sectionId } = await createTroop(admin);
  const device = await renderSection(coordinator, sectionId);
  await pressTab('Section');
  await pressButton(/^Import a roster/);

  async function chooseFile(content) {
    device.files.nextPick = { status: 'picked', fileName: 'roster', bytes: Buffer.from(content) };
    await pressButton('Choose a file');
  }

  /** Confirms the preview, and returns the stored youth except the one that the troop starts with. */
  async function confirmImport(youthCount = 1) {
    await pressButton(`Add ${youthCount} youth`);
    await screen.findByText(`${youthCount} youth added`);
    return (await device.readView(sectionId)).activeYouth
      .map(({ youth, currentRank }) => ({ ...youth, rankName: currentRank.name }))
      .filter(({ firstName }) => firstName !== 'Amara');
  }
  return { device, chooseFile, confirmImport };
}

/** Returns the sample workbook with a copy of its sheet, named "Cubs". */
function createTwoSheetWorkbook() {
  const entries = unzipSync(readFileSync(join(__dirname, '../../fixtures/rosters/workbook.xlsx')));
  const copyElement = (path, pattern) => {
    const xml = strFromU8(entries[path]).replace(
      pattern,
      (element) =>
        element +
        element.replace('rId4', 'rId5').replace('sheet1', 'sheet2').replace('Roster', 'Cubs'),
    );
    entries[path] = strToU8(xml);
  };
  copyElement('xl/workbook.xml', /<sheet [^>]*>/);
  copyElement('xl/_rels/workbook.xml.rels', /<Relationship Id="rId4"[^>]*>/);
  return zipSync({ ...entries, 'xl/worksheets/sheet2.xml': entries['xl/worksheets/sheet1.xml'] });
}

test('pasted rows with no question go straight to the preview', async () => {
  const { confirmImport } = await openImport();

  await pressButton('Paste rows');
  await fillField('Rows', HEADER + IVY_ROW);
  await pressButton('Continue');

  expect(await confirmImport()).toMatchObject([{ firstName: 'Ivy', rankName: 'Newcomer' }]);
});

test('a file over the size limit is refused in plain words', async () => {
  const { device } = await openImport();
  device.files.nextPick = { status: 'too_large' };

  await pressButton('Choose a file');

  expect(await screen.findByText(/^This list is over 2 MB/)).toBeOnTheScreen();
});

test('a workbook with several lists asks for the sheet', async () => {
  const { chooseFile } = await openImport();

  await chooseFile(createTwoSheetWorkbook());
  await pressButton('Cubs');

  expect(await screen.findByText('Where do they start?')).toBeOnTheScreen();
});

test('columns with no header are matched by hand', async () => {
  const { chooseFile, confirmImport } = await openImport();
  await chooseFile(`Ivy Park,${BIRTH_DATE}`);

  await pressButton(/^Column 1/);
  await pressButton('Full name');
  await pressButton(/^Column 2/);
  await pressButton('Birth date');
  await pressButton('Continue');
  await pressButton('Newcomer');

  expect(await confirmImport()).toMatchObject([{ lastName: 'Park', birthDate: BIRTH_DATE }]);
});

test('a recognized column match is corrected from the preview', async () => {
  const { chooseFile, confirmImport } = await openImport();
  await chooseFile(`Known as,Forename,Surname,DOB,Rank\nVee,${IVY_ROW}`);

  await pressButton('Change columns');
  await pressButton(/^Known as/);
  // The menu is drawn after the column that already has this label.
  await user.press(screen.getAllByText('First name').at(-1));
  await pressButton('Continue');

  expect(await confirmImport()).toMatchObject([{ firstName: 'Vee', lastName: 'Park' }]);
});

test('ambiguous dates are read in the chosen order', async () => {
  const { chooseFile, confirmImport } = await openImport();
  await chooseFile(`${HEADER}Ivy,Park,03/04/${BIRTH_YEAR},Newcomer`);

  await user.press(await screen.findByText('Day first'));

  expect(await confirmImport()).toMatchObject([{ birthDate: `${BIRTH_YEAR}-04-03` }]);
});

test('an unknown rank becomes the chosen rank', async () => {
  const { chooseFile, confirmImport } = await openImport();
  await chooseFile(`${HEADER}Ivy,Park,${BIRTH_DATE},Eagle`);

  await screen.findByText(/1 youth has the rank “Eagle”/);
  await pressButton('Pathfinder');

  expect(await confirmImport()).toMatchObject([{ rankName: 'Pathfinder' }]);
});

test('the chosen name split applies to every row except one corrected in the preview', async () => {
  const { chooseFile, confirmImport } = await openImport();
  const rows = ['José García López', 'Mary Jane Watson'].map(
    (name) => `${name},${BIRTH_DATE},Newcomer`,
  );
  await chooseFile(`Name,DOB,Rank\n${rows.join('\n')}`);

  await pressButton('García López');
  await pressButton('Change the last name of Mary Jane Watson');
  await pressButton(/^Watson/);

  expect(await confirmImport(2)).toMatchObject([
    { lastName: 'García López' },
    { lastName: 'Watson' },
  ]);
});

test('an empty catalog gets the first rank that the coordinator names', async () => {
  const { chooseFile, confirmImport } = await openImport(createEmptyTroop);
  await chooseFile(`${HEADER}Ivy,Park,${BIRTH_DATE},`);

  await pressButton('Name my first rank');
  await fillField('Rank name', 'Cub');
  await pressButton('Continue');

  expect(await confirmImport()).toMatchObject([{ rankName: 'Cub' }]);
});

test('neither the starter catalog nor a youth is stored before confirmation', async () => {
  const { device, chooseFile } = await openImport(createEmptyTroop);
  const save = jest.spyOn(device.session.store, 'save');
  await chooseFile(HEADER + IVY_ROW);

  await pressButton('Use the starter catalog');
  await pressButton('Use these ranks');

  await screen.findByRole('button', { name: 'Add 1 youth' });
  expect(save).not.toHaveBeenCalled();
});

test('a row that is left out shows its number and reason', async () => {
  const { chooseFile } = await openImport();

  await chooseFile(`${HEADER}${IVY_ROW}Kai,Ito,,Newcomer`);

  expect(await screen.findByText('Row 3 · No birth date')).toBeOnTheScreen();
});

test('an unticked row is not added', async () => {
  const { chooseFile, confirmImport } = await openImport();
  await chooseFile(`${HEADER}${IVY_ROW}Kai,Ito,${BIRTH_DATE},Newcomer`);

  await user.press(await screen.findByRole('checkbox', { name: 'Ito, Kai' }));

  expect(await confirmImport()).toMatchObject([{ firstName: 'Ivy' }]);
});

test('importing twice adds no one', async () => {
  const { chooseFile, confirmImport } = await openImport();
  await chooseFile(HEADER + IVY_ROW);
  await confirmImport();

  await pressTab('Section');
  await pressButton(/^Import a roster/);
  await chooseFile(HEADER + IVY_ROW);

  await screen.findByText('Row 2 · On your youth list');
  expect(screen.queryByRole('button', { name: /^Add \d+ youth/ })).toBeNull();
});

test('Back returns to the previous question', async () => {
  const { chooseFile } = await openImport();
  await chooseFile(`${HEADER}Ivy,Park,${BIRTH_DATE},Eagle`);
  await pressButton('Pathfinder');

  await pressButton('Back');

  expect(await screen.findByText('Which rank is this?')).toBeOnTheScreen();
});

test('a double tap on Continue does not confirm the preview that replaces it', async () => {
  const { device } = await openImport();
  const save = jest.spyOn(device.session.store, 'save');
  await pressButton('Paste rows');
  await fillField('Rows', HEADER + IVY_ROW);

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.press(screen.getByText('Add 1 youth', { includeHiddenElements: true }));

  await screen.findByRole('button', { name: 'Add 1 youth' });
  expect(save).not.toHaveBeenCalled();
});
