import {z} from 'zod';
import {positionSchema} from '../../domain/schemas/common';

/**
 * - `unreachable`, `server_error`: the gateway does not deliver the message.
 * - `lost_reply`: the lock acts on the gateway's message, and the reply is lost.
 * - `will_not_open`, `will_not_close`: the mechanism fails, over Bluetooth too.
 */
export const lockFaultSchema = z.enum([
  'unreachable',
  'server_error',
  'lost_reply',
  'will_not_open',
  'will_not_close',
]);
export type LockFault = z.infer<typeof lockFaultSchema>;

export const lockSettingsSchema = z.object({
  fault: lockFaultSchema.nullable(),
  position: positionSchema.nullable(),
  clockOffsetMs: z.number().int(),
});
export type LockSettings = z.infer<typeof lockSettingsSchema>;
