import {isEqual} from 'es-toolkit';
import {AppState} from 'react-native';
import {
  getCountry,
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import {
  type LocaleSettings,
  resolveLocaleSettings,
} from '../../../domain/localization/localeSettings';
import type {LocaleService} from '../device';

export function createNativeLocale(): LocaleService {
  const listeners = new Set<() => void>();
  let settings = readSettings();
  // The library has no change event, and the settings are changed in another app.
  AppState.addEventListener('change', () => {
    const newSettings = readSettings();
    if (!isEqual(newSettings, settings)) {
      settings = newSettings;
      listeners.forEach(listener => listener());
    }
  });
  return {
    getSettings: () => settings,
    watchSettings(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function readSettings(): LocaleSettings {
  // The library reports the region 419, Latin America, as UN.
  const region = getCountry().replace('UN', '419');
  return {
    ...resolveLocaleSettings(
      getLocales().map(({languageCode}) => `${languageCode}-${region}`),
    ),
    uses24HourClock: uses24HourClock(),
    usesMetricSystem: usesMetricSystem(),
  };
}
