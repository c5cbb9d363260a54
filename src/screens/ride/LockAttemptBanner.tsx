import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Hand from 'lucide-react-native/icons/hand';
import type {PlainTextKey} from '../../../domain/localization/catalogue';
import {Banner} from '../../components/feedback/Banner';
import {useLocale} from '../../components/useLocale';
import {getFailureMessage} from '../../hooks/failureMessages';
import type {LockAttemptControls} from '../../hooks/ride/useLockAttempt';
import type {RideActionFailure} from '../../redux/features/ride/rideAttemptSlice';

const SIGNAL_TITLE_KEYS: Partial<
  Record<RideActionFailure['reason'], PlainTextKey>
> = {
  no_connection: 'ride.lock.offlineTitle',
  no_reply: 'ride.lock.noReplyTitle',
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
        title={t('ride.lock.closeByHand.title')}
        message={getFailureMessage(locale, failure)}
      />
    );
  }
  if (isBluetoothOffered && lock.isBluetoothDenied) {
    return (
      <Banner
        tone="warning"
        icon={BluetoothOff}
        title={t('ride.lock.bluetoothDenied.title')}
        message={t('ride.lock.bluetoothDenied.message')}
        action={{
          label: t('common.action.openSettings'),
          onPress: lock.openSettings,
        }}
      />
    );
  }
  const titleKey = failure && SIGNAL_TITLE_KEYS[failure.reason];
  if (failure && !titleKey) {
    return <Banner tone="error" message={getFailureMessage(locale, failure)} />;
  }
  return (
    isBluetoothOffered && (
      <Banner
        icon={Bluetooth}
        title={t(titleKey ?? 'ride.lock.delayTitle')}
        message={t('ride.lock.bluetoothOffer')}
      />
    )
  );
}
