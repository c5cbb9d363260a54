import {buildReceipt, buildRefund} from '../../tests/support/builders/payment';
import type {Receipt} from '../schemas/receipt';
import {
  getStatementAmounts,
  groupByMonth,
  type StatementAmounts,
  sumByTaxRate,
} from './statement';

/** 400 plus 10% tax, paid by card. */
function buildTaxedReceipt(overrides: Partial<Receipt> = {}) {
  return buildReceipt({
    taxRatePct: 10,
    taxCents: 40,
    totalCents: 440,
    cardCents: 440,
    ...overrides,
  });
}

it.each<[string, Partial<Receipt>, Partial<StatementAmounts>]>([
  ['a paid receipt', {}, {paidCents: 440, paidTaxCents: 40}],
  [
    'wallet credit',
    {walletCents: 440, cardCents: 0},
    {paidCents: 440, paidTaxCents: 40},
  ],
  [
    'a pending partial refund',
    {refunds: [buildRefund({cardCents: 110, isPending: true})]},
    {refundedCents: 110, paidCents: 330, paidTaxCents: 30},
  ],
  [
    'a reversal',
    {reversedAt: 1, refunds: [buildRefund({cardCents: 440})]},
    {refundedCents: 440},
  ],
  [
    'a waived remainder',
    {walletCents: 407, cardCents: 0, waivedCents: 33},
    {waivedCents: 33, paidCents: 407, paidTaxCents: 37},
  ],
  [
    'a paid top-up',
    {walletCents: 390, cardCents: 50, topUpCents: 17},
    {paidCents: 440, paidTaxCents: 40},
  ],
  [
    'a pending top-up',
    {paymentState: 'pending', walletCents: 390, cardCents: 50, topUpCents: 17},
    {unpaidCents: 33, paidCents: 407, paidTaxCents: 37},
  ],
  ['a decline', {paymentState: 'declined'}, {unpaidCents: 440}],
  [
    'a reduced debt',
    {
      paymentState: 'declined',
      cardCents: 140,
      waivedCents: 300,
      refunds: [buildRefund({debtCents: 300})],
    },
    {waivedCents: 300, unpaidCents: 140},
  ],
  [
    'a reversed pending charge',
    {paymentState: 'pending', reversedAt: 1},
    {waivedCents: 440},
  ],
  ['a free ride', {totalCents: 0, taxCents: 0, cardCents: 0}, {totalCents: 0}],
])('splits the total for %s', (_description, overrides, expectedAmounts) => {
  expect(getStatementAmounts(buildTaxedReceipt(overrides))).toEqual({
    totalCents: 440,
    refundedCents: 0,
    waivedCents: 0,
    unpaidCents: 0,
    paidCents: 0,
    paidTaxCents: 0,
    ...expectedAmounts,
  });
});

it('sums each tax label and rate across operators', () => {
  const totals = sumByTaxRate([
    buildTaxedReceipt({taxLabel: 'VAT'}),
    buildTaxedReceipt(),
    buildTaxedReceipt({operatorId: 'operator-2'}),
    buildReceipt(),
  ]);

  expect(totals).toMatchObject([
    {taxLabel: 'Sales tax', taxRatePct: 0, paidCents: 400, paidTaxCents: 0},
    {taxLabel: 'Sales tax', taxRatePct: 10, paidCents: 880, paidTaxCents: 80},
    {taxLabel: 'VAT', taxRatePct: 10, paidCents: 440, paidTaxCents: 40},
  ]);
});

it('makes one group for each month when time zones interleave the months', () => {
  const receipts = [
    'America/Los_Angeles',
    'Asia/Tokyo',
    'America/New_York',
  ].map(timezone =>
    buildReceipt({
      createdAt: Date.parse('2027-06-01T02:00:00Z'),
      trip: {...buildReceipt().trip, timezone},
    }),
  );

  expect(groupByMonth(receipts)).toEqual([
    {month: '2027-06', receipts: [receipts[1]]},
    {month: '2027-05', receipts: [receipts[0], receipts[2]]},
  ]);
});
