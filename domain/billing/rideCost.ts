import type {Pricing} from '../schemas/pricing';
import {DAY_MS, MINUTE_MS} from '../time';
import {calculateTimeCents, getNextBlockMinute, type TimeRate} from './tariff';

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

export interface PriceRise {
  /** The riding time that remains at the current cost. */
  delayMs: number;
  increaseCents: number;
}

type RidePricing = TimeRate & Pick<Pricing, 'unlockFeeCents' | 'dailyCapCents'>;

/**
 * The cap applies to each 24 h period from `startedAt`. Time is rounded up once:
 * a period's minutes are the rounded running total at its end less that at its start.
 */
export function calculateRideCost(
  pricing: RidePricing,
  timeline: RideTimeline,
): RideCost {
  const {unlockFeeCents, dailyCapCents} = pricing;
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
      calculateTimeCents(pricing, totalMinutes) -
      calculateTimeCents(pricing, cost.billableMinutes);
    cost.billableMinutes = totalMinutes;
    cost.uncappedCents += periodCents;
    cost.costCents += Math.min(periodCents, dailyCapCents ?? Infinity);
  }
  return cost;
}

/** Null when the cost rises each minute, no longer rises, or is at the daily cap. */
export function getNextPriceRise(
  pricing: RidePricing,
  timeline: RideTimeline,
): PriceRise | null {
  const {startedAt, endedAt, pauses} = timeline;
  const {billableMinutes, costCents} = calculateRideCost(pricing, timeline);
  const blockMinute = getNextBlockMinute(pricing, billableMinutes);
  if (blockMinute === null) {
    return null;
  }
  const delayMs = blockMinute * MINUTE_MS - getRidingMs(timeline);
  const nextCost = calculateRideCost(pricing, {
    startedAt,
    endedAt: endedAt + delayMs + 1,
    pauses: pauses.map(pause => ({
      ...pause,
      endedAt: pause.endedAt ?? endedAt,
    })),
  });
  const increaseCents = nextCost.costCents - costCents;
  return increaseCents > 0 ? {delayMs, increaseCents} : null;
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
