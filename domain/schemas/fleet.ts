import {z} from 'zod';
import {
  centsSchema,
  defaultToNull,
  idSchema,
  instantSchema,
  percentSchema,
  positionSchema,
} from './common';

/** `operators/{operatorId}` */
export const operatorSchema = z.object({
  id: idSchema,
  name: z.string(),
  taxLabel: z.string(),
  taxRatePct: percentSchema,
  allowsStacking: z.boolean(),
});
export type Operator = z.infer<typeof operatorSchema>;

/** `operatorSettings/{operatorId}`: readable only by the server. */
export const operatorSettingsSchema = z.object({
  operatorId: idSchema,
  lockGatewayUrl: z.string(),
  lockGatewayKey: z.string(),
  /** The secret from which each lock's signing key is derived. */
  lockMasterKey: z.string(),
  problemReportEmail: z.string(),
});
export type OperatorSettings = z.infer<typeof operatorSettingsSchema>;

/**
 * A GeoJSON MultiPolygon without nested arrays, which Firestore cannot store.
 * Ring 0 of a polygon is its outline; later rings are holes.
 */
export const geofenceSchema = z.object({
  polygons: z.array(
    z.object({rings: z.array(z.object({points: z.array(positionSchema)}))}),
  ),
});
export type Geofence = z.infer<typeof geofenceSchema>;

const clockTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

const hoursEntrySchema = z.object({
  /** 0 is Sunday. */
  weekday: z.number().int().min(0).max(6),
  open: clockTimeSchema,
  close: clockTimeSchema,
});
export type HoursEntry = z.infer<typeof hoursEntrySchema>;

/** `fleets/{fleetId}` */
export const fleetSchema = z.object({
  id: idSchema,
  operatorId: idSchema,
  name: z.string(),
  private: z.boolean(),
  boundary: geofenceSchema,
  /** No entries means always open. */
  hours: z.array(hoursEntrySchema),
  /** IANA name. */
  timezone: z.string(),
  requiresId: z.boolean(),
  requiresPhotos: z.boolean(),
  outOfAreaFeeCents: centsSchema,
});
export type Fleet = z.infer<typeof fleetSchema>;

/** `fleets/{fleetId}/parkingAreas/{parkingAreaId}` */
export const parkingAreaSchema = z.object({
  id: idSchema,
  fleetId: idSchema,
  name: z.string(),
  polygon: geofenceSchema,
  /** Derived by `getParkingAreaCells(polygon)`. */
  cells: z.array(z.string()),
});
export type ParkingArea = z.infer<typeof parkingAreaSchema>;

export const bikeTypeSchema = z.enum(['ebike', 'bike', 'cargo']);
export type BikeType = z.infer<typeof bikeTypeSchema>;

/** `fleets/{fleetId}/bikes/{bikeId}` */
export const bikeSchema = z.object({
  id: idSchema,
  fleetId: idSchema,
  qrCode: z.string(),
  type: bikeTypeSchema,
  /** `lat`, `lng` and `geohash` are null during a ride. */
  lat: defaultToNull(positionSchema.shape.lat),
  lng: defaultToNull(positionSchema.shape.lng),
  /** Derived by `encodeCell({lat, lng})`. */
  geohash: defaultToNull(z.string()),
  /** Null for a bike without a drive battery. */
  batteryPct: defaultToNull(percentSchema),
  lockState: z.enum(['locked', 'unlocked', 'unknown']),
  lockBatteryPct: defaultToNull(percentSchema),
  lastServicedAt: defaultToNull(instantSchema),
  status: z.enum(['available', 'reserved', 'in_use', 'maintenance']),
  /** Set while a reservation holds the bike; see `getBikeStatus`. */
  reservedUntil: defaultToNull(instantSchema),
  /** The name that the lock advertises over Bluetooth. */
  bleId: z.string(),
});
export type Bike = z.infer<typeof bikeSchema>;
export type BikeStatus = Bike['status'];

export const bikeKeySchema = z.object({fleetId: idSchema, bikeId: idSchema});
export type BikeKey = z.infer<typeof bikeKeySchema>;

/** `fleets/{fleetId}/pricing/{bikeType}` */
export const pricingSchema = z.object({
  fleetId: idSchema,
  bikeType: bikeTypeSchema,
  unlockFeeCents: centsSchema,
  perMinuteCents: centsSchema,
  dailyCapCents: defaultToNull(centsSchema),
  halfDayCents: centsSchema,
  fullDayCents: centsSchema,
  perExtraDayCents: centsSchema,
  /** Null when the operator offers no reservations. */
  reservationMinutes: defaultToNull(z.number().int().positive()),
  /** Null when the operator offers no faulty-bike waiver. */
  faultWaiverSeconds: defaultToNull(z.number().int().positive()),
});
export type Pricing = z.infer<typeof pricingSchema>;
