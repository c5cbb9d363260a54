import {sumBy} from 'es-toolkit';
import {isStartOfDay} from '../booking/bookingFormat';
import {formatBikeType, formatInstant} from '../localization/format';
import type {Locale} from '../localization/locale';
import type {Receipt} from '../schemas/receipt';

/** Bounds a query for a user's receipts that are unpaid or await the processor. */
export const MAX_OPEN_RECEIPT_COUNT = 50;

export type ReceiptStatus =
  | Receipt['paymentState']
  | 'free'
  | 'refund_pending'
  | 'partly_refunded'
  | 'refunded';

export function formatReceiptStatus(
  {t}: Locale,
  status: ReceiptStatus,
): string {
  return t(`billing.status.${status}`);
}

/** The receipt's wallet debit, before refunds. */
export function getWalletDebitCents({
  paymentState,
  walletCents,
  topUpCents,
}: Receipt): number {
  return paymentState === 'paid' ? walletCents : walletCents + topUpCents;
}

/** The wallet and card debits, less their refunds, pending ones included. */
export function getRefundableAmounts(receipt: Receipt) {
  const {paymentState, refunds} = receipt;
  const walletCents =
    getWalletDebitCents(receipt) - sumBy(refunds, refund => refund.walletCents);
  const cardCents =
    (paymentState === 'paid' ? receipt.cardCents : 0) -
    sumBy(refunds, refund => refund.cardCents);
  // A negative walletCents is a card amount that was already credited to the wallet as topUpCents.
  return {
    walletCents: Math.max(0, walletCents),
    cardCents: cardCents + Math.min(0, walletCents),
  };
}

export function getReceiptStatus(receipt: Receipt): ReceiptStatus {
  const {paymentState, reversedAt, refunds, totalCents, waivedCents} = receipt;
  if (paymentState !== 'paid') {
    return reversedAt === null ? paymentState : 'cancelled';
  }
  if (totalCents === waivedCents) {
    return reversedAt === null && refunds.length === 0 ? 'free' : 'cancelled';
  }
  if (refunds.length === 0) {
    return 'paid';
  }
  if (refunds.some(refund => refund.isPending)) {
    return 'refund_pending';
  }
  const {walletCents, cardCents} = getRefundableAmounts(receipt);
  return walletCents + cardCents === 0 ? 'refunded' : 'partly_refunded';
}

/** "Ride · E-bike 04217", or "Booking · E-bike". */
export function formatTripKind(
  locale: Locale,
  {rideId, bookingId, trip}: Receipt,
): string {
  const {t} = locale;
  const bikeType = formatBikeType(locale, trip.bikeType);
  if (rideId === null) {
    return t('billing.trip.booking', {bikeType});
  }
  const bike = `${bikeType} ${trip.bikeCode}`;
  return bookingId === null
    ? t('billing.trip.ride', {bike})
    : t('billing.trip.bookedRide', {bike});
}

/**
 * "10 May 2027, 08:00 – 09:30" in fleet time; the end has its date when that differs.
 * A booking of whole days is "15 May 2027, all day" or "15 May 2027 – 17 May 2027".
 */
export function formatTripPeriod(
  locale: Locale,
  {bikeCode, startedAt, endedAt, timezone}: Receipt['trip'],
): string {
  const {t} = locale;
  const firstDate = formatInstant(locale, startedAt, 'date', timezone);
  const isWholeDayBooking =
    bikeCode === null &&
    isStartOfDay(startedAt, timezone) &&
    isStartOfDay(endedAt, timezone);
  if (isWholeDayBooking) {
    const lastDate = formatInstant(locale, endedAt - 1, 'date', timezone);
    return lastDate === firstDate
      ? t('booking.allDay', {day: firstDate})
      : `${firstDate} – ${lastDate}`;
  }
  const isSameDay =
    formatInstant(locale, endedAt, 'date', timezone) === firstDate;
  const start = formatInstant(locale, startedAt, 'dateTime', timezone);
  const end = formatInstant(
    locale,
    endedAt,
    isSameDay ? 'time' : 'dateTime',
    timezone,
  );
  return `${start} – ${end}`;
}
