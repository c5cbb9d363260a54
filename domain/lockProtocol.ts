import type {
  LockCommand,
  LockError,
  LockRequest,
  LockTokens,
} from './schemas/lock';
import type {Ride} from './schemas/ride';
import {MINUTE_MS, SECOND_MS} from './time';

export const UNLOCK_TOKEN_LIFETIME_MS = 5 * MINUTE_MS;

/** Covers a Bluetooth scan and connection, or a function's cold start. */
export const COMMAND_LIFETIME_MS = 20 * SECOND_MS;

export function createLockRequest(
  ride: Pick<Ride, 'id' | 'sequenceNumber'>,
  {unlockToken, rideSessionToken}: LockTokens,
  command: LockCommand | null,
): LockRequest {
  return {
    rideId: ride.id,
    token: command?.action === 'unlock' ? unlockToken : rideSessionToken,
    expectedSequenceNumber: ride.sequenceNumber,
    command,
  };
}

/** Null when an `unlock` that was answered with `error` can still succeed. */
export function getUnlockFailureReason(
  error: LockError | null,
): Ride['failureReason'] {
  switch (error) {
    case 'token_expired':
      return 'token_expired';
    case 'invalid_token':
    case 'invalid_state':
    case 'mechanism_fault':
      return 'lock_did_not_open';
    default:
      return null;
  }
}
