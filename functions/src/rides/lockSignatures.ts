import {createHmac, timingSafeEqual} from 'node:crypto';
import type {
  LockAcknowledgement,
  LockTokens,
} from '../../../domain/schemas/lock';

/** Half of the digest keeps messages short for 20-byte Bluetooth frames. */
const SIGNATURE_BYTES = 16;

/** A lock holds only its own key, so one that is broken into opens no other. */
export function deriveLockKey(lockMasterKey: string, bleId: string): Buffer {
  return createHmac('sha256', lockMasterKey).update(bleId).digest();
}

export function createLockTokens(
  lockKey: Buffer,
  rideId: string,
  unlockTokenExpiresAt: number,
): LockTokens {
  const signature = signFields(lockKey, [
    'unlock',
    rideId,
    unlockTokenExpiresAt,
  ]);
  return {
    unlockToken: `${unlockTokenExpiresAt}.${signature}`,
    rideSessionToken: signFields(lockKey, ['session', rideId]),
  };
}

export function signAcknowledgement(
  lockKey: Buffer,
  fields: Omit<LockAcknowledgement, 'signature'>,
): string {
  return signFields(lockKey, [
    'acknowledgement',
    fields.rideId,
    fields.action,
    fields.sequenceNumber,
    fields.lockTimeMs,
    fields.transport,
    fields.position?.lat.toFixed(6) ?? '',
    fields.position?.lng.toFixed(6) ?? '',
  ]);
}

export function verifyAcknowledgement(
  lockKey: Buffer,
  acknowledgement: LockAcknowledgement,
): boolean {
  return areSecretsEqual(
    acknowledgement.signature,
    signAcknowledgement(lockKey, acknowledgement),
  );
}

export function areSecretsEqual(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return (
    actualBytes.length === expectedBytes.length &&
    timingSafeEqual(actualBytes, expectedBytes)
  );
}

function signFields(lockKey: Buffer, fields: (string | number)[]): string {
  return createHmac('sha256', lockKey)
    .update(fields.join('|'))
    .digest()
    .subarray(0, SIGNATURE_BYTES)
    .toString('base64url');
}
