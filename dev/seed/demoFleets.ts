import {moment} from '../../domain/moment';
import type {
  BikeType,
  Fleet,
  HoursEntry,
  Operator,
  Zone,
} from '../../domain/schemas/fleet';
import type {Pricing} from '../../domain/schemas/pricing';
import {createGeofence} from './createGeofence';
import {DEMO_CITY_CENTER, DEMO_CITY_TIMEZONE} from './demoCityCenter';

const OPERATOR_DEFAULTS = {
  pricesIncludeTax: false,
  legalName: null,
  address: null,
  taxId: null,
  supportPhone: null,
};

export const DEMO_OPERATORS: Operator[] = [
  {
    ...OPERATOR_DEFAULTS,
    id: 'sunwheel',
    name: 'Sunwheel',
    taxLabel: 'Sales tax',
    taxRatePct: 8.875,
    legalName: 'Sunwheel LLC',
    address: '200 Example Street, Portland, OR 97214',
    taxId: '00-0000001',
    allowsStacking: false,
    supportPhone: '+15035550118',
  },
  {
    ...OPERATOR_DEFAULTS,
    id: 'pedalworks',
    name: 'Pedalworks',
    taxLabel: 'Rental tax',
    taxRatePct: 6,
    legalName: 'Pedalworks LLC',
    address: '300 Example Street, Portland, OR 97214',
    taxId: '00-0000002',
    allowsStacking: true,
  },
  {
    ...OPERATOR_DEFAULTS,
    id: 'haulo',
    name: 'Haulo',
    taxLabel: 'City tax',
    taxRatePct: 10.25,
    legalName: 'Haulo LLC',
    address: '400 Example Street, Portland, OR 97214',
    taxId: '00-0000003',
    allowsStacking: false,
  },
  {
    id: 'loopa',
    name: 'Loopa',
    taxLabel: 'Sales tax',
    taxRatePct: 10,
    pricesIncludeTax: true,
    allowsStacking: false,
    legalName: 'Loopa Mobility LLC',
    address: '100 Example Street, Portland, OR 97214',
    taxId: '00-0000000',
    supportPhone: '+15035550177',
  },
];

export interface FleetPlan {
  fleet: Fleet;
  pricing: Pricing[];
  bikeCount: number;
  /** 0 for a free-floating fleet. */
  parkingAreaCount: number;
  zones?: Pick<Zone, 'name' | 'kind' | 'speedLimitKph' | 'polygon'>[];
  /** The range on a full battery, when the fleet's bikes report a range. */
  maxRangeMeters?: number;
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

/**
 * Two fleets that are always open, one closed at `nowMs`, one that requires ID, one
 * private, and one free-floating with a tariff and zones.
 */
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
    {
      fleet: {
        ...FLEET_DEFAULTS,
        id: 'loopa-south',
        operatorId: 'loopa',
        name: 'Loopa South',
        outOfAreaFeeCents: 0,
        // prettier-ignore
        boundary: createGeofence(DEMO_CITY_CENTER, [[-900, -1700], [1500, -1600], [1600, -300], [500, -60], [-800, -140]]),
      },
      pricing: [
        createPricing('loopa-south', 'ebike', 0, {
          ...RIDER_BENEFITS,
          unlockFeeCents: 0,
          tariff: {
            description: '$2 per 15 min',
            segments: [
              {
                startMinute: 0,
                endMinute: null,
                intervalMinutes: 15,
                cents: 200,
              },
            ],
          },
          dailyCapCents: 2400,
          halfDayCents: null,
          fullDayCents: null,
          perExtraDayCents: null,
        }),
      ],
      // prettier-ignore
      zones: [
        {name: 'Rose Garden', kind: 'no_parking', speedLimitKph: null, polygon: createGeofence(DEMO_CITY_CENTER, [[80, -460], [380, -480], [400, -220], [100, -200]])},
        {name: 'Market Hall', kind: 'no_riding', speedLimitKph: null, polygon: createGeofence(DEMO_CITY_CENTER, [[-340, -460], [-160, -460], [-160, -280], [-340, -280]])},
        {name: 'Old Town', kind: 'slow', speedLimitKph: 12, polygon: createGeofence(DEMO_CITY_CENTER, [[-300, -1000], [450, -1050], [480, -600], [-260, -560]])},
      ],
      maxRangeMeters: 60_000,
      bikeCount: 40,
      parkingAreaCount: 0,
      firstBikeCode: 6001,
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
    tariff: null,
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
