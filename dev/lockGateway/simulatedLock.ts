import {
  COMMAND_LIFETIME_MS,
  createLockRequest,
} from '../../domain/lock/lockProtocol';
import type {Position} from '../../domain/schemas/common';
import {
  type LockAcknowledgement,
  type LockCommand,
  type LockError,
  type LockRefusal,
  type LockReply,
  lockReplySchema,
  type LockRequest,
  lockRequestSchema,
  type LockTransport,
  type RideAction,
} from '../../domain/schemas/lock';
import {
  areSecretsEqual,
  createLockTokens,
  signLockRecord,
} from '../../functions/src/rides/lockSignatures';
import type {LockFault, LockSettings} from './lockSettings';

type LockState = 'idle' | 'open' | 'paused';

const TRANSITIONS: Record<RideAction, {from: LockState[]; to: LockState}> = {
  unlock: {from: ['idle'], to: 'open'},
  cancel: {from: ['idle', 'open', 'paused'], to: 'idle'},
  pause: {from: ['open'], to: 'paused'},
  resume: {from: ['paused'], to: 'open'},
  end: {from: ['open', 'paused'], to: 'idle'},
};

const CLOSING_ERRORS: Partial<Record<LockFault, LockError>> = {
  will_not_close: 'mechanism_fault',
  closes_by_hand: 'manual_close_required',
};

/** A later `expiresAt` comes from a fast clock, and would stay valid after its sender's timeout. */
const MAX_EXPIRY_LEAD_MS = 1.5 * COMMAND_LIFETIME_MS;

export type SimulatedLock = ReturnType<typeof createSimulatedLock>;

