import {buildReceipt} from '../../tests/support/builders/payment';
import {getCheckoutRows} from './receiptRows';

it('lists lines, coupons and tax above the total, and wallet and card below it', () => {
  const receipt = buildReceipt({
    lines: [{label: 'Ride time', cents: 2000}],
    appliedCoupons: [{code: 'FIVE', discountCents: 500}],
    taxRatePct: 8.875,
    taxCents: 133,
    totalCents: 1633,
    walletCents: 300,
    cardCents: 1333,
  });

  expect(getCheckoutRows(receipt)).toEqual({
    charges: [
      {label: 'Ride time', cents: 2000},
      {label: 'Coupon FIVE', cents: -500},
      {label: 'Sales tax (8.875%)', cents: 133},
    ],
    total: {label: 'Total', cents: 1633},
    payments: [
      {label: 'Wallet credit', cents: 300},
      {label: 'Visa •••• 4242', cents: 1333},
    ],
  });
});

it('marks a card amount that was declined', () => {
  expect(
    getCheckoutRows(buildReceipt({paymentState: 'declined'})).payments,
  ).toEqual([{label: 'Visa •••• 4242', detail: 'Declined', cents: 400}]);
});

it('lists a refund by its destination', () => {
  const receipt = buildReceipt({
    walletCents: 100,
    cardCents: 300,
    refunds: [
      {
        id: 'refund-1',
        walletCents: 100,
        cardCents: 300,
        isPending: true,
        createdAt: 0,
      },
    ],
  });

  expect(getCheckoutRows(receipt).payments.slice(2)).toEqual([
    {label: 'Refund to wallet', cents: -100},
    {label: 'Refund to Visa •••• 4242', detail: 'On its way', cents: -300},
  ]);
});
