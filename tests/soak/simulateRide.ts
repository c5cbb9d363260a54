import {randomUUID} from 'node:crypto';
import {reserveBike} from '../../functions/src/rides/reservations/reserveBike';
import {startRide} from '../../functions/src/rides/startRide';
import {drawFault} from './faults';
import {type Rider, sendRequest} from './requests';
import {
  CLOCK_OFFSETS_MS,
  interruptCoverage,
  measurePosition,
} from './rideActions';
import {drawScenario, RIDE_SCENARIOS} from './rideScenarios';
import {createSimulatedPhone} from './simulatedPhone';
import type {BookingRecord, RideRecord, SoakFleet} from './soakContext';

const ONLINE_RATES = [1, 1, 1, 0.5, 0.5, 0];

/** Each `yield` waits for the next step. */
export async function* simulateRide(
  rider: Rider,
  fleet: SoakFleet,
  booking: BookingRecord | null,
) {
  const {userId, context, random} = rider;
  const bikeKey = {fleetId: fleet.id, bikeId: random.drawItem(fleet.bikes).id};
  if (!booking && random.drawBoolean(0.1)) {
    await sendRequest(rider, reserveBike, {
      ...bikeKey,
      requestId: randomUUID(),
    });
    context.incrementCount('Requests', 'reservations');
    // The reservation expires in about half of the steps.
    yield;
  }
  const session = await sendRequest(rider, startRide, {
    ...bikeKey,
    requestId: randomUUID(),
    bookingId: booking?.id ?? null,
    startPhotoId: null,
  });
  const {id, bleId, bookingId} = session.ride;
  // startRide returns the rider's earlier ride on this bike while that is still open.
  if (context.rides.some(ride => ride.id === id)) {
    return;
  }

  const scenario = drawScenario(rider);
  const record: RideRecord = {
    id,
    userId,
    fleet,
    operator: fleet.operator,
    pricing: fleet.pricing,
    bleId,
    // Without a chosen booking, the server can select a paid one.
    booking:
      booking ?? context.bookings.find(each => each.id === bookingId) ?? null,
    scenario,
    createdAt: context.getCurrentTimeMs(),
    leftAt: Infinity,
    syncedAt: Infinity,
    reachableAt: 0,
    closableAt: Infinity,
    lastGatewayFaultAt: 0,
    clockStep: null,
    wasClosedInMotion: false,
    isOutOfArea: false,
    confirmedFeeCents: 0,
    ...configureLock(rider, bleId),
  };
  context.rides.push(record);
  context.incrementCount('Ride scenarios', scenario);

  const onlineRate =
    scenario === 'unsynced_end' ? 0 : random.drawItem(ONLINE_RATES);
  const ride = {
    rider,
    record,
    lock: context.server.lockGateway.getLock(bleId),
    phone: createSimulatedPhone(rider, session, onlineRate),
    distanceMeters: 0,
  };
  interruptCoverage(ride, 0.1);
  yield* RIDE_SCENARIOS[scenario](ride);
}

/** Draws the lock's faults for one ride, independently of its scenario. */
function configureLock(rider: Rider, bleId: string) {
  const clockFault = drawFault(
    rider,
    'Lock clock offsets',
    ['year_2000', 'slow_by_10_min', 'fast_by_2_min'],
    0.2,
  );
  const lockPositionFault = drawFault(
    rider,
    'Lock positions',
    ['missing', 'zero', 'frozen', 'off_by_150_m', 'off_by_600_m'],
    0.25,
  );
  // The scenario `undetectable_motion` combines these two faults.
  const hasMotionSensor =
    lockPositionFault === 'frozen' ||
    !drawFault(rider, 'Locks', ['without_motion_sensor'], 0.1);
  const clockOffsetMs = clockFault ? CLOCK_OFFSETS_MS[clockFault] : 0;
  rider.context.server.lockGateway.getLock(bleId).configure({
    clockOffsetMs,
    position: measurePosition(lockPositionFault, 0),
    motion: hasMotionSensor ? 'ridden' : 'no_sensor',
    fault: drawFault(rider, 'Locks', ['closes_by_hand'], 0.1),
  });
  return {clockOffsetMs, lockPositionFault, hasMotionSensor};
}
