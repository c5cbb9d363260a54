// The steps of which rideScenarios.ts composes rides. Each records what really happened.
import type {SimulatedLock} from '../../dev/lockGateway/simulatedLock';
import type {EndDetails} from '../../domain/schemas/ride';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/time';
import {buildEndDetails} from '../support/builders/ride';
import {getRefusalReason} from '../support/server/refusals';
import {getPositionEast} from '../support/server/rideScenario';
import {INITIAL_TIME_MS} from '../support/server/server';
import {drawFault} from './faults';
import type {Rider} from './requests';
import {OUT_OF_AREA_FEE_CENTS} from './seedSoakData';
import type {SimulatedPhone} from './simulatedPhone';
import {
  getLockLog,
  isLockOpen,
  type PositionFault,
  type RideRecord,
} from './soakContext';

export const CLOCK_OFFSETS_MS = {
  corrected: 0,
  year_2000: Date.parse('2000-01-01') - INITIAL_TIME_MS,
  slow_by_10_min: -10 * MINUTE_MS,
  fast_by_2_min: 2 * MINUTE_MS,
  fast_by_a_day: DAY_MS,
};

export interface SimulatedRide {
  rider: Rider;
  record: RideRecord;
  lock: SimulatedLock;
  phone: SimulatedPhone;
  distanceMeters: number;
}

/** What a receiver with `fault` reports `eastMeters` from the parking area. */
export function measurePosition(
  fault: PositionFault | null,
  eastMeters: number,
) {
  return {
    correct: getPositionEast(eastMeters),
    missing: null,
    zero: {lat: 0, lng: 0},
    frozen: getPositionEast(0),
    off_by_150_m: getPositionEast(eastMeters + 150),
    off_by_600_m: getPositionEast(eastMeters + 600),
  }[fault ?? 'correct'];
}

/** With probability `rate`. The longest duration exceeds the server's 24-hour timeouts. */
export function interruptCoverage({rider, record}: SimulatedRide, rate = 1) {
  if (drawFault(rider, 'Locks', ['without_coverage'], rate)) {
    record.reachableAt =
      rider.context.getCurrentTimeMs() +
      rider.random.drawItem([1, 3, 30]) * HOUR_MS;
  }
}

export async function* unlockAndRide(ride: SimulatedRide) {
  const {rider, record, phone} = ride;
  await phone.performAction('unlock');
  yield* rideBike(ride);
  const pauseCount = rider.random.drawItem([0, 0, 0, 0, 1, 2]);
  for (let index = 0; index < pauseCount; index += 1) {
    await phone.performAction('pause');
    yield;
    stepLockClock(ride);
    await phone.performAction('resume');
    yield* rideBike(ride);
  }
  // The ride continues past `windowEnd`, so that late time is billed.
  while (isWindowEndingSoon(rider, record)) {
    yield* rideBike(ride);
  }
}

export function* rideBike(
  ride: SimulatedRide,
  stepCount: number = ride.rider.random.drawItem([1, 1, 1, 2, 3]),
) {
  const {rider, record, lock} = ride;
  for (let index = 0; index < stepCount; index += 1) {
    ride.distanceMeters += 100;
    lock.configure({
      position: measurePosition(record.lockPositionFault, ride.distanceMeters),
    });
    yield;
    record.wasClosedInMotion ||= !isLockOpen(rider.context, record);
    stepLockClock(ride);
  }
}

/** Moves the bike to its destination, and returns what the phone knows there. */
export function arriveAtDestination(
  {rider, record, lock}: SimulatedRide,
  confirmedFeeCents: number = rider.random.drawItem([0, OUT_OF_AREA_FEE_CENTS]),
): EndDetails {
  record.isOutOfArea = rider.random.drawBoolean(0.2);
  record.confirmedFeeCents = confirmedFeeCents;
  const eastMeters = record.isOutOfArea ? 100 : 0;
  lock.configure({
    position: measurePosition(record.lockPositionFault, eastMeters),
  });
  const phoneFault = drawFault(
    rider,
    'Phone positions',
    ['missing', 'off_by_150_m', 'off_by_600_m'],
    0.2,
  );
  return buildEndDetails({
    position: measurePosition(phoneFault, eastMeters),
    confirmedFeeCents,
  });
}

/** Only the server asks for the fee, so a Bluetooth end can leave it unconfirmed. */
export async function endRide(ride: SimulatedRide): Promise<void> {
  const {record, phone} = ride;
  const endDetails = arriveAtDestination(ride);
  try {
    await phone.performAction('end', endDetails);
  } catch (error) {
    if (getRefusalReason(error) !== 'out_of_area_fee_unconfirmed') {
      throw error;
    }
    const confirmedFeeCents = OUT_OF_AREA_FEE_CENTS;
    record.confirmedFeeCents = confirmedFeeCents;
    await phone.performAction('end', {...endDetails, confirmedFeeCents});
  }
  leaveBike(ride);
}

export function leaveBike({rider, record, lock}: SimulatedRide): void {
  record.leftAt = rider.context.getCurrentTimeMs();
  if (record.hasMotionSensor && isLockOpen(rider.context, record)) {
    lock.configure({motion: 'parked'});
    record.closableAt = lock.getSettings().fault ? Infinity : record.leftAt;
  }
}

export function repairLock({rider, record, lock}: SimulatedRide): void {
  lock.configure({fault: null});
  if (record.hasMotionSensor) {
    record.closableAt = rider.context.getCurrentTimeMs();
  }
}

export function queueCancellation({rider, phone}: SimulatedRide): void {
  const reportedAt = rider.context.getCurrentTimeMs();
  phone.queueEvent({kind: 'cancellation', reportedAt});
}

export function queueStuckLockReport(
  {rider, phone}: SimulatedRide,
  endDetails: EndDetails,
): void {
  const reportedAt = rider.context.getCurrentTimeMs();
  phone.queueEvent({kind: 'stuck_lock', reportedAt, endDetails});
}

/** An offline phone reconnects within four steps. */
export async function* syncPhone({rider, record, phone}: SimulatedRide) {
  const stepCount = phone.isOnline() ? 0 : rider.random.drawInteger(1, 4);
  for (let index = 0; index < stepCount; index += 1) {
    yield;
  }
  await phone.syncEvents();
  record.syncedAt = rider.context.getCurrentTimeMs();
}

/** At most once in a ride. */
function stepLockClock({rider, record, lock}: SimulatedRide): void {
  if (record.clockStep) {
    return;
  }
  const group = 'Lock clock steps';
  const kind =
    record.clockOffsetMs === 0
      ? drawFault(
          rider,
          group,
          ['year_2000', 'slow_by_10_min', 'fast_by_2_min', 'fast_by_a_day'],
          0.04,
        )
      : drawFault(rider, group, ['corrected'], 0.15);
  if (kind) {
    const clockOffsetMs = CLOCK_OFFSETS_MS[kind];
    lock.configure({clockOffsetMs});
    record.clockStep = {
      entryCount: getLockLog(rider.context, record).length,
      durationMs: clockOffsetMs - record.clockOffsetMs,
    };
  }
}

function isWindowEndingSoon({context}: Rider, {booking}: RideRecord) {
  const remainingMs = (booking?.windowEnd ?? 0) - context.getCurrentTimeMs();
  return remainingMs > 0 && remainingMs < 2 * HOUR_MS;
}
