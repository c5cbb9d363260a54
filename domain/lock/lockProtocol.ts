import type {
  LockCommand,
  LockError,
  LockRequest,
  LockTokens,
  RideAction,
} from '../schemas/lock';
import type {Ride} from '../schemas/ride';
import {MINUTE_MS, SECOND_MS} from '../time';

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

const UNLOCK_FAILURE_REASONS: Partial<
  Record<LockError, Ride['failureReason']>
> = {
  token_expired: 'token_expired',
  invalid_token: 'lock_did_not_open',
  invalid_state: 'lock_did_not_open',
  mechanism_fault: 'lock_did_not_open',
};

/** Null unless `action` is an `unlock` that can no longer succeed after `error`. */
export function getUnlockFailureReason(
  action: RideAction,
  error: LockError | null,
): Ride['failureReason'] {
  return action === 'unlock' && error !== null
    ? (UNLOCK_FAILURE_REASONS[error] ?? null)
    : null;
}
