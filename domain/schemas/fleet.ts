// Operators write these documents, so they are input. A display or optional field
// parses to its clean value or to a default. A field that decides a price or where
// and when a bike can be ridden is strict, and makes its document invalid.
import {z} from 'zod';
import {moment} from '../moment';
import {SECOND_MS} from '../time';
import {
  catchToNull,
  centsSchema,
  externalIdSchema,
  instantSchema,
  percentSchema,
  positionSchema,
} from './common';
import {problemCategorySchema} from './support';

const MAX_DISPLAY_TEXT_LENGTH = 300;
/** Keeps the cost of any ride a safe integer. */
const MAX_PRICE_CENTS = 100_000_000;
const MAX_KEY_LENGTH = 4096;
const MAX_RANGE_METERS = 1_000_000;
const MAX_SPEED_KPH = 100;

const TIMEZONES_BY_LOWERCASE_NAME = new Map(
  moment.tz.names().map(name => [name.toLowerCase(), name]),
);

const keySchema = z.string().min(1).max(MAX_KEY_LENGTH);

export const priceSchema = centsSchema.max(MAX_PRICE_CENTS);

export const displayTextSchema = z
  .union([z.string(), z.number()])
  .transform(value => String(value).trim().slice(0, MAX_DISPLAY_TEXT_LENGTH))
  .pipe(z.string().min(1));

/** `operators/{operatorId}` */
export const operatorSchema = z.object({
  id: externalIdSchema,
  name: catchToNull(displayTextSchema),
  taxLabel: catchToNull(displayTextSchema),
  taxRatePct: percentSchema,
  pricesIncludeTax: z
    .boolean()
    .nullish()
    .transform(value => value ?? false),
  allowsStacking: z.boolean().catch(false),
  legalName: catchToNull(displayTextSchema),
  address: catchToNull(displayTextSchema),
  taxId: catchToNull(displayTextSchema),
  supportPhone: catchToNull(displayTextSchema),
});
export type Operator = z.infer<typeof operatorSchema>;

/** `operatorSettings/{operatorId}`: readable only by the server. */
export const operatorSettingsSchema = z.object({
  operatorId: externalIdSchema,
  lockGatewayUrl: z.url({protocol: /^https?$/}),
  lockGatewayKey: keySchema,
  /** The secret from which each lock's signing key is derived. */
  lockMasterKey: keySchema,
  /** Receives all mail to the operator. */
  problemReportEmail: catchToNull(z.string().trim().includes('@')),
});
export type OperatorSettings = z.infer<typeof operatorSettingsSchema>;

const ringSchema = z.object({points: z.array(positionSchema).min(3)});

/**
 * A GeoJSON MultiPolygon without nested arrays, which Firestore cannot store.
 * Ring 0 of a polygon is its outline; later rings are holes.
 */
export const geofenceSchema = z.object({
  polygons: z.array(z.object({rings: z.array(ringSchema).min(1)})).min(1),
});
export type Geofence = z.infer<typeof geofenceSchema>;

/** "6:00" and "06:00:00" parse to "06:00". */
const clockTimeSchema = z
  .string()
  .trim()
  .regex(/^(([01]?\d|2[0-3]):[0-5]\d|24:00)(:[0-5]\d)?$/)
  .transform(time => time.replace(/^\d:/, '0$&').slice(0, 5));

const hoursEntrySchema = z.object({
  /** 0 is Sunday, and ISO 8601's 7 parses to 0. */
  weekday: z
    .int()
    .min(0)
    .max(7)
    .transform(weekday => weekday % 7),
  open: clockTimeSchema,
  close: clockTimeSchema,
});
export type HoursEntry = z.infer<typeof hoursEntrySchema>;

const timezoneSchema = z
  .string()
  .transform(name => TIMEZONES_BY_LOWERCASE_NAME.get(name.trim().toLowerCase()))
  .pipe(z.string('Expected an IANA time zone such as America/Los_Angeles'));

/** `fleets/{fleetId}` */
export const fleetSchema = z.object({
  id: externalIdSchema,
  operatorId: externalIdSchema,
  /** Rides, bookings and search copy it, so its fallback needs no translation. */
  name: displayTextSchema.catch('Anyspoke'),
  private: z.boolean().catch(true),
  boundary: geofenceSchema,
  /** No entries means always open. */
  hours: z
    .array(hoursEntrySchema)
    .nullish()
    .transform(hours => hours ?? []),
  timezone: timezoneSchema,
  requiresId: z.boolean().catch(true),
  requiresPhotos: z.boolean().catch(false),
  outOfAreaFeeCents: priceSchema,
});
export type Fleet = z.infer<typeof fleetSchema>;

