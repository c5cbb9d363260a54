import {z} from 'zod';
import {defaultToNull, idSchema, instantSchema} from './common';

export const rideActionSchema = z.enum([
  'unlock',
  'pause',
  'resume',
  'end',
  'cancel',
]);
export type RideAction = z.infer<typeof rideActionSchema>;

export const lockTransportSchema = z.enum(['network', 'ble']);
export type LockTransport = z.infer<typeof lockTransportSchema>;

/** The number of acknowledgements that a lock has issued for a ride. */
export const sequenceNumberSchema = z.number().int().nonnegative();

export const lockTokensSchema = z.object({
  /** Opens an idle lock for a new ride, for 5 minutes. */
  unlockToken: z.string(),
  /** Authorizes every other message of that ride. */
  rideSessionToken: z.string(),
});
export type LockTokens = z.infer<typeof lockTokensSchema>;

const coordinateSchema = z.number().min(-1e12).max(1e12);

/** Accepts impossible coordinates, so that a faulty receiver does not invalidate the message; see `getValidPosition`. */
export const lockPositionSchema = z.object({
  lat: coordinateSchema,
  lng: coordinateSchema,
});

/** A lock's signed record that it performed an action. */
export const lockAcknowledgementSchema = z.object({
  rideId: idSchema,
  action: rideActionSchema,
  sequenceNumber: sequenceNumberSchema.positive(),
  lockTimeMs: instantSchema,
  /** `manual`: no command of this ride caused the action. */
  transport: z.enum([...lockTransportSchema.options, 'manual']),
  position: defaultToNull(lockPositionSchema),
  signature: z.string().max(128),
});
export type LockAcknowledgement = z.infer<typeof lockAcknowledgementSchema>;

export const lockCommandSchema = z.object({
  action: rideActionSchema,
  /** By the lock's clock. */
  expiresAt: instantSchema,
});
export type LockCommand = z.infer<typeof lockCommandSchema>;

export const lockRequestSchema = z.object({
  rideId: idSchema,
  expectedSequenceNumber: sequenceNumberSchema,
  /** Null reads the lock's log, clock and position, and changes nothing. */
  command: defaultToNull(lockCommandSchema),
  /** The lock derives the unlock token from it. */
  unlockTokenExpiresAt: instantSchema,
  signature: z.string().max(128),
});
export type LockRequest = z.infer<typeof lockRequestSchema>;

export const lockErrorSchema = z.enum([
  'invalid_message',
  'invalid_token',
  'token_expired',
  'invalid_expiry',
  'sequence_mismatch',
  'invalid_state',
  'in_motion',
  'manual_close_required',
  'mechanism_fault',
]);
export type LockError = z.infer<typeof lockErrorSchema>;

/** A lock's signed record that it refused an action. */
export const lockRefusalSchema = lockAcknowledgementSchema
  .omit({transport: true})
  .extend({
    error: lockErrorSchema,
    /** The length of the ride's log at the refusal. */
    sequenceNumber: sequenceNumberSchema,
  });
export type LockRefusal = z.infer<typeof lockRefusalSchema>;

export const lockReplySchema = z.object({
  error: defaultToNull(lockErrorSchema),
  lockTimeMs: instantSchema,
  position: defaultToNull(lockPositionSchema),
  /** Null for a lock without a motion sensor. */
  isStationary: defaultToNull(z.boolean()),
  /** How long `isStationary` has been true; 0 when the lock does not measure it. */
  stationaryMs: z.int().nonnegative().default(0),
  /** Set when the lock refuses the command of an authentic request. */
  refusal: defaultToNull(lockRefusalSchema),
  /** The ride's log after the request's `expectedSequenceNumber`. */
  acknowledgements: z.array(lockAcknowledgementSchema),
});
export type LockReply = z.infer<typeof lockReplySchema>;
