import {z} from 'zod';
import {MAX_BOOKING_QUANTITY} from '../limits';
import {encodeValidationMessage} from '../localization/validationMessage';
import {
  centsSchema,
  defaultToNull,
  externalIdSchema,
  idSchema,
  instantSchema,
} from './common';
import {bikeTypeSchema, fleetSchema, operatorSchema} from './fleet';

const bookingKindSchema = z.enum(['half_day', 'full_day', 'multi_day']);
export type BookingKind = z.infer<typeof bookingKindSchema>;

export const payModeSchema = z.enum(['prepaid', 'at_unlock']);

export const quantitySchema = z.number().int().min(1).max(MAX_BOOKING_QUANTITY);

/** The dates and the time that the rider chose, in fleet time. */
export const bookingPeriodSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('half_day'),
    startDate: z.iso.date(encodeValidationMessage('validation.dayRequired')),
    startTime: z
      .string()
      .regex(
        /^([01]\d|2[0-3]):[03]0$/,
        encodeValidationMessage('validation.startTimeRequired'),
      ),
  }),
  z.object({
    kind: z.literal('full_day'),
    startDate: z.iso.date(encodeValidationMessage('validation.dayRequired')),
  }),
  z.object({
    kind: z.literal('multi_day'),
    startDate: z.iso.date(
      encodeValidationMessage('validation.firstDayRequired'),
    ),
    /** Inclusive. */
    endDate: z.iso.date(encodeValidationMessage('validation.lastDayRequired')),
  }),
]);
export type BookingPeriod = z.infer<typeof bookingPeriodSchema>;

/** `windowStart` is inclusive and `windowEnd` exclusive. */
export const bookingWindowSchema = z.object({
  windowStart: instantSchema,
  windowEnd: instantSchema,
});
export type BookingWindow = z.infer<typeof bookingWindowSchema>;

/** The states in which a booking holds capacity. */
export const OPEN_BOOKING_STATES = [
  'pending_payment',
  'confirmed',
  'active',
] as const;

export const CLOSED_BOOKING_STATES = ['completed', 'cancelled'] as const;

/** The fields that a quote and its booking share. */
export const bookingTermsSchema = bookingWindowSchema.extend({
  fleetId: externalIdSchema,
  fleetName: z.string(),
  timezone: z.string(),
  /** Copies for display; see `applyFleetConditions`. Absent from bookings of release 1.0.0. */
  hours: fleetSchema.shape.hours.optional(),
  requiresId: z.boolean().optional(),
  /** A copy, so that a charge at unlock uses the quoted tax rate. */
  operator: operatorSchema,
  bikeType: bikeTypeSchema,
  quantity: quantitySchema,
  kind: bookingKindSchema,
  dayCount: z.number().int().positive(),
  payMode: payModeSchema,
  /** Before coupons and tax. */
  priceCents: centsSchema,
});
export type BookingTerms = z.infer<typeof bookingTermsSchema>;

/** `bookings/{bookingId}`. Its receipt and its payment have the same id. */
export const bookingSchema = bookingTermsSchema.extend({
  id: idSchema,
  /** Lets the app match the booking to a request whose reply was lost. */
  requestId: idSchema.optional(),
  organizerId: idSchema,
  organizerName: z.string(),
  /** `active` while a ride is open, and from the end of the first ride. */
  state: z.enum([...OPEN_BOOKING_STATES, ...CLOSED_BOOKING_STATES]),
  /** Set when a declined prepayment cancelled the booking, which no invitee can read. */
  declineReason: defaultToNull(z.string()),
  /** False again once an at-unlock booking without a ride has been refunded on completion. */
  isPaid: z.boolean(),
  /** Absent until the payment. A paid booking without it was paid at `createdAt`. */
  paidAt: instantSchema.optional(),
  /** The organizer, and each invitee with an account who has not declined. */
  riderUserIds: z.array(idSchema),
  /** The subset of `riderUserIds` that has not answered the invite. */
  pendingUserIds: z.array(idSchema),
  /** Invitees who declined. They keep read access, so that they can call `respondToInvite` again. */
  declinedUserIds: z.array(idSchema).optional(),
  /** When each invitee last accepted. A member without an entry joined at `createdAt`. */
  acceptedAtByUserId: z.record(idSchema, instantSchema).optional(),
  /** When each former member declined or was removed, if that was inside the window. */
  leftAtByUserId: z.record(idSchema, instantSchema).optional(),
  /** The open rides that started under this booking. */
  openRideIds: z.array(idSchema),
  /** Includes covered rides that did not start under this booking. */
  endedRideCount: z.number().int().nonnegative(),
  /** True once a lock refused to open or could not be reached. A cancelled unlock does not count. */
  hasFailedUnlock: z.boolean(),
  /** True when the booking was cancelled because nobody unlocked by `getUnlockDeadline`. */
  isNoShow: z.boolean().optional(),
  createdAt: instantSchema,
  /** When the booking was completed or cancelled. */
  closedAt: defaultToNull(instantSchema),
});
export type Booking = z.infer<typeof bookingSchema>;
export type BookingState = Booking['state'];

/** `bookings/{bookingId}/riders/{inviteId}` */
export const bookingRiderSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  email: z.string(),
  /** Null until an account with `email` has been found. */
  userId: defaultToNull(idSchema),
  inviteState: z.enum(['sent', 'accepted', 'declined']),
  invitedAt: instantSchema,
  /** A copy that bounds the query for an address's invites. */
  windowEnd: instantSchema,
});
export type BookingRider = z.infer<typeof bookingRiderSchema>;

/** `inviteId` is `<bookingId>_<hash of the address>`. */
export function getInviteBookingId(inviteId: string): string {
  return inviteId.replace(/_[^_]*$/, '');
}
