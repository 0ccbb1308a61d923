const path = require('node:path');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages, by name prefix, that ship ES modules or uncompiled React Native source. */
const ES_MODULE_PACKAGES = ['@exodus/bytes', 'fflate', 'read-excel-file', 'saxen', 'worker-f'];
const NATIVE_PACKAGES = [
  ...ES_MODULE_PACKAGES,
  '@?expo',
  '@?firebase/',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  setupFilesAfterEnv: ['<rootDir>/__tests__/setup/long-timers.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/functions/lib/', '<rootDir>/dev/.data/', '<rootDir>/dist/'],
};

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/{unit,simulation,rules,integration,e2e}/**/*.test.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

function createNativeProject(displayName, preset) {
  const { watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    ...sharedOptions,
    displayName,
    testMatch: [
      '<rootDir>/__tests__/{screens,components}/**/*.test.tsx',
      '<rootDir>/__tests__/native/**/*.test.ts',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...sharedOptions.moduleNameMapper,
      // The React Native build of Firestore needs XMLHttpRequest, which Node lacks.
      '^@firebase/firestore$': require.resolve('@firebase/firestore'),
      '^@firebase/firestore/lite$': require.resolve('@firebase/firestore/lite'),
    },
    transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${NATIVE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      path.dirname(require.resolve('@firebase/firestore')),
    ],
    setupFiles: [
      '<rootDir>/__tests__/setup/node-globals.ts',
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: [
      ...sharedOptions.setupFilesAfterEnv,
      '<rootDir>/__tests__/setup/native.ts',
    ],
  };
}

module.exports = {
  projects: [
    nodeProject,
    createNativeProject('ios', iosPreset),
    createNativeProject('android', androidPreset),
  ],
  testTimeout: 120_000,
  // In the Firestore emulator, a transaction's query blocks writes by other test files to the same
  // collection, and parallel files then fail with lock timeouts.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
};
