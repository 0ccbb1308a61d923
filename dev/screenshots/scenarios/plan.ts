import type { Scenarios } from '@/dev/screenshots/scenario';

export const scenarios: Scenarios = {
  plan: async ({ signIn, press, fill, waitForText, scroll, capture, page, sample }) => {
    await signIn('leader');
    await press(sample.troop.name);
    await press('Plan');
    await waitForText('Most needed');
    await capture('plan');

    await press(/^Ready to promote:/);
    await waitForText(/^Ready for /);
    await capture('ready-to-promote');
    await press('Back');

    await press(/^No record in/);
    await waitForText(/longest first/);
    await capture('follow-up');
    await press('Back');

    await press('Grid');
    await waitForText(/^\d+ youth$/);
    await capture('grid');
    await press('Include youth of other ranks');
    await scroll(200);
    await page.mouse.wheel(300, 0);
    await capture('grid-scrolled');
    await press(/ need it$/);
    await waitForText('All who need it');
    await capture('group-record');
    await press('Add note');
    await fill('Note', 'Practised in pairs at the hall.');
    await capture('group-record-note');
  },

  'catch-up': async ({ signIn, press, waitForText, capture, sample }) => {
    await signIn('leader');
    await press(sample.troop.name);
    await press(/^Amara Diallo/);
    await press('More');
    await press('Record several');
    await press('All that are left');
    await waitForText(/^Save \d/);
    await capture('catch-up');
  },

  'plan-empty': async ({ signIn, press, waitForText, capture, sample, firestore }) => {
    const crewYouth = await firestore.collection(`sections/${sample.crew.id}/youth`).get();
    await Promise.all(crewYouth.docs.map(({ ref }) => ref.update({ archived: true })));
    await signIn('coordinator');
    await press(sample.crew.name);
    await press('Plan');
    await waitForText('No youth to plan for yet');
    await capture('plan-no-youth');
  },
};
