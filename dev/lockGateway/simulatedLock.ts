import {COMMAND_LIFETIME_MS} from '../../domain/lock/lockProtocol';
import {
  type LockAcknowledgement,
  type LockCommand,
  type LockError,
  type LockReply,
  type LockRequest,
  lockRequestSchema,
  type LockTransport,
  type RideAction,
} from '../../domain/schemas/lock';
import {
  areSecretsEqual,
  createLockTokens,
  signAcknowledgement,
} from '../../functions/src/rides/lockSignatures';
import type {LockFault, LockSettings} from './lockSettings';

type LockState = 'idle' | 'open' | 'paused';

const TRANSITIONS: Record<RideAction, {from: LockState[]; to: LockState}> = {
  unlock: {from: ['idle'], to: 'open'},
  cancel: {from: ['idle'], to: 'idle'},
  pause: {from: ['open'], to: 'paused'},
  resume: {from: ['paused'], to: 'open'},
  end: {from: ['open', 'paused'], to: 'idle'},
};

/** A later `expiresAt` comes from a clock that runs ahead, and would outlive its sender's wait. */
const MAX_EXPIRY_LEAD_MS = 1.5 * COMMAND_LIFETIME_MS;

export type SimulatedLock = ReturnType<typeof createSimulatedLock>;

/** The firmware of one lock, as docs/lock-protocol.md defines it. */
export function createSimulatedLock(
  lockKey: Buffer,
  getCurrentTimeMs: () => number,
) {
  const settings: LockSettings = {
    fault: null,
    position: null,
    clockOffsetMs: 0,
  };
  const log: LockAcknowledgement[] = [];
  let state: LockState = 'idle';
  let rideOffsetMs = 0;

  function getLockTimeMs() {
    return getCurrentTimeMs() + settings.clockOffsetMs + rideOffsetMs;
  }

  function getRideLog(rideId: string) {
    return log.filter(entry => entry.rideId === rideId);
  }

  function isAuthorized({rideId, token, command}: LockRequest) {
    const tokens = createLockTokens(lockKey, rideId, getTokenExpiry(token));
    const isUnlock = command?.action === 'unlock';
    return areSecretsEqual(
      token,
      isUnlock ? tokens.unlockToken : tokens.rideSessionToken,
    );
  }

  function isCurrentRide(rideId: string) {
    return state !== 'idle' && log.at(-1)?.rideId === rideId;
  }

  function findCommandError(
    {rideId, token, expectedSequenceNumber}: LockRequest,
    {action, expiresAt}: LockCommand,
    fault: LockFault | null,
  ): LockError | null {
    const nowMs = getLockTimeMs();
    const {from, to} = TRANSITIONS[action];
    const isNewRide = state === 'idle' && expectedSequenceNumber === 0;
    if (expectedSequenceNumber !== getRideLog(rideId).length) {
      return 'sequence_mismatch';
    }
    if (action === 'unlock' && nowMs >= getTokenExpiry(token)) {
      return 'token_expired';
    }
    if (expiresAt <= nowMs || expiresAt > nowMs + MAX_EXPIRY_LEAD_MS) {
      return 'invalid_expiry';
    }
    if (!from.includes(state) || !(isNewRide || isCurrentRide(rideId))) {
      return 'invalid_state';
    }
    const isJammed =
      (fault === 'will_not_open' && to === 'open') ||
      (fault === 'will_not_close' && state === 'open');
    return isJammed ? 'mechanism_fault' : null;
  }

  function performCommand(
    request: LockRequest,
    command: LockCommand,
    transport: LockTransport,
    fault: LockFault | null,
  ): LockError | null {
    const {rideId, expectedSequenceNumber} = request;
    const {action} = command;
    if (getRideLog(rideId)[expectedSequenceNumber]?.action === action) {
      return null;
    }
    const error = findCommandError(request, command, fault);
    if (error) {
      return error;
    }
    const fields = {
      rideId,
      action,
      sequenceNumber: expectedSequenceNumber + 1,
      lockTimeMs: getLockTimeMs(),
      transport,
      position: settings.position,
    };
    log.push({...fields, signature: signAcknowledgement(lockKey, fields)});
    state = TRANSITIONS[action].to;
    if (state === 'idle') {
      rideOffsetMs = 0;
    }
    return null;
  }

  function handleRequest(
    body: unknown,
    transport: LockTransport,
    fault = settings.fault,
  ): LockReply {
    const lockTimeMs = getLockTimeMs();
    const request = lockRequestSchema.safeParse(body).data;
    if (!request || !isAuthorized(request)) {
      const error = request ? 'invalid_token' : 'invalid_message';
      return {error, lockTimeMs, position: null, acknowledgements: []};
    }
    const {rideId, command, expectedSequenceNumber} = request;
    return {
      error: command && performCommand(request, command, transport, fault),
      lockTimeMs,
      // The token of a finished ride must not locate the next rider.
      position: isCurrentRide(rideId) ? settings.position : null,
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
      Object.assign(settings, changes);
    },
    /** Moves the clock until the current ride ends, so that the next unlock token is still valid. */
    advanceRideTime(durationMs: number) {
      if (state !== 'idle') {
        rideOffsetMs += durationMs;
      }
    },
  };
}

function getTokenExpiry(unlockToken: string): number {
  return Number(unlockToken.split('.')[0]);
}

function parseJson(message: string): unknown {
  try {
    return JSON.parse(message);
  } catch {
    return null;
  }
}
