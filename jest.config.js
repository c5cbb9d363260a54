const {availableParallelism} = require('node:os');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@rnw-community',
  '@firebase(?!/firestore/)',
  '@google',
  '@hookform',
  '@reduxjs',
  'firebase',
  'immer',
  'kdbush',
  'p-(limit|map|timeout)',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
  'yocto-queue',
];

function createSwcTransform(parser) {
  const transform = {
    react: {runtime: 'automatic'},
    // React Native's classes declare fields, such as `state`, only for their types.
    useDefineForClassFields: false,
  };
  return [
    '@swc/jest',
    {
      jsc: {target: 'es2022', parser, transform},
      // Each test file loads its modules anew, so a library loads on first use.
      module: {type: 'commonjs', lazy: true},
    },
  ];
}

const nodeProject = {
  testEnvironment: '<rootDir>/tests/support/jest/TestEnvironment.js',
  setupFiles: ['<rootDir>/tests/support/jest/shareLibraries.ts'],
  // A global lookup is slow in a test file's context.
  sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Object'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: {
    'node_modules/@?react-native(-ble-plx)?/.*\\.js$': createSwcTransform({
      syntax: 'flow',
      jsx: true,
      all: true,
      components: true,
      enums: true,
    }),
    '\\.m?js$': createSwcTransform({syntax: 'ecmascript', jsx: true}),
    '\\.ts$': createSwcTransform({syntax: 'typescript'}),
    '\\.tsx$': createSwcTransform({syntax: 'typescript', tsx: true}),
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

const reactNativeProject = {
  ...nodeProject,
  preset: '@react-native/jest-preset',
  testEnvironmentOptions: {customExportConditions: ['require', 'react-native']},
  moduleNameMapper: {
    '^lucide-react-native/icons/': '<rootDir>/tests/support/jest/iconMock.js',
  },
  resolver: '<rootDir>/tests/support/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpReactNative.ts'],
};

const backendProject = {
  globalSetup: '<rootDir>/tests/support/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/jest/globalTeardown.ts',
  setupFilesAfterEnv: [
    '<rootDir>/tests/support/jest/waitForBackend.ts',
    '<rootDir>/tests/support/jest/silenceServerWarnings.ts',
  ],
};

module.exports = {
  testTimeout: 90_000,
  // Workers spend part of their time waiting for the emulator.
  maxWorkers: Math.min(8, 2 * availableParallelism()),
  // A worker retains memory from each acceptance file until it is restarted.
  workerIdleMemoryLimit: '1500MB',
  testSequencer: '<rootDir>/tests/support/jest/Sequencer.js',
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
      // The tests of a file share `firestore` and `auth`, and so any spy on them.
      restoreMocks: true,
      testMatch: [
        '<rootDir>/tests/{contracts,functions,rules,soak,store}/**/*.test.ts',
      ],
    },
    {
      ...reactNativeProject,
      ...backendProject,
      displayName: 'acceptance',
      setupFilesAfterEnv: [
        ...reactNativeProject.setupFilesAfterEnv,
        ...backendProject.setupFilesAfterEnv,
        '<rootDir>/tests/support/jest/retryAfterStreamFaults.ts',
      ],
      testMatch: ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}'],
    },
    {
      ...nodeProject,
      ...backendProject,
      displayName: 'e2e',
      testMatch: ['<rootDir>/tests/{callables,e2e}/**/*.test.ts'],
    },
  ],
};
