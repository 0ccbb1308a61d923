import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp as deleteAdminApp } from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getFirestore as getAdminFirestore } from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFirestoreEmulator, doc, getDoc, getFirestore, terminate } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { createAdminApp } from '@/dev/servers/admin-app';
import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '@/dev/servers/environments';
import { fetchSignInCode } from '@/dev/servers/inbox-client';

const { projectId, ports } = TEST_ENVIRONMENT;
const adminApp = createAdminApp(TEST_ENVIRONMENT);
const app = initializeApp({ projectId, apiKey: 'test' }, randomUUID());
const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
connectFirestoreEmulator(getFirestore(app), LOOPBACK_HOST, ports.firestore);
connectFunctionsEmulator(getFunctions(app), LOOPBACK_HOST, ports.functions);

afterAll(async () => {
  await terminate(getFirestore(app));
  await deleteApp(app);
  await getAdminFirestore(adminApp).terminate();
  await deleteAdminApp(adminApp);
});

test('a signed-in client reads its own user document', async () => {
  const userId = randomUUID();
  await getAdminFirestore(adminApp).doc(`users/${userId}`).set({ displayName: 'Maya' });
  await signInWithCustomToken(auth, await getAdminAuth(adminApp).createCustomToken(userId));

  const snapshot = await getDoc(doc(getFirestore(app), 'users', userId));

  expect(snapshot.data()).toEqual({ displayName: 'Maya' });
});

test('a callable delivers mail to the local inbox', async () => {
  const email = `${randomUUID()}@trailmark.test`;

  await httpsCallable(getFunctions(app), 'requestSignInCode')({ email });

  expect(await fetchSignInCode(TEST_ENVIRONMENT, email)).toMatch(/^\d{6}$/);
});
