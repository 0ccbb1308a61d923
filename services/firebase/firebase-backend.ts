import { FirebaseError, type FirebaseApp } from 'firebase/app';
import {
  AuthErrorCodes,
  connectAuthEmulator,
  initializeAuth,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {
  connectFunctionsEmulator,
  FunctionsError,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';

import type { CallableOutput } from '@/domain/callables';
import { AppError, errorDetailsSchema } from '@/domain/errors';
import type { Backend } from '@/services/backend';

import { createFirestoreDatabase } from './firestore-database';

const REQUEST_TIMEOUT_MS = 30_000;

export interface EmulatorAddresses {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

interface FirebaseBackendOptions {
  app: FirebaseApp;
  authPersistence: Persistence;
  emulators?: EmulatorAddresses;
}

/** The SDK's own timeout starts only after it has an ID token, which can take 60 s on a dead link. */
function rejectAfterTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new AppError('unreachable')), REQUEST_TIMEOUT_MS);
    void request.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

/** Each reply from a callable carries a reason, so an error without one is a transport error. */
function throwCallableError(cause: unknown): never {
  const details = cause instanceof FunctionsError ? cause.details : undefined;
  throw new AppError(errorDetailsSchema.safeParse(details).data?.reason ?? 'unreachable', {
    cause,
  });
}

function throwSignInError(cause: unknown): never {
  const isUnreachable =
    cause instanceof FirebaseError && cause.code === AuthErrorCodes.NETWORK_REQUEST_FAILED;
  throw new AppError(isUnreachable ? 'unreachable' : 'server_error', { cause });
}

export function createFirebaseBackend({
  app,
  authPersistence,
  emulators,
}: FirebaseBackendOptions): Backend {
  const auth = initializeAuth(app, { persistence: authPersistence });
  const functions = getFunctions(app);
  // All sessions share it: it caches nothing, and once terminated it cannot be created again.
  const liteFirestore = lite.getFirestore(app);
  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFunctionsEmulator(functions, host, functionsPort);
    lite.connectFirestoreEmulator(liteFirestore, host, firestorePort);
  }

  return {
    async call(name, input) {
      const callable = httpsCallable<typeof input, CallableOutput<typeof name>>(functions, name, {
        timeout: REQUEST_TIMEOUT_MS,
      });
      return (await rejectAfterTimeout(callable(input).catch(throwCallableError))).data;
    },
    async signIn(customToken) {
      await rejectAfterTimeout(signInWithCustomToken(auth, customToken).catch(throwSignInError));
    },
    signOut: () => signOut(auth),
    onUserChanged: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    openDatabase(userId) {
      // After `terminate`, `getFirestore` returns a new instance with an empty memory cache.
      const firestore = getFirestore(app);
      if (emulators) connectFirestoreEmulator(firestore, emulators.host, emulators.firestorePort);
      return createFirestoreDatabase(firestore, liteFirestore, auth, userId);
    },
  };
}
