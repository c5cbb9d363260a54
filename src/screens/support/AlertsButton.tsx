import Bell from 'lucide-react-native/icons/bell';
import {IconButton} from '../../components/IconButton';
import {useUnreadAlerts} from '../../hooks/support/useUnreadAlerts';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';

export function AlertsButton() {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadAlerts().length;

  return (
    <IconButton
      variant="floating"
      icon={Bell}
      label={unreadCount > 0 ? 'Alerts, unread' : 'Alerts'}
      badge={unreadCount}
      onPress={() => navigation.navigate(ScreenName.Alerts)}
    />
  );
}
