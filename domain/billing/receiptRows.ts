import type {Checkout, Receipt, ReceiptLine} from '../schemas/receipt';

/** The rows of a receipt or a quote, in display order. */
export interface ReceiptRows {
  /** Lines, coupons and tax. They sum to `total`. */
  charges: ReceiptLine[];
  total: ReceiptLine;
  /** The wallet and card amounts, which sum to `total`, and then any refunds. */
  payments: ReceiptLine[];
}

type ItemizedCheckout = Checkout &
  Pick<Receipt, 'lines' | 'taxLabel' | 'taxRatePct' | 'paymentMethodLabel'> &
  Partial<Pick<Receipt, 'paymentState' | 'refunds' | 'reversedAt'>>;

const CARD_DETAILS: Record<Receipt['paymentState'], string | undefined> = {
  pending: 'Processing',
  paid: undefined,
  declined: 'Declined',
  cancelled: 'Not charged',
};

/** Serves the screen and the email. Takes a receipt, or a quote that is not settled yet. */
export function getCheckoutRows(checkout: ItemizedCheckout): ReceiptRows {
  const {paymentState = 'paid', refunds = [], reversedAt} = checkout;
  const cardLabel = checkout.paymentMethodLabel ?? 'Card';
  const couponRows = checkout.appliedCoupons.map(({code, discountCents}) => ({
    label: `Coupon ${code}`,
    detail: reversedAt ? 'Returned to your promotions' : undefined,
    cents: -discountCents,
  }));
  const taxRow = {
    label: `${checkout.taxLabel} (${checkout.taxRatePct}%)`,
    cents: checkout.taxCents,
  };
  const refundRows = refunds.flatMap(refund => [
    {label: 'Refund to wallet', cents: -refund.walletCents},
    {
      label: `Refund to ${cardLabel}`,
      detail: refund.isPending ? 'On its way' : undefined,
      cents: -refund.cardCents,
    },
  ]);

  return {
    charges: [...checkout.lines, ...couponRows, taxRow],
    total: {label: 'Total', cents: checkout.totalCents},
    payments: [
      {label: 'Wallet credit', cents: checkout.walletCents},
      {
        label: cardLabel,
        detail: CARD_DETAILS[paymentState],
        cents: checkout.cardCents,
      },
      ...refundRows,
    ].filter(row => row.cents !== 0),
  };
}
