import {z} from 'zod';
import {defaultToNull, idSchema, instantSchema, positionSchema} from './common';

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

/** A lock's signed record that it performed an action. */
export const lockAcknowledgementSchema = z.object({
  rideId: idSchema,
  action: rideActionSchema,
  sequenceNumber: sequenceNumberSchema.positive(),
  lockTimeMs: instantSchema,
  transport: lockTransportSchema,
  position: defaultToNull(positionSchema),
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
  token: z.string().max(128),
  expectedSequenceNumber: sequenceNumberSchema,
  /** Null reads the lock's log, clock and position, and changes nothing. */
  command: defaultToNull(lockCommandSchema),
});
export type LockRequest = z.infer<typeof lockRequestSchema>;

export const lockErrorSchema = z.enum([
  'invalid_message',
  'invalid_token',
  'token_expired',
  'invalid_expiry',
  'sequence_mismatch',
  'invalid_state',
  'mechanism_fault',
]);
export type LockError = z.infer<typeof lockErrorSchema>;

export const lockReplySchema = z.object({
  error: defaultToNull(lockErrorSchema),
  lockTimeMs: instantSchema,
  position: defaultToNull(positionSchema),
  /** The ride's log after the request's `expectedSequenceNumber`. */
  acknowledgements: z.array(lockAcknowledgementSchema),
});
export type LockReply = z.infer<typeof lockReplySchema>;
