import {minBy, sortBy, sumBy, uniq} from 'es-toolkit';
import {formatMoney} from '../localization/format';
import type {Tariff, TariffSegment} from '../schemas/fleet';
import {DAY_MS, MINUTE_MS} from '../time';
import {MILLICENTS_PER_CENT} from './money';

/** The part of a Pricing that prices time. Release 1.0.0 stored no `tariff`. */
export interface TimeRate {
  perMinuteCents: number;
  tariff?: Tariff | null;
}

/**
 * A segment charges at each minute `startMinute + k × intervalMinutes` that is
 * below both `billableMinutes` and its `endMinute`. Overlapping segments add up, and
 * the total is rounded half-up once.
 */
export function calculateTimeCents(
  rate: TimeRate,
  billableMinutes: number,
): number {
  const sumCharges = (field: 'cents' | 'millicents') =>
    sumBy(
      getSegments(rate),
      segment =>
        (segment[field] ?? 0) * getChargeCount(segment, billableMinutes),
    );
  return (
    sumCharges('cents') +
    Math.round(sumCharges('millicents') / MILLICENTS_PER_CENT)
  );
}

/**
 * The minute of the first charge that `billableMinutes` does not include. Null when
 * there is none, or when that charge continues a per-minute segment.
 */
export function getNextBlockMinute(
  rate: TimeRate,
  billableMinutes: number,
): number | null {
  const nextCharges = getSegments(rate).flatMap(segment => {
    const {startMinute, intervalMinutes, cents} = segment;
    const chargeCount = getChargeCount(segment, billableMinutes);
    return cents > 0 && chargeCount < getChargeCount(segment, Infinity)
      ? {
          minute: startMinute + chargeCount * intervalMinutes,
          isBlock: intervalMinutes !== 1 || chargeCount === 0,
        }
      : [];
  });
  const nextCharge = minBy(nextCharges, ({minute}) => minute);
  return nextCharge?.isBlock ? nextCharge.minute : null;
}

/** "$0.30 a minute". A tariff reads as its `description`, or else as its segments. */
export function formatRate(
  rate: TimeRate,
  currency: string,
  segmentSeparator = ' · ',
): string {
  if (rate.tariff?.description) {
    return rate.tariff.description;
  }
  const segmentTexts = sortBy(getSegments(rate), ['startMinute']).map(
    segment =>
      segment.startMinute < DAY_MS / MINUTE_MS
        ? formatSegment(segment, currency)
        : 'further charges after 24 hours',
  );
  return uniq(segmentTexts).join(segmentSeparator) || 'No time charge';
}

function getSegments({perMinuteCents, tariff}: TimeRate): TariffSegment[] {
  return (
    tariff?.segments ?? [
      {
        startMinute: 0,
        endMinute: null,
        intervalMinutes: 1,
        cents: perMinuteCents,
      },
    ]
  );
}

function getChargeCount(
  {startMinute, endMinute, intervalMinutes}: TariffSegment,
  billableMinutes: number,
): number {
  const segmentMinutes =
    Math.min(billableMinutes, endMinute ?? Infinity) - startMinute;
  if (segmentMinutes <= 0) {
    return 0;
  }
  return intervalMinutes === 0
    ? 1
    : Math.ceil(segmentMinutes / intervalMinutes);
}

function formatSegment(segment: TariffSegment, currency: string): string {
  const {startMinute, endMinute, intervalMinutes, cents, millicents} = segment;
  const price = formatMoney(
    cents + (millicents ?? 0) / MILLICENTS_PER_CENT,
    currency,
  );
  if (getChargeCount(segment, Infinity) === 1) {
    if (startMinute > 0) {
      return `${price} once after ${startMinute} min`;
    }
    return endMinute === null
      ? `${price} a ride`
      : `${price} for the first ${endMinute} min`;
  }
  const rate =
    intervalMinutes === 1
      ? `${price} a minute`
      : `${price} per ${intervalMinutes} min`;
  if (endMinute !== null) {
    return `${rate} from ${startMinute} to ${endMinute} min`;
  }
  return startMinute === 0 ? rate : `${rate} after ${startMinute} min`;
}
