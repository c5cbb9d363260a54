import Settings from 'lucide-react-native/icons/settings';
import {MINUTE_MS} from '../../../domain/time';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {useAlerts} from '../../hooks/support/useAlerts';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {ScreenName} from '../../routes/screenName';
import {AlertRow} from './AlertRow';

export function AlertsScreen() {
  const {alerts, hasUnreadAlerts, openAlert, markAllAlertsRead} = useAlerts();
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
        hasUnreadAlerts && (
          <Button
            variant="secondary"
            label="Mark all as read"
            onPress={markAllAlertsRead}
          />
        )
      }>
      <PagedList
        list={alerts}
        renderItem={alert => (
          <AlertRow
            alert={alert}
            nowMs={nowMs}
            onPress={() => openAlert(alert)}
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
