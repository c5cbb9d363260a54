import type {CommandEvent, RideSession} from '../../domain/callables/rides';
import {
  COMMAND_LIFETIME_MS,
  createLockRequest,
} from '../../domain/lock/lockProtocol';
import {getReplyEvents} from '../../domain/ride/rideEvents';
import type {LockError} from '../../domain/schemas/lock';
import type {EndDetails, RideEvent} from '../../domain/schemas/ride';
import {submitRideEvent} from '../../functions/src/rides/submitRideEvent';
import {getRefusalReason} from '../support/server/refusals';
import {type Rider, sendRequest} from './requests';

const RECOVERABLE_ERRORS: (LockError | null)[] = [
  'sequence_mismatch',
  'invalid_expiry',
  'manual_close_required',
];

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

/** Operates one ride's lock. `onlineRate` is the fraction of actions that have a network. */
export function createSimulatedPhone(
  rider: Rider,
  {ride, tokens}: RideSession,
  onlineRate: number,
) {
  const {server, getCurrentTimeMs} = rider.context;
  const lock = server.lockGateway.getLock(ride.bleId);
  const queuedEvents: RideEvent[] = [];
  let sequenceNumber = 0;
  let lockClockOffsetMs = 0;

  const isOnline = () => rider.random.drawBoolean(onlineRate);

  function sendEvent(event: RideEvent | CommandEvent) {
    return sendRequest(rider, submitRideEvent, {rideId: ride.id, event});
  }

  async function syncEvents() {
    for (const event of queuedEvents.splice(0)) {
      await sendEvent(event);
    }
  }

  function sendOverBluetooth(command: CommandEvent) {
    const request = createLockRequest(
      {id: ride.id, sequenceNumber: command.expectedSequenceNumber},
      tokens,
      command,
    );
    const reply = lock.handleRequest(request, 'ble');
    sequenceNumber =
      reply.acknowledgements.at(-1)?.sequenceNumber ?? sequenceNumber;
    queuedEvents.push(...getReplyEvents(reply, command));
    return reply;
  }

  /** Null when the server did not reach the lock. */
  async function sendOverNetwork(command: CommandEvent) {
    await syncEvents();
    try {
      const response = await sendEvent(command);
      sequenceNumber = response.ride.sequenceNumber;
      return response.lockResult;
    } catch (error) {
      if (getRefusalReason(error) !== 'lock_unreachable') {
        throw error;
      }
      return null;
    }
  }

  async function performAction(
    action: CommandEvent['action'],
    endDetails: EndDetails | null = null,
    hasNetwork = isOnline(),
  ) {
    const command: CommandEvent = {
      kind: 'command',
      action,
      endDetails,
      expectedSequenceNumber: sequenceNumber,
      expiresAt: getCurrentTimeMs() + lockClockOffsetMs + COMMAND_LIFETIME_MS,
    };
    const {error, lockTimeMs} =
      (hasNetwork && (await sendOverNetwork(command))) ||
      sendOverBluetooth(command);
    lockClockOffsetMs = lockTimeMs - getCurrentTimeMs();
    if (error === 'manual_close_required') {
      lock.closeByHand();
    }
    if (RECOVERABLE_ERRORS.includes(error)) {
      await performAction(action, endDetails, hasNetwork);
    }
  }

  return {
    isOnline,
    syncEvents,
    performAction,
    queueEvent: (event: RideEvent) => queuedEvents.push(event),
    /** The lock opens over Bluetooth, and the phone stores no acknowledgement. */
    async unlockWithoutReply() {
      await performAction('unlock', null, false);
      queuedEvents.length = 0;
    },
  };
}
