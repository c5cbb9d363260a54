import Bell from 'lucide-react-native/icons/bell';
import {IconButton} from '../../components/controls/IconButton';
import {useLocale} from '../../components/useLocale';
import {useUnreadNotifications} from '../../hooks/notifications/useNotifications';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';

export function NotificationsButton() {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotifications().length;

  return (
    <IconButton
      variant="floating"
      icon={Bell}
      label={
        unreadCount > 0
          ? t('account.notifications.unreadLabel')
          : t('account.notifications.title')
      }
      badge={unreadCount}
      onPress={() => navigation.navigate(ScreenName.Notifications)}
    />
  );
}
