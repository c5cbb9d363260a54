// The Firestore emulator occasionally corrupts a gRPC Listen stream, after which the SDK
// backs off for a minute: https://github.com/firebase/firebase-tools/issues/8654
// `launchApp` reconnects when the SDK logs the fault, but a stream can also stall without an error.
// TestEnvironment.js limits the retry to tests that timed out.
jest.retryTimes(1, {logErrorsBeforeRetry: true});
