import {z} from 'zod';
import {positionSchema} from './common';
import {fleetSchema} from './fleet';

/** One polygon of a fleet's boundary, or several that are close together. */
const districtSchema = z.object({
  /** Contains the polygons and every position at which a ride can end. */
  bounds: z.object({
    south: z.number(),
    west: z.number(),
    north: z.number(),
    east: z.number(),
  }),
  /** Inside the largest of the polygons. */
  center: positionSchema,
});
export type District = z.infer<typeof districtSchema>;

/** `fleetSummaries/{fleetId}`: written only by the server; see `createFleetSummary`. */
export const fleetSummarySchema = fleetSchema
  .pick({
    id: true,
    operatorId: true,
    name: true,
    private: true,
    hours: true,
    timezone: true,
    requiresId: true,
  })
  .extend({
    districts: z.array(districtSchema).min(1),
    /** Shares a value with `getSearchRegions(bounds)` when the fleet is near `bounds`. */
    regions: z.array(z.string()),
    sortName: z.string(),
    /** Contains `getSearchPrefix(text)` when a word of `name` starts with `text`. */
    namePrefixes: z.array(z.string()),
  });
export type FleetSummary = z.infer<typeof fleetSummarySchema>;
