import {z} from 'zod';
import {defaultToNull, idSchema, instantSchema} from '../schemas/common';
import {bikeKeySchema, fleetGeometrySchema} from '../schemas/fleet';
import {
  lockErrorSchema,
  lockPositionSchema,
  lockTokensSchema,
  rideActionSchema,
} from '../schemas/lock';
import {rideCommandSchema, rideEventSchema, rideSchema} from '../schemas/ride';

/** Everything that the app needs to finish a ride offline. */
const rideSessionSchema = z.object({
  ride: rideSchema,
  tokens: lockTokensSchema,
  geometry: fleetGeometrySchema,
  serverTimeMs: instantSchema,
});
export type RideSession = z.infer<typeof rideSessionSchema>;

/** Asks the server to command the lock through its gateway. */
const commandEventSchema = rideCommandSchema.extend({
  kind: z.literal('command'),
  action: rideActionSchema.exclude(['cancel']),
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
        z.object({kind: z.literal('lock_read')}),
        ...rideEventSchema.options,
      ]),
    }),
    output: z.object({
      ride: rideSchema,
      /** Null unless the server reached the lock. */
      lockResult: z
        .object({
          error: lockErrorSchema.nullable(),
          lockTimeMs: instantSchema,
          position: lockPositionSchema.nullable(),
        })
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
  | 'no_parking_zone'
  | 'out_of_area_fee_unconfirmed';
