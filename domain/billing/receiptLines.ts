import {formatBikeType, formatCount, formatMoney} from '../localization/format';
import type {Pricing} from '../schemas/fleet';
import type {ReceiptLine} from '../schemas/receiptLine';
import type {RideCost} from './rideCost';
import {formatRate} from './tariff';

export const FAULT_WAIVER_LABEL = 'Faulty bike';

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
  line: ReceiptLine,
  currency: string,
): ReceiptText {
  switch (line.kind) {
    case 'unlock_fee':
      return {label: 'Unlock fee'};
    case 'ride_time':
      return {label: 'Ride time', detail: formatTimeDetail(line, currency)};
    case 'late_time':
      return {label: 'Late time', detail: formatTimeDetail(line, currency)};
    case 'daily_cap':
      return {label: 'Daily cap', detail: formatCapDetail(line, currency)};
    case 'out_of_area_fee':
      return {label: 'Out-of-area fee'};
    case 'fault_waiver':
      return {
        label: FAULT_WAIVER_LABEL,
        detail: 'You reported a problem, so this ride is free',
      };
    case 'late_fault_waiver':
      return {
        label: FAULT_WAIVER_LABEL,
        detail: 'Your report arrived after this bill, so all of it is returned',
      };
    case 'booking_coverage':
      return {
        label: 'Included in booking',
        detail: line.minuteCount ? `${line.minuteCount} min` : undefined,
      };
    case 'booking':
      return {
        label: formatBookingLabel(line),
        detail: `${line.quantity} × ${formatBikeType(line.bikeType)}`,
      };
    case 'invited_rider':
      return {
        label: line.person
          ? `Ridden by ${line.person.name}`
          : 'Ridden by an invited rider',
        isNote: true,
      };
    case 'paid_by_organizer':
      return {
        label: line.person
          ? `Extra charges paid by ${line.person.name}`
          : 'Extra charges paid by the organizer',
        isNote: true,
      };
    case undefined:
      return {label: line.label, detail: line.detail};
  }
}

function formatTimeDetail(
  {minuteCount, rate}: LineOfKind<'ride_time' | 'late_time'>,
  currency: string,
): string {
  return rate.tariff
    ? `${minuteCount} min · ${formatRate(rate, currency)}`
    : `${minuteCount} min × ${formatMoney(rate.perMinuteCents, currency)}`;
}

function formatCapDetail(
  {dailyCapCents, cappedCents, cents}: LineOfKind<'daily_cap'>,
  currency: string,
): string {
  const cap = formatMoney(dailyCapCents, currency);
  const capped = formatMoney(cappedCents, currency);
  const uncapped = formatMoney(cappedCents - cents, currency);
  if (cappedCents <= dailyCapCents) {
    return `${capped} (capped from ${uncapped})`;
  }
  const dayCount = cappedCents / dailyCapCents;
  return Number.isInteger(dayCount)
    ? `${formatCount(dayCount, 'day')} × ${cap} (capped from ${uncapped})`
    : `${capped} at up to ${cap} a day (capped from ${uncapped})`;
}

function formatBookingLabel({
  bookingKind,
  dayCount,
}: LineOfKind<'booking'>): string {
  return {
    half_day: 'Booking, half day',
    full_day: 'Booking, full day',
    multi_day: `Booking, ${formatCount(dayCount, 'day')}`,
  }[bookingKind];
}
