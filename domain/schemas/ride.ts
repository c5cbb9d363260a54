import {z} from 'zod';
import {
  centsSchema,
  defaultToNull,
  externalIdSchema,
  idSchema,
  instantSchema,
  positionSchema,
} from './common';
import {bikeTypeSchema, operatorSchema} from './fleet';
import {
  lockAcknowledgementSchema,
  lockCommandSchema,
  lockRefusalSchema,
  lockTransportSchema,
  sequenceNumberSchema,
} from './lock';
import {pricingSchema} from './pricing';
import {upgradeVersion1Ride} from './rideVersion1';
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

const endReasonSchema = z.enum([
  'locked',
  'cancelled',
  'stuck_lock',
  'idle',
  'inactivity_timeout',
  'pause_timeout',
  'operator',
]);
export type EndReason = z.infer<typeof endReasonSchema>;

/** A verified acknowledgement, without its position. */
const logEntrySchema = lockAcknowledgementSchema
  .pick({action: true, sequenceNumber: true, lockTimeMs: true, transport: true})
  .extend({
    receivedAt: instantSchema,
    /** Set when the ride had become idle before this entry closed the lock. */
    idleAt: defaultToNull(instantSchema),
  });
export type LogEntry = z.infer<typeof logEntrySchema>;

/** The phone's position and the rider's confirmations at a pause or an end. */
const endDetailsSchema = z.object({
  /** Null without a usable fix; see `getUsablePosition`. */
  position: defaultToNull(positionSchema),
  /** True when the rider confirmed standing at a bike whose lock closed earlier. */
  isAtBike: z.boolean().default(false),
  /** The out-of-area fee that the rider accepted; 0 when none was shown. */
  confirmedFeeCents: centsSchema,
  /** True when the rider was told that this end is free. */
  expectsFaultWaiver: z.boolean().default(false),
  endPhotoId: defaultToNull(idSchema),
});
export type EndDetails = z.infer<typeof endDetailsSchema>;

export const rideCommandSchema = lockCommandSchema.extend({
  expectedSequenceNumber: sequenceNumberSchema,
  endDetails: defaultToNull(endDetailsSchema),
});
export type RideCommand = z.infer<typeof rideCommandSchema>;

