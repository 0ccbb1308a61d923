import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '@/functions/src/context';
import { deleteRateLimits } from '@/functions/src/rate-limit';
import { hashEmail } from '@/functions/src/sign-in/hashes';

async function deleteMatches(query: Query<unknown>): Promise<void> {
  const { docs } = await query.get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

async function deleteAuthUser(userId: string, { database, auth }: ServerContext): Promise<void> {
  const [authUser] = (await auth.getUsers([{ uid: userId }])).users;
  if (!authUser) return;
  if (authUser.email) {
    const emailHash = hashEmail(authUser.email);
    await database.signInCodes.doc(emailHash).delete();
    await deleteRateLimits(database, emailHash);
  }
  await auth.deleteUser(userId).catch((error: unknown) => {
    const wasDeletedConcurrently =
      error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!wasDeletedConcurrently) throw error;
  });
}

/**
 * Deletes what `startAccountDeletion` left. Every step can be repeated. Returns false, and does
 * nothing, if no deletion was started for `userId`.
 */
export async function finishAccountDeletion(
  userId: string,
  context: ServerContext,
): Promise<boolean> {
  const { database } = context;
  const deletionReference = database.accountDeletions.doc(userId);
  const deletion = (await deletionReference.get()).data();
  if (!deletion) return false;

  for (const sectionId of deletion.sectionIds) {
    await database.firestore.recursiveDelete(database.sections.doc(sectionId));
    await deleteMatches(database.inviteCodes.where('sectionId', '==', sectionId));
  }
  await deleteMatches(database.reminderSchedules.where('userId', '==', userId));
  await deleteRateLimits(database, userId);
  await database.firestore.recursiveDelete(database.users.doc(userId));
  await deleteAuthUser(userId, context);
  await deletionReference.delete();
  return true;
}

/** Completes the deletions that were interrupted and that their users did not repeat. */
export async function finishPendingAccountDeletions(context: ServerContext): Promise<void> {
  const { docs } = await context.database.accountDeletions.get();
  for (const { id: userId } of docs) {
    await finishAccountDeletion(userId, context).catch((error: unknown) =>
      logger.error(`Deletion of account ${userId} failed`, error),
    );
  }
}
