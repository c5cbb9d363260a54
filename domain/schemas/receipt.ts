import {z} from 'zod';
import {
  centsSchema,
  defaultToNull,
  idSchema,
  instantSchema,
  percentSchema,
} from './common';
import {bikeTypeSchema} from './fleet';
import {paymentStateSchema} from './payment';

export const checkoutSchema = z.object({
  appliedCoupons: z.array(
    z.object({code: z.string(), discountCents: centsSchema}),
  ),
  discountCents: centsSchema,
  taxCents: centsSchema,
  /** Equals `walletCents + cardCents`. */
  totalCents: centsSchema,
  walletCents: centsSchema,
  cardCents: centsSchema,
});
export type Checkout = z.infer<typeof checkoutSchema>;

const receiptLineSchema = z.object({
  label: z.string(),
  detail: z.string().optional(),
  /** Negative for a cap or a waiver. */
  cents: z.number().int(),
});
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

const tripSchema = z.object({
  fleetName: z.string(),
  /** The fleet's IANA time zone. */
  timezone: z.string(),
  bikeType: bikeTypeSchema,
  /** Null for a booking. */
  bikeCode: defaultToNull(z.string()),
  /** For a booking, its window. */
  startedAt: instantSchema,
  endedAt: instantSchema,
});

const receiptRefundSchema = z.object({
  id: idSchema,
  walletCents: centsSchema,
  cardCents: centsSchema,
  /** True until the processor has confirmed the refund of `cardCents`. */
  isPending: z.boolean(),
  createdAt: instantSchema,
});
export type ReceiptRefund = z.infer<typeof receiptRefundSchema>;

/**
 * `receipts/{receiptId}`, with the id of its ride or booking.
 * The sum of `lines`, less `discountCents`, plus `taxCents` equals `totalCents`.
 */
export const receiptSchema = checkoutSchema.extend({
  id: idSchema,
  /** The payer. */
  userId: idSchema,
  /** Null on a booking's own receipt. */
  rideId: defaultToNull(idSchema),
  bookingId: defaultToNull(idSchema),
  operatorId: idSchema,
  operatorName: z.string(),
  trip: tripSchema,
  lines: z.array(receiptLineSchema),
  taxLabel: z.string(),
  taxRatePct: percentSchema,
  currency: z.string(),
  /** The state of the payment, or `paid` when `cardCents` is 0. */
  paymentState: paymentStateSchema,
  paymentMethodLabel: defaultToNull(z.string()),
  declineReason: defaultToNull(z.string()),
  /** True while `cardCents` is part of the user's `outstandingBalanceCents`. */
  isOutstanding: z.boolean(),
  /** False for a booking that has not been paid. */
  isInHistory: z.boolean(),
  refunds: z.array(receiptRefundSchema),
  /** When every part was returned to its source. */
  reversedAt: defaultToNull(instantSchema),
  emailedAt: defaultToNull(instantSchema),
  createdAt: instantSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;
