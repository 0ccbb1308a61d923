import { Timestamp } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { INVITE_CODE_LIFETIME_MS } from '@/domain/invite-code';
import type { Handler } from '@/functions/src/callable';
import { assertCoordinator } from '@/functions/src/memberships';
import { checkRateLimit } from '@/functions/src/rate-limit';

import { isStoredCodeOpen, isYouthUnavailable } from './invite-checks';

/** A collision reveals that `code` exists, so it counts against the same limit as a wrong guess. */
export const handleCreateInviteCode: Handler<'createInviteCode'> = async (
  { sectionId, code, youthId },
  context,
) => {
  const { database, userId, now } = context;
  const codeReference = database.inviteCodes.doc(code);

  const expiresAt = await database.firestore.runTransaction(async (transaction) => {
    await assertCoordinator(transaction, context, sectionId);
    const failures = await checkRateLimit(transaction, context, 'inviteCodeFailures', userId);
    const creations = await checkRateLimit(transaction, context, 'inviteCodeCreations', userId);
    if (await isYouthUnavailable(transaction, database, { sectionId, youthId })) {
      throw new AppError('youth_unavailable');
    }

    const existingCode = (await transaction.get(codeReference)).data();
    if (existingCode) {
      const isRetry = existingCode.sectionId === sectionId && existingCode.youthId === youthId;
      if (isRetry && isStoredCodeOpen(existingCode, now)) return existingCode.expiresAt;
      failures.countAttempt();
      return null;
    }

    const newExpiresAt = Timestamp.fromMillis(now + INVITE_CODE_LIFETIME_MS);
    creations.countAttempt();
    transaction.create(codeReference, {
      sectionId,
      role: youthId === null ? 'leader' : 'youth',
      youthId,
      createdAt: Timestamp.fromMillis(now),
      expiresAt: newExpiresAt,
      revoked: false,
      redeemedByUserId: null,
    });
    return newExpiresAt;
  });

  if (!expiresAt) throw new AppError('invite_code_collision');
  return { code, expiresAt: expiresAt.toMillis() };
};
