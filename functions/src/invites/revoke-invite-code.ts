import { AppError } from '@/domain/errors';
import type { Handler } from '@/functions/src/callable';
import { findActiveMembership } from '@/functions/src/memberships';

/** An unknown code and another section's code get one reply, so it cannot confirm a guess. */
export const handleRevokeInviteCode: Handler<'revokeInviteCode'> = (
  { code },
  { database, userId },
) =>
  database.firestore.runTransaction(async (transaction) => {
    const codeReference = database.inviteCodes.doc(code);
    const inviteCode = (await transaction.get(codeReference)).data();
    const membership =
      inviteCode &&
      (await findActiveMembership(transaction, database, inviteCode.sectionId, userId));
    if (membership?.role !== 'coordinator') throw new AppError('not_coordinator');

    transaction.update(codeReference, { revoked: true });
    return null;
  });
