import {useState} from 'react';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useRideAction} from './useRideAction';

export type LockAttemptControls = ReturnType<typeof useLockAttempt>;

/** `useRideAction` with the Bluetooth permission handled. */
export function useLockAttempt() {
  const {permissions} = useServices();
  const {performActionOverBluetooth, ...rideAction} = useRideAction();
  const {attempt} = rideAction;
  const {status, requestPermission} = usePermission('bluetooth');
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);

  async function retryActionOverBluetooth() {
    const newStatus = await requestPermission();
    setHasRequestedPermission(true);
    if (newStatus === 'granted') {
      await performActionOverBluetooth();
    }
  }

  function retryActionOverNetwork() {
    if (attempt) {
      rideAction.performAction(attempt.request);
    }
  }

  return {
    ...rideAction,
    isBluetoothDenied:
      (hasRequestedPermission && status !== 'granted') ||
      attempt?.failure?.reason === 'bluetooth_unauthorized',
    retryActionOverBluetooth,
    retryActionOverNetwork,
    openSettings: () => permissions.openSettings(),
  };
}
