import { randomUUID } from 'node:crypto';

import { launchBrowser } from '@/dev/browser/launch-browser';
import { createPageActions } from '@/dev/browser/page-actions';
import { openPhonePage } from '@/dev/browser/phone-page';
import { setOffline } from '@/dev/browser/dev-controls';
import { TEST_ENVIRONMENT } from '@/dev/servers/environments';
import { fetchSignInCode } from '@/dev/servers/inbox-client';
import { ensurePreview } from '@/dev/servers/preview';

/** Includes Metro's first build of the bundle. */
const JOURNEY_TIMEOUT_MS = 600_000;

const cleanups = [];
let browser;

beforeAll(async () => {
  await ensurePreview({ addCleanup: (cleanup) => cleanups.push(cleanup) });
  browser = await launchBrowser();
  cleanups.push(() => browser.close());
});

afterAll(async () => {
  for (const cleanup of cleanups.reverse()) await cleanup();
});

/** Opens the app on a new phone, and signs up with the code from the e-mail. */
async function signUp(displayName) {
  const errors = [];
  const page = await openPhonePage(browser, TEST_ENVIRONMENT, 390, (message) =>
    errors.push(message),
  );
  const phone = { page, errors, ...createPageActions(page) };
  const email = `${randomUUID()}@trailmark.test`;
  await phone.fill('Email', email);
  await phone.press('Sign in');
  await phone.waitForText(email);
  await phone.fill('6-digit code', await fetchSignInCode(TEST_ENVIRONMENT, email));
  await phone.fill('Your name', displayName);
  await phone.press('Continue');
  return phone;
}

async function createSection({ press, fill, waitForText }) {
  await press('Create a section');
  await press('Troop');
  await fill('Section name', '1st Hillcrest Troop');
  await press('Create section');
  await waitForText('No youth yet — add the first one');
}

/** Returns the code. */
async function inviteLeader({ page, press }) {
  await press('Section');
  await press(/^Members/);
  await press('Invite a leader');
  const code = await page
    .getByText(/^[A-Z2-9]{4}.?[A-Z2-9]{4}$/)
    .last()
    .innerText();
  await press('Back');
  await press('Back');
  return code;
}

async function joinSection({ press, fill, waitForText }, code) {
  await press('Join with a code');
  await fill('Invite code', code);
  await press('Join section');
  await waitForText('No youth yet');
}

async function addStarterCatalog({ press }) {
  await press(/^Ranks and requirements/);
  await press('Starter catalog');
  await press('Use these ranks');
  await press('Back');
}

async function addYouth({ press, fill }) {
  await press('Youth');
  await press('Add youth');
  await fill('First name', 'Amara');
  await fill('Last name', 'Diallo');
  await fill('Birth day', '4');
  await fill('Birth month', '6');
  await fill('Birth year', String(new Date().getFullYear() - 12));
  await press('Save');
}

async function markDone({ page, press, waitForText }, title) {
  await press(/^Amara Diallo,/);
  await page.getByRole('checkbox', { name: title }).click();
  await waitForText('Pending');
}

test(
  'a record made with no signal survives a reload and reaches a second phone’s feed',
  async () => {
    const coordinator = await signUp('Maya Okafor');
    await createSection(coordinator);
    const code = await inviteLeader(coordinator);
    const leader = await signUp('Sam Whitfield');
    await joinSection(leader, code);
    await leader.press('Activity');

    await setOffline(coordinator.page, true);
    await addStarterCatalog(coordinator);
    await addYouth(coordinator);
    await markDone(coordinator, 'Use the buddy system');
    await coordinator.page.reload();
    await coordinator.waitForText(/\d+ pending/);
    await setOffline(coordinator.page, false);

    await leader.waitForText('Amara Diallo finished Use the buddy system');
    await leader.waitForText('Maya Okafor');
    expect([...coordinator.errors, ...leader.errors]).toEqual([]);
  },
  JOURNEY_TIMEOUT_MS,
);
