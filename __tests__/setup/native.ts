import * as mockCrypto from 'node:crypto';

import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

import { NODE_GLOBALS } from './node-globals';

for (const [name, value] of Object.entries(NODE_GLOBALS)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// The preset reports version 1000, for which React Navigation selects a deprecated API.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

configure({ asyncUtilTimeout: 30_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => mockCrypto.randomUUID(),
  getRandomBytes: (byteCount) => new Uint8Array(mockCrypto.randomBytes(byteCount)),
  getRandomValues: (array) => mockCrypto.randomFillSync(array),
}));

// The Android build requires its native module on import. Tests hand in `TestDatePicker`.
jest.mock('@react-native-community/datetimepicker', () => ({}));

// expo-linking reads the app's scheme from the native manifest.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'standalone', expoConfig: { scheme: 'trailmark' } },
}));
