import {delay, noop} from 'es-toolkit';
import {
  COMMAND_LIFETIME_MS,
  createLockRequest,
} from '../../../../domain/lock/lockProtocol';
import {getEndBlocker} from '../../../../domain/ride/rideEnd';
import {getReplyEvents} from '../../../../domain/ride/rideEvents';
import {convertLockTime} from '../../../../domain/ride/rideTimeline';
import {
  type LockReply,
  lockReplySchema,
  type LockTransport,
} from '../../../../domain/schemas/lock';
import type {
  EndDetails,
  Ride,
  RideCommand,
} from '../../../../domain/schemas/ride';
import {DAY_MS, SECOND_MS} from '../../../../domain/time';
import {convertToRequestFailure} from '../../api/requestFailure';
import type {AppThunk} from '../../store';
import {selectServerClockOffsetMs} from '../reservations/reservationSlice';
import {loadLockTokens} from './lockTokens';
import type {RideActionFailure} from './rideAttemptSlice';
import {
  type LockResult,
  queueRideEvents,
  submitRideEvent,
  syncRideEvents,
} from './rideQueue';
import {lockClockMeasured, unconfirmedRideChanged} from './rideSlice';
import {
  selectIsLockUnconfirmed,
  selectLockClockOffsetMs,
  selectOpenRide,
  selectRideGeometry,
} from './selectors';

const MIN_POLL_DELAY_MS = SECOND_MS;
const MAX_POLL_DELAY_MS = 30 * SECOND_MS;

/** After these failures the lock may have performed the command. */
const UNKNOWN_OUTCOME_REASONS: RideActionFailure['reason'][] = [
  'bluetooth_no_reply',
  'lock_unreachable',
  'no_reply',
  'unexpected',
];

/** Rejects with a `RideActionFailure` when the lock gave no reply. */
export function sendLockCommand(
  ride: Ride,
  request: Pick<RideCommand, 'action' | 'endDetails'>,
  transport: LockTransport,
): AppThunk<Promise<LockResult>> {
  return async (dispatch, getState, {clock}) => {
    const {id, sequenceNumber} = ride;
    const {action, endDetails} = request;
    if (transport === 'ble' && action === 'end' && endDetails) {
      await dispatch(assertCanEnd(ride, endDetails));
    }
    const lockTimeMs =
      clock.getCurrentTimeMs() + selectLockClockOffsetMs(getState());
    const command = {
      ...request,
      expectedSequenceNumber: sequenceNumber,
      expiresAt: lockTimeMs + COMMAND_LIFETIME_MS,
    };
    const wasUnconfirmed = selectIsLockUnconfirmed(getState());

    dispatch(unconfirmedRideChanged({id, sequenceNumber}));
    try {
      // Over the network, `cancel` is the server's response to a cancellation event.
      const result = await dispatch(
        transport === 'ble' || action === 'cancel'
          ? exchangeBluetoothMessage(ride, command)
          : submitRideEvent({
              rideId: id,
              event: {...command, kind: 'command', action},
            }),
      );
      dispatch(unconfirmedRideChanged(null));
      return result;
    } catch (error) {
      const failure = convertToRequestFailure(error);
      if (
        !wasUnconfirmed &&
        !UNKNOWN_OUTCOME_REASONS.includes(failure.reason)
      ) {
        dispatch(unconfirmedRideChanged(null));
      }
      throw failure;
    }
  };
}

/** Reads the open ride's lock through the gateway, or else over Bluetooth. Null when neither reaches it. */
export function readLock(): AppThunk<Promise<LockResult>> {
  return async (dispatch, getState) => {
    const ride = selectOpenRide(getState());
    const {unconfirmedRide} = getState().ride;
    if (!ride) {
      return null;
    }
    const syncFailure = await dispatch(syncRideEvents());
    const networkResult = syncFailure
      ? null
      : await dispatch(
          submitRideEvent({rideId: ride.id, event: {kind: 'lock_read'}}),
        ).catch(() => null);
    const result =
      networkResult ??
      (await dispatch(exchangeBluetoothMessage(ride, null)).catch(() => null));
    // The reply does not reflect a command that was sent during this read.
    if (result && unconfirmedRide === getState().ride.unconfirmedRide) {
      dispatch(unconfirmedRideChanged(null));
    }
    return result;
  };
}

/** Calls `readLock` with backoff until `signal` is aborted. */
export function pollLock(signal: AbortSignal): AppThunk<Promise<void>> {
  return async dispatch => {
    let delayMs = MIN_POLL_DELAY_MS;
    while (!signal.aborted) {
      await dispatch(readLock());
      await delay(delayMs, {signal}).catch(noop);
      delayMs = Math.min(2 * delayMs, MAX_POLL_DELAY_MS);
    }
  };
}

/** The server's check before a network `end`, on the cached geometry. */
function assertCanEnd(
  knownRide: Ride,
  endDetails: EndDetails,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {clock}) => {
    const status = await dispatch(
      exchangeBluetoothMessage(knownRide, null),
    ).catch((failure: RideActionFailure) =>
      failure.reason === 'bluetooth_no_reply' ? null : Promise.reject(failure),
    );
    const ride = selectOpenRide(getState());
    if (!ride) {
      return;
    }
    const estimateMs =
      clock.getCurrentTimeMs() + selectServerClockOffsetMs(getState());
    // The waiver is evaluated by the lock's time when the end syncs later, not by the phone's clock.
    const nowMs = status
      ? convertLockTime(ride, {
          lockTimeMs: status.lockTimeMs,
          receivedAt: estimateMs + DAY_MS,
        })
      : estimateMs;
    const proposal = {endDetails, lockPosition: status?.position ?? null};
    const reason = getEndBlocker(
      ride,
      proposal,
      selectRideGeometry(getState()),
      nowMs,
    );
    if (reason) {
      throw {reason} satisfies RideActionFailure;
    }
  };
}

/** Queues the reply's signed acknowledgements and refusal as ride events. */
function exchangeBluetoothMessage(
  ride: Ride,
  command: RideCommand | null,
): AppThunk<Promise<LockReply>> {
  return async (
    dispatch,
    _getState,
    {bluetoothLock, clock, keychain, permissions},
  ) => {
    if ((await permissions.getPermissionStatus('bluetooth')) !== 'granted') {
      throw {reason: 'bluetooth_unauthorized'} satisfies RideActionFailure;
    }
    const tokens = await loadLockTokens(keychain, ride.id);
    if (!tokens) {
      throw {reason: 'lock_tokens_missing'} satisfies RideActionFailure;
    }
    const result = await bluetoothLock.exchangeMessage(
      ride.bleId,
      JSON.stringify(createLockRequest(ride, tokens, command)),
    );
    if (result.kind === 'failure') {
      if (result.reason === 'no_reply' && command?.endDetails) {
        await dispatch(
          queueRideEvents(ride.id, [{kind: 'unanswered_command', command}]),
        );
      }
      throw {reason: `bluetooth_${result.reason}`} satisfies RideActionFailure;
    }
    const reply = lockReplySchema.parse(JSON.parse(result.message));
    dispatch(lockClockMeasured(reply.lockTimeMs - clock.getCurrentTimeMs()));
    await dispatch(queueRideEvents(ride.id, getReplyEvents(reply, command)));
    return reply;
  };
}
