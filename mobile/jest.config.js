const path = require('node:path');

/** Packages that publish only ES modules, Flow or JSX, matched by name prefix. */
const UNCOMPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@hyunbinseo',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'p-limit',
  'p-timeout',
  'react-native',
  'standard-navigation',
  'yocto-queue',
];

/** The flows that reach platform-specific code: pickers, passkeys and Bluetooth permissions. */
const PLATFORM_FLOWS = ['account', 'customerFiles', 'printing', 'settlement'];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testPathIgnorePatterns: platform === 'android' ? [`/test/flows/(?!(${PLATFORM_FLOWS.join('|')})\\.)`] : [],
    cacheDirectory: '<rootDir>/../node_modules/.cache/jest',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/resetDevice.ts'],
    // A global variable is slow to read in jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyStylesheet.ts',
      '^@/(.*)$': '<rootDir>/$1',
      // Node builds: the React Native builds are ES modules, and axios's has no HTTP adapter.
      '^axios$': require.resolve('axios'),
      '^uuid$': require.resolve('uuid'),
      '^lucide-react-native/icons/(.*)$': path.join(
        path.dirname(require.resolve('lucide-react-native')),
        'icons/$1.js',
      ),
      // The source, as Metro uses it: worklets in the CommonJS build capture all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      // expo-router/testing-library substitutes this mock, which lacks hooks that the bottom sheet calls.
      '^react-native-reanimated/mock$': '<rootDir>/test/actualReanimated.js',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/globalSetup.js',
  globalTeardown: '<rootDir>/test/globalTeardown.js',
  testTimeout: 60_000,
  // A worker retains about 150 MB for each flow test file that it has run.
  workerIdleMemoryLimit: '1GB',
};
