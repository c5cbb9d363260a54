import type {UserNotification} from '../../../domain/schemas/notification';
import {
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationsReadMutation,
} from '../../redux/api/notificationsApi';
import {linkReceived} from '../../redux/features/linkSlice';
import {showFailureToast} from '../requestToasts';
import {usePagedList} from '../usePagedList';
import {useAppDispatch} from '../useStore';
import {useUser} from '../useUser';
import {useUnreadAlerts} from './useUnreadAlerts';

export function useAlerts() {
  const {id: userId} = useUser();
  const dispatch = useAppDispatch();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();

  return {
    alerts: usePagedList(useListNotificationsInfiniteQuery(userId)),
    hasUnreadAlerts: useUnreadAlerts().length > 0,
    openAlert({id, readAt, target}: UserNotification) {
      if (readAt === null) {
        markNotificationsRead({userId, notificationIds: [id]});
      }
      dispatch(linkReceived(target));
    },
    async markAllAlertsRead() {
      const {error} = await markAllNotificationsRead(userId);
      if (error) {
        showFailureToast(error);
      }
    },
  };
}
