import {z} from 'zod';
import {centsSchema, defaultToNull, idSchema, instantSchema} from './common';
import {bikeTypeSchema, operatorSchema, pricingSchema} from './fleet';
import {lockTransportSchema} from './lock';

const pauseSchema = z.object({
  startedAt: instantSchema,
  /** Null while the ride is paused. */
  endedAt: defaultToNull(instantSchema),
});

/** `rides/{rideId}` */
export const rideSchema = z.object({
  id: idSchema,
  userId: idSchema,
  fleetId: idSchema,
  fleetName: z.string(),
  bikeId: idSchema,
  bikeCode: z.string(),
  bikeType: bikeTypeSchema,
  bookingId: defaultToNull(idSchema),
  /** `operator` and `pricing` are copies taken at the start. */
  operator: operatorSchema,
  pricing: pricingSchema,
  state: z.enum(['unlocking', 'active', 'paused', 'ending', 'ended', 'failed']),
  /** The number of lock acknowledgements applied. */
  sequenceNumber: z.number().int().nonnegative(),
  createdAt: instantSchema,
  startedAt: defaultToNull(instantSchema),
  endedAt: defaultToNull(instantSchema),
  pauses: z.array(pauseSchema),
  pausedSeconds: z.number().int().nonnegative(),
  startPhotoUrl: defaultToNull(z.string()),
  endPhotoUrl: defaultToNull(z.string()),
  endParkingAreaId: defaultToNull(idSchema),
  totalCents: centsSchema,
  unlockMethod: defaultToNull(lockTransportSchema),
});
export type Ride = z.infer<typeof rideSchema>;
