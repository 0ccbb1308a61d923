import { initializeApp } from 'firebase/app';

import { AppError } from '@/domain/errors';
import { createAppServices } from '@/services/app-services';
import { createDeviceDependencies } from '@/services/device/device-dependencies';
import { createFirebaseBackend } from '@/services/firebase/firebase-backend';

import type { DevControls } from './automation';
import type { Environment } from './servers/environments';
import { FakePushGateway } from './stand-ins/fake-push-gateway';
import { NotificationLog } from './stand-ins/notification-log';
import type { PlatformAdapters } from './stand-ins/platform-adapters';
import { SignalSwitch } from './stand-ins/signal-switch';
import { createSwitchableNetwork } from './stand-ins/switchable-network';

function createEmulatorBackend(adapters: PlatformAdapters, { projectId, ports }: Environment) {
  return createFirebaseBackend({
    app: initializeApp({ projectId, apiKey: 'emulator' }),
    authPersistence: adapters.authPersistence,
    emulators: {
      host: adapters.serverHost,
      authPort: ports.auth,
      firestorePort: ports.firestore,
      functionsPort: ports.functions,
    },
  });
}

/** Creates the app's services on the emulators of `environment`, with the stand-ins handed in. */
export function createDevServices(adapters: PlatformAdapters, environment: Environment) {
  const dependencies = {
    ...createDeviceDependencies(),
    ...adapters.standIns,
    backend: createEmulatorBackend(adapters, environment),
  };
  const signalSwitch = new SignalSwitch(dependencies.storage);
  const pushGateway = new FakePushGateway();
  const notificationLog = new NotificationLog();
  const services = createAppServices({
    ...dependencies,
    ...createSwitchableNetwork(dependencies, signalSwitch),
    notifier: pushGateway.decorateNotifier(notificationLog.decorateNotifier(dependencies.notifier)),
    createPushReceiver: () => pushGateway,
  });

  const { account } = services;
  const controls: DevControls = {
    async signIn({ customToken, user }) {
      if (signalSwitch.isOffline()) throw new AppError('unreachable');
      await account.restore();
      if (account.state.getState().status === 'signed_in') await account.signOut();
      await account.signInWithToken(customToken, user);
    },
    setOffline: (isOffline) => signalSwitch.setOffline(isOffline),
    async setPermissionDenied(isDenied) {
      pushGateway.setPermissionDenied(isDenied);
      const state = account.state.getState();
      if (state.status === 'signed_in') await state.session.reminders.refresh();
    },
  };
  return { adapters, services, signalSwitch, pushGateway, notificationLog, controls };
}

export type DevServices = ReturnType<typeof createDevServices>;
