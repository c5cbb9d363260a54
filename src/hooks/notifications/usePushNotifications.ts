import {useEffect} from 'react';
import {useLocale} from '../../components/useLocale';
import {baseApi} from '../../redux/api/baseApi';
import {useServices} from '../useServices';
import {useAppDispatch} from '../useStore';
import {useUser} from '../useUser';

/** Registers this phone for the signed-in user's notifications. The service displays them. */
export function usePushNotifications(): void {
  const locale = useLocale();
  const {push} = useServices();
  const {id: userId, notifPrefs} = useUser();
  const dispatch = useAppDispatch();

  useEffect(
    () => push.setCategoryPreferences(locale, notifPrefs),
    [notifPrefs, push, locale],
  );
  useEffect(() => push.registerToken(userId), [push, userId]);
  // A paged list follows only its newest item, and a notification can concern an older one.
  useEffect(
    () =>
      push.onMessage(() =>
        dispatch(baseApi.util.invalidateTags(['PagedList'])),
      ),
    [dispatch, push],
  );
}
