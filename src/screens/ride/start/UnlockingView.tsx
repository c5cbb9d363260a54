import Lock from 'lucide-react-native/icons/lock';
import {formatBikeName} from '../../../../domain/localization/format';
import type {Ride} from '../../../../domain/schemas/ride';
import {Button} from '../../../components/controls/Button';
import {Screen} from '../../../components/layout/Screen';
import {useLockAttempt} from '../../../hooks/ride/useLockAttempt';
import {SyncBanners} from '../active/SyncBanners';
import {LockAttemptBanner} from '../LockAttemptBanner';
import {LockAttemptButtons} from '../LockAttemptButtons';
import {LockProgress} from '../LockProgress';

interface UnlockingViewProps {
  ride: Ride;
}

export function UnlockingView({ride}: UnlockingViewProps) {
  const lock = useLockAttempt();
  const cancelAction = {label: 'Cancel ride', onPress: lock.cancelRide};

  // An attempt does not survive a restart of the app.
  const footer = lock.attempt ? (
    <LockAttemptButtons lock={lock} exitAction={cancelAction} />
  ) : (
    <>
      <Button
        label="Try again"
        onPress={() => lock.performAction({action: 'unlock'})}
      />
      <Button variant="secondary" size="compact" {...cancelAction} />
    </>
  );

  return (
    <Screen
      title={formatBikeName(ride.bikeType, ride.bikeCode)}
      footer={footer}>
      <LockAttemptBanner lock={lock} />
      <SyncBanners />
      <LockProgress
        icon={Lock}
        title={
          lock.attempt?.isPending ? 'Unlocking your bike' : 'Not unlocked yet'
        }
        message={
          ride.bookingId
            ? 'Stand next to the bike. This ride is part of your booking.'
            : 'Stand next to the bike. You pay nothing until the lock opens.'
        }
      />
    </Screen>
  );
}
