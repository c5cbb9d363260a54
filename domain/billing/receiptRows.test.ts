import {buildReceipt, buildRefund} from '../../tests/support/builders/payment';
import {DEFAULT_LOCALE} from '../localization/locale';
import {getCheckoutRows, getReceiptRows} from './receiptRows';

it('lists lines, coupons and tax above the total, and wallet and card below it', () => {
  const receipt = buildReceipt({
    lines: [{kind: 'unlock_fee', cents: 2000}],
    appliedCoupons: [{code: 'FIVE', discountCents: 500}],
    taxRatePct: 8.875,
    taxCents: 133,
    totalCents: 1633,
    walletCents: 300,
    cardCents: 1333,
  });

  expect(getCheckoutRows(DEFAULT_LOCALE, receipt)).toEqual({
    charges: [
      {label: 'Unlock fee', cents: 2000},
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
    getCheckoutRows(DEFAULT_LOCALE, buildReceipt({paymentState: 'declined'}))
      .payments,
  ).toEqual([{label: 'Visa •••• 4242', detail: 'Declined', cents: 400}]);
});

it('lists a refund by its destination', () => {
  const receipt = buildReceipt({
    walletCents: 100,
    cardCents: 300,
    refunds: [buildRefund({walletCents: 100, cardCents: 300, isPending: true})],
  });

  expect(getCheckoutRows(DEFAULT_LOCALE, receipt).payments.slice(2)).toEqual([
    {label: 'Refund to wallet', cents: -100},
    {label: 'Refund to Visa •••• 4242', detail: 'On its way', cents: -300},
  ]);
});

it('lists included tax below the total, and not among the charges', () => {
  const receipt = buildReceipt({
    taxLabel: 'VAT',
    taxRatePct: 20,
    taxCents: 67,
    isTaxIncluded: true,
  });

  expect(getCheckoutRows(DEFAULT_LOCALE, receipt)).toMatchObject({
    charges: [{label: 'Ride time', cents: 400}],
    payments: [{label: 'Includes VAT (20%)', cents: 67}, {cents: 400}],
  });
});

it('gives a waived amount its own row', () => {
  const receipt = buildReceipt({
    walletCents: 393,
    cardCents: 0,
    waivedCents: 7,
  });

  expect(getCheckoutRows(DEFAULT_LOCALE, receipt).payments).toEqual([
    {label: 'Wallet credit', cents: 393},
    {label: 'Waived', detail: 'Too small to charge to a card', cents: 7},
  ]);
});

it('lists the part of a minimum charge that went to the wallet', () => {
  const receipt = buildReceipt({
    walletCents: 350,
    cardCents: 50,
    topUpCents: 43,
  });

  expect(getCheckoutRows(DEFAULT_LOCALE, receipt).payments).toMatchObject([
    {label: 'Wallet credit', cents: 393},
    {label: 'Visa •••• 4242', cents: 50},
    {label: 'Added to your wallet', cents: -43},
  ]);
});

it('lists a cancelled debt apart from a waived amount', () => {
  const receipt = buildReceipt({
    cardCents: 0,
    waivedCents: 400,
    refunds: [buildRefund({debtCents: 380})],
  });

  expect(getCheckoutRows(DEFAULT_LOCALE, receipt).payments).toMatchObject([
    {label: 'Waived', cents: 20},
    {label: 'Cancelled by the operator', cents: 380},
  ]);
});

it('lists a failed card refund as a refund to the wallet', () => {
  const receipt = buildReceipt({
    refunds: [buildRefund({cardCents: 400, hasFailed: true})],
  });

  expect(getCheckoutRows(DEFAULT_LOCALE, receipt).payments.at(-1)).toEqual({
    label: 'Refund to wallet',
    detail: 'Visa •••• 4242 couldn’t receive it',
    cents: -400,
  });
});

it('lists no included tax at a rate of 0', () => {
  const receipt = buildReceipt({isTaxIncluded: true, taxRatePct: 0});

  expect(getCheckoutRows(DEFAULT_LOCALE, receipt).payments).toEqual([
    {label: 'Visa •••• 4242', cents: 400},
  ]);
});

it('lists the net amount of a receipt before added tax', () => {
  const receipt = buildReceipt({taxRatePct: 10, taxCents: 40, totalCents: 440});

  expect(getReceiptRows(DEFAULT_LOCALE, receipt).charges).toMatchObject([
    {label: 'Ride time', cents: 400},
    {label: 'Net amount', cents: 400, isSubtotal: true},
    {label: 'Sales tax (10%)', cents: 40},
  ]);
});

it('lists the net amount of a receipt before included tax', () => {
  const receipt = buildReceipt({
    taxRatePct: 20,
    taxCents: 67,
    isTaxIncluded: true,
  });

  expect(getReceiptRows(DEFAULT_LOCALE, receipt).payments.slice(0, 2)).toEqual([
    {label: 'Net amount', cents: 333},
    {label: 'Includes Sales tax (20%)', cents: 67},
  ]);
});
