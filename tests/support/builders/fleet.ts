import {createRectangle} from '../../../dev/seed/createGeofence';
import {DEMO_CITY_CENTER} from '../../../dev/seed/demoCityCenter';
import {encodeCell, getParkingAreaCells} from '../../../domain/geo/cells';
import type {
  Bike,
  Fleet,
  Operator,
  ParkingArea,
  Zone,
} from '../../../domain/schemas/fleet';
import type {Pricing, Tariff} from '../../../domain/schemas/pricing';

/** Charges no tax. */
export function buildOperator(overrides: Partial<Operator> = {}): Operator {
  return {
    id: 'operator-1',
    name: 'Test Operator',
    taxLabel: 'Sales tax',
    taxRatePct: 0,
    pricesIncludeTax: false,
    allowsStacking: false,
    legalName: null,
    address: null,
    taxId: null,
    supportPhone: null,
    ...overrides,
  };
}

/** Always open, public, and 4 km square around `DEMO_CITY_CENTER`. */
export function buildFleet(overrides: Partial<Fleet> = {}): Fleet {
  return {
    id: 'fleet-1',
    operatorId: 'operator-1',
    name: 'Test Fleet',
    private: false,
    boundary: createRectangle(DEMO_CITY_CENTER, 4000),
    hours: [],
    timezone: 'UTC',
    requiresId: false,
    requiresPhotos: false,
    outOfAreaFeeCents: 500,
    ...overrides,
  };
}

export function buildPricing(overrides: Partial<Pricing> = {}): Pricing {
  return {
    fleetId: 'fleet-1',
    bikeType: 'ebike',
    unlockFeeCents: 100,
    perMinuteCents: 30,
    tariff: null,
    dailyCapCents: 1500,
    halfDayCents: 1200,
    fullDayCents: 2500,
    perExtraDayCents: 1500,
    reservationMinutes: null,
    faultWaiverSeconds: null,
    ...overrides,
  };
}

/** 100 cents for each started 15 minutes. */
export function buildTariff(overrides: Partial<Tariff> = {}): Tariff {
  return {
    description: '$1 per 15 min',
    segments: [
      {startMinute: 0, endMinute: null, intervalMinutes: 15, cents: 100},
    ],
    ...overrides,
  };
}

/** 20 m square around `DEMO_CITY_CENTER`. */
export function buildParkingArea(
  overrides: Partial<ParkingArea> = {},
): ParkingArea {
  const polygon = overrides.polygon ?? createRectangle(DEMO_CITY_CENTER, 20);
  return {
    id: 'area-1',
    fleetId: 'fleet-1',
    name: 'Test Square',
    polygon,
    cells: getParkingAreaCells(polygon),
    ...overrides,
  };
}

/** A no-parking zone, 200 m square around `DEMO_CITY_CENTER`. */
export function buildZone(overrides: Partial<Zone> = {}): Zone {
  const polygon = overrides.polygon ?? createRectangle(DEMO_CITY_CENTER, 200);
  return {
    id: 'zone-1',
    fleetId: 'fleet-1',
    name: 'Test Park',
    kind: 'no_parking',
    speedLimitKph: null,
    polygon,
    cells: getParkingAreaCells(polygon),
    ...overrides,
  };
}

/** Available at `DEMO_CITY_CENTER`. `id` and `bleId` follow `qrCode`. */
export function buildBike(overrides: Partial<Bike> = {}): Bike {
  const {qrCode, lat, lng} = {
    qrCode: '04217',
    ...DEMO_CITY_CENTER,
    ...overrides,
  };
  return {
    id: `bike-${qrCode}`,
    fleetId: 'fleet-1',
    qrCode,
    type: 'ebike',
    lat,
    lng,
    geohash: lat === null || lng === null ? null : encodeCell({lat, lng}),
    batteryPct: 80,
    rangeMeters: null,
    lockState: 'locked',
    lockBatteryPct: 90,
    lastServicedAt: null,
    status: 'available',
    reservedUntil: null,
    bleId: `AS-${qrCode}`,
    ...overrides,
  };
}
