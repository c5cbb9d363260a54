import {createRectangle} from '../../../dev/seed/createGeofence';
import {DEMO_CITY_CENTER} from '../../../dev/seed/demoCityCenter';
import {encodeCell, getParkingAreaCells} from '../../../domain/geo/cells';
import type {
  Bike,
  Fleet,
  Operator,
  ParkingArea,
  Pricing,
} from '../../../domain/schemas/fleet';

/** Charges no tax. */
export function buildOperator(overrides: Partial<Operator> = {}): Operator {
  return {
    id: 'operator-1',
    name: 'Test Operator',
    taxLabel: 'Sales tax',
    taxRatePct: 0,
    allowsStacking: false,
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
    dailyCapCents: 1500,
    halfDayCents: 1200,
    fullDayCents: 2500,
    perExtraDayCents: 1500,
    reservationMinutes: null,
    faultWaiverSeconds: null,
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
    lockState: 'locked',
    lockBatteryPct: 90,
    lastServicedAt: null,
    status: 'available',
    reservedUntil: null,
    bleId: `AS-${qrCode}`,
    ...overrides,
  };
}
