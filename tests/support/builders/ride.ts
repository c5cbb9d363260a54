import {DEMO_CITY_CENTER} from '../../../dev/seed/demoCityCenter';
import {createRideDocument} from '../../../domain/ride/rideDocument';
import type {LockAcknowledgement} from '../../../domain/schemas/lock';
import {
  type EndDetails,
  type Ride,
  rideSchema,
} from '../../../domain/schemas/ride';
import {buildBike, buildFleet, buildOperator, buildPricing} from './fleet';

export const RIDE_STARTED_AT = Date.parse('2027-05-10T08:00:00Z');

/** Active since `RIDE_STARTED_AT`, on the default bike. `payerUserId` follows `userId`, and `log` the times. */
export function buildRide(overrides: Partial<Ride> = {}): Ride {
  return rideSchema.parse({
    ...buildUnlockingRide(overrides.userId),
    state: 'active',
    sequenceNumber: 1,
    startedAt: RIDE_STARTED_AT,
    unlockMethod: 'network',
    reconcileAt: null,
    ...overrides,
  });
}

export function buildUnlockingRide(userId = 'rider'): Ride {
  return createRideDocument({
    id: 'ride-1',
    userId,
    fleet: buildFleet(),
    operator: buildOperator(),
    bike: buildBike(),
    pricing: buildPricing(),
    startPhotoUrl: null,
    nowMs: RIDE_STARTED_AT,
  });
}

/** Unsigned: only for code that does not verify it. */
export function buildAcknowledgement(
  overrides: Partial<LockAcknowledgement> = {},
): LockAcknowledgement {
  return {
    rideId: 'ride-1',
    action: 'unlock',
    sequenceNumber: 1,
    lockTimeMs: RIDE_STARTED_AT,
    transport: 'ble',
    position: null,
    signature: '',
    ...overrides,
  };
}

/** Inside the default parking area. */
export function buildEndDetails(
  overrides: Partial<EndDetails> = {},
): EndDetails {
  return {
    position: DEMO_CITY_CENTER,
    isAtBike: false,
    confirmedFeeCents: 0,
    expectsFaultWaiver: false,
    endPhotoId: null,
    ...overrides,
  };
}
