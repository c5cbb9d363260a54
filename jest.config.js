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
  resolver: '<rootDir>/tests/support/jest/resolver.js',
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns,
  setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpReactNative.ts'],
};

module.exports = {
  testTimeout: 90_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,functions/src,dev}/**/*.test.ts'],
    },
    {
      ...reactNativeProject,
      displayName: 'app',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    },
  ],
};
