import type { Transaction } from 'firebase-admin/firestore';

import { MINUTE_MS } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { generatedInviteCodeSchema } from '@/domain/invite-code';
import type { Handler } from '@/functions/src/callable';
import type { UserContext } from '@/functions/src/context';
import {
  findActiveMembership,
  getCallerProfile,
  startMembership,
} from '@/functions/src/memberships';
import { checkRateLimit } from '@/functions/src/rate-limit';

import { isStoredCodeOpen, isYouthUnavailable } from './invite-checks';

/** Within this time of joining, the same code is a retry after a lost reply, not a second join. */
const RETRY_WINDOW_MS = 10 * MINUTE_MS;

/** Returns the id of the section that the caller joined, or null if `code` is not valid. */
async function joinSection(
  transaction: Transaction,
  context: UserContext,
  { code, displayName }: { code: string; displayName: string },
): Promise<string | null> {
  const { database, userId, now } = context;
  // A typed code may hold any character, including "/", which would change the document path.
  if (!generatedInviteCodeSchema.safeParse(code).success) return null;
  const codeReference = database.inviteCodes.doc(code);
  const inviteCode = (await transaction.get(codeReference)).data();
  if (!inviteCode) return null;

  const { sectionId, role, youthId, redeemedByUserId } = inviteCode;
  const membership = await findActiveMembership(transaction, database, sectionId, userId);
  if (membership && redeemedByUserId === userId) {
    if (now - membership.joinedAt.toMillis() < RETRY_WINDOW_MS) return sectionId;
    throw new AppError('already_member');
  }
  if (!isStoredCodeOpen(inviteCode, now)) return null;
  if (membership) throw new AppError('already_member');

  const section = await transaction.get(database.sections.doc(sectionId));
  if (!section.exists || (await isYouthUnavailable(transaction, database, inviteCode))) return null;

  await startMembership(transaction, context, { sectionId, role, youthId, displayName });
  transaction.update(codeReference, { redeemedByUserId: userId });
  return sectionId;
}

export const handleRedeemInviteCode: Handler<'redeemInviteCode'> = async ({ code }, context) => {
  const { database, userId } = context;
  const sectionId = await database.firestore.runTransaction(async (transaction) => {
    const { displayName } = await getCallerProfile(transaction, context);
    const failures = await checkRateLimit(transaction, context, 'inviteCodeFailures', userId);
    const joinedSectionId = await joinSection(transaction, context, { code, displayName });
    if (joinedSectionId === null) failures.countAttempt();
    return joinedSectionId;
  });

  if (sectionId === null) throw new AppError('invalid_invite_code');
  return { sectionId };
};
