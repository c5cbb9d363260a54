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
  const {t} = locale;
  const navigation = useAppNavigation();
  const openTab = useTabNavigation();
  const lock = useLockAttempt();
  const {fleetId, bikeId} = ride;
  const isCancelled = ride.failureReason === 'cancelled';
  const isMeterRunning = ride.startedAt !== null && !isFreeCancellation(ride);
  const message = ride.bookingId
    ? t('ride.failedUnlock.bookedMessage')
    : t('ride.failedUnlock.message');

  return (
    <Screen
      title={formatBikeName(locale, ride.bikeType, ride.bikeCode)}
      footer={
        <>
          <Button
            icon={ScanLine}
            label={t('ride.failedUnlock.scanAnotherBike')}
            onPress={() => openTab(ScreenName.Scan)}
          />
          <Button
            variant="link"
            label={t('ride.failedUnlock.reportProblem')}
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
          title={t('ride.failedUnlock.lockOpen.title')}
          message={
            isMeterRunning
              ? t('ride.failedUnlock.lockOpen.meterRunningMessage')
              : t('ride.failedUnlock.lockOpen.message')
          }
          action={{
            label: t('ride.lock.viaBluetooth.end'),
            onPress: lock.releaseLock,
          }}
        />
      )}
      <EmptyState
        illustration={isCancelled ? 'bike' : 'error'}
        title={
          isCancelled
            ? t('ride.failedUnlock.cancelledTitle')
            : t('ride.failedUnlock.title')
        }
        message={isMeterRunning ? undefined : message}
      />
    </Screen>
  );
}
