import {escapeRegExp, flattenObject, mapValues, pickBy, uniq} from 'es-toolkit';
import {readdirSync, readFileSync} from 'node:fs';
import {CATALOGUES} from './catalogue';
import {type Language, LANGUAGES} from './localeSettings';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;
const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');
const ENGLISH_KEYS = Object.keys(getTextsByKey('en'));

function getTextsByKey(language: Language): Record<string, string> {
  return flattenObject(CATALOGUES[language]);
}

/** Ignores `count` in a singular form, which can spell it as a word. */
function getParameterNames(text: string, key: string): string[] {
  return uniq(text.match(/(?<=\{\{).*?(?=\}\})/g) ?? [])
    .filter(name => !(name === 'count' && key.endsWith('_one')))
    .sort();
}

/** One pattern for each key literal in the product's source. A `${…}` matches within one path segment. */
function findKeyPatterns(): RegExp[] {
  const areaNames = Object.keys(CATALOGUES.en).join('|');
  const literalPattern = new RegExp(
    `(?<=['"\`])(${areaNames})\\.([\\w.-]|\\$\\{[^}]*\\})+`,
    'g',
  );
  return ['domain', 'functions/src', 'src']
    .flatMap(directory =>
      readdirSync(directory, {recursive: true}).map(
        name => `${directory}/${name}`,
      ),
    )
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap(path => readFileSync(path, 'utf8').match(literalPattern) ?? [])
    .map(literal => literal.split(/\$\{[^}]*\}/).map(escapeRegExp))
    .map(parts => new RegExp(`^${parts.join('[\\w-]+')}$`));
}

describe.each(TRANSLATED_LANGUAGES)('catalogue %s', language => {
  const textsByKey = getTextsByKey(language);

  it('has exactly the English keys', () => {
    expect(Object.keys(textsByKey).sort()).toEqual([...ENGLISH_KEYS].sort());
  });

  it('has the English parameters in each text', () => {
    expect(mapValues(textsByKey, getParameterNames)).toEqual(
      mapValues(getTextsByKey('en'), getParameterNames),
    );
  });
});

it.each(LANGUAGES)('has no empty or padded text in %s', language => {
  expect(
    pickBy(getTextsByKey(language), text => /^$|^\s|\s$/.test(text)),
  ).toEqual({});
});

it('has the forms _one and _other of each plural key', () => {
  const missingKeys = ENGLISH_KEYS.flatMap(key =>
    ['_one', '_other'].map(form => key.replace(PLURAL_SUFFIX_PATTERN, form)),
  ).filter(key => !ENGLISH_KEYS.includes(key));

  expect(missingKeys).toEqual([]);
});

it('has no unused key', () => {
  // getLegalDocument reads every key of a legal document.
  const patterns = [...findKeyPatterns(), /^legal\./];

  const unusedKeys = ENGLISH_KEYS.map(key =>
    key.replace(PLURAL_SUFFIX_PATTERN, ''),
  ).filter(key => !patterns.some(pattern => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

it('has no breaking space beside French punctuation', () => {
  expect(pickBy(getTextsByKey('fr'), text => / [:;?!»]|« /.test(text))).toEqual(
    {},
  );
});
