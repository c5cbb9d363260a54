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

/** A lock's signed record that it performed an action. */
export const lockAcknowledgementSchema = z.object({
  rideId: idSchema,
  action: rideActionSchema,
  sequenceNumber: z.number().int().positive(),
  lockTimeMs: instantSchema,
  transport: lockTransportSchema,
  position: defaultToNull(positionSchema),
  signature: z.string().max(128),
});
export type LockAcknowledgement = z.infer<typeof lockAcknowledgementSchema>;
