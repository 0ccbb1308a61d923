import { configure } from '@testing-library/react-native';

import { NODE_GLOBALS } from './node-globals';

for (const [name, value] of Object.entries(NODE_GLOBALS)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

configure({ asyncUtilTimeout: 30_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomBytes: (byteCount) => new Uint8Array(require('node:crypto').randomBytes(byteCount)),
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
}));
