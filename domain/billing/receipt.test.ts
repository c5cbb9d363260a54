import {buildReceipt, buildRefund} from '../../tests/support/builders/payment';
import type {Receipt} from '../schemas/receipt';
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

  expect(formatTripPeriod(trip)).toBe('10 May 2027, 09:00 – 09:10');
});

it('adds the end date to a trip that passes midnight', () => {
  const trip = {
    ...buildReceipt().trip,
    endedAt: Date.parse('2027-05-11T00:30:00Z'),
  };

  expect(formatTripPeriod(trip)).toBe(
    '10 May 2027, 07:00 – 11 May 2027, 00:30',
  );
});