/** The firmware of one lock, as docs/lock-protocol.md defines it. */
export function createSimulatedLock(
  lockKey: Buffer,
  getCurrentTimeMs: () => number,
) {
  const settings: LockSettings = {
    fault: null,
    position: 'phone',
    motion: 'ridden',
    clockOffsetMs: 0,
  };
  const log: LockAcknowledgement[] = [];
  let state: LockState = 'idle';
  let rideTokenExpiresAt = 0;
  let parkedAt = 0;
  let phonePosition: Position | null = null;

  function getLockTimeMs() {
    return getCurrentTimeMs() + settings.clockOffsetMs;
  }

  function getPosition() {
    return settings.position === 'phone' ? phonePosition : settings.position;
  }

  function getRideLog(rideId: string) {
    return log.filter(entry => entry.rideId === rideId);
  }

  function getCurrentRideId() {
    return state === 'idle' ? undefined : log.at(-1)?.rideId;
  }

  function isAuthentic(request: LockRequest) {
    const {rideId, expectedSequenceNumber, unlockTokenExpiresAt} = request;
    const {signature} = createLockRequest(
      {id: rideId, sequenceNumber: expectedSequenceNumber},
      createLockTokens(lockKey, rideId, unlockTokenExpiresAt),
      request.command,
    );
    return areSecretsEqual(request.signature, signature);
  }

  function logAction(
    rideId: string,
    action: RideAction,
    transport: LockAcknowledgement['transport'],
  ) {
    const fields = {
      rideId,
      action,
      sequenceNumber: getRideLog(rideId).length + 1,
      lockTimeMs: getLockTimeMs(),
      transport,
      position: getPosition(),
    };
    log.push({...fields, signature: signLockRecord(lockKey, fields)});
    state = TRANSITIONS[action].to;
    if (
      settings.motion === 'parked' &&
      (state === 'idle' || action === 'resume')
    ) {
      settings.motion = 'ridden';
    }
    if (state === 'idle') {
      phonePosition = null;
    }
  }

  function findRequestError(
    {rideId, expectedSequenceNumber, unlockTokenExpiresAt}: LockRequest,
    {action, expiresAt}: LockCommand,
  ): LockError | null {
    const nowMs = getLockTimeMs();
    if (
      action !== 'cancel' &&
      expectedSequenceNumber !== getRideLog(rideId).length
    ) {
      return 'sequence_mismatch';
    }
    if (action === 'unlock' && nowMs >= unlockTokenExpiresAt) {
      return 'token_expired';
    }
    return expiresAt <= nowMs || expiresAt > nowMs + MAX_EXPIRY_LEAD_MS
      ? 'invalid_expiry'
      : null;
  }

  function findActionError(
    rideId: string,
    action: RideAction,
    fault: LockFault | null,
  ): LockError | null {
    const {from, to} = TRANSITIONS[action];
    const isNewRide = state === 'idle' && getRideLog(rideId).length === 0;
    if (
      !from.includes(state) ||
      !(isNewRide || rideId === getCurrentRideId())
    ) {
      return 'invalid_state';
    }
    if (state !== 'open') {
      return fault === 'will_not_open' && to === 'open'
        ? 'mechanism_fault'
        : null;
    }
    return settings.motion === 'moving'
      ? 'in_motion'
      : ((fault && CLOSING_ERRORS[fault]) ?? null);
  }

  /** The server issues an unlock token only for a bike that no ride holds. */
  function endSupersededRide({unlockTokenExpiresAt}: LockRequest) {
    const rideId = getCurrentRideId();
    if (
      rideId &&
      unlockTokenExpiresAt > rideTokenExpiresAt &&
      settings.motion !== 'moving'
    ) {
      logAction(rideId, 'end', 'manual');
    }
  }

  function performCommand(
    request: LockRequest,
    command: LockCommand,
    transport: LockTransport,
    fault: LockFault | null,
  ): LockError | null {
    const {rideId, expectedSequenceNumber} = request;
    const {action} = command;
    const entryIndex = action === 'cancel' ? -1 : expectedSequenceNumber;
    if (getRideLog(rideId).at(entryIndex)?.action === action) {
      return null;
    }
    const requestError = findRequestError(request, command);
    if (!requestError && action === 'unlock' && expectedSequenceNumber === 0) {
      endSupersededRide(request);
    }
    const error = requestError ?? findActionError(rideId, action, fault);
    if (error) {
      return error;
    }
    if (action === 'unlock') {
      rideTokenExpiresAt = request.unlockTokenExpiresAt;
    }
    logAction(rideId, action, transport);
    return null;
  }

  function createRefusal(
    rideId: string,
    {action}: LockCommand,
    error: LockError,
  ): LockRefusal {
    const fields = {
      rideId,
      action,
      error,
      sequenceNumber: getRideLog(rideId).length,
      lockTimeMs: getLockTimeMs(),
      position: getStatus(rideId).position,
    };
    return {...fields, signature: signLockRecord(lockKey, fields)};
  }

  function getStatus(rideId: string) {
    const isParked = settings.motion === 'parked';
    // The token of a finished ride must not locate the next rider.
    return rideId === getCurrentRideId()
      ? {
          position: getPosition(),
          isStationary: settings.motion === 'no_sensor' ? null : isParked,
          stationaryMs: isParked
            ? Math.max(0, getCurrentTimeMs() - parkedAt)
            : 0,
        }
      : {position: null, isStationary: null, stationaryMs: 0};
  }

  function handleRequest(
    body: unknown,
    transport: LockTransport,
    fault = settings.fault,
  ): LockReply {
    const lockTimeMs = getLockTimeMs();
    const request = lockRequestSchema.safeParse(body).data;
    if (!request || !isAuthentic(request)) {
      const error = request ? 'invalid_token' : 'invalid_message';
      return lockReplySchema.parse({error, lockTimeMs, acknowledgements: []});
    }
    const {rideId, command, expectedSequenceNumber} = request;
    const error = command && performCommand(request, command, transport, fault);
    return {
      error,
      lockTimeMs,
      ...getStatus(rideId),
      refusal: command && error && createRefusal(rideId, command, error),
      acknowledgements: getRideLog(rideId).slice(expectedSequenceNumber),
    };
  }

  return {
    handleRequest,
    handleBluetoothMessage: (message: string) =>
      JSON.stringify(handleRequest(parseJson(message), 'ble')),
    getState: () => state,
    getLog: () => [...log],
    getSettings: () => ({...settings}),
    configure(changes: Partial<LockSettings>) {
      if (changes.motion === 'parked' && settings.motion !== 'parked') {
        parkedAt = getCurrentTimeMs();
      }
      Object.assign(settings, changes);
    },
    closeByHand() {
      const rideId = getCurrentRideId();
      if (rideId && state === 'open') {
        logAction(rideId, 'pause', 'manual');
      }
    },
    followPhone(position: Position) {
      if (state === 'open' && settings.motion !== 'parked') {
        phonePosition = position;
      }
    },
  };
}

function parseJson(message: string): unknown {
  try {
    return JSON.parse(message);
  } catch {
    return null;
  }
}
