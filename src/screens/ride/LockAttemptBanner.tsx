import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Hand from 'lucide-react-native/icons/hand';
import {Banner} from '../../components/feedback/Banner';
import {useLocale} from '../../components/useLocale';
import {getFailureMessage} from '../../hooks/failureMessages';
import type {LockAttemptControls} from '../../hooks/ride/useLockAttempt';
import type {RideActionFailure} from '../../redux/features/ride/rideAttemptSlice';

const BLUETOOTH_OFFER =
  'Stand next to the bike and use Bluetooth. It works without signal.';

const SIGNAL_TITLES: Partial<Record<RideActionFailure['reason'], string>> = {
  no_connection: 'You’re offline',
  no_reply: 'We couldn’t reach Anyspoke',
};

interface LockAttemptBannerProps {
  lock: LockAttemptControls;
}

/** Shows the failure or the delay of the lock attempt, with its remedy. */
export function LockAttemptBanner({lock}: LockAttemptBannerProps) {
  const locale = useLocale();
  const {t} = locale;
  const {attempt} = lock;
  if (!attempt || (attempt.isPending && attempt.transport === 'ble')) {
    return null;
  }
  const {failure, isBluetoothOffered} = attempt;
  if (failure?.reason === 'lock_closes_by_hand') {
    return (
      <Banner
        icon={Hand}
        title="Close the lock by hand"
        message={getFailureMessage(locale, failure)}
      />
    );
  }
  if (isBluetoothOffered && lock.isBluetoothDenied) {
    return (
      <Banner
        tone="warning"
        icon={BluetoothOff}
        title="Bluetooth access is off"
        message="Anyspoke uses Bluetooth only to reach the lock when the signal is weak. Allow it, or keep trying over the network."
        action={{
          label: t('common.action.openSettings'),
          onPress: lock.openSettings,
        }}
      />
    );
  }
  const title = failure
    ? SIGNAL_TITLES[failure.reason]
    : 'This is taking a while';
  if (failure && !title) {
    return <Banner tone="error" message={getFailureMessage(locale, failure)} />;
  }
  return (
    isBluetoothOffered && (
      <Banner icon={Bluetooth} title={title} message={BLUETOOTH_OFFER} />
    )
  );
}
