import ScanLine from 'lucide-react-native/icons/scan-line';
import {formatBikeName} from '../../../../domain/localization/format';
import type {Ride} from '../../../../domain/schemas/ride';
import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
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
  const navigation = useAppNavigation();
  const openTab = useTabNavigation();
  const {fleetId, bikeId} = ride;
  const isCancelled = ride.failureReason === 'cancelled';

  return (
    <Screen
      title={formatBikeName(ride.bikeType, ride.bikeCode)}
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
      {ride.startedAt !== null && !ride.isLockReleased && (
        <Banner
          tone="warning"
          title="The lock opened after all"
          message="Leave the bike for the operator to lock. They may charge you if you ride it."
        />
      )}
      <EmptyState
        illustration={isCancelled ? 'bike' : 'error'}
        title={isCancelled ? 'Ride cancelled' : 'The bike didn’t unlock'}
        message={
          ride.bookingId
            ? 'Your booking still stands. You can unlock another bike right away.'
            : 'You haven’t been charged. You can start another bike right away.'
        }
      />
    </Screen>
  );
}
