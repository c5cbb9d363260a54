const {TestEnvironment: NodeEnvironment} = require('jest-environment-node');
const {isPromise} = require('node:util/types');

// Each test file has its own `Promise` class, and `runTransaction` checks `instanceof Promise`.
Object.defineProperty(Promise, Symbol.hasInstance, {value: isPromise});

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

  handleTestEvent({name}) {
    // Firestore and gRPC read `Error().stack` for each request, and Jest's formatter is slow.
    // Errors of the test's own context keep their source-mapped stacks.
    if (name === 'run_start') {
      Error.prepareStackTrace = undefined;
      Error.stackTraceLimit = 10;
    }
  }

  async teardown() {
    // Some timers outlive their test file, such as RTK Query's cache expiry.
    this.timers.forEach(timer => clearTimeout(timer));
    await super.teardown();
  }
};
