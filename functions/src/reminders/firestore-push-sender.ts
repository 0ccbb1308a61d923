import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/dates';
import { getReminderId } from '@/domain/reminders/next-reminder';
import type { PushMessage, PushSender } from '@/domain/reminders/push-gateway';
import type { Database } from '@/functions/src/database';

/** A device drops a reminder from an earlier day, so the document is of no use after this time. */
const NOTIFICATION_LIFETIME_MS = 2 * DAY_MS;

/** The production `send`: writes to the collection that the user's devices listen to. */
export function createFirestorePushSender(database: Database): PushSender {
  return {
    async send(userId, title, body, data) {
      const message: PushMessage = { ...data, title, body };
      const reference = database.getNotifications(userId).doc(getReminderId(data));
      const createdAt = Timestamp.now();
      const expiresAt = Timestamp.fromMillis(createdAt.toMillis() + NOTIFICATION_LIFETIME_MS);

      await database.firestore.runTransaction(async (transaction) => {
        if ((await transaction.get(reference)).exists) return;
        transaction.create(reference, { ...message, createdAt, expiresAt });
      });
    },
  };
}
