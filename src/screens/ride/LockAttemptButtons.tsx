import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type {RideAction} from '../../../domain/schemas/lock';
import {Button, type ButtonAction} from '../../components/controls/Button';
import {ButtonRow} from '../../components/controls/ButtonRow';
import type {LockAttemptControls} from '../../hooks/ride/useLockAttempt';

const LOCK_ACTION_TEXTS: Record<RideAction, {verb: string; progress: string}> =
  {
    unlock: {verb: 'Unlock', progress: 'Unlocking…'},
    pause: {verb: 'Pause', progress: 'Pausing…'},
    resume: {verb: 'Resume', progress: 'Resuming…'},
    end: {verb: 'Lock', progress: 'Locking…'},
    cancel: {verb: 'Cancel', progress: 'Cancelling…'},
  };

interface LockAttemptButtonsProps {
  lock: LockAttemptControls;
  /** Abandons the attempt. Shown once the attempt is slow or has failed. */
  exitAction: ButtonAction;
}

export function LockAttemptButtons({
  lock,
  exitAction,
}: LockAttemptButtonsProps) {
  const {attempt} = lock;
  if (!attempt) {
    return null;
  }
  const {isPending, isBluetoothOffered} = attempt;
  const {verb, progress} = LOCK_ACTION_TEXTS[attempt.request.action];

  if (isPending && (!isBluetoothOffered || attempt.transport === 'ble')) {
    return (
      <Button
        label={progress}
        isLoading
        onPress={lock.retryActionOverNetwork}
      />
    );
  }
  return (
    <>
      {isBluetoothOffered ? (
        <Button
          icon={Bluetooth}
          label={`${verb} via Bluetooth`}
          onPress={lock.retryActionOverBluetooth}
        />
      ) : (
        <Button label="Try again" onPress={lock.retryActionOverNetwork} />
      )}
      <ButtonRow>
        {isBluetoothOffered && !isPending && (
          <Button
            variant="secondary"
            size="compact"
            label="Try again"
            onPress={lock.retryActionOverNetwork}
          />
        )}
        <Button variant="secondary" size="compact" {...exitAction} />
      </ButtonRow>
    </>
  );
}
