import {mapValues, memoize} from 'es-toolkit';
import {createInstance} from 'i18next';
import type {User} from '../schemas/user';
import {CATALOGUES, type TextArguments, type TextKey} from './catalogue';
import {
  DEFAULT_LOCALE_SETTINGS,
  type Language,
  languageSchema,
  type LocaleSettings,
} from './localeSettings';

/** The first parameter of every function that makes rider text. */
export interface Locale extends Readonly<LocaleSettings> {
  /** `count` selects the plural form. Numbers are formatted, so pass a year or a code as a string. */
  t<Key extends TextKey>(key: Key, ...parameters: TextArguments<Key>): string;
  /** Memoized, because constructing an Intl.NumberFormat is slow on Hermes. */
  getNumberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat;
}

/** `languageChoice` overrides the language of `phoneLocale` and keeps its formats. */
export function createLocale(
  phoneLocale?: LocaleSettings | null,
  languageChoice?: Language | null,
): Locale {
  const settings = phoneLocale ?? DEFAULT_LOCALE_SETTINGS;
  const language = languageChoice ?? settings.language;
  const i18next = createInstance();
  i18next.init({
    lng: language,
    fallbackLng: 'en',
    resources: mapValues(CATALOGUES, translation => ({translation})),
    initAsync: false,
    // React Native renders plain text, and `renderMail` escapes mail and pages.
    interpolation: {escapeValue: false},
    showSupportNotice: false,
  });
  const getNumberFormat = memoize(
    (options: Intl.NumberFormatOptions) =>
      // Every catalogue uses Latin digits, whatever the phone's own language.
      new Intl.NumberFormat(`${settings.formatTag}-u-nu-latn`, options),
    {getCacheKey: options => JSON.stringify(options)},
  );

  const getPlainText = memoize((key: string) => i18next.t(key));

  function translateKey(key: string, parameters?: object): string {
    if (!parameters) {
      return getPlainText(key);
    }
    const values: Record<string, unknown> = {...parameters};
    return i18next.t(key, {
      count: typeof values.count === 'number' ? values.count : undefined,
      replace: mapValues(values, value =>
        typeof value === 'number' ? getNumberFormat({}).format(value) : value,
      ),
    });
  }

  return {...settings, language, t: translateKey, getNumberFormat};
}

/** English with the formats of release 1.0.0, for text that has no rider as its reader. */
export const DEFAULT_LOCALE = createLocale();

/** "de" → "Deutsch". A code without a catalogue, which a later release can store, is returned in upper case. */
export function getLanguageName(languageCode: string): string {
  const language = languageSchema.safeParse(languageCode).data;
  return language
    ? createLocale(null, language).t('account.language.ownName')
    : languageCode.toUpperCase();
}

/** English for a missing user, and for one who has used only release 1.0.0. */
export function getUserLocale(
  user: Pick<User, 'phoneLocale' | 'languageChoice'> | null | undefined,
): Locale {
  return createLocale(user?.phoneLocale, user?.languageChoice);
}
