import {sortBy} from 'es-toolkit';
import {
  calculateRideCost,
  getNextPriceRise,
  getRidingMs,
  type PriceRise,
  type RideCost,
  type RideTimeline,
} from '../billing/rideCost';
import {getRideCoverage} from '../booking/coverage';
import type {Pricing} from '../schemas/pricing';
import type {Ride} from '../schemas/ride';
import {getLastActionTime} from './rideState';

export interface RideMeter extends RideCost {
  ridingMs: number;
  /** The part of `ridingMs` that bookings paid for. */
  coveredMs: number;
  /** The end of the current coverage interval; null outside booked time. */
  coveredUntil: number | null;
  /** The next block of a tariff; null unless billed time is running. */
  nextPriceRise: PriceRise | null;
}

const IDLE_METER: RideMeter = {
  ridingMs: 0,
  coveredMs: 0,
  coveredUntil: null,
  nextPriceRise: null,
  billableMinutes: 0,
  uncappedCents: 0,
  costCents: 0,
};

/** Time and cost before fees, coupons and added tax. `nowMs` is by the server's clock. */
export function getRideMeter(ride: Ride, nowMs: number): RideMeter {
  const {startedAt, pauses} = ride;
  if (startedAt === null) {
    return IDLE_METER;
  }
  const endedAt = ride.endedAt ?? Math.max(nowMs, getLastActionTime(ride));
  const timeline = {startedAt, endedAt, pauses};
  const billedTimeline = getBilledTimeline(ride, timeline);
  const ridingMs = getRidingMs(timeline);
  const uncoveredAt = getFirstUncoveredTime(ride, endedAt);
  const isCovered = uncoveredAt > endedAt;
  const pricing = getBilledPricing(ride);
  return {
    ridingMs,
    coveredMs: ridingMs - getRidingMs(billedTimeline),
    coveredUntil: isCovered ? uncoveredAt : null,
    nextPriceRise:
      ride.state === 'active' && !isCovered
        ? getNextPriceRise(pricing, billedTimeline)
        : null,
    ...calculateRideCost(pricing, billedTimeline),
  };
}

/** A booked start keeps its free unlock when the lock opens just after the window. */
export function isUnlockCovered(ride: Ride): boolean {
  const startedAt = ride.startedAt ?? ride.createdAt;
  return (
    ride.bookingId !== null ||
    getFirstUncoveredTime(ride, startedAt) > startedAt
  );
}

export function getBilledPricing(ride: Ride): Pricing {
  return isUnlockCovered(ride)
    ? {...ride.pricing, unlockFeeCents: 0}
    : ride.pricing;
}

/** `instantMs`, or the end of the consecutive bookings that cover it. */
export function getFirstUncoveredTime(ride: Ride, instantMs: number): number {
  return getCoveredIntervals(ride).reduce(
    (timeMs, {startedAt, endedAt}) =>
      startedAt <= timeMs ? Math.max(timeMs, endedAt) : timeMs,
    instantMs,
  );
}

function getCoveredIntervals(ride: Ride) {
  return sortBy(
    [...ride.coverage, ...getRideCoverage(ride, [])],
    ['startsAt'],
  ).map(({startsAt, endsAt}) => ({startedAt: startsAt, endedAt: endsAt}));
}

/** Treats covered time as paused. The daily cap's periods begin at the first uncovered instant. */
function getBilledTimeline(
  ride: Ride,
  {startedAt, endedAt, pauses}: RideTimeline,
): RideTimeline {
  const freeIntervals = sortBy(
    [...pauses, ...getCoveredIntervals(ride)],
    ['startedAt'],
  );
  const disjointIntervals = [];
  let freeUntil = startedAt;
  for (const interval of freeIntervals) {
    const freeFrom = Math.max(freeUntil, interval.startedAt);
    freeUntil = Math.max(freeUntil, interval.endedAt ?? endedAt);
    disjointIntervals.push({startedAt: freeFrom, endedAt: freeUntil});
  }
  return {
    startedAt: getFirstUncoveredTime(ride, startedAt),
    endedAt,
    pauses: disjointIntervals,
  };
}
