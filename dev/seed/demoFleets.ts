import {moment} from '../../domain/moment';
import type {
  BikeType,
  Fleet,
  HoursEntry,
  Operator,
  Pricing,
} from '../../domain/schemas/fleet';
import {createGeofence} from './createGeofence';
import {DEMO_CITY_CENTER, DEMO_CITY_TIMEZONE} from './demoCityCenter';

export const DEMO_OPERATORS: Operator[] = [
  {
    id: 'sunwheel',
    name: 'Sunwheel',
    taxLabel: 'Sales tax',
    taxRatePct: 8.875,
    allowsStacking: false,
  },
  {
    id: 'pedalworks',
    name: 'Pedalworks',
    taxLabel: 'Rental tax',
    taxRatePct: 6,
    allowsStacking: true,
  },
  {
    id: 'haulo',
    name: 'Haulo',
    taxLabel: 'City tax',
    taxRatePct: 10.25,
    allowsStacking: false,
  },
];

export interface FleetPlan {
  fleet: Fleet;
  pricing: Pricing[];
  bikeCount: number;
  parkingAreaCount: number;
  /** The fleet's bike codes count up from this number. */
  firstBikeCode: number;
}

const FLEET_DEFAULTS = {
  private: false,
  hours: [],
  timezone: DEMO_CITY_TIMEZONE,
  requiresId: false,
  requiresPhotos: false,
  outOfAreaFeeCents: 500,
};

const RIDER_BENEFITS = {reservationMinutes: 10, faultWaiverSeconds: 180};

/** Two fleets that are always open, one closed at `nowMs`, one that requires ID and one private. */
export function getDemoFleetPlans(nowMs: number): FleetPlan[] {
  return [
    {
      fleet: {
        ...FLEET_DEFAULTS,
        id: 'sunwheel-city',
        operatorId: 'sunwheel',
        name: 'Sunwheel City',
        // prettier-ignore
        boundary: createGeofence(DEMO_CITY_CENTER, [[-1900, -1500], [300, -1900], [2000, -1200], [1900, 1500], [0, 1900], [-2000, 1300]]),
      },
      pricing: [
        createPricing('sunwheel-city', 'ebike', 30, RIDER_BENEFITS),
        createPricing('sunwheel-city', 'bike', 16, RIDER_BENEFITS),
      ],
      bikeCount: 130,
      parkingAreaCount: 110,
      firstBikeCode: 1001,
    },
    {
      fleet: {
        ...FLEET_DEFAULTS,
        id: 'pedalworks-central',
        operatorId: 'pedalworks',
        name: 'Pedalworks Central',
        outOfAreaFeeCents: 300,
        // prettier-ignore
        boundary: createGeofence(DEMO_CITY_CENTER, [[-1100, -1200], [1300, -1000], [1200, 1200], [-1200, 1000]]),
      },
      pricing: [
        createPricing('pedalworks-central', 'ebike', 34, {
          unlockFeeCents: 0,
          dailyCapCents: null,
        }),
        createPricing('pedalworks-central', 'bike', 20, {
          unlockFeeCents: 0,
          dailyCapCents: null,
        }),
      ],
      bikeCount: 70,
      parkingAreaCount: 58,
      firstBikeCode: 2001,
    },
    {
      fleet: {
        ...FLEET_DEFAULTS,
        id: 'pedalworks-parks',
        operatorId: 'pedalworks',
        name: 'Pedalworks Parks',
        hours: getHoursClosedToday(nowMs),
        // prettier-ignore
        boundary: createGeofence(DEMO_CITY_CENTER, [[900, 900], [2300, 800], [2400, 2100], [1000, 2200]]),
      },
      pricing: [createPricing('pedalworks-parks', 'bike', 12)],
      bikeCount: 40,
      parkingAreaCount: 10,
      firstBikeCode: 3001,
    },
    {
      fleet: {
        ...FLEET_DEFAULTS,
        id: 'haulo-cargo',
        operatorId: 'haulo',
        name: 'Haulo Cargo',
        requiresId: true,
        requiresPhotos: true,
        outOfAreaFeeCents: 1000,
        // prettier-ignore
        boundary: createGeofence(DEMO_CITY_CENTER, [[-1500, -900], [900, -1400], [1000, 800], [-1400, 900]]),
      },
      pricing: [
        createPricing('haulo-cargo', 'cargo', 40, {
          ...RIDER_BENEFITS,
          unlockFeeCents: 200,
        }),
      ],
      bikeCount: 30,
      parkingAreaCount: 28,
      firstBikeCode: 4001,
    },
    {
      fleet: {
        ...FLEET_DEFAULTS,
        id: 'sunwheel-campus',
        operatorId: 'sunwheel',
        name: 'Sunwheel Campus',
        private: true,
        // prettier-ignore
        boundary: createGeofence(DEMO_CITY_CENTER, [[-900, 150], [-50, 120], [0, 900], [-850, 950]]),
      },
      pricing: [
        createPricing('sunwheel-campus', 'ebike', 10, {unlockFeeCents: 0}),
      ],
      bikeCount: 30,
      parkingAreaCount: 10,
      firstBikeCode: 5001,
    },
  ];
}

function createPricing(
  fleetId: string,
  bikeType: BikeType,
  perMinuteCents: number,
  overrides: Partial<Pricing> = {},
): Pricing {
  return {
    fleetId,
    bikeType,
    unlockFeeCents: 100,
    perMinuteCents,
    dailyCapCents: perMinuteCents * 100,
    halfDayCents: perMinuteCents * 50,
    fullDayCents: perMinuteCents * 75,
    perExtraDayCents: perMinuteCents * 50,
    reservationMinutes: null,
    faultWaiverSeconds: null,
    ...overrides,
  };
}

function getHoursClosedToday(nowMs: number): HoursEntry[] {
  const today = moment.tz(nowMs, DEMO_CITY_TIMEZONE).day();
  return [0, 1, 2, 3, 4, 5, 6]
    .filter(weekday => weekday !== today)
    .map(weekday => ({weekday, open: '07:00', close: '19:00'}));
}
