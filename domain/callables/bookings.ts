import {uniq} from 'es-toolkit';
import {z} from 'zod';
import {MAX_BOOKING_QUANTITY} from '../limits';
import {
  bookingPeriodSchema,
  bookingTermsSchema,
  payModeSchema,
  quantitySchema,
} from '../schemas/booking';
import {
  centsSchema,
  emailSchema,
  emptySchema,
  externalIdSchema,
  idSchema,
} from '../schemas/common';
import {bikeTypeSchema} from '../schemas/fleet';
import {pricingSchema} from '../schemas/pricing';
import {checkoutSchema} from '../schemas/receipt';

/** The input of a booking, without prices. */
export const bookingDraftSchema = z.object({
  fleetId: externalIdSchema,
  bikeType: bikeTypeSchema,
  quantity: quantitySchema,
  period: bookingPeriodSchema,
  payMode: payModeSchema,
  riderEmails: z
    .array(emailSchema)
    .max(MAX_BOOKING_QUANTITY)
    .transform(emails => uniq(emails)),
});
export type BookingDraft = z.infer<typeof bookingDraftSchema>;

const bookingQuoteSchema = z.object({
  terms: bookingTermsSchema,
  checkout: checkoutSchema,
  /** The bikes that can still be booked, counted up to `MAX_BOOKING_QUANTITY`. */
  remainingCount: z.number(),
  /** The rates of late time. */
  pricing: pricingSchema,
  outOfAreaFeeCents: centsSchema,
  requiresId: z.boolean(),
});
export type BookingQuote = z.infer<typeof bookingQuoteSchema>;

const inviteResponseSchema = z.enum(['accepted', 'declined']);

export const bookingCallables = {
  getBookingQuote: {input: bookingDraftSchema, output: bookingQuoteSchema},
  createBooking: {
    input: bookingDraftSchema.extend({
      requestId: idSchema,
      expectedTotalCents: centsSchema,
      expectedCardCents: centsSchema,
    }),
    output: z.object({bookingId: idSchema}),
  },
  cancelBooking: {input: z.object({bookingId: idSchema}), output: z.void()},
  inviteRider: {
    input: z.object({
      requestId: idSchema,
      bookingId: idSchema,
      email: emailSchema,
    }),
    output: z.void(),
  },
  removeRider: {input: z.object({inviteId: idSchema}), output: z.void()},
  respondToInvite: {
    input: z.object({
      inviteId: idSchema,
      response: inviteResponseSchema,
      /** True when opening the emailed link sent the response, which then leaves a declined invite declined. */
      isImplicit: z.boolean().optional(),
    }),
    output: z.object({bookingId: idSchema, inviteState: inviteResponseSchema}),
  },
  claimInvites: {input: emptySchema, output: z.void()},
};

export type BookingRefusalReason =
  | 'bike_needed_for_booking'
  | 'booking_bike_mismatch'
  | 'booking_bikes_in_use'
  | 'booking_cancelled'
  | 'booking_capacity_exceeded'
  | 'booking_day_count_invalid'
  | 'booking_ended'
  | 'booking_in_past'
  | 'booking_not_cancellable'
  | 'booking_not_found'
  | 'booking_not_started'
  | 'booking_outside_hours'
  | 'booking_payment_pending'
  | 'booking_time_skipped'
  | 'booking_too_far_ahead'
  | 'booking_total_changed'
  | 'booking_type_not_offered'
  | 'invite_for_other_account'
  | 'invite_limit_reached'
  | 'invite_not_found'
  | 'invitee_is_organizer'
  | 'invitee_without_access'
  | 'no_show_limit_reached'
  | 'organizer_payment_failed'
  | 'pending_booking_limit_reached'
  | 'unpaid_booking_limit_reached';
