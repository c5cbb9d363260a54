import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {useState} from 'react';
import type {RideAction} from '../../../domain/schemas/lock';
import {Button, type ButtonAction} from '../../components/controls/Button';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {Dialog} from '../../components/feedback/Dialog';
import {useLocale} from '../../components/useLocale';
import type {LockAttemptControls} from '../../hooks/ride/useLockAttempt';
import {useOpenRide} from '../../hooks/ride/useRide';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';

const ACTION_LABELS: Record<RideAction, {bluetooth: string; progress: string}> =
  {
    unlock: {bluetooth: 'Unlock via Bluetooth', progress: 'Unlocking…'},
    pause: {bluetooth: 'Pause via Bluetooth', progress: 'Pausing…'},
    resume: {bluetooth: 'Resume via Bluetooth', progress: 'Resuming…'},
    end: {bluetooth: 'Lock via Bluetooth', progress: 'Locking…'},
    cancel: {bluetooth: 'Cancel via Bluetooth', progress: 'Cancelling…'},
  };

const METER_STOPS_TEXTS = {
  title: 'End with the lock open?',
  message:
    'We’ll try the lock once more. If it stays open, we’ll stop the meter and open a ticket so the operator collects the bike. Leave it somewhere safe.',
  confirmLabel: 'End and report',
};

const METER_RUNS_TEXTS = {
  title: 'The meter keeps running',
  message:
    'We’ve taken your word twice in 30 days, so the meter runs until the lock closes or confirms a fault. We’ll try it again, and support can correct your bill.',
  confirmLabel: 'Open a ticket',
};

const PAUSED_RIDE_TEXTS = {
  title: 'End without reaching the lock?',
  message:
    'The bike was locked when your ride was paused. We’ll try the lock once more, then end your ride so you can start another.',
  confirmLabel: 'End and report',
};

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
  const {attempt, retryAction} = lock;
  if (!attempt) {
    return null;
  }
  const {request, transport, failure, isPending, isBluetoothOffered} = attempt;
  const labels = ACTION_LABELS[request.action];
  const networkAction = {
    label: t('common.action.tryAgain'),
    onPress: () => retryAction('network'),
  };
  const closesByHand = failure?.reason === 'lock_closes_by_hand';

  function getMainAction() {
    if (closesByHand) {
      return {
        label: 'I’ve closed it',
        onPress: () => retryAction(transport, {isAtBike: true}),
      };
    }
    return isBluetoothOffered
      ? {
          icon: Bluetooth,
          label: labels.bluetooth,
          onPress: () => retryAction('ble'),
        }
      : networkAction;
  }

  if (isPending && (!isBluetoothOffered || transport === 'ble')) {
    return <Button {...networkAction} label={labels.progress} isLoading />;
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
  const navigation = useAppNavigation();
  const ride = useOpenRide();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  if (!ride) {
    return null;
  }
  const rideId = ride.id;
  const isPaused = ride.state === 'paused';
  const stopsMeter = ride.jammedAt !== null || ride.reportAllowance !== null;
  const openLockTexts = stopsMeter ? METER_STOPS_TEXTS : METER_RUNS_TEXTS;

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
        label={isPaused ? 'End anyway' : 'Lock won’t close'}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon={isPaused ? Lock : LockOpen}
        {...(isPaused ? PAUSED_RIDE_TEXTS : openLockTexts)}
        onConfirm={reportStuckLock}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
