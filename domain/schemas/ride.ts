import {z} from 'zod';
import {
  centsSchema,
  defaultToNull,
  externalIdSchema,
  idSchema,
  instantSchema,
  positionSchema,
} from './common';
import {
  bikeTypeSchema,
  fleetGeometrySchema,
  operatorSchema,
  pricingSchema,
} from './fleet';
import {
  lockAcknowledgementSchema,
  lockTransportSchema,
  sequenceNumberSchema,
} from './lock';
import {problemCategorySchema} from './support';

const pauseSchema = z.object({
  startedAt: instantSchema,
  /** Null while the ride is paused. */
  endedAt: defaultToNull(instantSchema),
});

const failureReasonSchema = z.enum([
  'cancelled',
  'lock_did_not_open',
  'token_expired',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

const reviewReasonSchema = z.enum([
  'opened_after_failure',
  'pause_timeout',
  'unverified_end_time',
  'incomplete_lock_log',
  'no_end_photo',
  'no_end_position',
  'position_mismatch',
  'outside_boundary',
  'out_of_area_fee_unconfirmed',
  'lock_used_after_end',
  'fault_waiver_refused',
]);
export type ReviewReason = z.infer<typeof reviewReasonSchema>;

/** `rides/{rideId}` */
export const rideSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** The rider, or the organizer of the ride's booking. */
  payerUserId: idSchema,
  fleetId: externalIdSchema,
  fleetName: z.string(),
  timezone: z.string(),
  bikeId: externalIdSchema,
  bikeCode: z.string(),
  bikeType: bikeTypeSchema,
  bleId: z.string(),
  bookingId: defaultToNull(idSchema),
  bookingWindowEnd: defaultToNull(instantSchema),
  /** These four are copies taken at the start. */
  operator: operatorSchema,
  pricing: pricingSchema,
  outOfAreaFeeCents: centsSchema,
  requiresPhotos: z.boolean(),
  /** `ending`: the meter has stopped and the ride is not settled yet. */
  state: z.enum(['unlocking', 'active', 'paused', 'ending', 'ended', 'failed']),
  /** Counts changes, so that the app can order a reply and a snapshot. */
  revision: z.number().int().nonnegative(),
  /** The number of lock acknowledgements applied. */
  sequenceNumber: sequenceNumberSchema,
  /** True once the lock has acknowledged `end` or `cancel`. */
  isLockReleased: z.boolean(),
  createdAt: instantSchema,
  unlockTokenExpiresAt: instantSchema,
  startedAt: defaultToNull(instantSchema),
  endedAt: defaultToNull(instantSchema),
  pauses: z.array(pauseSchema),
  pausedSeconds: z.number().int().nonnegative(),
  /** True after the warning that the current pause will end the ride. */
  hasPauseWarning: z.boolean(),
  unlockMethod: defaultToNull(lockTransportSchema),
  startPhotoUrl: defaultToNull(z.string()),
  endPhotoUrl: defaultToNull(z.string()),
  startPosition: defaultToNull(positionSchema),
  lockPosition: defaultToNull(positionSchema),
  phonePosition: defaultToNull(positionSchema),
  endPosition: defaultToNull(positionSchema),
  endParkingAreaId: defaultToNull(externalIdSchema),
  endReason: defaultToNull(
    z.enum(['locked', 'stuck_lock', 'pause_timeout', 'cancelled']),
  ),
  failureReason: defaultToNull(failureReasonSchema),
  /** The ticket opened for a lock that did not close. */
  ticketId: defaultToNull(idSchema),
  /**
   * Null when the pricing or the daily limit allows no waiver. `pending`: the lock's
   * log shows an end within the waiver's limits, and the phone has not synced.
   */
  faultWaiver: defaultToNull(z.enum(['offered', 'pending', 'granted'])),
  /** What the rider reported as wrong with the bike. */
  faultCategory: defaultToNull(problemCategorySchema),
  /** The out-of-area fee that applies to this ride. */
  chargedFeeCents: centsSchema,
  /** The receipt's total; 0 until the ride is settled. */
  totalCents: centsSchema,
  reviewReasons: z.array(reviewReasonSchema),
  /** Set with each new review reason. The operator clears it. */
  needsReview: z.boolean(),
  /** True while settlement waits for the review. The operator clears it. */
  isSettlementHeld: z.boolean(),
  /** When `reconcileRides` next processes the ride; null when nothing is pending. */
  reconcileAt: defaultToNull(instantSchema),
});
export type Ride = z.infer<typeof rideSchema>;

/** A ride in state `ending` or `ended`. */
export const finishedRideSchema = rideSchema.extend({
  startedAt: instantSchema,
  endedAt: instantSchema,
});
export type FinishedRide = z.infer<typeof finishedRideSchema>;

/** What the phone knows about the end of a ride. */
export const endDetailsSchema = z.object({
  /** Null without a usable fix; see `getUsablePosition`. */
  position: defaultToNull(positionSchema),
  /** The out-of-area fee that the rider accepted; 0 when none was shown. */
  confirmedFeeCents: centsSchema,
  /** True when the rider was told that this end is free. */
  expectsFaultWaiver: z.boolean().default(false),
  endPhotoId: defaultToNull(idSchema),
});
export type EndDetails = z.infer<typeof endDetailsSchema>;

/** Something that has happened already, so the app can queue it offline. */
export const rideEventSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('acknowledgement'),
    acknowledgement: lockAcknowledgementSchema,
    endDetails: defaultToNull(endDetailsSchema),
  }),
  z.object({kind: z.literal('cancellation'), reason: failureReasonSchema}),
  z.object({kind: z.literal('fault_report'), category: problemCategorySchema}),
  z.object({
    kind: z.literal('stuck_lock'),
    /** The phone's estimate of the lock's time. */
    reportedAt: instantSchema,
    endDetails: endDetailsSchema,
  }),
]);
export type RideEvent = z.infer<typeof rideEventSchema>;

export const rideGeometrySchema = fleetGeometrySchema;
export type RideGeometry = z.infer<typeof rideGeometrySchema>;
