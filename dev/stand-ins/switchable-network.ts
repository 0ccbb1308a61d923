import { AppError } from '@/domain/errors';
import type { Backend, RemoteDatabase, SnapshotObserver } from '@/services/backend';
import type { Dependencies } from '@/services/dependencies';
import type { Unsubscribe } from '@/services/emitter';

import type { SignalSwitch } from './signal-switch';

type NetworkDependencies = Pick<Dependencies, 'backend' | 'onNetworkChange'>;

/** Keeps the listener that `listen` starts attached only while there is a signal. */
function listenWhileOnline<Document>(
  signalSwitch: SignalSwitch,
  observer: SnapshotObserver<Document>,
  listen: (observer: SnapshotObserver<Document>) => Unsubscribe,
): Unsubscribe {
  let detach: Unsubscribe | null = null;
  const updateListener = () => {
    detach?.();
    detach = signalSwitch.isOffline() ? null : listen(observer);
    if (!detach) observer.onDisconnect();
  };
  const unsubscribeFromSwitch = signalSwitch.subscribe(updateListener);
  updateListener();
  return () => {
    unsubscribeFromSwitch();
    detach?.();
  };
}

function decorateDatabase(database: RemoteDatabase, signalSwitch: SignalSwitch): RemoteDatabase {
  const heldCommits: (() => void)[] = [];
  const unsubscribeFromSwitch = signalSwitch.subscribe(() =>
    heldCommits.splice(0).forEach((releaseCommit) => releaseCommit()),
  );

  return {
    ...database,
    async commit(writes) {
      if (signalSwitch.isOffline()) await new Promise<void>((resolve) => heldCommits.push(resolve));
      return database.commit(writes);
    },
    listenToCollection: (request, observer) =>
      listenWhileOnline(signalSwitch, observer, () =>
        database.listenToCollection(request, observer),
      ),
    listenToLatestRevision: (sectionId, observer) =>
      listenWhileOnline(signalSwitch, observer, () =>
        database.listenToLatestRevision(sectionId, observer),
      ),
    listenToRevisionPage: (request, observer) =>
      listenWhileOnline(signalSwitch, observer, () =>
        database.listenToRevisionPage(request, observer),
      ),
    listenToOwnMemberships: (observer) =>
      listenWhileOnline(signalSwitch, observer, database.listenToOwnMemberships),
    listenToProfile: (observer) =>
      listenWhileOnline(signalSwitch, observer, database.listenToProfile),
    listenToInviteCodes: (sectionId, observer) =>
      listenWhileOnline(signalSwitch, observer, () =>
        database.listenToInviteCodes(sectionId, observer),
      ),
    setReminderTimeZone: (sectionId, timeZone) =>
      signalSwitch.isOffline()
        ? Promise.reject(new AppError('unreachable'))
        : database.setReminderTimeZone(sectionId, timeZone),
    close() {
      unsubscribeFromSwitch();
      return database.close();
    },
  };
}

function decorateBackend(backend: Backend, signalSwitch: SignalSwitch): Backend {
  const requireSignal = <Result>(sendRequest: () => Promise<Result>) =>
    signalSwitch.isOffline() ? Promise.reject(new AppError('unreachable')) : sendRequest();

  return {
    ...backend,
    call: (name, input) => requireSignal(() => backend.call(name, input)),
    signIn: (customToken) => requireSignal(() => backend.signIn(customToken)),
    openDatabase: (userId) => decorateDatabase(backend.openDatabase(userId), signalSwitch),
  };
}

/** Returns dependencies that behave as a phone with no signal while `signalSwitch` is offline. */
export function createSwitchableNetwork(
  { backend, onNetworkChange }: NetworkDependencies,
  signalSwitch: SignalSwitch,
): NetworkDependencies {
  return {
    backend: decorateBackend(backend, signalSwitch),
    onNetworkChange(listener) {
      const unsubscribeFromDevice = onNetworkChange((isConnected) =>
        listener(isConnected && !signalSwitch.isOffline()),
      );
      const unsubscribeFromSwitch = signalSwitch.subscribe(() =>
        listener(!signalSwitch.isOffline()),
      );
      if (signalSwitch.isOffline()) listener(false);
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromSwitch();
      };
    },
  };
}
