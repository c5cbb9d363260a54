import {buildPricing, buildTariff} from '../../tests/support/builders/fleet';
import {DEFAULT_LOCALE} from '../localization/locale';
import type {Pricing} from '../schemas/pricing';
import {type ReceiptLine, receiptLineSchema} from '../schemas/receiptLine';
import {MINUTE_MS} from '../time';
import {formatReceiptLine, getRideCostLines} from './receiptLines';
import {calculateRideCost} from './rideCost';

function getRideRows(minuteCount: number, overrides: Partial<Pricing> = {}) {
  const pricing = buildPricing(overrides);
  const timeline = {startedAt: 0, endedAt: minuteCount * MINUTE_MS, pauses: []};
  return getRideCostLines(pricing, calculateRideCost(pricing, timeline)).map(
    line => ({
      ...formatReceiptLine(DEFAULT_LOCALE, line, 'USD'),
      cents: line.cents,
    }),
  );
}

it('shows the cap as a deduction, so that the lines sum to the capped cost', () => {
  expect(getRideRows(80)).toEqual([
    {label: 'Unlock fee', cents: 100},
    {label: 'Ride time', detail: '80 min × $0.30', cents: 2400},
    {label: 'Daily cap', detail: '$15.00 (capped from $25.00)', cents: -1000},
  ]);
});

it('omits an unlock fee of zero and a cap that was not reached', () => {
  expect(getRideRows(10, {unlockFeeCents: 0})).toEqual([
    {label: 'Ride time', detail: '10 min × $0.30', cents: 300},
  ]);
});

it('names the tariff on its time line', () => {
  expect(getRideRows(40, {unlockFeeCents: 0, tariff: buildTariff()})).toEqual([
    {label: 'Ride time', detail: '40 min · $1 per 15 min', cents: 300},
  ]);
});

it.each([
  [26, '2 days × $30.00 (capped from $469.00)'],
  [25, '$48.00 at up to $30.00 a day (capped from $451.00)'],
])(
  'explains the cap of a %i-hour ride as "%s"',
  (hourCount, expectedDetail) => {
    expect(
      getRideRows(hourCount * 60, {dailyCapCents: 3000}).at(-1)?.detail,
    ).toBe(expectedDetail);
  },
);

it.each<[ReceiptLine, string, string | undefined]>([
  [
    {
      kind: 'booking',
      bookingKind: 'multi_day',
      dayCount: 3,
      quantity: 2,
      bikeType: 'ebike',
      cents: 9000,
    },
    'Booking, 3 days',
    '2 × E-bike',
  ],
  [
    {kind: 'booking_coverage', minuteCount: 40, cents: 0},
    'Included in booking',
    '40 min',
  ],
  [
    {
      kind: 'invited_rider',
      person: {userId: 'friend', name: 'Test Friend'},
      cents: 0,
    },
    'Ridden by Test Friend',
    undefined,
  ],
  [
    {kind: 'paid_by_organizer', person: null, cents: 0},
    'Extra charges paid by the organizer',
    undefined,
  ],
])('formats %j as "%s"', (line, label, detail) => {
  const text = formatReceiptLine(DEFAULT_LOCALE, line, 'USD');

  expect([text.label, text.detail]).toEqual([label, detail]);
});

it('shows the stored text of a version 1 line', () => {
  const line = receiptLineSchema.parse({
    label: 'Ride time',
    detail: '1 min × $0.30',
    cents: 30,
  });

  expect(formatReceiptLine(DEFAULT_LOCALE, line, 'EUR')).toEqual({
    label: 'Ride time',
    detail: '1 min × $0.30',
  });
});
