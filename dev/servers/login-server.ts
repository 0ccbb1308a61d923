import { once } from 'node:events';
import { createServer } from 'node:http';

import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { CallableOutput } from '@/domain/callables';
import { emailSchema } from '@/domain/fields';
import { getOrCreateAccount } from '@/functions/src/account/get-or-create-account';
import { createDatabase } from '@/functions/src/database';

import { LOGIN_PORT, LOOPBACK_HOST } from './environments';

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

/** Serves `createTestLogin` at `/login?email=<address>` until the process ends. */
export async function startLoginServer(adminApp: App, host: string): Promise<void> {
  const server = createServer((request, response) => {
    const { searchParams } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    response.setHeader('Access-Control-Allow-Origin', '*');
    createTestLogin(adminApp, searchParams.get('email')).then(
      (login) => response.end(JSON.stringify(login)),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  });
  await once(server.listen(LOGIN_PORT, host), 'listening');
}
