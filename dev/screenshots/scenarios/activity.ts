import type { Scenarios } from '@/dev/screenshots/scenario';
import { getMembershipId } from '@/domain/documents';

export const scenarios: Scenarios = {
  activity: async ({ signIn, press, scroll, waitForText, capture, sample }) => {
    await signIn('leader');
    await press(sample.troop.name);
    await press('Activity');
    await waitForText('Live');
    await capture('activity');
    await press(/^3 youth finished/);
    await scroll(300);
    await capture('activity-group');

    await press('Filter');
    await waitForText('Recorded by');
    await capture('activity-filter');
    await press(/^Mei /);
    await waitForText(/Earlier note/);
    await capture('activity-one-youth');
    await press(/^Remove filter/);
    await press('Plan');
    await press(/^Ready to promote:/);
    await press('Promote Émile Roy');
    await press('Promote');
    await press('Back');
    await press('Activity');
    await waitForText(/Émile Roy moved up/);
    await capture('activity-promotion');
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
    const youthCount = 5;
    const membershipId = getMembershipId(sample.troop.id, sample.accounts.leader.id);
    const membership = firestore.doc(`memberships/${membershipId}`);
    await signIn('leader');
    await press(sample.troop.name);
    await press('Plan');
    await press(new RegExp(`, ${youthCount} need it$`));
    await setOffline(true);
    await press(/^Save for/);
    await press('Activity');
    await waitForText('Pending');
    await capture('activity-offline');

    // The rules refuse a youth's records. The restored role then allows a retry.
    await membership.update({
      role: 'youth',
      youthId: sample.troop.youthIdByFirstName.get('Amara'),
    });
    await setOffline(false);
    await waitForText(`${youthCount} changes could not be sent`);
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
