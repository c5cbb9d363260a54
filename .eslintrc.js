const NATIVE_LIBRARIES = {
  group: [
    '@google/react-native-make-payment',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@rnw-community/*',
    'react-native-ble-plx',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-vision-camera*',
    'react-native-webview',
  ],
  message: 'Only src/services/native/ imports a native-only library.',
};
const FIREBASE = {
  group: ['/firebase', '@firebase/*'],
  message: 'Only src/redux/api/ and src/config/firebase* import firebase.',
};
const STORE_LIBRARIES = {
  group: ['react-redux', '@reduxjs/*', 'redux-persist'],
  message: 'src/components/ receives its data as props.',
};
const APP_LIBRARIES = {
  group: ['/react*', '/firebase', '@firebase/*', '@react-*/*', '@reduxjs/*'],
  message: 'Server code imports no library of the app.',
};
const SERVER_LIBRARIES = {
  group: ['/firebase-*', 'node:*'],
  message: 'Code that runs on the phone imports no library of the server.',
};
const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB.',
};
const FULL_TIME_ZONE_DATA = {
  name: 'moment-timezone',
  message: 'Import domain/moment; the full data set adds 680 KB.',
};

// In both lists, an entry imports only from the entries before it.
const APP_LAYERS = ['services', 'redux', 'hooks', 'screens', 'navigators'];
const SERVER_LAYERS = [
  ...['clients', 'core', 'data'],
  ...['mail', 'notifications', 'photos'],
  ...['auth', 'payments', 'fleets', 'support'],
  ...['bookings', 'rides', 'account', 'links'],
  ...['handlers.ts', 'cloudFunctions.ts', 'index.ts'],
];
const TEST_FILES = ['tests/**', '**/*.test.ts', '**/*.test.tsx'];

/** Where rider text must come from the catalogues. */
const TRANSLATED_PATHS = [
  'src/**',
  'domain/{account,billing,booking,callables,fleet,ride}/**',
  'functions/src/{account,auth,bookings,links,notifications,payments,rides,support}/**',
];
// A capitalized word, two lower-case words, or a word beside a `${…}`.
const SENTENCE =
  '/^[A-Z][a-z’]+([ .,:?!…]|$)|[a-z]{2} [a-z]{2}|^[^a-z]* [a-z]{2}|[a-z]{2}:? $/';
const WORD = '/[A-Za-z]{2}/';
const BRAND_NAME = '/^\\s*(Anyspoke|Apple Pay|Google Pay)\\s*$/';
const TEXT_PROPERTY =
  '/(label|title|heading|message|description|hint|text|body|subject)$/i';
/** Their text is for operators, developers and logs. */
const ENGLISH_ONLY_FILES = [
  'src/config/appSettings.ts',
  'functions/src/*/{applyOperatorCommand,forwardProblemReport,operatorMail,recordChargeResult,sendCardRefund}.ts',
];
const TECHNICAL_CONTEXTS = [
  'ImportDeclaration',
  'TSEnumDeclaration',
  'TSLiteralType',
  'Property[key.name="type"]',
  'VariableDeclarator[id.name="shadows"]',
  'MemberExpression > TemplateLiteral',
  'NewExpression[callee.name=/Error$/]',
  'CallExpression[callee.name=/^(assert|createRequestError)$/]',
  'CallExpression[callee.object.name=/^(console|logger)$/]',
  'JSXAttribute[name.name=/^(d|transform|preserveAspectRatio)$/]',
];
const RIDER_TEXT_NODES = [
  `JSXText[value=${WORD}]`,
  `JSXAttribute[name.name=${TEXT_PROPERTY}] > Literal[value=${WORD}]`,
  `Literal[value=${SENTENCE}][raw=/^['"]/]`,
  `TemplateElement[value.raw=${SENTENCE}]`,
];
const LITERAL_RIDER_TEXT = {
  selector: `:matches(${RIDER_TEXT_NODES}):not([value=${BRAND_NAME}], :matches(${TECHNICAL_CONTEXTS}) *)`,
  message: 'Move rider text to domain/localization/ and read it with t().',
};

function createLayerZones(parentDirectory, layers) {
  const paths = layers.map(layer => `./${parentDirectory}/${layer}`);
  return paths.slice(0, -1).map((target, index) => ({
    target,
    from: paths.slice(index + 1),
    message: `The import order of ${parentDirectory} is ${layers.join(' < ')}.`,
  }));
}

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {paths: [ICON_BARREL, FULL_TIME_ZONE_DATA], patterns},
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['functions/lib/', 'build/', 'vendor/', 'ios/', 'android/'],
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
  rules: {curly: 'error'},
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['index.js', 'src/**', 'domain/**', 'functions/src/**', 'dev/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              ...createLayerZones('src', APP_LAYERS),
              ...createLayerZones('functions/src', SERVER_LAYERS),
              {
                target: './functions/src/rides/*.ts',
                from: './functions/src/rides/reservations',
              },
              {
                target: './functions/src/rides/locationShares',
                from: './functions/src/rides',
                except: ['./locationShares'],
              },
              {
                target: './src/components',
                from: APP_LAYERS.map(name => `./src/${name}`),
              },
              {
                target: ['./src/config', './src/constants', './src/routes'],
                from: ['./src/navigators', './src/screens', './src/hooks'],
              },
              {
                target: ['./src/!(services)/**/*', './src/services/*.ts'],
                from: './src/services/native',
                message: 'Only the entry points hand in native services.',
              },
              {target: './domain', from: ['./src', './functions']},
              {target: './src', from: './functions'},
              {target: './functions', from: './src'},
              {
                target: ['./index.js', './src', './domain', './functions'],
                from: ['./dev', './tests', './benchmarks'],
              },
              {target: './dev', from: ['./tests', './benchmarks']},
            ],
          },
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'domain/**/*.ts'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports(SERVER_LIBRARIES, NATIVE_LIBRARIES, FIREBASE),
        'no-console': ['error', {allow: ['warn', 'error']}],
        // Node has these globals; Hermes lacks them or implements them in part.
        'no-restricted-globals': ['error', 'Buffer', 'TextDecoder', 'URL'],
      },
    },
    {
      files: ['src/services/native/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(SERVER_LIBRARIES, FIREBASE),
    },
    {
      files: ['src/redux/api/**/*.ts', 'src/config/firebase*.ts'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(SERVER_LIBRARIES, NATIVE_LIBRARIES),
    },
    {
      files: ['src/components/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(
        SERVER_LIBRARIES,
        NATIVE_LIBRARIES,
        FIREBASE,
        STORE_LIBRARIES,
      ),
    },
    {
      files: ['domain/**/*.ts'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(SERVER_LIBRARIES, APP_LIBRARIES),
    },
    {
      files: ['functions/src/**/*.ts'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(APP_LIBRARIES),
    },
    {
      files: TRANSLATED_PATHS,
      excludedFiles: [...TEST_FILES, ...ENGLISH_ONLY_FILES],
      rules: {'no-restricted-syntax': ['error', LITERAL_RIDER_TEXT]},
    },
    {
      files: TEST_FILES,
      env: {jest: true, node: true},
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'MemberExpression[property.name="toBeNull"] Identifier[name=/^queryBy/]',
            message:
              'Use not.toBeOnTheScreen(): a failing toBeNull() takes seconds to print the element.',
          },
        ],
        'jest/expect-expect': [
          'error',
          {assertFunctionNames: ['expect*', 'assert*', '*.assert*']},
        ],
      },
    },
  ],
};
