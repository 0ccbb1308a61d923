import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { createAdminFixtures } from '@/__tests__/support/admin/fixtures';
import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '@/dev/servers/environments';
import { fetchSignInCode } from '@/dev/servers/inbox-client';

const { projectId, ports } = TEST_ENVIRONMENT;

/** Resolves to "succeeded" or to the reason for which the server refused the call. */
export async function getOutcome(call) {
  try {
    await call;
    return 'succeeded';
  } catch (error) {
    if (!error.details?.reason) throw error;
    return error.details.reason;
  }
}

export function generateEmail() {
  return `${randomUUID()}@trailmark.test`;
}

/** Returns fixtures and clients of the Functions emulator, and closes them in `afterAll`. */
export function setUpCallableEnvironment() {
  const fixtures = createAdminFixtures();
  const apps = [];

  afterAll(async () => {
    await Promise.all(apps.map(deleteApp));
    await fixtures.close();
  });

  function createClient() {
    const app = initializeApp({ projectId, apiKey: 'test' }, randomUUID());
    apps.push(app);
    const auth = initializeAuth(app);
    connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
    const functions = getFunctions(app);
    connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
    const call = async (name, input) => (await httpsCallable(functions, name)(input)).data;
    return { auth, call };
  }

  /** Returns `user` with a `call` function that is signed in as them. */
  async function signIn(user) {
    const { auth, call } = createClient();
    const credential = await signInWithCustomToken(auth, user.customToken);
    return { ...user, id: credential.user.uid, call };
  }

  const callSignedOut = createClient().call;

  async function requestCode(email) {
    await callSignedOut('requestSignInCode', { email });
    return fetchSignInCode(TEST_ENVIRONMENT, email);
  }

  const createUser = async (fields) => signIn(await fixtures.createUser(fields));

  return {
    fixtures,
    callSignedOut,
    signIn,
    requestCode,
    createUser,
    addMember: async (sectionId, fields) => signIn(await fixtures.addMember(sectionId, fields)),
    signInByEmail: async (email) =>
      callSignedOut('verifySignInCode', { email, code: await requestCode(email) }),
    async createSection() {
      const coordinator = await createUser();
      return { coordinator, sectionId: await fixtures.createSection(coordinator) };
    },
    /** Returns the ids of the section's active coordinators. */
    async listCoordinatorIds(sectionId) {
      const { docs } = await fixtures.firestore
        .collection('memberships')
        .where('sectionId', '==', sectionId)
        .where('role', '==', 'coordinator')
        .where('status', '==', 'active')
        .get();
      return docs.map((snapshot) => snapshot.get('userId'));
    },
  };
}
