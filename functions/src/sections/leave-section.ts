import type { Handler } from '@/functions/src/callable';
import { endMembership, findActiveMembership } from '@/functions/src/memberships';

/** Succeeds without a change if the caller is not an active member. */
export const handleLeaveSection: Handler<'leaveSection'> = ({ sectionId }, { database, userId }) =>
  database.firestore.runTransaction(async (transaction) => {
    const membership = await findActiveMembership(transaction, database, sectionId, userId);
    if (membership) await endMembership(transaction, database, membership);
    return null;
  });
