const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Cancels the timers that outlive a test file, such as RTK Query's cache expiry. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    for (const startTimer of [setTimeout, setInterval]) {
      this.global[startTimer.name] = (...args) => {
        const timer = startTimer(...args);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  async teardown() {
    this.timers.forEach(timer => clearTimeout(timer));
    await super.teardown();
  }
};
