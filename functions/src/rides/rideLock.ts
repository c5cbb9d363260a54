import {compact} from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import {createLockRequest} from '../../../domain/lock/lockProtocol';
import {applyRideEvent, getReplyEvents} from '../../../domain/ride/rideEvents';
import {getContiguousEntryCount} from '../../../domain/ride/rideState';
import {applyLockStatus} from '../../../domain/ride/rideTimeouts';
import type {OperatorSettings} from '../../../domain/schemas/fleet';
import type {
  LockAcknowledgement,
  LockCommand,
  LockRefusal,
  LockReply,
  LockTokens,
} from '../../../domain/schemas/lock';
import type {Ride, RideCommand} from '../../../domain/schemas/ride';
import type {LockGateway} from '../clients/lockGateway';
import type {Dependencies} from '../core/dependencies';
import {loadSettingsOrBackup} from '../fleets/loadDocuments';
import {
  createLockTokens,
  deriveLockKey,
  verifyLockRecord,
} from './lockSignatures';

/** The parameters of a gateway request to one ride's lock. */
export interface RideLock {
  rideId: string;
  bleId: string;
  gateway: LockGateway;
  settings: OperatorSettings;
  lockKey: Buffer;
  tokens: LockTokens;
}

export async function loadRideLock(
  dependencies: Dependencies,
  {id, bleId, operator, unlockTokenExpiresAt}: Ride,
): Promise<RideLock> {
  const settings = await loadSettingsOrBackup(dependencies, operator.id);
  const lockKey = deriveLockKey(settings.lockMasterKey, bleId);
  return {
    rideId: id,
    bleId,
    gateway: dependencies.lockGateway,
    settings,
    lockKey,
    tokens: createLockTokens(lockKey, id, unlockTokenExpiresAt),
  };
}

export function isSignedByLock(
  {rideId, lockKey}: RideLock,
  record: LockAcknowledgement | LockRefusal,
): boolean {
  return record.rideId === rideId && verifyLockRecord(lockKey, record);
}

/** The entries that `ride` lacks, and the lock's status. Null when the lock is unreachable. */
export function readLock(
  lock: RideLock,
  ride: Ride,
): Promise<LockReply | null> {
  return sendRequest(lock, getContiguousEntryCount(ride), null);
}

/** Null is an unknown outcome. */
export async function commandLock(
  lock: RideLock,
  expectedSequenceNumber: number,
  command: LockCommand,
): Promise<LockReply | null> {
  // A repeated command gets its first acknowledgement, which recovers a lost reply.
  return (
    (await sendRequest(lock, expectedSequenceNumber, command)) ??
    sendRequest(lock, expectedSequenceNumber, command)
  );
}

export function applyLockReply(
  ride: Ride,
  reply: LockReply | null,
  receivedAt: number,
  command: RideCommand | null = null,
): Ride {
  if (!reply) {
    return ride;
  }
  const nextRide = getReplyEvents(reply, command).reduce(
    (result, event) => applyRideEvent(result, event, receivedAt),
    ride,
  );
  return applyLockStatus(nextRide, reply, receivedAt);
}

async function sendRequest(
  lock: RideLock,
  sequenceNumber: number,
  command: LockCommand | null,
): Promise<LockReply | null> {
  const {rideId, bleId, gateway, settings, tokens} = lock;
  const request = createLockRequest(
    {id: rideId, sequenceNumber},
    tokens,
    command,
  );
  const reply = await gateway.exchangeMessage(settings, bleId, request);
  if (reply && !isAuthenticReply(lock, reply)) {
    logger.error(
      `Lock ${bleId} does not share the key or the protocol of ride ${rideId}`,
    );
    return null;
  }
  return reply;
}

/** A reply with either error has an empty log, whatever the lock has done. */
function isAuthenticReply(
  lock: RideLock,
  {error, acknowledgements, refusal}: LockReply,
): boolean {
  return (
    error !== 'invalid_token' &&
    error !== 'invalid_message' &&
    compact([...acknowledgements, refusal]).every(record =>
      isSignedByLock(lock, record),
    )
  );
}
