import {z} from 'zod';
import {
  centsSchema,
  defaultToNull,
  externalIdSchema,
  idSchema,
  instantSchema,
} from './common';

export const paymentMethodKindSchema = z.enum([
  'card',
  'apple_pay',
  'google_pay',
]);
export type PaymentMethodKind = z.infer<typeof paymentMethodKindSchema>;

/** The fields of a saved card that the card processor returns. */
export const cardSummarySchema = z.object({
  /** The processor accepts it only with our key and this user's id. */
  token: z.string(),
  brand: z.string(),
  last4: z.string().regex(/^\d{4}$/),
  expiryMonth: z.number().int().min(1).max(12),
  expiryYear: z.number().int(),
});

/** `users/{userId}/paymentMethods/{paymentMethodId}` */
export const paymentMethodSchema = cardSummarySchema.extend({
  id: idSchema,
  userId: idSchema,
  kind: paymentMethodKindSchema,
  createdAt: instantSchema,
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentStateSchema = z.enum([
  'pending',
  'paid',
  'declined',
  'cancelled',
]);

const chargeDetailsSchema = z.object({
  reference: z.string(),
  operator: z.object({id: externalIdSchema, name: z.string()}),
  description: z.string(),
  /** Where the 3-D Secure page redirects to. Null when the payer is not present. */
  returnUrl: z.string().nullable(),
});
export type ChargeDetails = z.infer<typeof chargeDetailsSchema>;

/** `payments/{receiptId}`: the card amount of one receipt. */
export const paymentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  amountCents: centsSchema,
  currency: z.string(),
  state: paymentStateSchema,
  /** The processor's idempotency key is `id:attemptNumber`. */
  attemptNumber: z.number().int().positive(),
  attemptStartedAt: instantSchema,
  /** When the processor first reported the attempt as pending or awaiting 3-D Secure. */
  acceptedAt: defaultToNull(instantSchema),
  /** Copied for each attempt, so that removing the card does not affect the attempt. */
  method: defaultToNull(z.object({token: z.string(), label: z.string()})),
  /** Null in an attempt of release 1.0.0, whose key must be repeated with the same body. */
  details: defaultToNull(chargeDetailsSchema),
  /** The processor's id of the approved charge. */
  chargeId: defaultToNull(z.string()),
  /** When reconciliation repeats the request. Null unless `state` is `pending`. */
  reconcileAt: defaultToNull(instantSchema),
  createdAt: instantSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

/** `cardRefunds/{refundId}` */
export const cardRefundSchema = z.object({
  id: idSchema,
  userId: idSchema,
  receiptId: idSchema,
  chargeId: z.string(),
  amountCents: centsSchema,
  /** The processor's idempotency key is `id:attemptNumber`. */
  attemptNumber: z.number().int().positive(),
  /** Both are null in an attempt of release 1.0.0. */
  attemptStartedAt: defaultToNull(instantSchema),
  reference: defaultToNull(z.string()),
  /** When the processor first reported the attempt as pending. */
  acceptedAt: defaultToNull(instantSchema),
  /** When reconciliation repeats the request. Null once the refund has succeeded or failed. */
  reconcileAt: defaultToNull(instantSchema),
  createdAt: instantSchema,
});
export type CardRefund = z.infer<typeof cardRefundSchema>;

/** `tokenDeletions/{deletionId}`: exists until the processor has deleted the token. */
export const tokenDeletionSchema = z.object({
  userId: idSchema,
  token: z.string(),
  reconcileAt: instantSchema,
  createdAt: instantSchema,
});

/** `users/{userId}/ledger/{entryId}` */
export const ledgerEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(['charge', 'refund', 'promo_credit', 'goodwill', 'coupon']),
  source: z.enum(['wallet', 'card', 'coupon']),
  /** The card's label or the coupon's code. */
  sourceLabel: defaultToNull(z.string()),
  /** Negative for a charge, except for its top-up, and for a coupon that was returned. */
  amountCents: z.number().int(),
  /** The fleet's name, or the operator's note on a credit. */
  description: z.string(),
  receiptId: defaultToNull(idSchema),
  rideId: defaultToNull(idSchema),
  bookingId: defaultToNull(idSchema),
  operatorId: defaultToNull(externalIdSchema),
  /** From the receipt, so that the entry shows the receipt's date. */
  trip: defaultToNull(
    z.object({startedAt: instantSchema, timezone: z.string()}),
  ),
  createdAt: instantSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
