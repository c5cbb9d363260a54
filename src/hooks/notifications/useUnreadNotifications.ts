import type {UserNotification} from '../../../domain/schemas/notification';
import {useWatchUnreadNotificationsQuery} from '../../redux/api/notificationsApi';
import {useListener} from '../useListener';
import {useUser} from '../useUser';

/** At most ten, in no particular order. */
export function useUnreadNotifications(): UserNotification[] {
  const {id: userId} = useUser();
  return useListener(useWatchUnreadNotificationsQuery(userId)).value ?? [];
}
