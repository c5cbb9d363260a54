import {readFileSync} from 'node:fs';

it.each(['index.js', 'dev/index.js'])(
  '%s imports react-native-get-random-values first',
  path => {
    const firstImport = readFileSync(path, 'utf8').match(/^import .*/m)?.[0];

    expect(firstImport).toBe("import 'react-native-get-random-values';");
  },
);

it('lists every variable that index.js imports from @env in .env.example', () => {
  const importedNames =
    readFileSync('index.js', 'utf8')
      .match(/import \{([^}]*)\} from '@env'/)?.[1]
      ?.match(/\w+/g) ?? [];
  const exampleNames = readFileSync('.env.example', 'utf8').match(
    /^\w+(?==)/gm,
  );

  expect(importedNames).toContain('FIREBASE_API_KEY');
  expect(exampleNames).toEqual(expect.arrayContaining(importedNames));
});

it.each([
  [
    'android/app/src/main/java/com/anyspoke/app/MainApplication.kt',
    'jsMainModulePath = "dev/index"',
  ],
  ['ios/Anyspoke/AppDelegate.swift', 'forBundleRoot: "dev/index"'],
])('%s requests dev/index from Metro', (path, expectedSource) => {
  expect(readFileSync(path, 'utf8')).toContain(expectedSource);
});

it.each(['index.js', 'dev/index.js'])(
  '%s imports the Intl.PluralRules polyfill',
  path => {
    expect(readFileSync(path, 'utf8')).toContain("import 'intl-pluralrules';");
  },
);
