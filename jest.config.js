const { availableParallelism } = require('node:os');

const androidPreset = require('jest-expo/android/jest-preset');

const [, { caller }] = androidPreset.transform['\\.[jt]sx?$'];
// The engine that Metro names for the phone. Without it, Babel also rewrites every class and async function.
const BABEL_TRANSFORM = ['babel-jest', { caller: { ...caller, engine: 'hermes' } }];
// Packages that ship untranspiled or only as ES modules.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  'standard-navigation',
  '@shopify/flash-list',
  '@material/material-color-utilities',
  '@noble/hashes',
  'entities',
];
// The files of those packages that are CommonJS already. The router's test helpers need their `jest.mock` calls hoisted.
const COMPILED_FILES = [
  '/node_modules/.*/lib/commonjs/.*\\.js$',
  '/node_modules/expo-router/build/(?!testing-library/)',
];

const COMMON_OPTIONS = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transform: { '\\.[jt]sx?$': BABEL_TRANSFORM, '\\.mjs$': BABEL_TRANSFORM },
  // A global lookup is slow inside Jest's sandbox. These become parameters of each module instead.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'String', 'Uint8Array'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`, ...COMPILED_FILES],
};

module.exports = {
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 180_000,
  testSequencer: '<rootDir>/test/support/test-sequencer.js',
  projects: [
    // Code without React Native skips the cost of loading it.
    {
      ...COMMON_OPTIONS,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/adapters/'],
    },
    {
      ...COMMON_OPTIONS,
      preset: 'jest-expo/android',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup-jest.ts'],
    },
  ],
};
