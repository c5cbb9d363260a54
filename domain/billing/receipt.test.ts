import {omit, range} from 'es-toolkit';
import {buildReceipt, buildRefund} from '../../tests/support/builders/payment';
import {DEFAULT_LOCALE} from '../localization/locale';
import {
  deriveReceiptNumber,
  type Receipt,
  receiptSchema,
} from '../schemas/receipt';
import {
  formatTripPeriod,
  getReceiptStatus,
  type ReceiptStatus,
} from './receipt';

function buildRefunds(cardCents: number, isPending = false) {
  return [buildRefund({cardCents, isPending})];
}

it.each<[ReceiptStatus, Partial<Receipt>]>([
  ['paid', {}],
  ['free', {totalCents: 0, cardCents: 0}],
  ['free', {totalCents: 30, cardCents: 0, waivedCents: 30}],
  [
    'cancelled',
    {cardCents: 0, waivedCents: 400, refunds: [buildRefund({debtCents: 400})]},
  ],
  ['declined', {paymentState: 'declined'}],
  ['cancelled', {paymentState: 'pending', reversedAt: 1}],
  ['refund_pending', {refunds: buildRefunds(400, true)}],
  ['partly_refunded', {refunds: buildRefunds(399)}],
  ['refunded', {refunds: buildRefunds(400)}],
])('reports the status %s for %j', (expectedStatus, overrides) => {
  expect(getReceiptStatus(buildReceipt(overrides))).toBe(expectedStatus);
});

it('formats a trip in fleet time', () => {
  const trip = {...buildReceipt().trip, timezone: 'Europe/Berlin'};

  expect(formatTripPeriod(DEFAULT_LOCALE, trip)).toBe(
    '10 May 2027, 09:00 – 09:10',
  );
});

it('adds the end date to a trip that passes midnight', () => {
  const trip = {
    ...buildReceipt().trip,
    endedAt: Date.parse('2027-05-11T00:30:00Z'),
  };

  expect(formatTripPeriod(DEFAULT_LOCALE, trip)).toBe(
    '10 May 2027, 07:00 – 11 May 2027, 00:30',
  );
});

it.each([
  ['2027-05-15T00:00+02:00', '2027-05-16T00:00+02:00', '15 May 2027, all day'],
  [
    '2027-05-15T00:00+02:00',
    '2027-05-18T00:00+02:00',
    '15 May 2027 – 17 May 2027',
  ],
  ['2027-10-31T00:00+02:00', '2027-11-01T00:00+01:00', '31 Oct 2027, all day'],
  [
    '2027-05-15T13:00+02:00',
    '2027-05-15T17:00+02:00',
    '15 May 2027, 13:00 – 17:00',
  ],
])('formats a booking from %s to %s as "%s"', (start, end, expectedText) => {
  const trip = {
    ...buildReceipt().trip,
    bikeCode: null,
    timezone: 'Europe/Berlin',
    startedAt: Date.parse(start),
    endedAt: Date.parse(end),
  };

  expect(formatTripPeriod(DEFAULT_LOCALE, trip)).toBe(expectedText);
});

describe('the receipt number', () => {
  it('is derived from the id for a receipt of release 1.0.0', () => {
    const storedReceipt = omit(buildReceipt(), ['number', 'seller']);

    expect(receiptSchema.parse(storedReceipt).number).toBe(
      'EGWD-YRGX-ZVVW-70M1',
    );
  });

  it('differs between rides and between the receipts of one ride', () => {
    const ids = range(1000).flatMap(index =>
      ['', '-fee', '-organizer'].map(suffix => `ride-${index}${suffix}`),
    );

    expect(new Set(ids.map(deriveReceiptNumber)).size).toBe(3000);
  });
});
