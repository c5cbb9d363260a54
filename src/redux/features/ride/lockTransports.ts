import type {CommandEvent} from '../../../../domain/callables/rides';
import {classifyPosition} from '../../../../domain/geo/fleetGeometry';
import {
  COMMAND_LIFETIME_MS,
  createLockRequest,
  getUnlockFailureReason,
} from '../../../../domain/lock/lockProtocol';
import {
  getWaivedEndBlocker,
  type WaivedEndBlocker,
} from '../../../../domain/ride/faultWaiver';
import {
  type EndBlocker,
  getEndBlocker,
  omitOutdatedPosition,
} from '../../../../domain/ride/rideEnd';
import {
  type LockCommand,
  type LockError,
  type LockReply,
  lockReplySchema,
} from '../../../../domain/schemas/lock';
import type {EndDetails, Ride} from '../../../../domain/schemas/ride';
import type {AppThunk} from '../../store';
import {estimateLockTime, recordLockTime} from './lockClock';
import {loadLockTokens} from './lockTokens';
import {RideActionError} from './rideActionFailure';
import {queueRideEvent} from './rideQueue';
import {selectRideGeometry} from './selectors';
import {submitRideEvent} from './submitRideEvent';

type RideCommand = Pick<CommandEvent, 'action' | 'endDetails'>;

/** Resolves with the lock's error, or with null; rejects when the lock gave no reply. */
type CommandThunk = AppThunk<Promise<LockError | null>>;

export function sendNetworkCommand(
  ride: Ride,
  command: RideCommand,
): CommandThunk {
  return dispatch => {
    const event: CommandEvent = {
      ...command,
      kind: 'command',
      expectedSequenceNumber: ride.sequenceNumber,
      expiresAt: dispatch(estimateLockTime()) + COMMAND_LIFETIME_MS,
    };
    return dispatch(submitRideEvent({rideId: ride.id, event}));
  };
}

export function sendBluetoothCommand(
  ride: Ride,
  {action, endDetails}: RideCommand,
): CommandThunk {
  return async dispatch => {
    const blocker = endDetails?.expectsFaultWaiver
      ? await dispatch(findWaivedEndBlocker(ride, endDetails))
      : endDetails && (await dispatch(findEndBlocker(ride, endDetails)));
    if (blocker) {
      throw new RideActionError(blocker);
    }
    const expiresAt = dispatch(estimateLockTime()) + COMMAND_LIFETIME_MS;
    const reply = await dispatch(exchangeMessage(ride, {action, expiresAt}));
    for (const acknowledgement of reply.acknowledgements) {
      await dispatch(
        queueRideEvent(ride.id, {
          kind: 'acknowledgement',
          acknowledgement,
          endDetails:
            acknowledgement.action === 'end'
              ? omitOutdatedPosition(endDetails, reply)
              : null,
        }),
      );
    }
    const reason = getUnlockFailureReason(action, reply.error);
    if (reason) {
      await dispatch(queueRideEvent(ride.id, {kind: 'cancellation', reason}));
    }
    return reply.error;
  };
}

/** The check that the server makes before a network `end`, on the cached geometry. */
function findEndBlocker(
  ride: Ride,
  endDetails: EndDetails,
): AppThunk<Promise<EndBlocker | null>> {
  return async (dispatch, getState) => {
    const geometry = selectRideGeometry(getState());
    const position =
      endDetails.position ??
      (await dispatch(exchangeMessage(ride, null))).position;
    const location =
      geometry && position && classifyPosition(position, geometry);
    return getEndBlocker(location, {
      outOfAreaFeeCents: ride.outOfAreaFeeCents,
      confirmedFeeCents: endDetails.confirmedFeeCents,
    });
  };
}

function findWaivedEndBlocker(
  ride: Ride,
  endDetails: EndDetails,
): AppThunk<Promise<WaivedEndBlocker | null>> {
  return async dispatch => {
    const status = await dispatch(exchangeMessage(ride, null));
    // After a lost reply, the repeated command only fetches the acknowledgement.
    if (status.acknowledgements.at(-1)?.action === 'end') {
      return null;
    }
    return getWaivedEndBlocker(ride, {
      lockTimeMs: dispatch(estimateLockTime()) + COMMAND_LIFETIME_MS,
      positions: [endDetails.position, status.position],
    });
  };
}

function exchangeMessage(
  ride: Ride,
  command: LockCommand | null,
): AppThunk<Promise<LockReply>> {
  return async (dispatch, _getState, {bluetoothLock}) => {
    const tokens = await dispatch(loadLockTokens(ride.id));
    if (!tokens) {
      throw new RideActionError('lock_tokens_missing');
    }
    const result = await bluetoothLock.exchangeMessage(
      ride.bleId,
      JSON.stringify(createLockRequest(ride, tokens, command)),
    );
    if (result.kind === 'failure') {
      throw new RideActionError(`bluetooth_${result.reason}`);
    }
    const reply = lockReplySchema.parse(JSON.parse(result.message));
    dispatch(recordLockTime(reply.lockTimeMs));
    return reply;
  };
}
