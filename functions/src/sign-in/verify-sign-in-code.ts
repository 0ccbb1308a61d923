import { AppError } from '@/domain/errors';
import { getOrCreateAccount } from '@/functions/src/account/get-or-create-account';
import type { Handler } from '@/functions/src/callable';
import type { ServerContext } from '@/functions/src/context';
import { checkRateLimit } from '@/functions/src/rate-limit';

import { hashEmail, hashSignInCode } from './hashes';

/** Deletes the pending code and returns true if `code` matches it. Counts a wrong guess. */
function consumeCode(email: string, code: string, context: ServerContext): Promise<boolean> {
  const { database, now } = context;
  const emailHash = hashEmail(email);
  const codeReference = database.signInCodes.doc(emailHash);

  return database.firestore.runTransaction(async (transaction) => {
    const wrongCodes = await checkRateLimit(transaction, context, 'wrongSignInCodes', emailHash);
    const pendingCode = (await transaction.get(codeReference)).data();
    if (!pendingCode || pendingCode.expiresAt.toMillis() <= now) return false;

    const isMatch = hashSignInCode(code, pendingCode.salt) === pendingCode.codeHash;
    if (isMatch) transaction.delete(codeReference);
    else wrongCodes.countAttempt();
    return isMatch;
  });
}

export const handleVerifySignInCode: Handler<'verifySignInCode', ServerContext> = async (
  { email, code },
  context,
) => {
  if (!(await consumeCode(email, code, context))) throw new AppError('wrong_sign_in_code');
  const user = await getOrCreateAccount(email, context);
  return { customToken: await context.auth.createCustomToken(user.id), user };
};
