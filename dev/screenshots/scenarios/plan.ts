import type { Scenarios } from '@/dev/screenshots/scenario';

export const scenarios: Scenarios = {
  plan: async ({ signIn, press, fill, waitForText, capture }) => {
    await signIn('leader');
    await press('Plan');
    await waitForText('Most needed');
    await capture('plan');

    await press(/^Ready to promote:/);
    await waitForText(/^Finished /);
    await capture('ready-to-promote');
    await press('Back');

    await press(/^No record in/);
    await waitForText(/longest first/);
    await capture('follow-up');
    await press('Back');

    await press('Grid');
    await waitForText(/^\d+ youth$/);
    await capture('grid');
    await press(/ need it$/);
    await waitForText('All who need it');
    await capture('group-record');
    await press('Add a note');
    await fill('Note', 'Practised in pairs at the hall.');
    await capture('group-record-note');
  },
};
