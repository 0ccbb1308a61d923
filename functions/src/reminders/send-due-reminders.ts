import { FieldValue, Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { EpochMs } from '@/domain/documents';
import type { PushSender } from '@/domain/reminders/push-gateway';
import type { Database, StoredReminderSchedule } from '@/functions/src/database';

import { claimDueReminder } from './claim-due-reminder';

/** The number of schedules that are processed concurrently. */
const PAGE_SIZE = 50;

interface ReminderJob {
  database: Database;
  gateway: PushSender;
  now: EpochMs;
}

/**
 * The schedule stays due afterwards. The next run moves it to the next day if the send was recorded,
 * and otherwise sends again.
 */
async function sendIfDue(
  snapshot: QueryDocumentSnapshot<StoredReminderSchedule>,
  { database, gateway, now }: ReminderJob,
): Promise<void> {
  const schedule = snapshot.data();
  const reminder = await claimDueReminder(database, schedule, now);
  if (!reminder) return;

  const { title, body, sectionId, localDate } = reminder;
  await gateway.send(schedule.userId, title, body, { sectionId, localDate });
  await snapshot.ref.update({ lastNotifiedDate: localDate, leaseExpiresAt: FieldValue.delete() });
}

/** Sends every reminder that is due at `job.now`. Runs may overlap or repeat. */
export async function sendDueReminders(job: ReminderJob): Promise<void> {
  let query = job.database.reminderSchedules
    .where('nextReminderAt', '<=', Timestamp.fromMillis(job.now))
    .orderBy('nextReminderAt')
    .limit(PAGE_SIZE);

  for (;;) {
    const { docs } = await query.get();
    await Promise.all(
      docs.map((snapshot) =>
        sendIfDue(snapshot, job).catch((error: unknown) =>
          logger.error(`Reminder for schedule ${snapshot.id} failed`, error),
        ),
      ),
    );
    const lastOfFullPage = docs[PAGE_SIZE - 1];
    if (!lastOfFullPage) return;
    query = query.startAfter(lastOfFullPage);
  }
}
