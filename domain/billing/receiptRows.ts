import {sumBy} from 'es-toolkit';
import {formatPercent, formatTaxLabel} from '../localization/format';
import type {Locale} from '../localization/locale';
import type {Checkout, Receipt} from '../schemas/receipt';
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
export function getCheckoutRows(
  locale: Locale,
  checkout: ItemizedCheckout,
): ReceiptRows {
  const {t} = locale;
  const {taxRatePct, taxCents, isTaxIncluded} = checkout;
  const taxLabel = formatTaxLabel(locale, checkout);
  const taxRate = formatPercent(locale, taxRatePct);
  const lineRows = checkout.lines.map(line => ({
    ...formatReceiptLine(locale, line, checkout.currency),
    cents: line.cents,
  }));
  const couponRows = checkout.appliedCoupons.map(({code, discountCents}) => ({
    label: t('billing.row.coupon', {code}),
    detail: checkout.reversedAt ? t('billing.row.couponReturned') : undefined,
    cents: -discountCents,
  }));
  const addedTaxRows = isTaxIncluded
    ? []
    : [{label: `${taxLabel} (${taxRate})`, cents: taxCents}];
  const includedTaxRows =
    isTaxIncluded && taxRatePct > 0
      ? [
          {
            label: t('billing.row.includedTax', {taxLabel, taxRate}),
            cents: taxCents,
          },
        ]
      : [];
  const paymentRows = [
    ...getSourceRows(locale, checkout),
    ...getRefundRows(locale, checkout),
  ];

  return {
    charges: [...lineRows, ...couponRows, ...addedTaxRows],
    total: {label: t('billing.row.total'), cents: checkout.totalCents},
    payments: [
      ...includedTaxRows,
      ...paymentRows.filter(row => row.cents !== 0),
    ],
  };
}

/** `getCheckoutRows` with the net amount before the tax, for the receipt screen and its mail. */
export function getReceiptRows(locale: Locale, receipt: Receipt): ReceiptRows {
  const {t} = locale;
  const {charges, total, payments} = getCheckoutRows(locale, receipt);
  const netRow = {
    label: t('billing.row.net'),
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

function getSourceRows(
  locale: Locale,
  checkout: ItemizedCheckout,
): ReceiptRow[] {
  const {t} = locale;
  const {refunds = [], walletCents, topUpCents, waivedCents} = checkout;
  const cancelledCents = sumBy(refunds, refund => refund.debtCents);
  return [
    {label: t('billing.row.walletCredit'), cents: walletCents + topUpCents},
    {
      label: checkout.paymentMethodLabel ?? t('billing.row.card'),
      detail: formatCardDetail(locale, checkout),
      cents: checkout.cardCents,
    },
    {
      label: t('billing.row.topUp'),
      detail: t('billing.row.topUpDetail'),
      cents: -topUpCents,
    },
    {
      label: t('billing.row.waived'),
      detail: t('billing.row.waivedDetail'),
      cents: waivedCents - cancelledCents,
    },
    {label: t('billing.row.cancelledByOperator'), cents: cancelledCents},
  ];
}

function formatCardDetail(
  {t}: Locale,
  {paymentState = 'paid', reversedAt}: ItemizedCheckout,
): string | undefined {
  return {
    pending: t('billing.status.pending'),
    paid: undefined,
    declined: t('billing.status.declined'),
    cancelled: reversedAt
      ? t('billing.row.notCharged')
      : t('billing.row.neverConfirmed'),
  }[paymentState];
}

function getRefundRows(
  {t}: Locale,
  {refunds = [], paymentMethodLabel}: ItemizedCheckout,
): ReceiptRow[] {
  const paymentMethod = paymentMethodLabel ?? t('billing.row.card');
  return refunds.flatMap(({walletCents, cardCents, isPending, hasFailed}) => [
    {label: t('billing.row.walletRefund'), cents: -walletCents},
    hasFailed
      ? {
          label: t('billing.row.walletRefund'),
          detail: t('billing.row.cardRefundFailed', {paymentMethod}),
          cents: -cardCents,
        }
      : {
          label: t('billing.row.cardRefund', {paymentMethod}),
          detail: isPending ? t('billing.row.cardRefundPending') : undefined,
          cents: -cardCents,
        },
  ]);
}
