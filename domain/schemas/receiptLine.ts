import {z} from 'zod';
import {bookingTermsSchema} from './booking';
import {centsSchema, defaultToNull, idSchema} from './common';
import {bikeTypeSchema} from './fleet';
import {tariffSchema} from './pricing';

const countSchema = z.number().int().nonnegative();

/** `cents` is negative for a cap or a waiver. */
const amountSchema = z.object({cents: z.number().int()});

/** Stores values and no text. `formatReceiptLine` makes the text. */
export const receiptLineSchema = z.union([
  amountSchema.extend({
    kind: z.enum([
      'unlock_fee',
      'out_of_area_fee',
      'fault_waiver',
      'late_fault_waiver',
    ]),
  }),
  amountSchema.extend({
    kind: z.enum(['ride_time', 'late_time']),
    minuteCount: countSchema,
    rate: z.object({
      perMinuteCents: centsSchema,
      tariff: defaultToNull(tariffSchema),
    }),
  }),
  amountSchema.extend({
    kind: z.literal('daily_cap'),
    dailyCapCents: centsSchema,
    /** The unlock fee and the time, after the cap. */
    cappedCents: centsSchema,
  }),
  amountSchema.extend({
    kind: z.literal('booking_coverage'),
    /** Set when bookings cover only a part of the ride. */
    minuteCount: countSchema.optional(),
  }),
  amountSchema.extend({
    kind: z.literal('booking'),
    bookingKind: bookingTermsSchema.shape.kind,
    dayCount: countSchema,
    quantity: countSchema,
    bikeType: bikeTypeSchema,
  }),
  amountSchema.extend({
    /** On the organizer's receipt and on the invited rider's, respectively. */
    kind: z.enum(['invited_rider', 'paid_by_organizer']),
    /** The other user. Null after their account has been deleted. */
    person: z.object({userId: idSchema, name: z.string()}).nullable(),
  }),
  // Release 1.0.0 stored the text and no kind.
  amountSchema.extend({
    kind: z.undefined().optional(),
    label: z.string(),
    detail: z.string().optional(),
  }),
]);
export type ReceiptLine = z.infer<typeof receiptLineSchema>;
