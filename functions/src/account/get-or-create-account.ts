import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import type { UserProfile } from '@/domain/documents';
import type { ServerContext } from '@/functions/src/context';

import { finishAccountDeletion } from './finish-account-deletion';

/** Returns null if no account has `email`, or if that account was being deleted. */
async function findUserId(email: string, context: ServerContext): Promise<string | null> {
  const [authUser] = (await context.auth.getUsers([{ email }])).users;
  if (!authUser) return null;
  // The Auth API lets a signed-in client set any address on its own account, as unverified.
  // Signing the address's owner in to that account would give the client the owner's sections.
  if (!authUser.emailVerified) throw new Error(`Auth user ${authUser.uid} has an unverified email`);

  const wasDeleted = await finishAccountDeletion(authUser.uid, context);
  return wasDeleted ? null : authUser.uid;
}

/** The caller must have verified that the user controls `email`. */
export async function getOrCreateAccount(
  email: string,
  context: ServerContext,
): Promise<UserProfile> {
  const { database, auth, now } = context;
  const userId =
    (await findUserId(email, context)) ??
    (await auth.createUser({ uid: randomUUID(), email, emailVerified: true })).uid;

  const userReference = database.users.doc(userId);
  const displayName = await database.firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(userReference)).data();
    if (user) return user.displayName;
    const createdAt = Timestamp.fromMillis(now);
    transaction.create(userReference, { authSubject: userId, displayName: '', createdAt });
    return '';
  });
  return { id: userId, email, displayName };
}