const currentRideSchema = z.object({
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
  /** `operator`, `pricing`, `outOfAreaFeeCents` and `requiresPhotos` are copied at the start. */
  operator: operatorSchema,
  pricing: pricingSchema,
  outOfAreaFeeCents: centsSchema,
  requiresPhotos: z.boolean(),
  /** `ending`: the meter has stopped and the ride is not settled yet. */
  state: z.enum(['unlocking', 'active', 'paused', 'ending', 'ended', 'failed']),
  /** Counts changes, so that the app can order a reply and a snapshot. */
  revision: z.number().int().nonnegative(),
  /** In sequence order. `deriveTimeline` computes the state and the times from it. */
  log: z.array(logEntrySchema).default([]),
  /** The `sequenceNumber` of the last entry of `log`. */
  sequenceNumber: sequenceNumberSchema,
  /** True once the lock has acknowledged `end` or `cancel`, or the operator has released the bike. */
  isLockReleased: z.boolean(),
  createdAt: instantSchema,
  unlockTokenExpiresAt: instantSchema,
  startedAt: defaultToNull(instantSchema),
  endedAt: defaultToNull(instantSchema),
  pauses: z.array(pauseSchema),
  pausedSeconds: z.number().int().nonnegative(),
  /** A stop that the log does not show: a report, a timeout or the operator's. */
  meterStop: defaultToNull(
    z.object({stoppedAt: instantSchema, reason: endReasonSchema}),
  ),
  /** The first signed failure to close since the lock last opened. */
  jammedAt: defaultToNull(instantSchema),
  /** When the gateway last returned a reply. */
  lockReadAt: defaultToNull(instantSchema),
  /** How far the lock's clock was behind the server's when it was first read open; 0 within network latency. */
  lockClockLagMs: defaultToNull(z.number().int()),
  /** The start time and the position of the open lock's stationary interval. */
  standstill: defaultToNull(
    z.object({
      startedAt: instantSchema,
      position: defaultToNull(positionSchema),
    }),
  ),
  /** Commands without a reply. The `endDetails` of each apply if the log shows that it ran. */
  unansweredCommands: z.array(rideCommandSchema).default([]),
  /** True after the mail that precedes a timeout, until the next log entry. */
  hasTimeoutWarning: z.boolean().default(false),
  /** The intervals that bookings paid for, as of the last reconciliation or the settlement. */
  coverage: z
    .array(z.object({startsAt: instantSchema, endsAt: instantSchema}))
    .default([]),
  unlockMethod: defaultToNull(lockTransportSchema),
  startPhotoUrl: defaultToNull(z.string()),
  endPhotoUrl: defaultToNull(z.string()),
  startPosition: defaultToNull(positionSchema),
  /** Where the lock and the phone were when the lock last closed or jammed. */
  lockPosition: defaultToNull(positionSchema),
  phonePosition: defaultToNull(positionSchema),
  endPosition: defaultToNull(positionSchema),
  endParkingAreaId: defaultToNull(externalIdSchema),
  /** A copy for the receipt. Release 1.0.0 stored only the id. */
  endParkingAreaName: defaultToNull(z.string()),
  endReason: defaultToNull(endReasonSchema),
  failureReason: defaultToNull(failureReasonSchema),
  /** The ticket opened for a lock that did not close. */
  ticketId: defaultToNull(idSchema),
  /** Null when the pricing or `RATE_LIMITS.faultWaivers` allows none. Release 1.0.0's `pending` parses to `offered`. */
  faultWaiver: defaultToNull(z.enum(['offered', 'granted'])).catch('offered'),
  /** Null when the rider has reached `RATE_LIMITS.unconfirmedReports`. */
  reportAllowance: z
    .enum(['available', 'used'])
    .nullable()
    .default('available'),
  /** The `category` of the first `fault_report` event. */
  faultCategory: defaultToNull(problemCategorySchema),
  /** Null until the phone has reported the end. */
  confirmedFeeCents: defaultToNull(centsSchema),
  /** The out-of-area fee that applies to this ride. */
  chargedFeeCents: centsSchema,
  /** The total of the rider's receipts; 0 until the ride is settled, and once it proves free. */
  totalCents: centsSchema,
  /** The sum of the partial refunds for facts that arrived after the settlement. */
  correctedCents: centsSchema.default(0),
  /** The issues about which the operator has been mailed. */
  mailedIssues: z.array(z.string()).default([]),
  /** When `reconcileRides` next processes the ride; null when nothing is pending. */
  reconcileAt: defaultToNull(instantSchema),
});
export type Ride = z.infer<typeof currentRideSchema>;

/** `rides/{rideId}`. Loose, so that a rewrite keeps the review marks of release 1.0.0. */
export const rideSchema = currentRideSchema
  .loose()
  .transform(upgradeVersion1Ride);

/** A ride in state `ending` or `ended`. */
export const finishedRideSchema = currentRideSchema.extend({
  startedAt: instantSchema,
  endedAt: instantSchema,
});
export type FinishedRide = z.infer<typeof finishedRideSchema>;

/** A past event, which the app can queue offline, unlike a command. */
export const rideEventSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('acknowledgement'),
    acknowledgement: lockAcknowledgementSchema,
    endDetails: defaultToNull(endDetailsSchema),
  }),
  z.object({kind: z.literal('refusal'), refusal: lockRefusalSchema}),
  z.object({kind: z.literal('unanswered_command'), command: rideCommandSchema}),
  z.object({
    kind: z.literal('cancellation'),
    /** The phone's estimate of the server's time. Release 1.0.0 sends none. */
    reportedAt: defaultToNull(instantSchema),
  }),
  z.object({kind: z.literal('fault_report'), category: problemCategorySchema}),
  z.object({
    kind: z.literal('stuck_lock'),
    /** The phone's estimate of the server's time. */
    reportedAt: instantSchema,
    endDetails: endDetailsSchema,
  }),
]);
export type RideEvent = z.infer<typeof rideEventSchema>;
export type RiderReport = Extract<
  RideEvent,
  {kind: 'cancellation' | 'stuck_lock'}
>;
