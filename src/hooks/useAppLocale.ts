import {isEqual} from 'es-toolkit';
import {useEffect, useEffectEvent, useMemo, useSyncExternalStore} from 'react';
import {createLocale, type Locale} from '../../domain/localization/locale';
import {
  DEFAULT_LOCALE_SETTINGS,
  type LocaleSettings,
} from '../../domain/localization/localeSettings';
import {updateUser, useWatchUserQuery} from '../redux/api/userApi';
import {selectUser} from '../redux/features/sessionSlice';
import {useListener} from './useListener';
import {useServices} from './useServices';
import {useAppSelector} from './useStore';
import {useUser} from './useUser';

/** The phone's settings, regardless of `languageChoice`. */
export function usePhoneLocale(): LocaleSettings {
  const {watchSettings, getSettings} = useServices().locale;
  return useSyncExternalStore(watchSettings, getSettings);
}

/** The value of `LocaleContext`. Everything below its provider calls `useLocale`. */
export function useAppLocale(): Locale {
  const phoneLocale = usePhoneLocale();
  const languageChoice = useAppSelector(
    state => selectUser(state)?.languageChoice ?? null,
  );
  return useMemo(
    () => createLocale(phoneLocale, languageChoice),
    [languageChoice, phoneLocale],
  );
}

/** Copies the phone's settings to the user document, for the server's mail and notifications. */
export function usePhoneLocaleSync(): void {
  const phoneLocale = usePhoneLocale();
  const userId = useUser().id;
  const {value: user, status} = useListener(useWatchUserQuery(userId));
  const {firebase} = useServices();

  // Not a dependency of the effect: two phones would overwrite each other's `phoneLocale` in a loop.
  const savePhoneLocale = useEffectEvent(() => {
    if (!isEqual(user?.phoneLocale ?? DEFAULT_LOCALE_SETTINGS, phoneLocale)) {
      updateUser(firebase, userId, {phoneLocale}).catch(error =>
        console.warn('Saving phoneLocale failed:', error),
      );
    }
  });
  useEffect(() => {
    if (status === 'ready') {
      savePhoneLocale();
    }
  }, [phoneLocale, status]);
}
