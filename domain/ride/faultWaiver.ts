import {COMMAND_LIFETIME_MS} from '../lock/lockProtocol';
import type {Ride} from '../schemas/ride';
import {MINUTE_MS, SECOND_MS} from '../time';

/** The time after `getWaiverOfferDeadline` in which to report the fault and close the lock. */
const GRACE_PERIOD_MS = 2 * MINUTE_MS;

/** The end of the pricing's offer, whether or not the rider has a waiver left. */
export function getWaiverOfferDeadline({startedAt, pricing}: Ride): number {
  return startedAt === null || pricing.faultWaiverSeconds === null
    ? -Infinity
    : startedAt + pricing.faultWaiverSeconds * SECOND_MS;
}

/** The latest `endedAt` or `jammedAt` of a waived ride. */
export function getWaivedEndDeadline(ride: Ride): number {
  return getWaiverOfferDeadline(ride) + GRACE_PERIOD_MS;
}

/** The lock ignores a command after `COMMAND_LIFETIME_MS`, so an end that passes this check is never too late. */
export function canEndWithFaultWaiver(ride: Ride, nowMs: number): boolean {
  return isWaivable(ride, nowMs + COMMAND_LIFETIME_MS);
}

/** The end and the fault report arrive in either order. */
export function decideFaultWaiver(ride: Ride): Ride {
  const {faultCategory, endedAt} = ride;
  return faultCategory !== null && endedAt !== null && isWaivable(ride, endedAt)
    ? {...ride, faultWaiver: 'granted', chargedFeeCents: 0}
    : ride;
}

function isWaivable(ride: Ride, endedAt: number): boolean {
  return (
    ride.faultWaiver !== null &&
    Math.min(endedAt, ride.jammedAt ?? Infinity) <= getWaivedEndDeadline(ride)
  );
}
