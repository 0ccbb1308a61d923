import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { DAY_MS, HOUR_MS } from '@/domain/dates';
import { AppError, type ErrorReason } from '@/domain/errors';

import type { ServerContext } from './context';
import type { Database } from './database';

/** Each limit allows `maxAttempts` per subject in any period of `windowMs`. */
const RATE_LIMITS = {
  signInCodeRequests: { maxAttempts: 5, windowMs: HOUR_MS, reason: 'too_many_sign_in_codes' },
  wrongSignInCodes: { maxAttempts: 10, windowMs: DAY_MS, reason: 'too_many_wrong_codes' },
  inviteCodeFailures: { maxAttempts: 10, windowMs: HOUR_MS, reason: 'rate_limited' },
  inviteCodeCreations: { maxAttempts: 300, windowMs: DAY_MS, reason: 'rate_limited' },
} satisfies Record<string, { maxAttempts: number; windowMs: number; reason: ErrorReason }>;

type RateLimitName = keyof typeof RATE_LIMITS;

export function getRateLimitReference(database: Database, name: RateLimitName, subjectId: string) {
  return database.rateLimits.doc(`${name}_${subjectId}`);
}

/**
 * Throws if `subjectId` has no attempt left. `countAttempt` writes to `transaction`, so a caller
 * that counts a failure must let the transaction commit before it throws.
 */
export async function checkRateLimit(
  transaction: Transaction,
  { database, now }: ServerContext,
  name: RateLimitName,
  subjectId: string,
): Promise<{ countAttempt: () => void }> {
  const { maxAttempts, windowMs, reason } = RATE_LIMITS[name];
  const reference = getRateLimitReference(database, name, subjectId);
  const storedTimes = (await transaction.get(reference)).data()?.attemptTimes ?? [];
  const recentTimes = storedTimes.filter((time) => time > now - windowMs);
  if (recentTimes.length >= maxAttempts) throw new AppError(reason);

  return {
    countAttempt: () =>
      transaction.set(reference, {
        attemptTimes: [...recentTimes, now],
        expiresAt: Timestamp.fromMillis(now + windowMs),
      }),
  };
}

export async function deleteRateLimits(database: Database, subjectId: string): Promise<void> {
  const names = Object.keys(RATE_LIMITS) as RateLimitName[];
  await Promise.all(names.map((name) => getRateLimitReference(database, name, subjectId).delete()));
}
