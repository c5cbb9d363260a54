import {buildPricing, buildTariff} from '../../tests/support/builders/fleet';
import {
  buildRide,
  buildUnlockingRide,
  RIDE_STARTED_AT,
} from '../../tests/support/builders/ride';
import {MINUTE_MS} from '../time';
import {getRideMeter} from './rideMeter';

function getInstant(minute: number) {
  return RIDE_STARTED_AT + minute * MINUTE_MS;
}

function buildCoverage(...intervals: number[][]) {
  return intervals.map(([from = 0, to = 0]) => ({
    startsAt: getInstant(from),
    endsAt: getInstant(to),
  }));
}

it('charges nothing before the lock opens', () => {
  expect(getRideMeter(buildUnlockingRide(), getInstant(3)).costCents).toBe(0);
});

it.each([1, 5, 500])(
  'shows the cost at a pause from minute 5 at minute %i',
  minute => {
    const ride = buildRide({
      pauses: [{startedAt: getInstant(5), endedAt: null}],
    });

    expect(getRideMeter(ride, getInstant(minute)).costCents).toBe(250);
  },
);

it.each([
  ['nothing up to the end of the coverage', [[0, 240]], 240, 0],
  ['late time without an unlock fee', [[0, 240]], 250, 300],
  ['at most the daily cap for late time', [[0, 240]], 360, 1500],
  [
    'nothing across consecutive bookings',
    [
      [-180, 60],
      [60, 300],
    ],
    239,
    0,
  ],
  [
    'overlapping bookings as one',
    [
      [0, 20],
      [10, 30],
    ],
    40,
    300,
  ],
  [
    'the gap between two bookings',
    [
      [0, 20],
      [25, 60],
    ],
    40,
    150,
  ],
  ['the unlock and the minutes before a booking', [[5, 60]], 40, 250],
])('charges %s', (_title, intervals, minute, expectedCents) => {
  const ride = buildRide({coverage: buildCoverage(...intervals)});

  expect(getRideMeter(ride, getInstant(minute)).costCents).toBe(expectedCents);
});

it('rounds 1 ms of late time up to a minute', () => {
  const ride = buildRide({coverage: buildCoverage([0, 240])});

  expect(getRideMeter(ride, getInstant(240) + 1).costCents).toBe(30);
});

it('excludes a pause that spans the end of the coverage once', () => {
  const ride = buildRide({
    coverage: buildCoverage([0, 240]),
    pauses: [{startedAt: getInstant(200), endedAt: getInstant(245)}],
  });

  expect(getRideMeter(ride, getInstant(260)).billableMinutes).toBe(15);
});

it('starts a tariff at the first minute of late time', () => {
  const segments = [
    {startMinute: 0, endMinute: null, intervalMinutes: 15, cents: 100},
  ];
  const ride = buildRide({
    coverage: buildCoverage([0, 240]),
    pricing: buildPricing({tariff: {description: null, segments}}),
  });

  expect(getRideMeter(ride, getInstant(256)).costCents).toBe(200);
});

describe('nextPriceRise', () => {
  const pricing = buildPricing({tariff: buildTariff()});
  const coverage = buildCoverage([0, 20]);

  it('counts blocks from the end of booked time', () => {
    const ride = buildRide({pricing, coverage});

    expect(getRideMeter(ride, getInstant(25)).nextPriceRise).toEqual({
      delayMs: 600_000,
      increaseCents: 100,
    });
  });

  it('is null in booked time', () => {
    const ride = buildRide({pricing, coverage});

    expect(getRideMeter(ride, getInstant(10)).nextPriceRise).toBeNull();
  });

  it('is null during a pause', () => {
    const ride = buildRide({
      pricing,
      state: 'paused',
      pauses: [{startedAt: getInstant(5), endedAt: null}],
    });

    expect(getRideMeter(ride, getInstant(10)).nextPriceRise).toBeNull();
  });
});
