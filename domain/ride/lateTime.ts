import {
  calculateRideCost,
  type RideCost,
  type RideTimeline,
} from '../billing/rideCost';
import type {Pricing} from '../schemas/fleet';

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
