import {
  buildLocale,
  buildPhoneLocale,
} from '../../tests/support/builders/locale';
import {buildUser} from '../../tests/support/builders/user';
import {textSchema} from '../schemas/common';
import {userSchema} from '../schemas/user';
import {DEFAULT_LOCALE, getLanguageName, getUserLocale} from './locale';
import {resolveLocaleSettings} from './localeSettings';
import {translateValidationMessage} from './validationMessage';

describe('resolveLocaleSettings', () => {
  it.each([
    [['de-AT'], 'de', 'de-AT'],
    [['it-IT'], 'en', 'it-IT'],
    [['ca-ES', 'es-ES', 'en-US'], 'es', 'ca-ES'],
    [['es-419'], 'es', 'es-419'],
    [['zh-Hant-TW'], 'en', 'zh-TW'],
    [['FR-ca-u-hc-h23'], 'fr', 'fr-CA'],
    [['*', 'de'], 'de', 'de'],
    [[], 'en', 'en'],
  ])(
    'reads %j as language %s and formatTag %s',
    (tags, language, formatTag) => {
      expect(resolveLocaleSettings(tags)).toMatchObject({language, formatTag});
    },
  );

  it.each([
    ['en-US', 0],
    ['de-DE', 1],
    ['ar-EG', 6],
    ['fr', 1],
  ])('starts the week of %s on weekday %i', (tag, expectedWeekday) => {
    expect(resolveLocaleSettings([tag]).firstWeekday).toBe(expectedWeekday);
  });
});

describe('t', () => {
  it.each([
    ['en', 0, '0 bikes'],
    ['fr-FR', 0, '0 vélo'],
    ['de-DE', 1, '1 Rad'],
    ['de-DE', 1200, '1.200 Räder'],
  ])('in %s formats a count of %i as %s', (tag, count, expectedText) => {
    expect(buildLocale(tag).t('common.bikeCount', {count})).toBe(expectedText);
  });

  it.each(['<b>A & B</b>', '$t(common.action.save)', '{{name}}', '$& $1'])(
    'inserts the parameter %s literally',
    name => {
      expect(DEFAULT_LOCALE.t('billing.line.riddenBy', {name})).toBe(
        `Ridden by ${name}`,
      );
    },
  );

  it('keeps its language after another locale is created', () => {
    const {t} = buildLocale('fr-FR');

    buildLocale('de-DE');

    expect(t('common.action.save')).toBe('Enregistrer');
  });
});

describe('getUserLocale', () => {
  const phoneLocale = buildPhoneLocale('de-AT');

  it('returns English for a user without phoneLocale', () => {
    expect(getUserLocale(buildUser()).language).toBe('en');
  });

  it('follows phoneLocale without a languageChoice', () => {
    expect(getUserLocale({phoneLocale}).language).toBe('de');
  });

  it('combines languageChoice with the formats of phoneLocale', () => {
    expect(getUserLocale({phoneLocale, languageChoice: 'es'})).toMatchObject({
      language: 'es',
      formatTag: 'de-AT',
    });
  });

  it('ignores a languageChoice that only a newer release knows', () => {
    const user = userSchema.parse({
      ...buildUser({phoneLocale}),
      languageChoice: 'it',
    });

    expect(getUserLocale(user).language).toBe('de');
  });
});

describe('translateValidationMessage', () => {
  const locale = buildLocale('de-DE');

  it('translates the message of an issue with its parameters', () => {
    const {message} = textSchema.safeParse('x'.repeat(2001)).error!.issues[0]!;

    expect(translateValidationMessage(locale, message)).toBe(
      'Verwende höchstens 2.000 Zeichen.',
    );
  });

  it('returns other text unchanged', () => {
    expect(translateValidationMessage(locale, 'Rad nicht verfügbar.')).toBe(
      'Rad nicht verfügbar.',
    );
  });
});

describe('getLanguageName', () => {
  it('returns the name of a language in that language', () => {
    expect(getLanguageName('de')).toBe('Deutsch');
  });

  it('returns the upper-case code of a language without a catalogue', () => {
    expect(getLanguageName('it')).toBe('IT');
  });
});
