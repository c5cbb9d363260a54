const path = require('node:path');

const RELEASE_ENTRY_PATH = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [
    {
      test: filename => filename === RELEASE_ENTRY_PATH,
      plugins: [
        [
          'module:react-native-dotenv',
          {path: path.join(__dirname, '.env'), quiet: true},
        ],
      ],
    },
  ],
};
