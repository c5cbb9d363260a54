import Settings from 'lucide-react-native/icons/settings';
import {MINUTE_MS} from '../../../domain/time';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useNotifications} from '../../hooks/notifications/useNotifications';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {ScreenName} from '../../routes/screenName';
import {NotificationRow} from './NotificationRow';

export function NotificationsScreen() {
  const {t} = useLocale();
  const {notifications, hasUnreadNotifications, openNotification, markAllRead} =
    useNotifications();
  const navigation = useAppNavigation();
  const nowMs = useCurrentTime(MINUTE_MS);

  function openSettings() {
    navigation.navigate(ScreenName.NotificationSettings);
  }

  return (
    <Screen
      title={t('account.notifications.title')}
      isScrollable={false}
      headerRight={
        <IconButton
          icon={Settings}
          label={t('account.notifications.openSettings')}
          onPress={openSettings}
        />
      }
      footer={
        hasUnreadNotifications && (
          <Button
            variant="secondary"
            label={t('account.notifications.markAllRead')}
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
            title={t('account.notifications.empty.title')}
            message={t('account.notifications.empty.message')}
            action={{
              label: t('account.notifications.empty.action'),
              onPress: openSettings,
            }}
          />
        }
      />
    </Screen>
  );
}
