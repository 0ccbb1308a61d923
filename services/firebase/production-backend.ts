import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import type { Backend } from '@/services/backend';

import { createFirebaseBackend } from './firebase-backend';
import { readFirebaseSettings } from './firebase-settings';

export function createProductionBackend(): Backend {
  return createFirebaseBackend({
    app: initializeApp(readFirebaseSettings()),
    authPersistence: getReactNativePersistence(AsyncStorage),
  });
}
