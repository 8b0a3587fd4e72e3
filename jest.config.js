const preset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  'supercluster',
  'kdbush',
  'fast-check',
  'pure-rand',
  '@shopify/flash-list',
  '@maplibre',
  '@gorhom',
  '@protomaps',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/__tests__/support/environment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  moduleNameMapper: {
    // Metro loads this source too. Worklets in the CommonJS build capture all of react-native.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transform: { '\\.pmtiles$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
  // The first screen test of a file compiles the whole app.
  testTimeout: 300_000,
  // A worker that has run screen tests can need over a second to exit. Jest's default of 500 ms
  // reports that as a leaked handle.
  workerGracefulExitTimeout: 5000,
};
