import { setPermissionDenied } from '@/dev/browser/dev-controls';
import type { Scenarios } from '@/dev/screenshots/scenario';

export const scenarios: Scenarios = {
  reminders: async ({ signIn, press, waitForText, capture, page }) => {
    await signIn('leader');
    await press(/^3rd Riverside Troop/);
    await waitForText('Want a nudge if you forget?');
    await capture('reminder-prompt');

    await press('Remind me');
    await press('Settings');
    await waitForText('Allowed');
    await press(/without a record/);
    await waitForText('Next reminder');
    await capture('reminder-settings');

    await press('Remind me to follow up');
    await waitForText('Reminders are off');
    await capture('reminder-settings-off');

    await press('Remind me to follow up');
    await setPermissionDenied(page, true);
    await press('Back');
    await waitForText('Notifications are turned off');
    await capture('settings-permission-denied');

    await press('Back');
    await waitForText('Amara Diallo');
    await capture('youth-list-permission-denied');
  },
};
