import { recordProgress } from '@/domain/commands/record-progress';

import { createSignedInDevice } from './test-troop';
import { waitUntil } from './wait-until';

/** Returns the leader's device, with a record that the rules refused while they were not a leader. */
export async function createDeviceWithFailedRecord(admin, { sectionId, leader, youthId, target }) {
  const device = await createSignedInDevice(leader);
  const { joinedAt } = (await device.readView(sectionId)).membership;
  const waitForRole = (role) =>
    waitUntil(() => expect(device.session.store.getMemberships()).toMatchObject([{ role }]));

  device.goOffline();
  await device.save(sectionId, recordProgress(target, { state: 'done' }));
  await admin.addMembership(sectionId, leader, { role: 'youth', youthId, joinedAt });
  device.goOnline();
  await waitUntil(() =>
    expect(device.session.store.listOutboxEntries()).toMatchObject([{ state: 'failed' }]),
  );
  await waitForRole('youth');
  await admin.addMembership(sectionId, leader, { role: 'leader', joinedAt });
  await waitForRole('leader');
  device.services.preferences.update({ lastSectionId: sectionId });
  return device;
}
