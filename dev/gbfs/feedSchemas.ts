// The fields of GBFS 2.x and 3.x that the loader uses. Real feeds depart from the
// specification, so a number can be a string, an id a number, and a list one item.
import {clamp} from 'es-toolkit';
import {z} from 'zod';
import {convertGeoJsonToGeofence} from '../../domain/geo/geofence';
import {
  catchToNull,
  defaultToNull,
  positionSchema,
} from '../../domain/schemas/common';
import {fleetSchema, geofenceSchema} from '../../domain/schemas/fleet';
import {SECOND_MS} from '../../domain/time';

const numberSchema = z
  .union([z.number(), z.string().trim().min(1).transform(Number)])
  .pipe(z.number());

const flagSchema = z.preprocess(String, z.stringbool());

const stringSchema = z.union([
  z.string().trim().min(1),
  z.number().transform(String),
]);

/** A string, or one entry of a GBFS 3 localized string: that in `preferredLanguage`, else the first. */
function createTextSchema(preferredLanguage?: string) {
  const localizedSchema = z
    .array(z.object({text: z.string(), language: z.string().catch('')}))
    .transform(entries => {
      const preferredEntry = entries.find(
        ({language}) => language.split('-')[0] === preferredLanguage,
      );
      return (preferredEntry ?? entries[0])?.text || null;
    });
  return catchToNull(z.union([stringSchema, localizedSchema]));
}

const textSchema = createTextSchema();

/** POSIX seconds in GBFS 2, RFC 3339 in GBFS 3. Parses to epoch milliseconds. */
const timestampSchema = z
  .union([
    numberSchema.transform(seconds => seconds * SECOND_MS),
    z.string().transform(Date.parse),
  ])
  .pipe(z.number());

const coordinateFields = {
  lat: catchToNull(numberSchema.pipe(positionSchema.shape.lat)),
  lon: catchToNull(numberSchema.pipe(positionSchema.shape.lng)),
};

// A polygon that stands for the whole world can extend past the valid coordinates.
const ringsSchema = z.array(
  z.array(
    z
      .tuple([numberSchema, numberSchema], z.unknown())
      .transform(([lng, lat]) => [clamp(lng, -180, 180), clamp(lat, -90, 90)]),
  ),
);

const geometrySchema = z
  .discriminatedUnion('type', [
    z.object({type: z.literal('Polygon'), coordinates: ringsSchema}),
    z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.array(ringsSchema),
    }),
  ])
  .transform(convertGeoJsonToGeofence)
  .pipe(geofenceSchema);

function createListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .preprocess(value => [value ?? []].flat(), z.array(itemSchema))
    .default([]);
}

export const systemSchema = z.object({
  system_id: stringSchema.catch('gbfs'),
  name: textSchema,
  operator: textSchema,
  phone_number: textSchema,
  timezone: fleetSchema.shape.timezone,
  opening_hours: textSchema,
});

const serviceTimeSchema = z.string().regex(/^[0-4]?\d:[0-5]\d(:[0-5]\d)?$/);

export const rentalHoursSchema = z.object({
  user_types: createListSchema(z.string()),
  days: createListSchema(z.string()),
  start_time: serviceTimeSchema,
  end_time: serviceTimeSchema,
});

export const vehicleTypeSchema = z.object({
  vehicle_type_id: stringSchema,
  form_factor: z.string().toLowerCase(),
  propulsion_type: z.string().toLowerCase().catch('human'),
  max_range_meters: catchToNull(numberSchema),
  return_constraint: catchToNull(z.string()),
  default_reserve_time: catchToNull(numberSchema),
  default_pricing_plan_id: catchToNull(stringSchema),
  pricing_plan_ids: createListSchema(stringSchema),
});
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

export const vehicleSchema = z.object({
  ...coordinateFields,
  bike_id: catchToNull(stringSchema),
  vehicle_id: catchToNull(stringSchema),
  vehicle_type_id: catchToNull(stringSchema),
  station_id: catchToNull(stringSchema),
  pricing_plan_id: catchToNull(stringSchema),
  is_reserved: flagSchema.catch(false),
  is_disabled: flagSchema.catch(false),
  current_fuel_percent: catchToNull(numberSchema),
  current_range_meters: catchToNull(numberSchema),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const stationSchema = z.object({
  ...coordinateFields,
  station_id: stringSchema,
  name: textSchema,
  is_virtual_station: flagSchema.catch(false),
  station_area: catchToNull(geometrySchema),
});

export const stationStatusSchema = z.object({
  station_id: stringSchema,
  is_installed: flagSchema.catch(true),
  is_renting: flagSchema.catch(true),
  is_returning: flagSchema.catch(true),
  num_bikes_available: catchToNull(numberSchema),
  num_vehicles_available: catchToNull(numberSchema),
  vehicle_types_available: createListSchema(
    z.object({vehicle_type_id: stringSchema, count: numberSchema}),
  ).catch([]),
});

const minuteSchema = numberSchema.pipe(z.int().nonnegative());

const segmentsSchema = createListSchema(
  z.object({
    start: minuteSchema,
    end: defaultToNull(minuteSchema),
    interval: minuteSchema,
    rate: numberSchema,
  }),
);

export const planSchema = z
  .object({
    plan_id: stringSchema,
    /** `assignPlans` recognizes a pass by its name, and its patterns cover few other languages. */
    name: createTextSchema('en'),
    description: textSchema,
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/),
    price: numberSchema,
    is_taxable: flagSchema.catch(false),
    per_min_pricing: segmentsSchema,
    /** One vendor's spelling of `per_min_pricing`. */
    per_minute_pricing: segmentsSchema,
    per_km_pricing: createListSchema(z.object({rate: numberSchema})),
    fare_capping: defaultToNull(
      z.object({duration: numberSchema, price: numberSchema}),
    ),
  })
  .transform(({per_minute_pricing, ...plan}) =>
    plan.per_min_pricing.length > 0
      ? plan
      : {...plan, per_min_pricing: per_minute_pricing},
  );
export type Plan = z.infer<typeof planSchema>;

export const ruleSchema = z.object({
  vehicle_type_id: createListSchema(stringSchema),
  vehicle_type_ids: createListSchema(stringSchema),
  ride_allowed: catchToNull(flagSchema),
  ride_end_allowed: catchToNull(flagSchema),
  ride_through_allowed: flagSchema.catch(true),
  station_parking: catchToNull(flagSchema),
  maximum_speed_kph: catchToNull(numberSchema.pipe(z.number().positive())),
});
export type FeedRule = z.infer<typeof ruleSchema>;

export const featureSchema = z.object({
  geometry: geometrySchema,
  properties: z.object({
    name: textSchema,
    start: catchToNull(timestampSchema),
    end: catchToNull(timestampSchema),
    rules: createListSchema(ruleSchema),
  }),
});
