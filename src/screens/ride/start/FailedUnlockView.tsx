import ScanLine from 'lucide-react-native/icons/scan-line';
import {formatBikeName} from '../../../../domain/localization/format';
import {isLockOpen} from '../../../../domain/ride/rideState';
import {isFreeCancellation} from '../../../../domain/ride/rideTimeline';
import type {Ride} from '../../../../domain/schemas/ride';
import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {useLocale} from '../../../components/useLocale';
import {useLockAttempt} from '../../../hooks/ride/useLockAttempt';
import {
  useAppNavigation,
  useTabNavigation,
} from '../../../hooks/useAppNavigation';
import {ScreenName} from '../../../routes/screenName';
import {SyncBanners} from '../active/SyncBanners';

interface FailedUnlockViewProps {
  ride: Ride;
}

export function FailedUnlockView({ride}: FailedUnlockViewProps) {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const openTab = useTabNavigation();
  const lock = useLockAttempt();
  const {fleetId, bikeId} = ride;
  const isCancelled = ride.failureReason === 'cancelled';
  const isMeterRunning = ride.startedAt !== null && !isFreeCancellation(ride);
  const message = ride.bookingId
    ? 'Your booking still stands. You can unlock another bike right away.'
    : 'You haven’t been charged. You can start another bike right away.';

  return (
    <Screen
      title={formatBikeName(locale, ride.bikeType, ride.bikeCode)}
      footer={
        <>
          <Button
            icon={ScanLine}
            label="Scan another bike"
            onPress={() => openTab(ScreenName.Scan)}
          />
          <Button
            variant="link"
            label="Report a problem"
            onPress={() =>
              navigation.navigate(ScreenName.ReportProblem, {fleetId, bikeId})
            }
          />
        </>
      }>
      <SyncBanners />
      {isLockOpen(ride) && (
        <Banner
          tone="warning"
          title="The lock opened after all"
          message={
            isMeterRunning
              ? 'The meter runs until the lock closes. Close it by hand or via Bluetooth.'
              : 'Close it if you’re still at the bike. We’ve told the operator.'
          }
          action={{label: 'Lock via Bluetooth', onPress: lock.releaseLock}}
        />
      )}
      <EmptyState
        illustration={isCancelled ? 'bike' : 'error'}
        title={isCancelled ? 'Ride cancelled' : 'The bike didn’t unlock'}
        message={isMeterRunning ? undefined : message}
      />
    </Screen>
  );
}
