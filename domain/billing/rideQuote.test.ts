import {buildOperator, buildPricing} from '../../tests/support/builders/fleet';
import {buildCoupon} from '../../tests/support/builders/payment';
import {MINUTE_MS} from '../time';
import {calculateRideQuote} from './rideQuote';

const QUOTE_INPUT = {
  pricing: buildPricing({
    unlockFeeCents: 100,
    perMinuteCents: 30,
    dailyCapCents: 1500,
  }),
  operator: buildOperator({taxRatePct: 10}),
  coupons: [],
  nowMs: 0,
};

it('adds tax to the capped cost', () => {
  expect(
    calculateRideQuote({...QUOTE_INPUT, durationMinutes: 60}).totalCents,
  ).toBe(1650);
});

it('applies a coupon only to a ride that ends before the coupon expires', () => {
  const input = {
    ...QUOTE_INPUT,
    coupons: [buildCoupon({amountOffCents: 200, validUntil: 20 * MINUTE_MS})],
  };

  expect(
    calculateRideQuote({...input, durationMinutes: 15}).discountCents,
  ).toBe(200);
  expect(
    calculateRideQuote({...input, durationMinutes: 30}).discountCents,
  ).toBe(0);
});
