import {z} from 'zod';
import {
  centsSchema,
  defaultToNull,
  externalIdSchema,
  idSchema,
  instantSchema,
  percentSchema,
} from './common';

/** `coupons/{code}`. Exactly one of `percentOff` and `amountOffCents` is set. */
export const couponSchema = z.object({
  /** As `normalizeCouponCode` returns it. */
  code: z.string(),
  /** Null when every operator accepts the coupon. */
  operatorId: defaultToNull(externalIdSchema),
  percentOff: defaultToNull(percentSchema),
  amountOffCents: defaultToNull(centsSchema),
  /** Inclusive. */
  validUntil: instantSchema,
  minSpendCents: defaultToNull(centsSchema),
});
export type Coupon = z.infer<typeof couponSchema>;
/** A coupon whose nullable fields may also be absent. */
export type CouponTerms = z.input<typeof couponSchema>;

/** `users/{userId}/coupons/{code}`: holds a copy of the terms at the time of saving. */
export const userCouponSchema = couponSchema.extend({
  userId: idSchema,
  operatorName: defaultToNull(z.string()),
  /** Stays `saved` past `validUntil`; read it with `getCouponState`. */
  state: z.enum(['saved', 'used', 'expired']),
  savedAt: instantSchema,
  /** Distinguishes a repeated request from a second attempt to save the code. */
  requestId: idSchema,
  /** The receipt that used the coupon. */
  receiptId: defaultToNull(idSchema),
});
export type UserCoupon = z.infer<typeof userCouponSchema>;
export type CouponState = UserCoupon['state'];
