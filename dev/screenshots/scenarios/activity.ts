import type { Scenarios } from '@/dev/screenshots/scenario';

export const scenarios: Scenarios = {
  activity: async ({ signIn, press, waitForText, capture }) => {
    await signIn('leader');
    await press('Activity');
    await waitForText('Live');
    await capture('activity');

    await press('Filter');
    await waitForText('Recorded by');
    await capture('activity-filter');
    await press(/^Mei /);
    await waitForText(/Earlier note/);
    await capture('activity-one-youth');
  },
};
