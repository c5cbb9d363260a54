import {z} from 'zod';
import {lockPositionSchema} from '../../domain/schemas/lock';

/**
 * - `unreachable`, `server_error`: the gateway does not deliver the message.
 * - `lost_reply`: the lock acts on the gateway's message, and the reply is lost.
 * - `will_not_open`, `will_not_close`: the mechanism fails, over Bluetooth too.
 * - `closes_by_hand`: the lock has no motor that closes it.
 */
export const lockFaultSchema = z.enum([
  'unreachable',
  'server_error',
  'lost_reply',
  'will_not_open',
  'will_not_close',
  'closes_by_hand',
]);
export type LockFault = z.infer<typeof lockFaultSchema>;

export const lockSettingsSchema = z.object({
  fault: lockFaultSchema.nullable(),
  /** `phone`: the last position that the preview's phone reported during the ride. */
  position: z.union([lockPositionSchema, z.literal('phone')]).nullable(),
  /**
   * - `ridden`: not stationary, but its rider stops for a command that closes it.
   * - `moving`: refuses to close.
   * - `parked`: stationary, and no longer follows the phone. Lasts until the ride resumes or ends.
   * - `no_sensor`: cannot report whether it is stationary.
   */
  motion: z.enum(['ridden', 'moving', 'parked', 'no_sensor']),
  clockOffsetMs: z.number().int(),
});
export type LockSettings = z.infer<typeof lockSettingsSchema>;
