import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { MINUTE_MS } from '@/domain/dates';
import { getMembershipId, type EpochMs } from '@/domain/documents';
import {
  computeNextReminderAt,
  createReminder,
  type Reminder,
  type ReminderState,
} from '@/domain/reminders/next-reminder';
import { reminderSettingSchema } from '@/domain/reminders/reminder-setting';
import type { Database, StoredReminderSchedule } from '@/functions/src/database';
import { findActiveMembership } from '@/functions/src/memberships';

import { findTimeZone } from './named-time-zone';
import { readLastRecordAt } from './read-last-record-at';

/** Longer than a run may last, and shorter than the time between runs. */
const LEASE_MS = 10 * MINUTE_MS;

/** Returns null if the member has left, or if their local time is not known. */
async function readReminderState(
  transaction: Transaction,
  database: Database,
  { sectionId, userId, lastNotifiedDate }: StoredReminderSchedule,
): Promise<ReminderState | null> {
  const membership = await findActiveMembership(transaction, database, sectionId, userId);
  const section = (await transaction.get(database.sections.doc(sectionId))).data();
  const storedSetting = await transaction.get(database.getReminderSettings(userId).doc(sectionId));
  if (!membership || !section || !storedSetting.exists) return null;

  const setting = reminderSettingSchema.parse(storedSetting.data());
  const zone = findTimeZone(setting.timeZone);
  if (!zone) {
    logger.warn(`Reminder setting of user ${userId} has unknown time zone ${setting.timeZone}`);
    return null;
  }

  return {
    sectionName: section.name,
    membership: { ...membership, joinedAt: membership.joinedAt.toMillis() },
    setting,
    zone,
    // Read outside the transaction, so that it holds no lock that would delay a leader's sync.
    lastRecordAt: await readLastRecordAt(database, sectionId, userId),
    lastNotifiedDate: lastNotifiedDate ?? null,
  };
}

/**
 * Returns the member's reminder if it is due and no other run holds its lease, and takes the lease.
 * If it is not due, moves `nextReminderAt` to when it will be.
 */
export function claimDueReminder(
  database: Database,
  { sectionId, userId }: Pick<StoredReminderSchedule, 'sectionId' | 'userId'>,
  now: EpochMs,
): Promise<Reminder | null> {
  const reference = database.reminderSchedules.doc(getMembershipId(sectionId, userId));

  return database.firestore.runTransaction(async (transaction) => {
    const schedule = (await transaction.get(reference)).data();
    if (!schedule || (schedule.leaseExpiresAt?.toMillis() ?? 0) > now) return null;

    const state = await readReminderState(transaction, database, schedule);
    const nextReminderAt = state && computeNextReminderAt(state, now);
    if (state && nextReminderAt === now) {
      transaction.update(reference, { leaseExpiresAt: Timestamp.fromMillis(now + LEASE_MS) });
      return createReminder(state, now);
    }
    transaction.update(reference, {
      nextReminderAt: nextReminderAt === null ? null : Timestamp.fromMillis(nextReminderAt),
    });
    return null;
  });
}
