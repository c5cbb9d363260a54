const {default: TestRunner} = require('jest-runner');

/** Runs its projects' test files one at a time. */
module.exports = class SerialRunner extends TestRunner {
  constructor(globalConfig, context) {
    super({...globalConfig, maxWorkers: 1}, context);
  }
};
