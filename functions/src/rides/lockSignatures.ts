import {createHmac, timingSafeEqual} from 'node:crypto';
import {SIGNATURE_BYTES} from '../../../domain/lock/lockProtocol';
import type {
  LockAcknowledgement,
  LockRefusal,
  LockTokens,
} from '../../../domain/schemas/lock';

/** A lock holds only its own key, so a leaked key opens no other lock. */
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

export function signLockRecord(
  lockKey: Buffer,
  record:
    Omit<LockAcknowledgement, 'signature'> | Omit<LockRefusal, 'signature'>,
): string {
  const isRefusal = 'error' in record;
  return signFields(lockKey, [
    isRefusal ? 'refusal' : 'acknowledgement',
    record.rideId,
    record.action,
    record.sequenceNumber,
    record.lockTimeMs,
    isRefusal ? record.error : record.transport,
    record.position?.lat.toFixed(6) ?? '',
    record.position?.lng.toFixed(6) ?? '',
  ]);
}

export function verifyLockRecord(
  lockKey: Buffer,
  record: LockAcknowledgement | LockRefusal,
): boolean {
  return areSecretsEqual(record.signature, signLockRecord(lockKey, record));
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
