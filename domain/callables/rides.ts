import {z} from 'zod';
import {defaultToNull, idSchema, instantSchema} from '../schemas/common';
import {bikeKeySchema} from '../schemas/fleet';
import {
  lockCommandSchema,
  lockErrorSchema,
  lockTokensSchema,
  rideActionSchema,
  sequenceNumberSchema,
} from '../schemas/lock';
import {
  endDetailsSchema,
  rideEventSchema,
  rideGeometrySchema,
  rideSchema,
} from '../schemas/ride';

/** Everything that the app needs to finish a ride offline. */
const rideSessionSchema = z.object({
  ride: rideSchema,
  tokens: lockTokensSchema,
  geometry: rideGeometrySchema,
  serverTimeMs: instantSchema,
});
export type RideSession = z.infer<typeof rideSessionSchema>;

/** Asks the server to command the lock through its gateway. */
const commandEventSchema = lockCommandSchema.extend({
  kind: z.literal('command'),
  action: rideActionSchema.exclude(['cancel']),
  expectedSequenceNumber: sequenceNumberSchema,
  endDetails: defaultToNull(endDetailsSchema),
});
export type CommandEvent = z.infer<typeof commandEventSchema>;

export const rideCallables = {
  startRide: {
    input: bikeKeySchema.extend({
      requestId: idSchema,
      bookingId: defaultToNull(idSchema),
      startPhotoId: defaultToNull(idSchema),
    }),
    output: rideSessionSchema,
  },
  getRideSession: {
    input: z.object({rideId: idSchema}),
    output: rideSessionSchema,
  },
  submitRideEvent: {
    input: z.object({
      rideId: idSchema,
      event: z.discriminatedUnion('kind', [
        commandEventSchema,
        ...rideEventSchema.options,
      ]),
    }),
    output: z.object({
      ride: rideSchema,
      /** Null unless a command reached the lock. */
      lockResult: z
        .object({error: lockErrorSchema.nullable(), lockTimeMs: instantSchema})
        .nullable(),
    }),
  },
};

export type RideRefusalReason =
  | 'agreement_required'
  | 'id_required'
  | 'fleet_closed'
  | 'bike_unavailable'
  | 'start_photo_required'
  | 'ride_in_progress'
  | 'ride_unsettled'
  | 'ride_not_found'
  | 'ride_event_invalid'
  | 'lock_unreachable'
  | 'fault_waiver_unavailable'
  | 'outside_boundary'
  | 'out_of_area_fee_unconfirmed';
