import { swipeLeft } from '@/dev/browser/page-actions';
import type { Scenarios } from '@/dev/screenshots/scenario';
import { getRequired } from '@/domain/collections';

export const scenarios: Scenarios = {
  'youth-list': async ({ signIn, press, fill, waitForText, scroll, setOffline, capture }) => {
    await signIn('coordinator');
    await press(/^3rd Riverside Troop/);
    await press('Not now');
    await capture('youth-list');
    await setOffline(true);
    await press('Add Noor Abbas to favorites');
    await scroll(-2000);
    await waitForText('1 pending');
    await capture('youth-list-offline');
    await fill('Search youth', 'falcons');
    await scroll(400);
    await capture('youth-list-search');
    await fill('Search youth', 'Quentin');
    await capture('youth-list-no-match');
  },

  'youth-list-long-name': async ({ signIn, press, fill, capture, sample, firestore }) => {
    const youthId = getRequired(sample.troop.youthIdByFirstName, 'Amara');
    await firestore
      .doc(`sections/${sample.troop.id}/youth/${youthId}`)
      .update({ lastName: 'Wolfeschlegelsteinhausenbergerdorff' });
    await signIn('leader');
    await press(sample.troop.name);
    await fill('Search youth', 'Wolfe');
    await capture('youth-list-long-name');
  },

  'youth-list-swipe': async ({ signIn, press, capture, page, sample }) => {
    await signIn('coordinator');
    await press(sample.troop.name);
    await press('Not now');
    await swipeLeft(page.getByRole('button', { name: /^Amara Diallo/ }));
    await capture('youth-list-swipe');
  },

  'progress-map': async ({ signIn, press, fill, waitForText, scroll, setOffline, capture }) => {
    await signIn('leader');
    await press(/^3rd Riverside Troop/);
    await fill('Search youth', 'Mei');
    await press(/^Mei Chen/);
    await waitForText('Otters patrol');
    await capture('progress-map');
    await scroll(2000);
    await capture('progress-map-scrolled');
    await press(/Nearly there/);
    await capture('record-sheet');
    await setOffline(true);
    await press('Done');
    await scroll(2000);
    await capture('record-sheet-history');
    await press('Save');
    await waitForText('Pending');
    await capture('progress-map-pending');
    await press('More');
    await capture('progress-map-menu');
  },

  promotion: async ({ signIn, press, fill, waitForText, capture }) => {
    await signIn('leader');
    await press(/^3rd Riverside Troop/);
    await fill('Search youth', 'Søren');
    await press(/^Søren/);
    await capture('progress-map-finished');
    await press('Back');
    await fill('Search youth', 'Émile');
    await press(/^Émile/);
    await press('Promote to next rank');
    await capture('promotion-confirmation');
    await press('Promote');
    await waitForText('moved up to');
    await capture('promotion-celebration');
  },

  'youth-form': async ({ signIn, press, fill, waitForText, capture }) => {
    await signIn('coordinator');
    await press(/^3rd Riverside Troop/);
    await press('Add youth');
    await fill('First name', 'Nia');
    await fill('Birth day', '4');
    await fill('Birth month', '6');
    await fill('Birth year', String(new Date().getFullYear() - 3));
    await press('Otters');
    await press('Save');
    await waitForText('Age must be');
    await capture('youth-form-errors');
    await press('Back');
    await press('Discard');
    await fill('Search youth', 'Maximiliana');
    await press(/^Maximiliana/);
    await capture('progress-map-long-name');
    await press('More');
    await press('Edit youth');
    await capture('youth-form-edit');
    await press('Delete youth');
    await press('Delete');
    await press(/^Archived youth/);
    await capture('archived-youth');
  },

  'empty-section': async ({ signIn, press, fill, waitForText, capture }) => {
    await signIn('coordinator');
    await press(/^Add (a|another) section/);
    await press('Create a section');
    await press('Pack');
    await fill('Section name', 'Maple Cub Pack');
    await press('Create section');
    await waitForText('No youth yet');
    await capture('youth-list-empty');
    await press('Add youth');
    await capture('youth-form-first-rank');
  },

  'own-map': async ({ signIn, press, waitForText, capture }) => {
    await signIn('youth');
    await press(/^3rd Riverside Troop/);
    await waitForText('to go before');
    await capture('own-map');
    await press(/^Tie and use five knots, /);
    await capture('own-record');
  },
};
