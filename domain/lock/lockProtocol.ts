import {hmac} from '@noble/hashes/hmac';
import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import type {LockCommand, LockRequest, LockTokens} from '../schemas/lock';
import type {Ride} from '../schemas/ride';
import {MINUTE_MS, SECOND_MS} from '../time';

export const UNLOCK_TOKEN_LIFETIME_MS = 5 * MINUTE_MS;

/** Covers a Bluetooth scan and connection, or a function's cold start. */
export const COMMAND_LIFETIME_MS = 20 * SECOND_MS;

/** Half of the digest keeps messages short for 20-byte Bluetooth frames. */
export const SIGNATURE_BYTES = 16;

/** The token is the signing key and is never sent, so an eavesdropper cannot create another request. */
export function createLockRequest(
  {id, sequenceNumber}: Pick<Ride, 'id' | 'sequenceNumber'>,
  {unlockToken, rideSessionToken}: LockTokens,
  command: LockCommand | null,
): LockRequest {
  const token = command?.action === 'unlock' ? unlockToken : rideSessionToken;
  const fields = [
    'request',
    id,
    sequenceNumber,
    command?.action,
    command?.expiresAt,
  ];
  const digest = hmac(sha256, token, fields.join('|'));
  return {
    rideId: id,
    expectedSequenceNumber: sequenceNumber,
    command: command && {action: command.action, expiresAt: command.expiresAt},
    unlockTokenExpiresAt: Number(unlockToken.split('.')[0]),
    signature: bytesToHex(digest.subarray(0, SIGNATURE_BYTES)),
  };
}
