import { randomInt, randomUUID } from 'node:crypto';

import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { MINUTE_MS } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { SIGN_IN_CODE_LENGTH } from '@/domain/fields';
import type { Handler } from '@/functions/src/callable';
import type { ServerContext } from '@/functions/src/context';
import { checkRateLimit, getRateLimitReference } from '@/functions/src/rate-limit';

import { hashEmail, hashSignInCode } from './hashes';
import { sendSignInEmail } from './sign-in-email';

const CODE_LIFETIME_MINUTES = 10;

/** Replaces the address's earlier code. It reads no account, so the reply cannot reveal one. */
export const handleRequestSignInCode: Handler<'requestSignInCode', ServerContext> = async (
  { email },
  context,
) => {
  const { database, now } = context;
  const emailHash = hashEmail(email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomUUID();

  await database.firestore.runTransaction(async (transaction) => {
    // No code is sent that `verifySignInCode` would refuse to check.
    await checkRateLimit(transaction, context, 'wrongSignInCodes', emailHash);
    const requests = await checkRateLimit(transaction, context, 'signInCodeRequests', emailHash);
    requests.countAttempt();
    transaction.set(database.signInCodes.doc(emailHash), {
      salt,
      codeHash: hashSignInCode(code, salt),
      expiresAt: Timestamp.fromMillis(now + CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
  });

  try {
    await sendSignInEmail(email, code, CODE_LIFETIME_MINUTES);
  } catch (error) {
    // An SMTP reply often quotes the recipient, whose address must stay out of the logs.
    logger.error('SMTP delivery failed', { detail: String(error).replaceAll(email, '[email]') });
    // The request is not counted, so an SMTP outage does not lock the address for an hour.
    await getRateLimitReference(database, 'signInCodeRequests', emailHash).update({
      attemptTimes: FieldValue.arrayRemove(now),
    });
    throw new AppError('email_not_sent');
  }
  return null;
};
