import fc from 'fast-check';
import {
  buildOperator,
  buildPricing,
  buildTariff,
} from '../../tests/support/builders/fleet';
import {DEFAULT_LOCALE} from '../localization/locale';
import type {Pricing} from '../schemas/pricing';
import {MINUTE_MS} from '../time';
import {calculateRideCost, getNextPriceRise} from './rideCost';
import {calculateRideQuote} from './rideQuote';
import {calculateTimeCents, formatRate} from './tariff';

type Segment = [
  start: number,
  end: number | null,
  interval: number,
  cents: number,
];

const TIERS: Segment[] = [
  [0, 16, 0, 100],
  [16, 211, 15, 100],
  [211, 1441, 0, 100],
];
const BLOCKS: Segment[] = [[0, null, 15, 100]];

/** Without an unlock fee, a cap or a description. */
function buildTariffPricing(
  segments: Segment[],
  overrides: Partial<Pricing> = {},
) {
  const tariff = {
    description: null,
    segments: segments.map(
      ([startMinute, endMinute, intervalMinutes, cents]) => ({
        startMinute,
        endMinute,
        intervalMinutes,
        cents,
      }),
    ),
  };
  return buildPricing({
    unlockFeeCents: 0,
    dailyCapCents: null,
    tariff,
    ...overrides,
  });
}

function buildTimeline(minuteCount: number) {
  return {startedAt: 0, endedAt: minuteCount * MINUTE_MS, pauses: []};
}

describe('calculateRideCost', () => {
  it.each([
    [0, 0],
    [10, 100],
    [16, 100],
    [17, 200],
    [40, 300],
    [300, 1500],
  ])(
    'charges %i minutes of a tiered tariff as %i',
    (minuteCount, expectedCents) => {
      expect(
        calculateRideCost(buildTariffPricing(TIERS), buildTimeline(minuteCount))
          .costCents,
      ).toBe(expectedCents);
    },
  );

  it('does not count paused time towards a block', () => {
    const pauses = [{startedAt: 5 * MINUTE_MS, endedAt: 30 * MINUTE_MS}];

    expect(
      calculateRideCost(buildTariffPricing(BLOCKS), {
        ...buildTimeline(40),
        pauses,
      }).costCents,
    ).toBe(100);
  });

  it('caps each 24 hours of a tariff', () => {
    const pricing = buildTariffPricing(BLOCKS, {dailyCapCents: 1500});

    expect(
      calculateRideCost(pricing, buildTimeline(24 * 60 + 20)).costCents,
    ).toBe(1700);
  });
});

it('quotes 388 with 67 of included tax for 10 minutes billed from the second', () => {
  const quote = calculateRideQuote({
    pricing: buildTariffPricing([[1, null, 1, 32]], {unlockFeeCents: 100}),
    operator: buildOperator({taxRatePct: 21, pricesIncludeTax: true}),
    coupons: [],
    durationMinutes: 10,
    nowMs: 0,
  });

  expect(quote).toMatchObject({totalCents: 388, taxCents: 67});
});

describe('a rate of 15.5 cents a minute', () => {
  const segments = [
    {
      startMinute: 0,
      endMinute: null,
      intervalMinutes: 1,
      cents: 15,
      millicents: 500,
    },
  ];
  const pricing = buildPricing({tariff: {description: null, segments}});

  it.each([
    [10, 155],
    [11, 171],
  ])('charges %i minutes as %i', (minuteCount, expectedCents) => {
    expect(calculateTimeCents(pricing, minuteCount)).toBe(expectedCents);
  });

  it('is formatted with three decimals', () => {
    expect(formatRate(DEFAULT_LOCALE, pricing, 'EUR')).toBe('€0.155 a minute');
  });
});

it('equals a minute-by-minute sum for any segments', () => {
  const segmentArbitrary = fc.tuple(
    fc.nat(60),
    fc.option(fc.nat(120)),
    fc.nat(20),
    fc.nat(500),
  );

  fc.assert(
    fc.property(
      fc.array(segmentArbitrary),
      fc.nat(150),
      (segments, minuteCount) => {
        let expectedCents = 0;
        for (const [start, end, interval, cents] of segments) {
          const limit = Math.min(minuteCount, end ?? Infinity);
          for (
            let minute = start;
            minute < limit;
            minute += interval || Infinity
          ) {
            expectedCents += cents;
          }
        }

        expect(
          calculateTimeCents(buildTariffPricing(segments), minuteCount),
        ).toBe(expectedCents);
      },
    ),
    {seed: 1},
  );
});

describe('getNextPriceRise', () => {
  it.each([
    [10, 6],
    [16, 0],
    [16.5, 14.5],
  ])(
    'rises by 100 after %d minutes in %d more',
    (minuteCount, delayMinutes) => {
      expect(
        getNextPriceRise(buildTariffPricing(TIERS), buildTimeline(minuteCount)),
      ).toEqual({
        delayMs: delayMinutes * MINUTE_MS,
        increaseCents: 100,
      });
    },
  );

  it('keeps delayMs constant during a pause', () => {
    const pauses = [{startedAt: 10 * MINUTE_MS, endedAt: null}];

    expect(
      getNextPriceRise(buildTariffPricing(BLOCKS), {
        ...buildTimeline(60),
        pauses,
      })?.delayMs,
    ).toBe(5 * MINUTE_MS);
  });

  it.each([
    ['for a per-minute rate', buildPricing({dailyCapCents: null})],
    ['after the last segment', buildTariffPricing(TIERS)],
    ['at the daily cap', buildTariffPricing(BLOCKS, {dailyCapCents: 1500})],
  ])('returns null %s', (_description, pricing) => {
    expect(getNextPriceRise(pricing, buildTimeline(300))).toBeNull();
  });
});

it.each([
  ['€0.30 a minute', buildPricing()],
  [
    '€1 per 15 min',
    buildPricing({tariff: buildTariff({description: '€1 per 15 min'})}),
  ],
  ['€0.32 a minute after 1 min', buildTariffPricing([[1, null, 1, 32]])],
  [
    '€1.00 for the first 16 min · €1.00 per 15 min from 16 to 211 min · €1.00 once after 211 min',
    buildTariffPricing(TIERS),
  ],
  [
    '€2.00 a ride · further charges after 24 hours',
    buildTariffPricing([
      [0, null, 0, 200],
      [1440, null, 0, 200],
      [2880, null, 0, 200],
    ]),
  ],
  ['€2.00 once after 15 min', buildTariffPricing([[15, 26, 15, 200]])],
  ['No time charge', buildTariffPricing([])],
])('formats a rate as %j', (expectedText, pricing) => {
  expect(formatRate(DEFAULT_LOCALE, pricing, 'EUR')).toBe(expectedText);
});
