import {sortBy, sumBy} from 'es-toolkit';
import type {CouponTerms} from '../schemas/coupon';
import type {Operator} from '../schemas/fleet';
import type {Checkout} from '../schemas/receipt';
import {isCouponExpired} from './coupon';
import {calculateIncludedTax, calculatePercentage} from './money';

export const DEFAULT_MINIMUM_CHARGE_CENTS = 50;

interface PaymentSources {
  walletBalanceCents: number;
  /** The least amount that the card processor accepts. */
  minimumChargeCents?: number;
  /** False when the user has no waiver of a smaller amount left. */
  canWaive?: boolean;
}

export interface CheckoutInput extends PaymentSources {
  subtotalCents: number;
  operator: Operator;
  /** The user's saved coupons, eligible or not. */
  coupons: CouponTerms[];
  nowMs: number;
}

type PaymentSplit = Pick<
  Checkout,
  'walletCents' | 'cardCents' | 'waivedCents' | 'topUpCents'
>;

interface ValuedCoupon {
  code: string;
  /** The coupon's discount on this subtotal, before other coupons reduce what remains. */
  valueCents: number;
}

/** Applies coupons, then tax on what remains, then the wallet, then the card. */
export function calculateCheckout(input: CheckoutInput): Checkout {
  const {taxRatePct, pricesIncludeTax: isTaxIncluded = false} = input.operator;
  const appliedCoupons = selectCoupons(input);
  const discountCents = sumBy(appliedCoupons, coupon => coupon.discountCents);
  const discountedCents = input.subtotalCents - discountCents;
  const taxCents = isTaxIncluded
    ? calculateIncludedTax(discountedCents, taxRatePct)
    : calculatePercentage(discountedCents, taxRatePct);
  const totalCents = discountedCents + (isTaxIncluded ? 0 : taxCents);
  return {
    appliedCoupons,
    discountCents,
    taxCents,
    isTaxIncluded,
    totalCents,
    ...splitPayment(totalCents, input),
  };
}

/** A card amount below `minimumChargeCents` is waived, or else raised to it with the difference as `topUpCents`. */
export function splitPayment(
  amountCents: number,
  {
    walletBalanceCents,
    minimumChargeCents = DEFAULT_MINIMUM_CHARGE_CENTS,
    canWaive = true,
  }: PaymentSources,
): PaymentSplit {
  const walletCents = Math.min(walletBalanceCents, amountCents);
  const remainingCents = amountCents - walletCents;
  if (
    remainingCents === 0 ||
    (canWaive && remainingCents < minimumChargeCents)
  ) {
    return {
      walletCents,
      cardCents: 0,
      waivedCents: remainingCents,
      topUpCents: 0,
    };
  }
  const topUpCents = Math.max(0, minimumChargeCents - remainingCents);
  return {
    walletCents: walletCents - topUpCents,
    cardCents: remainingCents + topUpCents,
    waivedCents: 0,
    topUpCents,
  };
}

/** The largest discount, from the coupons of least total value that give it. */
function selectCoupons(input: CheckoutInput): Checkout['appliedCoupons'] {
  const coupons = sortBy(
    input.coupons
      .filter(coupon => isCouponEligible(coupon, input))
      .map(coupon => ({...coupon, valueCents: getValueCents(coupon, input)})),
    ['valueCents', 'validUntil', 'code'],
  );
  // Each selection omits the coupons after `index`, since several small ones can replace a large one.
  const selections = coupons.map((_, index) =>
    applyCoupons(coupons.slice(0, index + 1), input),
  );
  const [bestSelection = []] = sortBy(selections, [
    selection => -sumBy(selection, coupon => coupon.discountCents),
    selection => sumBy(selection, coupon => coupon.valueCents),
  ]);
  return bestSelection.map(({code, discountCents}) => ({code, discountCents}));
}

/** Applies the largest discount first. A tie goes to the lower index in `coupons`. */
function applyCoupons(
  coupons: ValuedCoupon[],
  {subtotalCents, operator}: CheckoutInput,
) {
  const appliedCoupons = [];
  let unusedCoupons = coupons;
  let remainingCents = subtotalCents;
  do {
    const candidates = unusedCoupons.map(coupon => ({
      ...coupon,
      discountCents: Math.min(coupon.valueCents, remainingCents),
    }));
    const [best] = sortBy(candidates, [coupon => -coupon.discountCents]);
    if (!best || best.discountCents === 0) {
      break;
    }
    appliedCoupons.push(best);
    unusedCoupons = unusedCoupons.filter(({code}) => code !== best.code);
    remainingCents -= best.discountCents;
  } while (operator.allowsStacking);
  return appliedCoupons;
}

function getValueCents(
  {amountOffCents, percentOff}: CouponTerms,
  {subtotalCents}: CheckoutInput,
): number {
  // A 100% coupon pays any subtotal, so it is worth more than a fixed amount that also pays this one.
  return (
    amountOffCents ??
    (percentOff === 100
      ? Infinity
      : calculatePercentage(subtotalCents, percentOff ?? 0))
  );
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
