// Imports no pricing or checkout function, so that a defect in one cannot cancel out.
import {range, sumBy} from 'es-toolkit';
import type {Operator} from '../../domain/schemas/fleet';
import type {Pricing} from '../../domain/schemas/pricing';
import type {Receipt} from '../../domain/schemas/receipt';
import {DAY_MS, MINUTE_MS} from '../../domain/time';
import {COUPONS, PRICING} from './seedSoakData';
import type {BookingRecord} from './soakContext';

const BOOKING_CENTS_BY_KIND = {
  half_day: Number(PRICING.halfDayCents),
  full_day: Number(PRICING.fullDayCents),
  multi_day: Number(PRICING.fullDayCents) + Number(PRICING.perExtraDayCents),
};

export function calculateBookingCents({draft}: BookingRecord): number {
  return BOOKING_CENTS_BY_KIND[draft.period.kind] * draft.quantity;
}

export function calculateRideCents(pricing: Pricing, billedMs: number): number {
  const minuteIndexes = range(Math.ceil(billedMs / MINUTE_MS));
  const dayCount = Math.max(1, Math.ceil(billedMs / DAY_MS));
  return Math.min(
    pricing.unlockFeeCents +
      sumBy(minuteIndexes, index => calculateMinuteCents(pricing, index)),
    dayCount * (pricing.dailyCapCents ?? Infinity),
  );
}

/** Takes only the coupon codes from `receipts`. */
export function calculateTotalCents(
  subtotalCents: number,
  {taxRatePct, pricesIncludeTax}: Operator,
  receipts: Receipt[],
): number {
  const codes = receipts.flatMap(({appliedCoupons}) =>
    appliedCoupons.map(({code}) => code),
  );
  const discountCents = sumBy(
    COUPONS.filter(({code}) => codes.includes(code)),
    ({amountOffCents, percentOff}) =>
      amountOffCents ?? Math.round((subtotalCents * (percentOff ?? 0)) / 100),
  );
  const netCents = Math.max(0, subtotalCents - discountCents);
  return pricesIncludeTax
    ? netCents
    : netCents + Math.round((netCents * taxRatePct) / 100);
}

function calculateMinuteCents(
  {tariff, perMinuteCents}: Pricing,
  minuteIndex: number,
): number {
  if (!tariff) {
    return perMinuteCents;
  }
  const dueSegments = tariff.segments.filter(
    ({startMinute, endMinute, intervalMinutes}) =>
      minuteIndex >= startMinute &&
      minuteIndex < (endMinute ?? Infinity) &&
      (minuteIndex - startMinute) % (intervalMinutes || Infinity) === 0,
  );
  return sumBy(dueSegments, ({cents}) => cents);
}
