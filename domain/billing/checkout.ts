import type {CouponTerms} from '../schemas/coupon';
import type {Operator} from '../schemas/fleet';
import type {Checkout} from '../schemas/receipt';
import {isCouponExpired} from './coupon';
import {calculatePercentage, sumCents} from './money';

export interface CheckoutInput {
  subtotalCents: number;
  operator: Operator;
  /** The user's saved coupons, eligible or not. */
  coupons: CouponTerms[];
  walletBalanceCents: number;
  nowMs: number;
}

/** Applies coupons, then tax on what remains, then the wallet, then the card. */
export function calculateCheckout(input: CheckoutInput): Checkout {
  const appliedCoupons = applyCoupons(input);
  const discountCents = sumCents(
    appliedCoupons.map(coupon => coupon.discountCents),
  );
  const taxableCents = input.subtotalCents - discountCents;
  const taxCents = calculatePercentage(taxableCents, input.operator.taxRatePct);
  const totalCents = taxableCents + taxCents;
  const walletCents = Math.min(input.walletBalanceCents, totalCents);
  return {
    appliedCoupons,
    discountCents,
    taxCents,
    totalCents,
    walletCents,
    cardCents: totalCents - walletCents,
  };
}

function applyCoupons(input: CheckoutInput): Checkout['appliedCoupons'] {
  const {subtotalCents, operator, coupons} = input;
  const rankedCoupons = coupons
    .filter(coupon => isCouponEligible(coupon, input))
    .map(coupon => ({
      ...coupon,
      valueCents:
        coupon.amountOffCents ??
        calculatePercentage(subtotalCents, coupon.percentOff ?? 0),
    }))
    .sort(
      (first, second) =>
        second.valueCents - first.valueCents ||
        first.validUntil - second.validUntil ||
        (first.code < second.code ? -1 : 1),
    );
  const candidates = operator.allowsStacking
    ? rankedCoupons
    : rankedCoupons.slice(0, 1);

  const appliedCoupons = [];
  let remainingCents = subtotalCents;
  for (const {code, valueCents} of candidates) {
    const discountCents = Math.min(valueCents, remainingCents);
    if (discountCents > 0) {
      appliedCoupons.push({code, discountCents});
      remainingCents -= discountCents;
    }
  }
  return appliedCoupons;
}

function isCouponEligible(
  coupon: CouponTerms,
  {subtotalCents, operator, nowMs}: CheckoutInput,
): boolean {
  return (
    (coupon.operatorId ?? operator.id) === operator.id &&
    subtotalCents >= (coupon.minSpendCents ?? 0) &&
    !isCouponExpired(coupon, nowMs)
  );
}