/** `fleets/{fleetId}/parkingAreas/{parkingAreaId}` */
export const parkingAreaSchema = z.object({
  id: externalIdSchema,
  fleetId: externalIdSchema,
  name: catchToNull(displayTextSchema),
  polygon: geofenceSchema,
  /** Derived by `getParkingAreaCells(polygon)`. */
  cells: z.array(z.string().catch('')).catch([]),
});
export type ParkingArea = z.infer<typeof parkingAreaSchema>;

/** `fleets/{fleetId}/zones/{zoneId}` */
export const zoneSchema = parkingAreaSchema.extend({
  kind: z.enum(['no_parking', 'no_riding', 'slow']),
  /** The limit of a `slow` zone; null when it is unknown. */
  speedLimitKph: catchToNull(z.number().positive().max(MAX_SPEED_KPH)),
});
export type Zone = z.infer<typeof zoneSchema>;
export type ZoneKind = Zone['kind'];

/** The valid geometry of a fleet, or of some of its cells. */
export const fleetGeometrySchema = z.object({
  /** Null when the fleet's boundary is invalid. */
  boundary: geofenceSchema.nullable(),
  parkingAreas: z.array(parkingAreaSchema),
  zones: z.array(zoneSchema).default([]),
  /** The cells whose parking areas and zones are included; null for the whole fleet. */
  cells: z.array(z.string()).nullable(),
  /** The cells of invalid parking areas, where no fee applies. */
  feeExemptCells: z.array(z.string()).default([]),
});
export type FleetGeometry = z.infer<typeof fleetGeometrySchema>;

export const bikeTypeSchema = z.enum(['ebike', 'bike', 'cargo']);
export type BikeType = z.infer<typeof bikeTypeSchema>;

/** Epoch milliseconds, a Firestore Timestamp or an ISO 8601 date. */
const serviceDateSchema = z
  .union([
    z.number().transform(Math.round),
    z.object({seconds: z.int()}).transform(({seconds}) => seconds * SECOND_MS),
    z
      .union([z.iso.date(), z.iso.datetime({offset: true})])
      .transform(Date.parse),
  ])
  .pipe(instantSchema);

/** `fleets/{fleetId}/bikes/{bikeId}` */
export const bikeSchema = z.object({
  id: externalIdSchema,
  fleetId: externalIdSchema,
  qrCode: displayTextSchema.catch(''),
  type: bikeTypeSchema,
  /** `lat`, `lng` and `geohash` are null during a ride. */
  lat: catchToNull(positionSchema.shape.lat),
  lng: catchToNull(positionSchema.shape.lng),
  /** Derived by `encodeCell({lat, lng})`. */
  geohash: catchToNull(z.string()),
  /** Null for a bike without a drive battery. */
  batteryPct: catchToNull(percentSchema),
  rangeMeters: catchToNull(z.number().min(0).max(MAX_RANGE_METERS)),
  lockState: z.enum(['locked', 'unlocked', 'unknown']).catch('unknown'),
  lockBatteryPct: catchToNull(percentSchema),
  lastServicedAt: catchToNull(serviceDateSchema),
  status: z
    .enum(['available', 'reserved', 'in_use', 'maintenance'])
    .catch('maintenance'),
  /** Set while a reservation holds the bike; see `getBikeStatus`. */
  reservedUntil: catchToNull(instantSchema),
  /** Written by the server after a waived return or a failed unlock; see `getRecentFault`. */
  lastFault: z
    .object({
      category: problemCategorySchema,
      reportedAt: instantSchema,
      rideId: z.string(),
    })
    .optional()
    .catch(undefined),
  /** The name that the lock advertises over Bluetooth. */
  bleId: z.string().min(1).max(MAX_DISPLAY_TEXT_LENGTH),
});
export type Bike = z.infer<typeof bikeSchema>;
export type BikeStatus = Bike['status'];

export const bikeKeySchema = z.object({
  fleetId: externalIdSchema,
  bikeId: externalIdSchema,
});
export type BikeKey = z.infer<typeof bikeKeySchema>;

/**
 * The ids in the path of an operator's document; empty for any other path. They
 * replace the stored fields, so that no document can refer to another fleet.
 */
export function getPathIds(path: string): Record<string, string | undefined> {
  const [collectionId, id, subcollectionId, childId] = path.split('/');
  if (collectionId === 'operatorSettings') {
    return {operatorId: id};
  }
  if (collectionId !== 'operators' && collectionId !== 'fleets') {
    return {};
  }
  if (subcollectionId === undefined) {
    return {id};
  }
  return subcollectionId === 'pricing'
    ? {fleetId: id, bikeType: childId}
    : {fleetId: id, id: childId};
}
