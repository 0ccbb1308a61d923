import type { ScenarioContext, Scenarios } from '@/dev/screenshots/scenario';

const BIRTH_YEAR = new Date().getFullYear() - 12;

const ROSTER_TEXT = `Name,Date of birth,Rank,Patrol,Parent phone
José García López,03/04/${BIRTH_YEAR},Pathfinder,Otters,555 0101
Anna van der Berg,11/02/${BIRTH_YEAR - 1},Tenderfoot,Otters,555 0102
Mary Jane Watson,07/09/${BIRTH_YEAR + 1},,Ravens,555 0103
Maximiliana Featherstonehaugh-Villanueva,01/12/${BIRTH_YEAR},,Ravens,555 0104
Kai Ito,,Newcomer,Ravens,555 0105
Ivy Park,05/05/${BIRTH_YEAR},Newcomer,,555 0106
Ivy Park,05/05/${BIRTH_YEAR},Newcomer,,555 0106`;

const LARGE_ROSTER_TEXT = [
  'First name,Last name,Birth date,Rank',
  ...Array.from({ length: 2000 }, (_, index) => `Kai,Ito ${index},${BIRTH_YEAR}-03-04,Newcomer`),
].join('\n');

/** Makes each zero-delay timeout take 1 s, so that an import outlasts a capture. */
const SLOW_YIELD_SCRIPT = `{
  const nativeSetTimeout = setTimeout;
  window.setTimeout = (callback, delayMs, ...args) =>
    nativeSetTimeout(callback, delayMs === 0 ? 1000 : delayMs, ...args);
}`;

async function chooseFile({ page, press }: ScenarioContext, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await press('Choose a file');
  const file = { name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

async function createSection({ signIn, fill, press, waitForText }: ScenarioContext) {
  await signIn('newUser');
  await fill('Your name', 'Alex Moreau');
  await press('Continue');
  await press('Create a section');
  await press('Troop');
  await fill('Section name', '1st Hillcrest Troop');
  await press('Create section');
  await waitForText('Get set up');
}

async function openSectionTab({ signIn, press }: ScenarioContext) {
  await signIn('coordinator');
  await press(/^3rd Riverside Troop/);
  await press('Section');
}

export const scenarios: Scenarios = {
  'new-catalog': async (context) => {
    const { page, press, fill, waitForText, capture } = context;
    await createSection(context);
    await capture('setup-checklist');
    await press('Set up ranks');
    await capture('catalog-empty');
    await press('Starter catalog');
    await capture('catalog-starter');
    await press('Back');
    await press('Paste a catalog');
    await capture('catalog-paste');
    await fill('Ranks and requirements', '- Say the promise\n\nCub\n- Tie a reef knot');
    await press('Preview');
    await capture('catalog-paste-problem');
    await fill('Ranks and requirements', 'Cub\n- Say the promise\n- Tie a reef knot');
    await press('Preview');
    await press('Use these ranks');
    await waitForText('Added to your catalog');
    await page.getByText('Added to your catalog').waitFor({ state: 'hidden' });
    await press('Add requirements to Cub');
    await fill('Requirement', 'Pack a bag for a day out');
    await press('Add');
    await waitForText('3. Pack a bag');
    await capture('catalog-add-requirements');
  },

  'catalog-editor': async (context) => {
    const { press, waitForText, capture } = context;
    await openSectionTab(context);
    await press('Ranks and requirements');
    await capture('catalog-editor');
    await press('Reorder');
    await capture('catalog-reorder-requirements');
    await press('Ranks');
    await capture('catalog-reorder-ranks');
    await press('Done');
    await press(/^Edit Pitch/);
    await capture('catalog-edit-requirement');
    await press('Archive requirement');
    await waitForText('Requirement archived');
    await press('More');
    await capture('catalog-menu');
    await press(/^Archived \(/);
    await capture('catalog-archived');
  },

  'roster-import': async (context) => {
    const { press, waitForText, scroll, capture } = context;
    await createSection(context);
    await press('Set up youth');
    await capture('import-source');
    await press('Paste rows');
    await press('Continue');
    await capture('import-paste-error');
    await press('Back');
    await chooseFile(context, ROSTER_TEXT);
    await waitForText('Which date is this?');
    await capture('import-date-order');
    await press('Day first');
    await capture('import-name-split');
    await press('García López');
    await capture('import-empty-catalog');
    await press('Use the starter catalog');
    await press('Use these ranks');
    await capture('import-unknown-rank');
    await press('Newcomer');
    await waitForText('Where do they start?');
    await press('Newcomer');
    await press('van der Berg, Anna');
    await capture('import-preview');
    await scroll(1000);
    await capture('import-preview-end');
    await press('Change columns');
    await capture('import-columns');
    await press('Back');
    await press('Add 4 youth');
    await waitForText('4 youth added');
    await capture('import-done');
  },

  'import-progress': async (context) => {
    const { page, press, waitForText, setOffline, capture } = context;
    await createSection(context);
    await press('Activity');
    await waitForText('Nothing recorded yet');
    await capture('activity-empty');

    await press('Go to youth');
    await setOffline(true);
    await press('Set up youth');
    await chooseFile(context, LARGE_ROSTER_TEXT);
    await press('Use the starter catalog');
    await press('Use these ranks');
    await page.evaluate(SLOW_YIELD_SCRIPT);
    await press('Add 2,000 youth');
    await waitForText(/^[1-9]\d% done/);
    await capture('import-progress');
  },

  reports: async (context) => {
    const { press, capture } = context;
    await openSectionTab(context);
    await press('Reports');
    await capture('reports');
    await press('Rank grid');
    await capture('reports-rank-grid');
    await press('Back');
    await press('Progress report');
    await capture('reports-youth');
  },
};
