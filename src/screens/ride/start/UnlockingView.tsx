import Lock from 'lucide-react-native/icons/lock';
import {formatBikeName} from '../../../../domain/localization/format';
import type {Ride} from '../../../../domain/schemas/ride';
import {Banner} from '../../../components/feedback/Banner';
import {Screen} from '../../../components/layout/Screen';
import {useLocale} from '../../../components/useLocale';
import {useLockAttempt} from '../../../hooks/ride/useLockAttempt';
import {useAppSelector} from '../../../hooks/useStore';
import {selectIsLockStateUnknown} from '../../../redux/features/ride/selectors';
import {SyncBanners} from '../active/SyncBanners';
import {LockAttemptBanner} from '../LockAttemptBanner';
import {LockAttemptButtons} from '../LockAttemptButtons';
import {LockProgress} from '../LockProgress';

interface UnlockingViewProps {
  ride: Ride;
}

export function UnlockingView({ride}: UnlockingViewProps) {
  const locale = useLocale();
  // An attempt does not survive a restart of the app.
  const lock = useLockAttempt({action: 'unlock'});
  const isLockStateUnknown = useAppSelector(selectIsLockStateUnknown);
  const footer = (
    <LockAttemptButtons
      lock={lock}
      exitAction={{label: 'Cancel ride', onPress: lock.cancelRide}}
    />
  );

  function getTitle(): string {
    if (!lock.attempt?.isPending) {
      return isLockStateUnknown ? 'Checking the lock' : 'Not unlocked yet';
    }
    return lock.attempt.request.action === 'cancel'
      ? 'Cancelling your ride'
      : 'Unlocking your bike';
  }

  return (
    <Screen
      title={formatBikeName(locale, ride.bikeType, ride.bikeCode)}
      footer={footer}>
      <LockAttemptBanner lock={lock} />
      {ride.reportAllowance === null && lock.attempt?.isBluetoothOffered && (
        <Banner
          tone="warning"
          message="If the lock has already opened, the meter runs until it closes, even if you cancel."
        />
      )}
      <SyncBanners />
      <LockProgress
        icon={Lock}
        title={getTitle()}
        message={
          ride.bookingId
            ? 'Stand next to the bike. This ride is part of your booking.'
            : 'Stand next to the bike. You pay nothing until the lock opens.'
        }
      />
    </Screen>
  );
}
