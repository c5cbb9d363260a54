import Bell from 'lucide-react-native/icons/bell';
import {IconButton} from '../../components/controls/IconButton';
import {useUnreadNotifications} from '../../hooks/notifications/useNotifications';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';

export function NotificationsButton() {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotifications().length;

  return (
    <IconButton
      variant="floating"
      icon={Bell}
      label={unreadCount > 0 ? 'Alerts, unread' : 'Alerts'}
      badge={unreadCount}
      onPress={() => navigation.navigate(ScreenName.Notifications)}
    />
  );
}
