import {formatRate} from '../../../domain/billing/tariff';
import {formatDeadline} from '../../../domain/booking/bookingFormat';
import type {Locale} from '../../../domain/localization/locale';
import type {RideMeter} from '../../../domain/ride/rideMeter';
import type {Ride} from '../../../domain/schemas/ride';

interface RateContext {
  currency: string;
  isLockUnconfirmed: boolean;
  nowMs: number;
}

/** The line below the running cost: "$1 per 15 min · tax included". */
export function formatRateLabel(
  locale: Locale,
  ride: Ride,
  meter: RideMeter,
  context: RateContext,
): string {
  const {t} = locale;
  const {taxRatePct, pricesIncludeTax} = ride.operator;
  const rate = formatCurrentRate(locale, ride, meter, context);
  if (taxRatePct === 0 || ride.state === 'paused') {
    return rate;
  }
  return pricesIncludeTax
    ? t('ride.meter.rateIncludingTax', {rate})
    : t('ride.meter.rateBeforeTax', {rate});
}

function formatCurrentRate(
  locale: Locale,
  {pricing, state, timezone}: Ride,
  {costCents, uncappedCents, coveredUntil}: RideMeter,
  {currency, isLockUnconfirmed, nowMs}: RateContext,
): string {
  const {t} = locale;
  const rate = formatRate(locale, pricing, currency);
  if (coveredUntil !== null) {
    return t('ride.meter.bookedUntil', {
      deadline: formatDeadline(locale, coveredUntil, timezone, nowMs),
      rate,
    });
  }
  if (state === 'paused') {
    return isLockUnconfirmed
      ? t('ride.meter.lockUnconfirmed')
      : t('ride.meter.freePause');
  }
  return costCents < uncappedCents ? t('ride.meter.dailyCapApplied') : rate;
}
