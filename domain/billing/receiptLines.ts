import {formatBikeType, formatMoney} from '../localization/format';
import type {Locale} from '../localization/locale';
import type {Pricing} from '../schemas/pricing';
import type {ReceiptLine} from '../schemas/receiptLine';
import type {RideCost} from './rideCost';
import {formatRate} from './tariff';

export interface ReceiptText {
  label: string;
  detail?: string;
  /** A note is shown without an amount. */
  isNote?: boolean;
}

type LineOfKind<Kind extends ReceiptLine['kind']> = ReceiptLine & {kind: Kind};

/** `cost` was calculated with `pricing`. The lines sum to `costCents`. */
export function getRideCostLines(
  pricing: Pricing,
  {billableMinutes, uncappedCents, costCents}: RideCost,
  timeKind: 'ride_time' | 'late_time' = 'ride_time',
): ReceiptLine[] {
  const {unlockFeeCents, perMinuteCents, dailyCapCents, tariff} = pricing;
  const lines: ReceiptLine[] = [];
  if (unlockFeeCents > 0) {
    lines.push({kind: 'unlock_fee', cents: unlockFeeCents});
  }
  lines.push({
    kind: timeKind,
    minuteCount: billableMinutes,
    rate: {perMinuteCents, tariff},
    cents: uncappedCents - unlockFeeCents,
  });
  if (dailyCapCents !== null && costCents < uncappedCents) {
    lines.push({
      kind: 'daily_cap',
      dailyCapCents,
      cappedCents: costCents,
      cents: costCents - uncappedCents,
    });
  }
  return lines;
}

export function formatReceiptLine(
  locale: Locale,
  line: ReceiptLine,
  currency: string,
): ReceiptText {
  const {t} = locale;
  switch (line.kind) {
    case 'unlock_fee':
      return {label: t('billing.line.unlockFee')};
    case 'ride_time':
      return {
        label: t('billing.line.rideTime'),
        detail: formatTimeDetail(locale, line, currency),
      };
    case 'late_time':
      return {
        label: t('billing.line.lateTime'),
        detail: formatTimeDetail(locale, line, currency),
      };
    case 'daily_cap':
      return {
        label: t('billing.line.dailyCap'),
        detail: formatCapDetail(locale, line, currency),
      };
    case 'out_of_area_fee':
      return {label: t('billing.line.outOfAreaFee')};
    case 'fault_waiver':
      return {
        label: t('billing.line.faultWaiver'),
        detail: t('billing.line.faultWaiverDetail'),
      };
    case 'late_fault_waiver':
      return {
        label: t('billing.line.faultWaiver'),
        detail: t('billing.line.lateFaultWaiverDetail'),
      };
    case 'booking_coverage':
      return {
        label: t('billing.line.bookingCoverage'),
        detail: line.minuteCount
          ? t('formats.duration.minutes', {minutes: line.minuteCount})
          : undefined,
      };
    case 'booking':
      return {
        label: formatBookingLabel(locale, line),
        detail: `${line.quantity} × ${formatBikeType(locale, line.bikeType)}`,
      };
    case 'invited_rider':
      return {
        label: line.person
          ? t('billing.line.riddenBy', {name: line.person.name})
          : t('billing.line.riddenByInvitee'),
        isNote: true,
      };
    case 'paid_by_organizer':
      return {
        label: line.person
          ? t('billing.line.paidBy', {name: line.person.name})
          : t('billing.line.paidByOrganizer'),
        isNote: true,
      };
    case undefined:
      return {label: line.label, detail: line.detail};
  }
}

function formatTimeDetail(
  locale: Locale,
  {minuteCount, rate}: LineOfKind<'ride_time' | 'late_time'>,
  currency: string,
): string {
  const {t} = locale;
  return rate.tariff
    ? t('billing.line.timeAtTariff', {
        minuteCount,
        rate: formatRate(locale, rate, currency),
      })
    : t('billing.line.timeAtPrice', {
        minuteCount,
        price: formatMoney(locale, rate.perMinuteCents, currency),
      });
}

function formatCapDetail(
  locale: Locale,
  {dailyCapCents, cappedCents, cents}: LineOfKind<'daily_cap'>,
  currency: string,
): string {
  const {t} = locale;
  const cap = formatMoney(locale, dailyCapCents, currency);
  const capped = formatMoney(locale, cappedCents, currency);
  const uncapped = formatMoney(locale, cappedCents - cents, currency);
  if (cappedCents <= dailyCapCents) {
    return t('billing.line.capped', {capped, uncapped});
  }
  const dayCount = cappedCents / dailyCapCents;
  return Number.isInteger(dayCount)
    ? t('billing.line.cappedDays', {count: dayCount, cap, uncapped})
    : t('billing.line.cappedPartialDays', {capped, cap, uncapped});
}

function formatBookingLabel(
  {t}: Locale,
  {bookingKind, dayCount}: LineOfKind<'booking'>,
): string {
  return {
    half_day: t('billing.line.halfDayBooking'),
    full_day: t('billing.line.fullDayBooking'),
    multi_day: t('billing.line.multiDayBooking', {count: dayCount}),
  }[bookingKind];
}
