import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {useState} from 'react';
import {Button, type ButtonAction} from '../../components/controls/Button';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {Dialog} from '../../components/feedback/Dialog';
import {useHasRoomForIcon} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import type {LockAttemptControls} from '../../hooks/ride/useLockAttempt';
import {useOpenRide} from '../../hooks/ride/useRide';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';

interface LockAttemptButtonsProps {
  lock: LockAttemptControls;
  /** Abandons the attempt. Shown once the attempt is slow or has failed. */
  exitAction?: ButtonAction;
}

export function LockAttemptButtons({
  lock,
  exitAction,
}: LockAttemptButtonsProps) {
  const {t} = useLocale();
  const hasRoomForIcon = useHasRoomForIcon();
  const {attempt, retryAction} = lock;
  if (!attempt) {
    return null;
  }
  const {request, transport, failure, isPending, isBluetoothOffered} = attempt;
  const networkAction = {
    label: t('common.action.tryAgain'),
    onPress: () => retryAction('network'),
  };
  const closesByHand = failure?.reason === 'lock_closes_by_hand';

  function getMainAction() {
    if (closesByHand) {
      return {
        label: t('ride.lock.closeByHand.confirm'),
        onPress: () => retryAction(transport, {isAtBike: true}),
      };
    }
    return isBluetoothOffered
      ? {
          icon: hasRoomForIcon ? Bluetooth : undefined,
          label: t(`ride.lock.viaBluetooth.${request.action}`),
          onPress: () => retryAction('ble'),
        }
      : networkAction;
  }

  if (isPending && (!isBluetoothOffered || transport === 'ble')) {
    return (
      <Button
        {...networkAction}
        label={t(`ride.lock.progress.${request.action}`)}
        isLoading
      />
    );
  }
  return (
    <>
      <Button {...getMainAction()} />
      <ButtonRow>
        {isBluetoothOffered && !isPending && !closesByHand && (
          <Button variant="secondary" size="compact" {...networkAction} />
        )}
        {exitAction && (
          <Button variant="secondary" size="compact" {...exitAction} />
        )}
        {lock.canReportStuckLock && <StuckLockButton lock={lock} />}
      </ButtonRow>
    </>
  );
}

export function StuckLockButton({lock}: Pick<LockAttemptButtonsProps, 'lock'>) {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const ride = useOpenRide();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  if (!ride) {
    return null;
  }
  const rideId = ride.id;
  const isPaused = ride.state === 'paused';
  const stopsMeter = ride.jammedAt !== null || ride.reportAllowance !== null;
  const openLockDialogKind = stopsMeter ? 'meterStops' : 'meterRuns';
  const dialogKind = isPaused ? 'paused' : openLockDialogKind;

  async function reportStuckLock() {
    setIsDialogVisible(false);
    await lock.reportStuckLock();
    if (!stopsMeter) {
      navigation.navigate(ScreenName.NewTicket, {rideId});
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        label={
          isPaused ? t('ride.stuckLock.endAnyway') : t('ride.stuckLock.report')
        }
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon={isPaused ? Lock : LockOpen}
        title={t(`ride.stuckLock.${dialogKind}.title`)}
        message={t(`ride.stuckLock.${dialogKind}.message`)}
        confirmLabel={t(`ride.stuckLock.${dialogKind}.confirm`)}
        onConfirm={reportStuckLock}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
