const {default: DefaultSequencer} = require('@jest/test-sequencer');
const {sortBy} = require('es-toolkit');

const LONG_FILE_PATTERN =
  /tests\/(acceptance|e2e|soak|store)\/|concurrent|injectedFaults/;

/** Sorts files without `globalSetup` first, to run while the backend starts, and then long files, to balance the workers. */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    return sortBy(super.sort(tests), [
      ({context}) => (context.config.globalSetup ? 1 : 0),
      ({path}) => (LONG_FILE_PATTERN.test(path) ? 0 : 1),
    ]);
  }
};
