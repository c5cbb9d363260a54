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

/** What the card processor discloses about a saved card. */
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
  /** Copied for each attempt, so that removing the card does not affect the attempt. */
  method: defaultToNull(z.object({token: z.string(), label: z.string()})),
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
  /** When reconciliation repeats the request. Null once the processor has confirmed it. */
  reconcileAt: defaultToNull(instantSchema),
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
  /** Negative for a charge and for a coupon that was returned. */
  amountCents: z.number().int(),
  /** The fleet's name, or the operator's note on a credit. */
  description: z.string(),
  receiptId: defaultToNull(idSchema),
  rideId: defaultToNull(idSchema),
  bookingId: defaultToNull(idSchema),
  operatorId: defaultToNull(externalIdSchema),
  createdAt: instantSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
