import {migrateNotificationTarget} from '../../../domain/links';
import type {UserNotification} from '../../../domain/schemas/notification';
import {useLocale} from '../../components/useLocale';
import {
  markAllRead,
  markNotificationsRead,
  useListNotificationsInfiniteQuery,
  useWatchUnreadNotificationsQuery,
} from '../../redux/api/notificationsApi';
import {linkReceived} from '../../redux/features/linkSlice';
import {showFailureToast} from '../failureMessages';
import {useListener} from '../useListener';
import {usePagedList} from '../usePagedList';
import {useAppDispatch} from '../useStore';
import {useSubmit} from '../useSubmit';
import {useUser} from '../useUser';

export function useNotifications() {
  const locale = useLocale();
  const {id: userId} = useUser();
  const dispatch = useAppDispatch();

  return {
    notifications: usePagedList(useListNotificationsInfiniteQuery(userId)),
    hasUnreadNotifications: useUnreadNotifications().length > 0,
    openNotification({id, readAt, target}: UserNotification) {
      if (readAt === null) {
        dispatch(markNotificationsRead(userId, [id])).catch(console.warn);
      }
      dispatch(linkReceived(migrateNotificationTarget(target)));
    },
    markAllRead: useSubmit(() => dispatch(markAllRead(userId)), {
      onFailure: failure => showFailureToast(locale, failure),
    }),
  };
}

/** At most ten, in no particular order. */
export function useUnreadNotifications(): UserNotification[] {
  const {id: userId} = useUser();
  return useListener(useWatchUnreadNotificationsQuery(userId)).value ?? [];
}
