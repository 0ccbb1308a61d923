import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { CallableOutput } from '@/domain/callables';
import { emailSchema } from '@/domain/fields';
import { getOrCreateAccount } from '@/functions/src/account/get-or-create-account';
import { createDatabase } from '@/functions/src/database';

/** Returns what `verifySignInCode` would return for `email`, without a code or a rate limit. */
export async function createTestLogin(
  adminApp: App,
  email: string | null,
): Promise<CallableOutput<'verifySignInCode'>> {
  const auth = getAuth(adminApp);
  const context = { auth, database: createDatabase(getFirestore(adminApp)), now: Date.now() };
  const user = await getOrCreateAccount(emailSchema.parse(email), context);
  return { user, customToken: await auth.createCustomToken(user.id) };
}
