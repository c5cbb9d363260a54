import {z} from 'zod';
import {bikeCodeSchema} from '../fleet/bikeCode';
import {bikeSchema} from '../schemas/fleet';

export const bikeCallables = {
  findBikeByCode: {
    input: z.object({code: bikeCodeSchema}),
    /** At least one bike; several when operators use the same code. */
    output: z.object({bikes: z.array(bikeSchema)}),
  },
};

export type BikeRefusalReason = 'bike_code_unknown';
