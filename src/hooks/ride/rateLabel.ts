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
  const {taxRatePct, pricesIncludeTax} = ride.operator;
  const rate = formatCurrentRate(locale, ride, meter, context);
  if (taxRatePct === 0 || ride.state === 'paused') {
    return rate;
  }
  return pricesIncludeTax ? `${rate} · tax included` : `${rate} · before tax`;
}

function formatCurrentRate(
  locale: Locale,
  {pricing, state, timezone}: Ride,
  {costCents, uncappedCents, coveredUntil}: RideMeter,
  {currency, isLockUnconfirmed, nowMs}: RateContext,
): string {
  const rate = formatRate(locale, pricing, currency);
  if (coveredUntil !== null) {
    return `Booked until ${formatDeadline(locale, coveredUntil, timezone, nowMs)}, then ${rate}`;
  }
  if (state === 'paused') {
    return isLockUnconfirmed
      ? 'The meter runs if the lock has opened'
      : 'No charge while paused';
  }
  return costCents < uncappedCents ? 'Daily cap applied' : rate;
}
