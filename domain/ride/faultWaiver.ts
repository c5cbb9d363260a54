import {getDistance} from 'geolib';
import type {Position} from '../schemas/common';
import type {Ride} from '../schemas/ride';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../time';
import {markForReview} from './rideState';

const FAULT_WAIVER_RADIUS_METERS = 100;

/** Lets a rider who accepts the offer in its last second name the fault and close the lock. */
const GRACE_PERIOD_MS = 2 * MINUTE_MS;
/** The lock's position can drift between the check before `end` and its acknowledgement. */
const POSITION_TOLERANCE_METERS = 50;
const MAX_SETTLEMENT_DELAY_MS = DAY_MS;

export type WaivedEndBlocker = 'fault_waiver_unavailable';

/** When and where a ride is, or would end. An unknown position is null and passes. */
interface WaiverEvidence {
  lockTimeMs: number;
  positions: (Position | null)[];
}

export function isFaultWaiverOffered(
  ride: Ride,
  {lockTimeMs, positions}: WaiverEvidence,
): boolean {
  return (
    lockTimeMs <= getOfferDeadline(ride) &&
    arePositionsNearStart(ride, positions)
  );
}

export function canEndWithFaultWaiver(
  ride: Ride,
  {lockTimeMs, positions}: WaiverEvidence,
): boolean {
  return (
    lockTimeMs <= getWaivedEndDeadline(ride) &&
    arePositionsNearStart(ride, positions)
  );
}

/**
 * Checked before an `end` that the rider expects to be free, with the command's
 * `expiresAt` as `lockTimeMs`. The lock ignores the command after that time, so an
 * end that passes this check is never too late.
 */
export function getWaivedEndBlocker(
  ride: Ride,
  evidence: WaiverEvidence,
): WaivedEndBlocker | null {
  return ride.faultCategory !== null && canEndWithFaultWaiver(ride, evidence)
    ? null
    : 'fault_waiver_unavailable';
}

/** The latest `endedAt` of a waived ride. */
export function getWaivedEndDeadline(ride: Ride): number {
  return getOfferDeadline(ride) + GRACE_PERIOD_MS;
}

/** Call after the end and after the fault report, which arrive in either order. */
export function decideFaultWaiver(
  ride: Ride,
  {isPhoneUnsynced = false} = {},
): Ride {
  if (ride.faultWaiver === null || ride.faultWaiver === 'granted') {
    return ride;
  }
  if (!hasEndedWithinLimits(ride)) {
    return {...ride, faultWaiver: 'offered'};
  }
  if (ride.faultCategory !== null) {
    return {...ride, faultWaiver: 'granted', chargedFeeCents: 0};
  }
  return {...ride, faultWaiver: isPhoneUnsynced ? 'pending' : 'offered'};
}

/** The rider was told that the ride is free, so only the operator may bill it. */
export function refuseFaultWaiver(ride: Ride): Ride {
  if (ride.reviewReasons.includes('fault_waiver_refused')) {
    return ride;
  }
  return markForReview(
    {...ride, isSettlementHeld: ride.state === 'ending'},
    'fault_waiver_refused',
  );
}

/** Settlement waits for a phone whose queue may hold a fault report. */
export function getEarliestSettlementTime(ride: Ride): number {
  return ride.faultWaiver === 'pending'
    ? ride.createdAt + MAX_SETTLEMENT_DELAY_MS
    : 0;
}

function getOfferDeadline({faultWaiver, startedAt, pricing}: Ride): number {
  return faultWaiver === null ||
    startedAt === null ||
    pricing.faultWaiverSeconds === null
    ? -Infinity
    : startedAt + pricing.faultWaiverSeconds * SECOND_MS;
}

function hasEndedWithinLimits(ride: Ride): boolean {
  if (ride.endedAt === null || ride.endedAt > getWaivedEndDeadline(ride)) {
    return false;
  }
  // The rider is asked to move a bike with an open lock somewhere safe.
  return (
    ride.endReason === 'stuck_lock' ||
    (arePositionsNearStart(
      ride,
      [ride.endPosition],
      POSITION_TOLERANCE_METERS,
    ) &&
      !ride.reviewReasons.includes('position_mismatch'))
  );
}

function arePositionsNearStart(
  {startPosition}: Ride,
  positions: WaiverEvidence['positions'],
  toleranceMeters = 0,
): boolean {
  return positions.every(
    position =>
      !position ||
      !startPosition ||
      getDistance(startPosition, position) <=
        FAULT_WAIVER_RADIUS_METERS + toleranceMeters,
  );
}
