import { DAY_MS } from '@/domain/dates';

import type { createAdminFixtures } from './admin/fixtures';
import { createSignedInDevice, createTestTroop } from './test-troop';

/** Returns a local time in January 2025, which is in the past and has no daylight-saving change. */
export function getLocalTime(day: number, hours: number, minutes = 0) {
  return new Date(2025, 0, day, hours, minutes).getTime();
}

export const NOON = getLocalTime(10, 12);

/** Creates a troop whose leader joined 100 days before `NOON` and has the given history and setting. */
export async function createReminderTroop(
  admin: ReturnType<typeof createAdminFixtures>,
  { lastRecordAt = NOON, setting = {} } = {},
) {
  const troop = await createTestTroop(admin);
  const { sectionId, leader, youthId, newcomer } = troop;
  await admin.addMembership(sectionId, leader, { joinedAt: NOON - 100 * DAY_MS });
  await admin.setReminderSetting(sectionId, leader.id, setting);
  await admin.addRevision(sectionId, {
    youthId,
    requirementId: newcomer.requirementIds[1],
    authorId: leader.id,
    updatedAt: lastRecordAt,
    syncedAt: lastRecordAt,
  });
  return troop;
}

/** Returns a refreshed device whose clock stands at `clock.now`, which starts at `NOON`. */
export async function createReminderDevice(user, { permission = 'granted', ...overrides } = {}) {
  const clock = { now: NOON };
  const device = await createSignedInDevice(user, { getNow: () => clock.now, ...overrides });
  device.notifier.permission = permission;
  await device.session.reminders.refresh();
  return { device, clock, notifier: device.notifier };
}
