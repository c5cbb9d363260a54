import type {Pricing} from '../schemas/pricing';
import type {Checkout} from '../schemas/receipt';
import {MINUTE_MS} from '../time';
import {calculateCheckout, type CheckoutInput} from './checkout';
import {calculateRideCost} from './rideCost';

interface RideQuoteInput extends Pick<
  CheckoutInput,
  'operator' | 'coupons' | 'nowMs'
> {
  pricing: Pricing;
  durationMinutes: number;
}

/** The checkout of a ride that starts at `nowMs`, without pauses or wallet credit. */
export function calculateRideQuote({
  pricing,
  operator,
  coupons,
  durationMinutes,
  nowMs,
}: RideQuoteInput): Checkout {
  const endedAt = nowMs + durationMinutes * MINUTE_MS;
  const timeline = {startedAt: nowMs, endedAt, pauses: []};
  return calculateCheckout({
    subtotalCents: calculateRideCost(pricing, timeline).costCents,
    operator,
    coupons,
    walletBalanceCents: 0,
    nowMs: endedAt,
  });
}
