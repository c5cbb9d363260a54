import * as logger from 'firebase-functions/logger';
import {createLockRequest} from '../../../domain/lock/lockProtocol';
import type {
  LockAcknowledgement,
  LockCommand,
  LockReply,
  LockTokens,
} from '../../../domain/schemas/lock';
import type {Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {getOperatorSettingsRef} from '../data/fleets';
import {
  createLockTokens,
  deriveLockKey,
  verifyAcknowledgement,
} from './lockSignatures';

/** One ride's lock, reached through its operator's gateway. A null reply is an unknown outcome. */
export interface RideLock {
  tokens: LockTokens;
  hasValidSignature(acknowledgement: LockAcknowledgement): boolean;
  getLockEvents(afterSequenceNumber: number): Promise<LockReply | null>;
  sendCommand(
    expectedSequenceNumber: number,
    command: LockCommand,
  ): Promise<LockReply | null>;
}

export async function loadRideLock(
  {firestore, lockGateway}: Dependencies,
  {id, bleId, operator, unlockTokenExpiresAt}: Ride,
): Promise<RideLock> {
  const settings = await loadRequiredDocument(
    getOperatorSettingsRef(firestore, operator.id),
  );
  const lockKey = deriveLockKey(settings.lockMasterKey, bleId);
  const tokens = createLockTokens(lockKey, id, unlockTokenExpiresAt);

  function hasValidSignature(acknowledgement: LockAcknowledgement) {
    return (
      acknowledgement.rideId === id &&
      verifyAcknowledgement(lockKey, acknowledgement)
    );
  }

  async function sendRequest(
    sequenceNumber: number,
    command: LockCommand | null,
  ) {
    const request = createLockRequest({id, sequenceNumber}, tokens, command);
    const reply = await lockGateway.exchangeMessage(settings, bleId, request);
    if (reply && !reply.acknowledgements.every(hasValidSignature)) {
      logger.error(
        `Lock ${bleId} returned an invalid signature for ride ${id}`,
      );
      return null;
    }
    return reply;
  }

  return {
    tokens,
    hasValidSignature,
    getLockEvents: sequenceNumber => sendRequest(sequenceNumber, null),
    // A repeated command gets its first acknowledgement, which recovers a lost reply.
    sendCommand: async (sequenceNumber, command) =>
      (await sendRequest(sequenceNumber, command)) ??
      sendRequest(sequenceNumber, command),
  };
}
