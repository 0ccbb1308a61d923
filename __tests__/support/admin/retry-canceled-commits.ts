import { GrpcStatus, WriteBatch } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 5;

/*
 * The Firestore emulator answers a commit with CANCELLED when it notifies a listener whose client
 * has just gone, in any test. The client SDK and Admin SDK transactions retry that code. This adds
 * the same retry to the Admin SDK's plain writes, all of which go through `WriteBatch.commit`.
 */
const commitOnce = WriteBatch.prototype.commit;

WriteBatch.prototype.commit = async function commitWithRetry() {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await commitOnce.call(this);
    } catch (error) {
      if (error.code !== GrpcStatus.CANCELLED || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
};
