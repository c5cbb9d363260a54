import {
  DEFAULT_LOCALE_SETTINGS,
  type LocaleSettings,
  resolveLocaleSettings,
} from '../../domain/localization/localeSettings';
import type {LocaleService} from '../../src/services/device';
import {createEmitter} from './emitter';

export interface FakeLocale extends LocaleService {
  /** Replaces every setting with those of a tag such as `de-AT`. */
  setLanguageTag(languageTag: string): void;
  updateSettings(changes: Partial<LocaleSettings>): void;
}

export function createFakeLocale(): FakeLocale {
  const emitter = createEmitter();
  let settings = DEFAULT_LOCALE_SETTINGS;

  function updateSettings(changes: Partial<LocaleSettings>) {
    settings = {...settings, ...changes};
    emitter.emit();
  }

  return {
    getSettings: () => settings,
    watchSettings: emitter.subscribe,
    setLanguageTag: languageTag =>
      updateSettings(resolveLocaleSettings([languageTag])),
    updateSettings,
  };
}
