import type {LockError, RideAction} from '../../../../domain/schemas/lock';
import type {BluetoothFailureReason} from '../../../services/bluetoothLock';
import {
  convertToRequestFailure,
  type RequestFailure,
} from '../../api/requestFailure';

/** Failures of the lock or of the Bluetooth link, not of a request to the server. */
export type LockFailureReason =
  | `bluetooth_${BluetoothFailureReason}`
  | 'lock_tokens_missing'
  | 'lock_did_not_open'
  | 'lock_did_not_close'
  | 'lock_refused';

export interface RideActionFailure {
  reason: RequestFailure['reason'] | LockFailureReason;
}

export class RideActionError extends Error {
  reason: RideActionFailure['reason'];

  constructor(reason: RideActionFailure['reason']) {
    super(`Ride action failed with reason ${reason}`);
    this.reason = reason;
  }
}

export function convertToRideActionFailure(error: unknown): RideActionFailure {
  return error instanceof RideActionError
    ? {reason: error.reason}
    : convertToRequestFailure(error);
}

const TRANSPORT_INDEPENDENT_REASONS: RideActionFailure['reason'][] = [
  'outside_boundary',
  'out_of_area_fee_unconfirmed',
  'fault_waiver_unavailable',
  'lock_did_not_open',
  'lock_did_not_close',
];

export function canBluetoothResolve({reason}: RideActionFailure): boolean {
  return !TRANSPORT_INDEPENDENT_REASONS.includes(reason);
}

export function convertLockError(
  error: LockError,
  action: RideAction,
): RideActionFailure {
  if (error !== 'mechanism_fault') {
    return {reason: 'lock_refused'};
  }
  const isOpening = action === 'unlock' || action === 'resume';
  return {reason: isOpening ? 'lock_did_not_open' : 'lock_did_not_close'};
}
