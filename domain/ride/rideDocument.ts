import {UNLOCK_TOKEN_LIFETIME_MS} from '../lock/lockProtocol';
import type {Bike, Fleet, Operator} from '../schemas/fleet';
import type {Pricing} from '../schemas/pricing';
import type {Ride} from '../schemas/ride';

interface RideOrigin extends Pick<Ride, 'id' | 'userId' | 'startPhotoUrl'> {
  fleet: Fleet;
  operator: Operator;
  bike: Bike;
  pricing: Pricing;
  nowMs: number;
}

/** An on-demand ride in its initial state, `unlocking`. */
export function createRideDocument({
  fleet,
  bike,
  nowMs,
  ...fields
}: RideOrigin): Ride {
  const {lat, lng} = bike;
  const unlockTokenExpiresAt = nowMs + UNLOCK_TOKEN_LIFETIME_MS;
  return {
    ...fields,
    payerUserId: fields.userId,
    fleetId: fleet.id,
    fleetName: fleet.name,
    timezone: fleet.timezone,
    bikeId: bike.id,
    bikeCode: bike.qrCode,
    bikeType: bike.type,
    bleId: bike.bleId,
    bookingId: null,
    bookingWindowEnd: null,
    outOfAreaFeeCents: fleet.outOfAreaFeeCents,
    requiresPhotos: fleet.requiresPhotos,
    state: 'unlocking',
    revision: 0,
    log: [],
    sequenceNumber: 0,
    isLockReleased: false,
    createdAt: nowMs,
    unlockTokenExpiresAt,
    startedAt: null,
    endedAt: null,
    pauses: [],
    pausedSeconds: 0,
    meterStop: null,
    jammedAt: null,
    lockReadAt: null,
    lockClockLagMs: null,
    standstill: null,
    unansweredCommands: [],
    hasTimeoutWarning: false,
    coverage: [],
    unlockMethod: null,
    endPhotoUrl: null,
    startPosition: lat === null || lng === null ? null : {lat, lng},
    lockPosition: null,
    phonePosition: null,
    endPosition: null,
    endParkingAreaId: null,
    endParkingAreaName: null,
    endReason: null,
    failureReason: null,
    ticketId: null,
    faultWaiver: null,
    reportAllowance: 'available',
    faultCategory: null,
    confirmedFeeCents: null,
    chargedFeeCents: 0,
    totalCents: 0,
    correctedCents: 0,
    mailedIssues: [],
    reconcileAt: unlockTokenExpiresAt,
  };
}
