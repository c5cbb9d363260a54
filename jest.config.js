const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@rnw-community',
  '@firebase',
  '@hookform',
  '@reduxjs',
  'firebase',
  'immer',
  'kdbush',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
];

const nodeProject = {testEnvironment: 'node', transformIgnorePatterns};

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/tests/support/jest/AppEnvironment.js',
  resolver: '<rootDir>/tests/support/jest/resolver.js',
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns,
  setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpReactNative.ts'],
};

const backendProject = {
  globalSetup: '<rootDir>/tests/support/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/jest/globalTeardown.ts',
};

// These suites share one database, which each test clears.
const runner = '<rootDir>/tests/support/jest/SerialRunner.js';

module.exports = {
  testTimeout: 90_000,
  // A worker retains about 250 MB for each acceptance file until it is restarted.
  workerIdleMemoryLimit: '700MB',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{domain,functions/src,dev,tests/indexes}/**/*.test.ts',
      ],
    },
    {
      ...reactNativeProject,
      displayName: 'app',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    },
    {
      ...nodeProject,
      ...backendProject,
      displayName: 'server',
      setupFilesAfterEnv: [
        '<rootDir>/tests/support/jest/silenceServerWarnings.ts',
      ],
      testMatch: [
        '<rootDir>/tests/{contracts,functions,rules,soak}/**/*.test.ts',
      ],
    },
    {
      ...reactNativeProject,
      ...backendProject,
      runner,
      displayName: 'acceptance',
      testMatch: ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}'],
    },
    {
      ...nodeProject,
      ...backendProject,
      runner,
      displayName: 'e2e',
      testMatch: ['<rootDir>/tests/{callables,e2e}/**/*.test.ts'],
    },
  ],
};
