import {z} from 'zod';
import {idSchema, instantSchema} from './common';
import {bikeKeySchema, bikeTypeSchema} from './fleet';

/** `reservations/{userId}`. It outlives `expiresAt`, so that the app can report the expiry. */
export const reservationSchema = bikeKeySchema.extend({
  id: idSchema,
  userId: idSchema,
  bikeCode: z.string(),
  bikeType: bikeTypeSchema,
  expiresAt: instantSchema,
});
export type Reservation = z.infer<typeof reservationSchema>;
