import type { Scenarios } from '@/dev/screenshots/scenario';
import { getMembershipId } from '@/domain/documents';

export const scenarios: Scenarios = {
  activity: async ({ signIn, press, waitForText, capture, sample }) => {
    await signIn('leader');
    await press(sample.troop.name);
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

  'activity-failed': async ({
    signIn,
    press,
    waitForText,
    setOffline,
    capture,
    sample,
    firestore,
  }) => {
    const membershipId = getMembershipId(sample.troop.id, sample.accounts.leader.id);
    const membership = firestore.doc(`memberships/${membershipId}`);
    await signIn('leader');
    await press(sample.troop.name);
    await press('Plan');
    await press(/ need it$/);
    await setOffline(true);
    await press(/^Save for/);
    await press('Activity');
    await press(/^\d+ youth finished/);
    await capture('activity-offline');

    // The rules refuse a youth's records. The restored role then allows a retry.
    await membership.update({
      role: 'youth',
      youthId: sample.troop.youthIdByFirstName.get('Amara'),
    });
    await setOffline(false);
    await waitForText(/could not be sent/);
    await membership.update({ role: 'leader', youthId: null });
    await press('Activity');
    await waitForText('Retry');
    await capture('activity-failed');

    await press('Review');
    await waitForText(/were not accepted/);
    await capture('not-sent');
    await membership.update({ status: 'removed' });
    await waitForText('A section you are no longer in');
    await capture('not-sent-after-removal');
  },
};
