import { FieldValue } from 'firebase-admin/firestore';

import type { Scenarios } from '@/dev/screenshots/scenario';
import { SCREENSHOT_ENVIRONMENT } from '@/dev/servers/environments';
import { getRequired } from '@/domain/collections';
import { getMembershipId } from '@/domain/documents';
import { FORMAT_VERSION_KEY } from '@/services/storage/storage-keys';
import { FORMAT_VERSION } from '@/services/storage/format-version';

/** A route handler that leaves its request unanswered. */
const holdRequest = () => undefined;

export const scenarios: Scenarios = {
  loading: async ({ signIn, capture, page }) => {
    await page.route(new RegExp(`:${SCREENSHOT_ENVIRONMENT.ports.firestore}/`), holdRequest);
    await signIn('leader');
    await page.getByLabel('Loading').waitFor();
    await capture('loading');
  },

  'first-download': async ({ signIn, press, waitForText, setOffline, capture, page, sample }) => {
    await page.route(/:runQuery/, holdRequest);
    await signIn('leader');
    await press(sample.troop.name);
    await waitForText('Downloading for use');
    await capture('first-download');

    await setOffline(true);
    await waitForText('Connect once to download');
    await capture('first-download-offline');
  },

  recovery: async ({ signIn, press, waitForText, expectPageError, capture, page, sample }) => {
    await signIn('leader');
    await waitForText('Synced');

    // Formatting a row's date now throws during render.
    expectPageError(/RangeError|Invalid time value/);
    await page.evaluate('Date.parse = () => NaN');
    await press(sample.troop.name);
    await waitForText('Everything you saved is still on this phone');
    await capture('recovery');
  },

  'update-required': async ({ waitForText, capture, page }) => {
    await waitForText('No password');
    await page.evaluate(({ key, version }) => localStorage.setItem(key, String(version)), {
      key: FORMAT_VERSION_KEY,
      version: FORMAT_VERSION + 1,
    });
    await page.reload();
    await waitForText('Update Trailmark');
    await capture('update-required');
  },

  'archived-and-removed': async ({
    signIn,
    press,
    waitForText,
    expectPageError,
    capture,
    sample,
    firestore,
  }) => {
    const { troop, accounts } = sample;
    await signIn('youth');
    await press(troop.name);
    await waitForText('to go before');

    await firestore
      .doc(`sections/${troop.id}/youth/${getRequired(troop.youthIdByFirstName, 'Amara')}`)
      .update({ archived: true, syncedAt: FieldValue.serverTimestamp() });
    await waitForText('Your map has been archived');
    await capture('own-map-archived');

    expectPageError(/status of 403/);
    await firestore
      .doc(`memberships/${getMembershipId(troop.id, accounts.youth.id)}`)
      .update({ status: 'removed' });
    await waitForText('You are no longer in this section');
    await capture('removed-from-section');
  },

  'sign-out-unsent': async ({ signIn, press, waitForText, setOffline, capture, sample }) => {
    await signIn('leader');
    await press(sample.troop.name);
    await waitForText('Amara Diallo');
    await setOffline(true);
    await press('Add Noor Abbas to favorites');
    await press('Settings');
    await press('Sign out');
    await waitForText('1 change');
    await capture('sign-out-unsent');
  },
};
