import {useState} from 'react';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useRideAction} from './useRideAction';

export type LockAttemptControls = ReturnType<typeof useLockAttempt>;

/** `useRideAction` with the Bluetooth permission handled. */
export function useLockAttempt() {
  const {permissions} = useServices();
  const {performOverBluetooth, ...rideAction} = useRideAction();
  const {attempt} = rideAction;
  const {status, requestPermission} = usePermission('bluetooth');
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);

  async function tryBluetooth() {
    const newStatus = await requestPermission();
    setHasRequestedPermission(true);
    if (newStatus === 'granted') {
      await performOverBluetooth();
    }
  }

  function retryOverNetwork() {
    if (attempt) {
      rideAction.performAction(attempt.request);
    }
  }

  return {
    ...rideAction,
    isBluetoothDenied:
      (hasRequestedPermission && status !== 'granted') ||
      attempt?.failure?.reason === 'bluetooth_unauthorized',
    tryBluetooth,
    retryOverNetwork,
    openSettings: () => permissions.openSettings(),
  };
}
