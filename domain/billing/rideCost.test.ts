import {buildPricing} from '../../tests/support/builders/fleet';
import {MINUTE_MS} from '../time';
import {calculateRideCost} from './rideCost';

const pricing = buildPricing();

function buildTimeline(
  minuteCount: number,
  pauses: [number, number | null][] = [],
) {
  return {
    startedAt: 0,
    endedAt: minuteCount * MINUTE_MS,
    pauses: pauses.map(([startMinute, endMinute]) => ({
      startedAt: startMinute * MINUTE_MS,
      endedAt: endMinute === null ? null : endMinute * MINUTE_MS,
    })),
  };
}

it.each([
  [0, 100],
  [1, 130],
  [60_000, 130],
  [60_001, 160],
])('charges a ride of %i ms %i', (endedAt, expectedCents) => {
  const cost = calculateRideCost(pricing, {startedAt: 0, endedAt, pauses: []});

  expect(cost.costCents).toBe(expectedCents);
});

it('caps 90 minutes with 10 paused from 2,500 to 1,500', () => {
  expect(calculateRideCost(pricing, buildTimeline(90, [[30, 40]]))).toEqual({
    billableMinutes: 80,
    uncappedCents: 2500,
    costCents: 1500,
  });
});

it('applies no cap when dailyCapCents is null', () => {
  const cost = calculateRideCost(
    buildPricing({dailyCapCents: null}),
    buildTimeline(90),
  );

  expect(cost.costCents).toBe(2800);
});

it('rounds up once over the ride, not for each interval between pauses', () => {
  const cost = calculateRideCost(pricing, buildTimeline(5.25, [[0.25, 5]]));

  expect(cost.billableMinutes).toBe(1);
});

it('counts a pause that has not ended until the end of the timeline', () => {
  const cost = calculateRideCost(pricing, buildTimeline(600, [[10, null]]));

  expect(cost.costCents).toBe(400);
});

it('caps each 24 h period, with the unlock fee only in the first', () => {
  const cost = calculateRideCost(pricing, buildTimeline(24 * 60 + 10));

  expect(cost.costCents).toBe(1800);
});

it('charges one cap for exactly 24 h', () => {
  expect(calculateRideCost(pricing, buildTimeline(24 * 60)).costCents).toBe(
    1500,
  );
});

it('charges a minute that spans two periods once', () => {
  const timeline = buildTimeline(24 * 60 + 0.5, [[0.5, 24 * 60]]);

  expect(calculateRideCost(pricing, timeline).costCents).toBe(130);
});

it('ignores the part of a pause that precedes startedAt', () => {
  const timeline = {...buildTimeline(30, [[5, 20]]), startedAt: 10 * MINUTE_MS};

  expect(calculateRideCost(pricing, timeline).billableMinutes).toBe(10);
});
