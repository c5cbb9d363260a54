const {TestEnvironment: NodeEnvironment} = require('jest-environment-node');
const {isPromise} = require('node:util/types');

/** Below `asyncUtilTimeout` and the timeout of `waitUntil`. */
const MIN_RETRIED_DURATION_MS = 15_000;

// Each test file has its own `Promise` class, and `runTransaction` checks `instanceof Promise`.
Object.defineProperty(Promise, Symbol.hasInstance, {value: isPromise});

// Jest's main process exits when the backend fails to load, while workers are in waitForBackend.ts.
process.once('disconnect', () => process.exit(1));

/**
 * This module runs in the worker's context, and `this.global` is the test file's context.
 * `requireInWorker` lets shareLibraries.ts load a library in the worker's.
 */
module.exports = class TestEnvironment extends NodeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.requireInWorker = require;
    // A library from `requireInWorker` must read the emulator addresses that a test sets.
    this.global.process.env = process.env;

    for (const startTimer of [setTimeout, setInterval]) {
      this.global[startTimer.name] = (...args) => {
        const timer = startTimer(...args);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  handleTestEvent({name, test}) {
    // Firestore and gRPC read `Error().stack` for each request, and Jest's formatter is slow.
    // Errors of the test's own context keep their source-mapped stacks.
    if (name === 'run_start') {
      Error.prepareStackTrace = undefined;
      Error.stackTraceLimit = 10;
    }
    // A stream fault (retryAfterStreamFaults.ts) fails a test only by a timeout. Retrying a faster
    // failure would hide a race, so its errors are restored, which makes Jest skip the attempt.
    if (name === 'test_retry' && test.duration < MIN_RETRIED_DURATION_MS) {
      test.errors = test.retryReasons.splice(0);
    }
  }

  async teardown() {
    // Some timers outlive their test file, such as RTK Query's cache expiry.
    this.timers.forEach(timer => clearTimeout(timer));
    await super.teardown();
  }
};
