import {createLocale, type Locale} from '../../../domain/localization/locale';
import {
  type LocaleSettings,
  resolveLocaleSettings,
} from '../../../domain/localization/localeSettings';

/** The settings of a phone that is set to a tag such as `de-AT`. */
export function buildPhoneLocale(
  languageTag: string,
  overrides: Partial<LocaleSettings> = {},
): LocaleSettings {
  return {...resolveLocaleSettings([languageTag]), ...overrides};
}

export function buildLocale(
  languageTag: string,
  overrides: Partial<LocaleSettings> = {},
): Locale {
  return createLocale(buildPhoneLocale(languageTag, overrides));
}
