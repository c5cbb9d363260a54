import {minBy, sortBy, sumBy, uniq} from 'es-toolkit';
import {formatMoney} from '../localization/format';
import type {Locale} from '../localization/locale';
import type {Tariff, TariffSegment} from '../schemas/pricing';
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
  locale: Locale,
  rate: TimeRate,
  currency: string,
  segmentSeparator = ' · ',
): string {
  const {t} = locale;
  if (rate.tariff?.description) {
    return rate.tariff.description;
  }
  const segmentTexts = sortBy(getSegments(rate), ['startMinute']).map(
    segment =>
      segment.startMinute < DAY_MS / MINUTE_MS
        ? formatSegment(locale, segment, currency)
        : t('billing.rate.afterFirstDay'),
  );
  return uniq(segmentTexts).join(segmentSeparator) || t('billing.rate.free');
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

function formatSegment(
  locale: Locale,
  segment: TariffSegment,
  currency: string,
): string {
  const {t} = locale;
  const {startMinute, endMinute, intervalMinutes, cents, millicents} = segment;
  const price = formatMoney(
    locale,
    cents + (millicents ?? 0) / MILLICENTS_PER_CENT,
    currency,
  );
  if (getChargeCount(segment, Infinity) === 1) {
    if (startMinute > 0) {
      return t('billing.rate.onceAfter', {price, startMinute});
    }
    return endMinute === null
      ? t('billing.rate.perRide', {price})
      : t('billing.rate.firstBlock', {price, endMinute});
  }
  const unit = intervalMinutes === 1 ? 'perMinute' : 'perBlock';
  const parameters = {price, intervalMinutes, startMinute};
  if (endMinute !== null) {
    return t(`billing.rate.${unit}.between`, {...parameters, endMinute});
  }
  return startMinute === 0
    ? t(`billing.rate.${unit}.always`, parameters)
    : t(`billing.rate.${unit}.after`, parameters);
}
