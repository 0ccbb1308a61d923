import type { Scenarios } from '@/dev/screenshots/scenario';

export const scenarios: Scenarios = {
  'first-screen': async ({ signIn, waitForText, capture, sample }) => {
    await signIn('leader');
    await waitForText(sample.troop.name);
    await capture('first-screen');
  },
};
