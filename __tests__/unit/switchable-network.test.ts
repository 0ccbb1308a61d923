import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

import { SignalSwitch } from '@/dev/stand-ins/signal-switch';
import { createSwitchableNetwork } from '@/dev/stand-ins/switchable-network';

async function createOfflineNetwork() {
  const database = {
    commit: jest.fn(async () => 'accepted'),
    listenToProfile: jest.fn(() => () => {}),
    close: async () => {},
  };
  const signalSwitch = new SignalSwitch(AsyncStorage);
  await signalSwitch.setOffline(true);
  const network = createSwitchableNetwork(
    { backend: { openDatabase: () => database }, onNetworkChange: () => () => {} },
    signalSwitch,
  );
  return { ...network, database, signalSwitch };
}

test('a callable rejects as unreachable while offline', async () => {
  const { backend } = await createOfflineNetwork();

  await expect(backend.call('updateProfile', { displayName: 'Sam' })).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test('a commit is held until the signal returns', async () => {
  const { backend, database, signalSwitch } = await createOfflineNetwork();

  const result = backend.openDatabase('user').commit([]);
  expect(database.commit).not.toHaveBeenCalled();
  await signalSwitch.setOffline(false);

  expect(await result).toBe('accepted');
});

test('closing the database drops a held commit', async () => {
  const { backend, database, signalSwitch } = await createOfflineNetwork();
  const switchableDatabase = backend.openDatabase('user');

  switchableDatabase.commit([]);
  await switchableDatabase.close();
  await signalSwitch.setOffline(false);

  expect(database.commit).not.toHaveBeenCalled();
});

test('a listener attaches when the signal returns', async () => {
  const { backend, database, signalSwitch } = await createOfflineNetwork();
  const observer = { onDisconnect: jest.fn() };

  backend.openDatabase('user').listenToProfile(observer);
  expect(database.listenToProfile).not.toHaveBeenCalled();
  await signalSwitch.setOffline(false);

  expect(database.listenToProfile).toHaveBeenCalledWith(observer);
});

test('the network monitor reports each state of the switch', async () => {
  const { onNetworkChange, signalSwitch } = await createOfflineNetwork();
  const listener = jest.fn();

  onNetworkChange(listener);
  await signalSwitch.setOffline(false);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the switch survives a restart', async () => {
  await createOfflineNetwork();
  const restoredSwitch = new SignalSwitch(AsyncStorage);

  await restoredSwitch.restore();

  expect(restoredSwitch.isOffline()).toBe(true);
});
