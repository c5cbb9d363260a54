import {buildPricing} from '../../tests/support/builders/fleet';
import {MINUTE_MS} from '../time';
import {calculateLateCost} from './rideMeter';

const WINDOW_END = 240 * MINUTE_MS;

it.each([
  ['charges nothing inside the window', 100 * MINUTE_MS, 0],
  ['charges nothing at windowEnd', WINDOW_END, 0],
  ['rounds late time up to a minute', WINDOW_END + 1, 30],
  ['adds no unlock fee', WINDOW_END + 10 * MINUTE_MS, 300],
  ['applies the daily cap', WINDOW_END + 120 * MINUTE_MS, 1500],
])('%s', (_title, endedAt, expectedCents) => {
  const cost = calculateLateCost(
    buildPricing(),
    {startedAt: 0, endedAt, pauses: []},
    WINDOW_END,
  );

  expect(cost.costCents).toBe(expectedCents);
});

it('excludes only the part of a pause after windowEnd', () => {
  const timeline = {
    startedAt: 0,
    endedAt: 260 * MINUTE_MS,
    pauses: [{startedAt: 200 * MINUTE_MS, endedAt: 245 * MINUTE_MS}],
  };

  expect(
    calculateLateCost(buildPricing(), timeline, WINDOW_END).billableMinutes,
  ).toBe(15);
});
