import {
  calculateRideCost,
  getPausedMs,
  getRidingMs,
  type RideCost,
  type RideTimeline,
} from '../billing/rideCost';
import type {Pricing} from '../schemas/fleet';
import type {Ride} from '../schemas/ride';
import {getLastLockTimeMs} from './rideState';

export interface RideMeter extends RideCost {
  ridingMs: number;
  pausedMs: number;
}

const IDLE_METER: RideMeter = {
  ridingMs: 0,
  pausedMs: 0,
  billableMinutes: 0,
  uncappedCents: 0,
  costCents: 0,
};

/** Time and cost before fees, coupons and tax. `nowMs` is by the lock's clock. */
export function getRideMeter(ride: Ride, nowMs: number): RideMeter {
  const {startedAt, pauses, pricing, bookingWindowEnd} = ride;
  if (startedAt === null) {
    return IDLE_METER;
  }
  const endedAt = ride.endedAt ?? Math.max(nowMs, getLastLockTimeMs(ride));
  const timeline = {startedAt, endedAt, pauses};
  return {
    ridingMs: getRidingMs(timeline),
    pausedMs: getPausedMs(timeline),
    ...(bookingWindowEnd === null
      ? calculateRideCost(pricing, timeline)
      : calculateLateCost(pricing, timeline, bookingWindowEnd)),
  };
}

/** The cost of a booked ride: its time after `windowEnd`, capped, with no unlock fee. */
export function calculateLateCost(
  pricing: Pick<Pricing, 'perMinuteCents' | 'dailyCapCents'>,
  timeline: RideTimeline,
  windowEnd: number,
): RideCost {
  return calculateRideCost(
    {...pricing, unlockFeeCents: 0},
    {...timeline, startedAt: Math.max(timeline.startedAt, windowEnd)},
  );
}
