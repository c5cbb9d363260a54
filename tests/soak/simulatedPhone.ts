import assert from 'node:assert/strict';
import type {CommandEvent, RideSession} from '../../domain/callables/rides';
import {
  COMMAND_LIFETIME_MS,
  createLockRequest,
} from '../../domain/lock/lockProtocol';
import type {EndDetails, RideEvent} from '../../domain/schemas/ride';
import {submitRideEvent} from '../../functions/src/rides/submitRideEvent';
import {getRefusalReason} from '../support/server/refusals';
import {type Rider, sendRequest} from './requests';

/** Operates one ride's lock. `onlineRate` is the fraction of actions that have a network. */
export function createSimulatedPhone(
  rider: Rider,
  {ride, tokens}: RideSession,
  onlineRate: number,
) {
  const {clock, lockGateway} = rider.context.server;
  const queuedEvents: RideEvent[] = [];
  let sequenceNumber = 0;

  function sendEvent(event: RideEvent | CommandEvent) {
    return sendRequest(rider, submitRideEvent, {rideId: ride.id, event});
  }

  async function syncEvents() {
    for (const event of queuedEvents.splice(0)) {
      await sendEvent(event);
    }
  }

  function sendOverBluetooth({action, expiresAt, endDetails}: CommandEvent) {
    const request = createLockRequest({id: ride.id, sequenceNumber}, tokens, {
      action,
      expiresAt,
    });
    const reply = lockGateway.getLock(ride.bleId).handleRequest(request, 'ble');
    assert.equal(reply.error, null);
    for (const acknowledgement of reply.acknowledgements) {
      queuedEvents.push({kind: 'acknowledgement', acknowledgement, endDetails});
    }
  }

  async function sendOverNetwork(command: CommandEvent) {
    await syncEvents();
    try {
      await sendEvent(command);
    } catch (error) {
      assert.equal(getRefusalReason(error), 'lock_unreachable');
      sendOverBluetooth(command);
    }
  }

  return {
    sendEvent,
    syncEvents,
    async performAction(
      action: CommandEvent['action'],
      endDetails: EndDetails | null = null,
    ) {
      const command: CommandEvent = {
        kind: 'command',
        action,
        endDetails,
        expectedSequenceNumber: sequenceNumber,
        expiresAt: clock.getCurrentTimeMs() + COMMAND_LIFETIME_MS,
      };
      if (rider.random.drawBoolean(onlineRate)) {
        await sendOverNetwork(command);
      } else {
        sendOverBluetooth(command);
      }
      sequenceNumber += 1;
    },
  };
}
