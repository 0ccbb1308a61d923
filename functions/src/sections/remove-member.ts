import type { Handler } from '@/functions/src/callable';
import {
  assertCoordinator,
  endMembership,
  findActiveMembership,
} from '@/functions/src/memberships';

/** Succeeds without a change if `userId` is not an active member. */
export const handleRemoveMember: Handler<'removeMember'> = ({ sectionId, userId }, context) => {
  const { database } = context;
  return database.firestore.runTransaction(async (transaction) => {
    await assertCoordinator(transaction, context, sectionId);
    const membership = await findActiveMembership(transaction, database, sectionId, userId);
    if (membership) await endMembership(transaction, database, membership);
    return null;
  });
};
