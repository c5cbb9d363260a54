import {randomUUID} from 'node:crypto';
import type {CallableInput} from '../../../domain/callables';
import type {CommandEvent} from '../../../domain/callables/rides';
import {COMMAND_LIFETIME_MS} from '../../../domain/lock/lockProtocol';
import type {EndDetails, Ride} from '../../../domain/schemas/ride';
import {loadRequiredDocument} from '../../../functions/src/core/firestore';
import {getRideRef} from '../../../functions/src/data/rides';
import {startRide} from '../../../functions/src/rides/startRide';
import {submitRideEvent} from '../../../functions/src/rides/submitRideEvent';
import {buildEndDetails} from '../builders/ride';
import type {TestBackend} from './backend';

type StartOverrides = Partial<CallableInput<'startRide'>>;

export const DEFAULT_BIKE_KEY = {fleetId: 'fleet-1', bikeId: 'bike-04217'};

/** Calls `startRide` for the default bike, and leaves the ride `unlocking`. */
export function requestRide(
  {dependencies}: TestBackend,
  userId = 'rider',
  overrides: StartOverrides = {},
) {
  return startRide(dependencies, userId, {
    ...DEFAULT_BIKE_KEY,
    requestId: randomUUID(),
    bookingId: null,
    startPhotoId: null,
    ...overrides,
  });
}

export async function startActiveRide(
  backend: TestBackend,
  userId = 'rider',
  overrides: StartOverrides = {},
): Promise<Ride> {
  const {ride} = await requestRide(backend, userId, overrides);
  return sendCommand(backend, ride, 'unlock');
}

/** Ends over the network, by default inside the default parking area. The card is not charged yet. */
export function endRide(
  backend: TestBackend,
  ride: Ride,
  endDetails: Partial<EndDetails> = {},
): Promise<Ride> {
  return sendCommand(backend, ride, 'end', buildEndDetails(endDetails));
}

/** Like the app, repeats the command once when the lock's clock differs. */
export async function sendCommand(
  backend: TestBackend,
  {id}: Ride,
  action: CommandEvent['action'],
  endDetails = action === 'pause' ? buildEndDetails() : null,
): Promise<Ride> {
  const ride = await loadRide(backend, id);
  const sendCommandAt = (timeMs: number) =>
    submitEvent(backend, ride, {
      kind: 'command',
      action,
      expectedSequenceNumber: ride.sequenceNumber,
      expiresAt: timeMs + COMMAND_LIFETIME_MS,
      endDetails,
    });
  const reply = await sendCommandAt(backend.dependencies.getCurrentTimeMs());
  return reply.lockResult?.error === 'invalid_expiry'
    ? (await sendCommandAt(reply.lockResult.lockTimeMs)).ride
    : reply.ride;
}

export function submitEvent(
  {dependencies}: TestBackend,
  {id, userId}: Ride,
  event: CallableInput<'submitRideEvent'>['event'],
) {
  return submitRideEvent(dependencies, userId, {rideId: id, event});
}

export function loadRide(
  {firestore}: TestBackend,
  rideId: string,
): Promise<Ride> {
  return loadRequiredDocument(getRideRef(firestore, rideId));
}
