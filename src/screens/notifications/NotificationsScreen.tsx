import Settings from 'lucide-react-native/icons/settings';
import {MINUTE_MS} from '../../../domain/time';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {useNotifications} from '../../hooks/notifications/useNotifications';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {ScreenName} from '../../routes/screenName';
import {NotificationRow} from './NotificationRow';

export function NotificationsScreen() {
  const {notifications, hasUnreadNotifications, openNotification, markAllRead} =
    useNotifications();
  const navigation = useAppNavigation();
  const nowMs = useCurrentTime(MINUTE_MS);

  function openSettings() {
    navigation.navigate(ScreenName.NotificationSettings);
  }

  return (
    <Screen
      title="Alerts"
      isScrollable={false}
      headerRight={
        <IconButton
          icon={Settings}
          label="Notification settings"
          onPress={openSettings}
        />
      }
      footer={
        hasUnreadNotifications && (
          <Button
            variant="secondary"
            label="Mark all as read"
            isLoading={markAllRead.isPending}
            onPress={markAllRead.submit}
          />
        )
      }>
      <PagedList
        list={notifications}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            nowMs={nowMs}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            illustration="bell"
            title="No alerts yet"
            message="News about your rides, bookings and tickets shows up here."
            action={{label: 'Choose your alerts', onPress: openSettings}}
          />
        }
      />
    </Screen>
  );
}
