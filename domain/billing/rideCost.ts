import type {Pricing} from '../schemas/fleet';
import {DAY_MS, MINUTE_MS} from '../time';

export interface RideTimeline {
  startedAt: number;
  endedAt: number;
  /** A pause without `endedAt` lasts until the timeline ends. */
  pauses: {startedAt: number; endedAt: number | null}[];
}

export interface RideCost {
  billableMinutes: number;
  uncappedCents: number;
  costCents: number;
}

type RidePricing = Pick<
  Pricing,
  'unlockFeeCents' | 'perMinuteCents' | 'dailyCapCents'
>;

/**
 * The cap applies to each 24 h period from `startedAt`. Time is rounded up once:
 * a period's minutes are the rounded running total at its end less that at its start.
 */
export function calculateRideCost(
  {unlockFeeCents, perMinuteCents, dailyCapCents}: RidePricing,
  timeline: RideTimeline,
): RideCost {
  const {startedAt, endedAt} = timeline;
  const periodCount = Math.max(1, Math.ceil((endedAt - startedAt) / DAY_MS));
  const cost = {billableMinutes: 0, uncappedCents: 0, costCents: 0};
  for (let index = 0; index < periodCount; index += 1) {
    const periodEnd = Math.min(endedAt, startedAt + (index + 1) * DAY_MS);
    const totalMinutes = Math.ceil(
      getRidingMs({...timeline, endedAt: periodEnd}) / MINUTE_MS,
    );
    const periodCents =
      (index === 0 ? unlockFeeCents : 0) +
      (totalMinutes - cost.billableMinutes) * perMinuteCents;
    cost.billableMinutes = totalMinutes;
    cost.uncappedCents += periodCents;
    cost.costCents += Math.min(periodCents, dailyCapCents ?? Infinity);
  }
  return cost;
}

export function getRidingMs(timeline: RideTimeline): number {
  const elapsedMs = timeline.endedAt - timeline.startedAt;
  return Math.max(0, elapsedMs - getPausedMs(timeline));
}

/** Counts only the part of each pause between `startedAt` and `endedAt`. */
export function getPausedMs({
  startedAt,
  endedAt,
  pauses,
}: RideTimeline): number {
  return pauses.reduce((totalMs, pause) => {
    const overlapStart = Math.max(pause.startedAt, startedAt);
    const overlapEnd = Math.min(pause.endedAt ?? endedAt, endedAt);
    return totalMs + Math.max(0, overlapEnd - overlapStart);
  }, 0);
}
