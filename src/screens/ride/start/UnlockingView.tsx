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
  const {t} = locale;
  // An attempt does not survive a restart of the app.
  const lock = useLockAttempt({action: 'unlock'});
  const isLockStateUnknown = useAppSelector(selectIsLockStateUnknown);
  const footer = (
    <LockAttemptButtons
      lock={lock}
      exitAction={{
        label: t('ride.unlocking.cancelRide'),
        onPress: lock.cancelRide,
      }}
    />
  );

  function getTitle(): string {
    if (!lock.attempt?.isPending) {
      return isLockStateUnknown
        ? t('ride.lock.checking')
        : t('ride.unlocking.failureTitle');
    }
    return lock.attempt.request.action === 'cancel'
      ? t('ride.unlocking.cancellingTitle')
      : t('ride.unlocking.pendingTitle');
  }

  return (
    <Screen
      title={formatBikeName(locale, ride.bikeType, ride.bikeCode)}
      footer={footer}>
      <LockAttemptBanner lock={lock} />
      {ride.reportAllowance === null && lock.attempt?.isBluetoothOffered && (
        <Banner tone="warning" message={t('ride.unlocking.meterWarning')} />
      )}
      <SyncBanners />
      <LockProgress
        icon={Lock}
        title={getTitle()}
        message={
          ride.bookingId
            ? t('ride.unlocking.bookedMessage')
            : t('ride.unlocking.message')
        }
      />
    </Screen>
  );
}
