import { GrpcStatus, WriteBatch } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 5;
const RETRIED_CODES = [GrpcStatus.CANCELLED, GrpcStatus.UNKNOWN];

/*
 * The Firestore emulator answers a commit with one of RETRIED_CODES when it notifies a listener
 * whose client has just gone. The client SDK and Admin SDK transactions retry those codes. This adds
 * the same retry to the Admin SDK's plain writes, all of which go through `WriteBatch.commit`.
 */
const commitOnce = WriteBatch.prototype.commit;

WriteBatch.prototype.commit = async function commitWithRetry() {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await commitOnce.call(this);
    } catch (error) {
      if (!RETRIED_CODES.includes(error.code) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
};
