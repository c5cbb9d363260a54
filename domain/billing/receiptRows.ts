import type {Checkout, Receipt} from '../schemas/receipt';
import {sumCents} from './money';
import {formatReceiptLine, type ReceiptText} from './receiptLines';

export interface ReceiptRow extends ReceiptText {
  cents: number;
  /** True for the sum of the rows before it. */
  isSubtotal?: boolean;
}

/** The rows of a receipt or a quote, in display order. */
export interface ReceiptRows {
  /** Lines, coupons and added tax. Without a subtotal, they sum to `total`. */
  charges: ReceiptRow[];
  total: ReceiptRow;
  /** Included tax, then the sources of payment, which sum to `total`, then refunds. */
  payments: ReceiptRow[];
}

type ItemizedCheckout = Checkout &
  Pick<
    Receipt,
    'lines' | 'taxLabel' | 'taxRatePct' | 'currency' | 'paymentMethodLabel'
  > &
  Partial<Pick<Receipt, 'paymentState' | 'refunds' | 'reversedAt'>>;

/** Takes a receipt, or a quote that is not settled yet. */
export function getCheckoutRows(checkout: ItemizedCheckout): ReceiptRows {
  const {taxLabel, taxRatePct, taxCents, isTaxIncluded} = checkout;
  const lineRows = checkout.lines.map(line => ({
    ...formatReceiptLine(line, checkout.currency),
    cents: line.cents,
  }));
  const couponRows = checkout.appliedCoupons.map(({code, discountCents}) => ({
    label: `Coupon ${code}`,
    detail: checkout.reversedAt ? 'Returned to your promotions' : undefined,
    cents: -discountCents,
  }));
  const addedTaxRows = isTaxIncluded
    ? []
    : [{label: `${taxLabel} (${taxRatePct}%)`, cents: taxCents}];
  const includedTaxRows =
    isTaxIncluded && taxRatePct > 0
      ? [{label: `Includes ${taxLabel} (${taxRatePct}%)`, cents: taxCents}]
      : [];
  const paymentRows = [...getSourceRows(checkout), ...getRefundRows(checkout)];

  return {
    charges: [...lineRows, ...couponRows, ...addedTaxRows],
    total: {label: 'Total', cents: checkout.totalCents},
    payments: [
      ...includedTaxRows,
      ...paymentRows.filter(row => row.cents !== 0),
    ],
  };
}

/** `getCheckoutRows` with the net amount before the tax, for the receipt screen and its mail. */
export function getReceiptRows(receipt: Receipt): ReceiptRows {
  const {charges, total, payments} = getCheckoutRows(receipt);
  const netRow = {
    label: 'Net amount',
    cents: receipt.totalCents - receipt.taxCents,
  };
  if (receipt.isTaxIncluded) {
    return {charges, total, payments: [netRow, ...payments]};
  }
  return {
    charges: [
      ...charges.slice(0, -1),
      {...netRow, isSubtotal: true},
      ...charges.slice(-1),
    ],
    total,
    payments,
  };
}

function getSourceRows(checkout: ItemizedCheckout): ReceiptRow[] {
  const {refunds = [], walletCents, topUpCents, waivedCents} = checkout;
  const cancelledCents = sumCents(refunds.map(refund => refund.debtCents));
  return [
    {label: 'Wallet credit', cents: walletCents + topUpCents},
    {
      label: checkout.paymentMethodLabel ?? 'Card',
      detail: formatCardDetail(checkout),
      cents: checkout.cardCents,
    },
    {
      label: 'Added to your wallet',
      detail: 'What is left of the smallest possible card payment',
      cents: -topUpCents,
    },
    {
      label: 'Waived',
      detail: 'Too small to charge to a card',
      cents: waivedCents - cancelledCents,
    },
    {label: 'Cancelled by the operator', cents: cancelledCents},
  ];
}

function formatCardDetail({
  paymentState = 'paid',
  reversedAt,
}: ItemizedCheckout): string | undefined {
  return {
    pending: 'Processing',
    paid: undefined,
    declined: 'Declined',
    cancelled: reversedAt
      ? 'Not charged'
      : 'Never confirmed, and won’t be charged again',
  }[paymentState];
}

function getRefundRows({
  refunds = [],
  paymentMethodLabel,
}: ItemizedCheckout): ReceiptRow[] {
  return refunds.flatMap(({walletCents, cardCents, isPending, hasFailed}) => [
    {label: 'Refund to wallet', cents: -walletCents},
    hasFailed
      ? {
          label: 'Refund to wallet',
          detail: `${paymentMethodLabel} couldn’t receive it`,
          cents: -cardCents,
        }
      : {
          label: `Refund to ${paymentMethodLabel}`,
          detail: isPending ? 'On its way' : undefined,
          cents: -cardCents,
        },
  ]);
}
