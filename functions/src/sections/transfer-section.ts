import { AppError } from '@/domain/errors';
import type { Handler } from '@/functions/src/callable';
import { isStoredCodeOpen } from '@/functions/src/invites/invite-checks';
import { findActiveMembership, getMembershipReference } from '@/functions/src/memberships';

/**
 * Swaps the roles of the coordinator and one leader. It revokes the open invite codes, with which
 * the former coordinator could otherwise rejoin after a removal.
 */
export const handleTransferSection: Handler<'transferSection'> = (
  { sectionId, userId: targetId },
  { database, userId: callerId, now },
) =>
  database.firestore.runTransaction(async (transaction) => {
    const caller = await findActiveMembership(transaction, database, sectionId, callerId);
    if (!caller) throw new AppError('not_member');
    const target = await findActiveMembership(transaction, database, sectionId, targetId);

    const isRetry = caller.role === 'leader' && target?.role === 'coordinator';
    if (isRetry) return null;
    if (caller.role !== 'coordinator') throw new AppError('not_coordinator');
    if (target?.role !== 'leader') throw new AppError('target_not_leader');

    const codes = await transaction.get(database.inviteCodes.where('sectionId', '==', sectionId));
    codes.docs
      .filter((snapshot) => isStoredCodeOpen(snapshot.data(), now))
      .forEach(({ ref }) => transaction.update(ref, { revoked: true }));
    transaction.update(getMembershipReference(database, sectionId, callerId), { role: 'leader' });
    transaction.update(getMembershipReference(database, sectionId, targetId), {
      role: 'coordinator',
    });
    return null;
  });
