import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Dependencies } from '@/services/dependencies';
import type { Unsubscribe } from '@/services/emitter';
import { createExpoFileGateway } from '@/services/files/expo-file-gateway';
import { createExpoNotifier } from '@/services/notifications/expo-notifier';
import { createFirestorePushReceiver } from '@/services/notifications/firestore-push-receiver';

function onNetworkChange(listener: (isConnected: boolean) => void): Unsubscribe {
  // Android repeats the same state whenever the signal strength changes.
  let previousState = '';
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const state = `${type}/${isConnected}/${isInternetReachable}`;
    if (state !== previousState) listener(isConnected === true);
    previousState = state;
  });
  return () => subscription.remove();
}

function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Returns the phone's implementation of every dependency except the backend. */
export function createDeviceDependencies(): Omit<Dependencies, 'backend'> {
  return {
    storage: AsyncStorage,
    files: createExpoFileGateway(),
    notifier: createExpoNotifier(AsyncStorage),
    createPushReceiver: createFirestorePushReceiver,
    getNow: Date.now,
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    createId: randomUUID,
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    onNetworkChange,
    onForeground,
  };
}
