import {sha256} from '@noble/hashes/sha2';
import {chunk} from 'es-toolkit';
import {z} from 'zod';
import {
  centsSchema,
  defaultToNull,
  externalIdSchema,
  idSchema,
  instantSchema,
  percentSchema,
} from './common';
import {bikeTypeSchema, operatorSchema} from './fleet';
import {paymentStateSchema} from './payment';
import {receiptLineSchema} from './receiptLine';

/** Crockford's Base32, which has no I, L, O or U. */
const NUMBER_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 80 bits: the probability of any collision among 10^9 receipts is 4 in 10^7. */
const NUMBER_LENGTH = 16;
const NUMBER_GROUP_LENGTH = 4;

export const checkoutSchema = z.object({
  appliedCoupons: z.array(
    z.object({code: z.string(), discountCents: centsSchema}),
  ),
  discountCents: centsSchema,
  taxCents: centsSchema,
  /** True when `taxCents` is part of the prices, and not added to them. */
  isTaxIncluded: z.boolean().default(false),
  /** Equals `walletCents + cardCents + waivedCents`. */
  totalCents: centsSchema,
  /** The wallet credit that was spent, less `topUpCents`, so it can be negative. */
  walletCents: z.number().int(),
  cardCents: centsSchema,
  /** A card amount below the processor's minimum, and any debt that the operator cancelled. */
  waivedCents: centsSchema.default(0),
  /** What raised `cardCents` to the processor's minimum. The wallet gets it once the card has paid. */
  topUpCents: centsSchema.default(0),
});
export type Checkout = z.infer<typeof checkoutSchema>;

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

/** Copied from the operator. Release 1.0.0 stored none. */
const sellerSchema = operatorSchema
  .pick({legalName: true, address: true, taxId: true})
  .default({legalName: null, address: null, taxId: null});

const receiptRefundSchema = z.object({
  id: idSchema,
  walletCents: centsSchema,
  cardCents: centsSchema,
  /** The unpaid amount that was cancelled. */
  debtCents: centsSchema.default(0),
  /** True until the refund of `cardCents` has succeeded or failed. */
  isPending: z.boolean(),
  /** True when the card could not receive `cardCents`, which went to the wallet instead. */
  hasFailed: z.boolean().default(false),
  createdAt: instantSchema,
});
export type ReceiptRefund = z.infer<typeof receiptRefundSchema>;
export type RefundAmounts = Pick<
  ReceiptRefund,
  'id' | 'walletCents' | 'cardCents' | 'debtCents'
>;

const storedReceiptSchema = checkoutSchema.extend({
  id: idSchema,
  /** Stored so that operator tools can query by it. Release 1.0.0 stored none. */
  number: z.string().optional(),
  /** The payer. */
  userId: idSchema,
  /** Null on a booking's own receipt. */
  rideId: defaultToNull(idSchema),
  bookingId: defaultToNull(idSchema),
  operatorId: externalIdSchema,
  operatorName: z.string(),
  seller: sellerSchema,
  trip: tripSchema,
  lines: z.array(receiptLineSchema),
  /** Another user whose name is in `lines`. Their account deletion removes it. */
  mentionedUserId: defaultToNull(idSchema),
  taxLabel: defaultToNull(z.string()),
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
  /** Derived from `refunds`, for queries. */
  hasPendingRefund: z.boolean().default(false),
  /** When every part was returned to its source. */
  reversedAt: defaultToNull(instantSchema),
  emailedAt: defaultToNull(instantSchema),
  createdAt: instantSchema,
});

/**
 * `receipts/{receiptId}`, with the id of its ride or booking.
 * The sum of `lines`, less `discountCents`, plus any added tax equals `totalCents`.
 */
export const receiptSchema = storedReceiptSchema.transform(receipt => ({
  ...receipt,
  number: receipt.number ?? deriveReceiptNumber(receipt.id),
}));
export type Receipt = z.infer<typeof receiptSchema>;

/** "7K3M-9QXA-4TBD-W2HE". A hash, because a counter is a document that all settlements would write. */
export function deriveReceiptNumber(receiptId: string): string {
  const characters = Array.from(
    sha256(receiptId).subarray(0, NUMBER_LENGTH),
    byte => NUMBER_ALPHABET.charAt(byte % NUMBER_ALPHABET.length),
  );
  return chunk(characters, NUMBER_GROUP_LENGTH)
    .map(group => group.join(''))
    .join('-');
}
