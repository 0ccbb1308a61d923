import { AppError } from '@/domain/errors';
import type { Handler } from '@/functions/src/callable';
import { findActiveMembership, getMembershipReference } from '@/functions/src/memberships';

/** Swaps the roles of the coordinator and one leader. */
export const handleTransferSection: Handler<'transferSection'> = (
  { sectionId, userId: targetId },
  { database, userId: callerId },
) =>
  database.firestore.runTransaction(async (transaction) => {
    const caller = await findActiveMembership(transaction, database, sectionId, callerId);
    if (!caller) throw new AppError('not_member');
    const target = await findActiveMembership(transaction, database, sectionId, targetId);

    const isRetry = caller.role === 'leader' && target?.role === 'coordinator';
    if (isRetry) return null;
    if (caller.role !== 'coordinator') throw new AppError('not_coordinator');
    if (target?.role !== 'leader') throw new AppError('target_not_leader');

    transaction.update(getMembershipReference(database, sectionId, callerId), { role: 'leader' });
    transaction.update(getMembershipReference(database, sectionId, targetId), {
      role: 'coordinator',
    });
    return null;
  });
