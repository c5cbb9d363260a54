import type {CouponState, CouponTerms, UserCoupon} from '../schemas/coupon';

/** Unused and unexpired coupons a user may hold, which bounds a checkout's reads. */
export const MAX_SAVED_COUPON_COUNT = 25;

/** " #spring-10 " → "SPRING10". NFKC converts full-width characters; separators and punctuation are removed. */
export function normalizeCouponCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(
      /[\s\u00AD\u200B-\u206F\u3001-\u301F«»"'`()[\]{}<>#*!?:;.,_-]/g,
      '',
    )
    .toUpperCase();
}

export function isCouponExpired(
  {validUntil}: CouponTerms,
  nowMs: number,
): boolean {
  return nowMs > validUntil;
}

export function getCouponState(coupon: UserCoupon, nowMs: number): CouponState {
  return coupon.state === 'saved' && isCouponExpired(coupon, nowMs)
    ? 'expired'
    : coupon.state;
}
