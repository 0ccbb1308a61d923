import { screen, waitFor } from '@testing-library/react-native';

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

import { createEmptyTroop } from './empty-troop';

const admin = setUpEmulatorTests();

test('a new account gets a catalog and 30 youth in at most 15 presses, typing two names', async () => {
  const device = await createSignedInDevice(await admin.createUser({ displayName: '' }));
  const birthDate = `${new Date().getFullYear() - 12}-01-24`;
  const rows = Array.from({ length: 30 }, (_, index) => `Ivy,Park ${index + 1},${birthDate}`);
  const bytes = Buffer.from(['First name,Last name,Birth date', ...rows].join('\n'));
  device.files.nextPick = { status: 'picked', fileName: 'roster.csv', bytes };
  const press = jest.spyOn(user, 'press');
  const pickDocument = jest.spyOn(device.files, 'pickDocument');
  renderApp(device);

  await fillField('Your name', 'Maya Chen');
  await pressButton('Continue');
  await pressButton('Create a section');
  await pressButton('Troop');
  await fillField('Section name', '1st Lakeside Troop');
  await pressButton('Create section');
  await pressButton('Set up ranks');
  await pressButton('Starter catalog');
  await pressButton('Use these ranks');
  await screen.findByRole('button', { name: 'Edit Newcomer' });
  await pressButton('Back');
  await pressButton('Set up youth');
  await pressButton('Choose a file');
  await pressButton('Newcomer');
  await pressButton('Add 30 youth');
  await screen.findByText('30 youth added');

  const view = await device.readView(device.session.store.getMemberships()[0].sectionId);
  expect(view.catalog.activeRanks).toHaveLength(4);
  expect(view.activeYouth).toHaveLength(30);
  // Choosing the file in the system's picker is one more press.
  expect(press.mock.calls.length + pickDocument.mock.calls.length).toBeLessThanOrEqual(15);
});

describe('the set-up checklist', () => {
  test('stays hidden after it is dismissed and the app restarts', async () => {
    const { coordinator, sectionId } = await createEmptyTroop(admin);
    const device = await renderSection(coordinator, sectionId);
    await pressButton('Hide the checklist');

    screen.unmount();
    await device.restartApp();
    renderApp(device);

    await pressTab('Section');
    await screen.findByRole('button', { name: /^Members/ });
    await pressTab('Youth');
    expect(screen.queryByText('Get set up')).toBeNull();
  });

  test('goes away when the last step is done', async () => {
    const { coordinator, sectionId } = await createEmptyTroop(admin);
    const [rank] = await admin.addCatalog(sectionId, { Cub: [] });
    await admin.addYouth(sectionId, { startingRankId: rank.id });
    await renderSection(coordinator, sectionId);
    await screen.findByText('2 of 3');

    await admin.addMember(sectionId, { displayName: 'Sam Okafor' });

    await waitFor(() => expect(screen.queryByText('Get set up')).toBeNull());
  });
});

describe('reports', () => {
  async function openReports(role) {
    const troop = await createTestTroop(admin);
    const device = await renderSection(troop[role], troop.sectionId);
    await pressTab('Section');
    await pressButton(/^Reports/);
    await screen.findByText('Print or send (PDF)');
    return device.files;
  }

  test('a leader sees no CSV export', async () => {
    await openReports('leader');
    expect(screen.queryByText(/CSV|^Roster$|^Full history$/)).toBeNull();
  });

  test.each([
    ['Progress report', 'Share the report of Amara Diallo'],
    ['Rank grid', 'Share the grid of Newcomer'],
  ])('a leader shares the PDF "%s"', async (title, rowLabel) => {
    const files = await openReports('leader');

    await pressButton(title);
    await pressButton(rowLabel);

    await waitFor(() => expect(files.sharedPdfs[0].html).toContain('Amara Diallo'));
  });

  test.each([
    ['Roster', /-roster-.*\.csv$/],
    ['Full history', /-history-.*\.csv$/],
  ])('the coordinator shares the CSV "%s"', async (title, fileNamePattern) => {
    const files = await openReports('coordinator');

    await pressButton(title);

    await waitFor(() => expect(files.sharedCsvs[0].fileName).toMatch(fileNamePattern));
  });

  test('a failed share is reported', async () => {
    const files = await openReports('coordinator');
    jest.spyOn(files, 'shareCsv').mockRejectedValue(new Error('Injected share error'));

    await pressButton('Roster');

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });
});
