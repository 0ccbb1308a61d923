import { Timestamp } from 'firebase-admin/firestore';

import { getMembershipId } from '@/domain/documents';
import type { Database } from '@/functions/src/database';
import { findActiveMembership } from '@/functions/src/memberships';

/**
 * Makes the job's next run evaluate this member's schedule. It does not depend on the content of
 * the event that caused it, so events may repeat or arrive in any order.
 */
export function requestReminderCheck(
  database: Database,
  sectionId: string,
  userId: string,
): Promise<void> {
  return database.firestore.runTransaction(async (transaction) => {
    if (!(await findActiveMembership(transaction, database, sectionId, userId))) return;
    transaction.set(
      database.reminderSchedules.doc(getMembershipId(sectionId, userId)),
      { sectionId, userId, nextReminderAt: Timestamp.fromMillis(0) },
      { merge: true },
    );
  });
}
