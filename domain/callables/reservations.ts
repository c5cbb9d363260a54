import {z} from 'zod';
import {emptySchema, idSchema, instantSchema} from '../schemas/common';
import {bikeKeySchema} from '../schemas/fleet';
import {reservationSchema} from '../schemas/reservation';

export const reservationCallables = {
  reserveBike: {
    input: bikeKeySchema.extend({requestId: idSchema}),
    output: z.object({
      reservation: reservationSchema,
      serverTimeMs: instantSchema,
    }),
  },
  cancelReservation: {
    input: z.object({reservationId: idSchema}),
    output: z.void(),
  },
  getServerTime: {
    input: emptySchema,
    output: z.object({serverTimeMs: instantSchema}),
  },
};

export type ReservationRefusalReason =
  'reservation_not_offered' | 'reservation_exists' | 'reservation_not_found';
