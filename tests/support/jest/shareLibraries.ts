// Jest loads each module again for each test file, and V8 then optimizes it again.
// These libraries are large and keep no state of a test, so a worker loads them once.
declare function requireInWorker(moduleName: string): unknown;

const SHARED_MODULE_NAMES = [
  '@grpc/grpc-js',
  'express',
  'firebase-admin/app',
  'firebase-admin/auth',
  'firebase-admin/firestore',
  'i18next',
  'mailparser',
  'moment-timezone/builds/moment-timezone-with-data-10-year-range',
  'nodemailer',
  'sharp',
  'smtp-server',
  'zod',
];

for (const moduleName of SHARED_MODULE_NAMES) {
  jest.doMock(moduleName, () => requireInWorker(moduleName));
}

// The app's Firestore SDK compiles its protocol definition again for each client.
jest.mock('@grpc/proto-loader', () => ({
  fromJSON: require('es-toolkit').once(
    jest.requireActual('@grpc/proto-loader').fromJSON,
  ),
}));
