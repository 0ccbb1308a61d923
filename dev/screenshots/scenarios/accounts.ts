import { FieldValue } from 'firebase-admin/firestore';

import type { Scenarios } from '@/dev/screenshots/scenario';
import { SCREENSHOT_ENVIRONMENT } from '@/dev/servers/environments';
import { fetchSignInCode } from '@/dev/servers/inbox-client';
import { getRequired } from '@/domain/collections';

export const scenarios: Scenarios = {
  'sign-in': async ({ press, fill, waitForText, setOffline, expectPageError, capture, sample }) => {
    const { email } = sample.accounts.newUser;
    await waitForText('No password');
    await capture('sign-in');

    await setOffline(true);
    await fill('Email', email);
    await press('Sign in');
    await waitForText('Connect once to sign in');
    await capture('sign-in-offline');

    await setOffline(false);
    await press('Sign in');
    await fill('6-digit code', '482');
    await capture('sign-in-code');

    await fill('6-digit code', await fetchSignInCode(SCREENSHOT_ENVIRONMENT, email));
    await waitForText('Your name');
    await capture('display-name');

    await fill('Your name', 'Robin Achterberg');
    await press('Continue');
    await waitForText('Start your trail');
    await capture('onboarding');

    await press('Join with a code');
    await fill('Invite code', sample.inviteCodes.expired);
    expectPageError(/status of 400/);
    await press('Join section');
    await waitForText('This code is no longer valid');
    await capture('join-expired');

    await press('Back');
    await press('Discard');
    await press('Create a section');
    await waitForText('What do you run?');
    await capture('create-section-type');

    await press('Troop');
    await fill('Section name', '1st Hillcrest Troop');
    await capture('create-section-name');
  },

  members: async ({
    signIn,
    press,
    waitForText,
    scroll,
    setOffline,
    capture,
    sample,
    firestore,
  }) => {
    await signIn('coordinator');
    await waitForText(sample.crew.name);
    await capture('section-picker');

    await press(sample.troop.name);
    await press('Section');
    await waitForText('Manage');
    await capture('section-tab-coordinator');

    await press('Members');
    await waitForText('Open codes');
    await capture('members');

    await press('Options for Priya Nair');
    await capture('member-options');

    await press('Close');
    await press('For a leader');
    await waitForText('It admits one person');
    await capture('invite-code');

    await firestore
      .doc(`inviteCodes/${sample.inviteCodes.leader}`)
      .update({ redeemedByUserId: sample.accounts.leader.id });
    await waitForText('has joined');
    await capture('invite-code-used');

    await press('Done');
    await firestore
      .doc(
        `sections/${sample.troop.id}/youth/${getRequired(sample.troop.youthIdByFirstName, 'Amara')}`,
      )
      .update({ archived: true, syncedAt: FieldValue.serverTimestamp() });
    await waitForText('Still has access');
    await setOffline(true);
    await waitForText('Offline.');
    await capture('members-offline');

    await scroll(700);
    await capture('members-youth');
  },

  settings: async ({ signIn, press, waitForText, scroll, setOffline, capture, sample }) => {
    await signIn('coordinator');
    await waitForText(sample.crew.name);
    await press('Settings');
    await waitForText('Last sync');
    await capture('settings');

    await scroll(1000);
    await capture('settings-account');

    await press('Delete account');
    await waitForText('Hand over first');
    await capture('delete-account');

    await press('Back');
    await setOffline(true);
    await press(/Change your name$/);
    await waitForText('Offline.');
    await capture('change-name-offline');
  },

  'section-tab-leader': async ({ signIn, press, waitForText, scroll, capture, sample }) => {
    await signIn('leader');
    await press(sample.troop.name);
    await press('Section');
    await waitForText('Ranks and requirements');
    await capture('section-tab-leader');

    await scroll(1000);
    await press(`Leave ${sample.troop.name}`);
    await capture('leave-section');
  },
};
