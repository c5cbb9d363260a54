const {default: TestRunner} = require('jest-runner');

module.exports = class SerialRunner extends TestRunner {
  isSerial = true;
};
