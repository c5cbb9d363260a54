import {groupBy, orderBy, sortBy, sumBy, uniqBy} from 'es-toolkit';
import {moment} from '../moment';
import type {Receipt} from '../schemas/receipt';
import {HOUR_MS} from '../time';
import {getRefundableAmounts} from './receipt';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;

/** `totalCents` equals `refundedCents + waivedCents + unpaidCents + paidCents`. */
export interface StatementAmounts {
  totalCents: number;
  /** Includes pending refunds. */
  refundedCents: number;
  /** Never charged: below the processor's minimum, or cancelled. */
  waivedCents: number;
  /** Declined or pending. */
  unpaidCents: number;
  /** From the wallet and the card, after refunds. */
  paidCents: number;
  /** The tax within `paidCents`. */
  paidTaxCents: number;
}

/** "2027-05": the month of issue in fleet time, which does not depend on the phone's time zone. */
export function getReceiptMonth({createdAt, trip}: Receipt): string {
  return moment.tz(createdAt, trip.timezone).format('YYYY-MM');
}

/** The instants that are in `month` in some time zone. `endsAt` is exclusive. */
export function getMonthRange(month: string) {
  return {
    startsAt: moment.utc(month).valueOf() - MAX_UTC_OFFSET_MS,
    endsAt: moment.utc(month).add(1, 'month').valueOf() - MIN_UTC_OFFSET_MS,
  };
}

/** Newest month first. Each month keeps the order of `receipts`. */
export function groupByMonth(receipts: Receipt[]) {
  const groups = Object.entries(groupBy(receipts, getReceiptMonth)).map(
    ([month, monthReceipts]) => ({month, receipts: monthReceipts}),
  );
  return orderBy(groups, ['month'], ['desc']);
}

export function getStatementAmounts(receipt: Receipt): StatementAmounts {
  const {totalCents, taxCents, paymentState, reversedAt} = receipt;
  const refundable = getRefundableAmounts(receipt);
  const paidCents = refundable.walletCents + refundable.cardCents;
  const refundedCents = sumBy(
    receipt.refunds,
    refund => refund.walletCents + refund.cardCents,
  );
  const isDue =
    reversedAt === null &&
    (paymentState === 'pending' || paymentState === 'declined');
  const unpaidCents = isDue ? receipt.cardCents - receipt.topUpCents : 0;
  return {
    totalCents,
    refundedCents,
    waivedCents: totalCents - refundedCents - unpaidCents - paidCents,
    unpaidCents,
    paidCents,
    paidTaxCents:
      totalCents === 0 ? 0 : Math.round((taxCents * paidCents) / totalCents),
  };
}

export function sumStatementAmounts(receipts: Receipt[]): StatementAmounts {
  const rows = receipts.map(getStatementAmounts);
  return {
    totalCents: sumBy(rows, row => row.totalCents),
    refundedCents: sumBy(rows, row => row.refundedCents),
    waivedCents: sumBy(rows, row => row.waivedCents),
    unpaidCents: sumBy(rows, row => row.unpaidCents),
    paidCents: sumBy(rows, row => row.paidCents),
    paidTaxCents: sumBy(rows, row => row.paidTaxCents),
  };
}

/** One total for each pair of `taxLabel` and `taxRatePct`, lowest rate first. */
export function sumByTaxRate(receipts: Receipt[]) {
  const getTaxKey = ({taxRatePct, taxLabel}: Receipt) =>
    `${taxRatePct}/${taxLabel}`;
  return sortBy(uniqBy(receipts, getTaxKey), ['taxRatePct', 'taxLabel']).map(
    firstReceipt => ({
      taxLabel: firstReceipt.taxLabel,
      taxRatePct: firstReceipt.taxRatePct,
      ...sumStatementAmounts(
        receipts.filter(
          receipt => getTaxKey(receipt) === getTaxKey(firstReceipt),
        ),
      ),
    }),
  );
}
