import {Timestamp} from 'firebase-admin/firestore';
import {
  buildBike,
  buildFleet,
  buildOperator,
  buildPricing,
  buildTariff,
} from '../../tests/support/builders/fleet';
import {externalIdSchema} from './common';
import {bikeSchema, fleetSchema, operatorSchema} from './fleet';
import {isBookable, pricingSchema} from './pricing';

describe('externalIdSchema', () => {
  it.each(['ABC:Station:452', 'Gare du Nord, 100%', '駅🚲', '_a', 'a.b'])(
    'accepts %j',
    id => {
      expect(externalIdSchema.parse(id)).toBe(id);
    },
  );

  it.each(['', 'a/b', '.', '..', '__name__', '\uD800'])('rejects %j', id => {
    expect(externalIdSchema.safeParse(id).success).toBe(false);
  });

  it('rejects more than 1,500 UTF-8 bytes', () => {
    expect(externalIdSchema.safeParse('é'.repeat(751)).success).toBe(false);
  });
});

describe('bikeSchema', () => {
  it.each([
    ['batteryPct', 101, null],
    ['rangeMeters', -1, null],
    ['lastServicedAt', Timestamp.fromMillis(86_400_000), 86_400_000],
    ['lastServicedAt', '1970-01-02', 86_400_000],
    ['lastServicedAt', 'last week', null],
    ['lockState', 'LOCKED?', 'unknown'],
    ['status', null, 'maintenance'],
  ])('parses %s %j as %j', (field, value, expectedValue) => {
    expect(bikeSchema.parse({...buildBike(), [field]: value})).toHaveProperty(
      field,
      expectedValue,
    );
  });
});

describe('fleetSchema', () => {
  it.each([
    ['private', 'false', true],
    ['private', undefined, true],
    ['requiresId', 0, true],
    ['name', null, 'Anyspoke'],
    ['timezone', 'europe/vienna', 'Europe/Vienna'],
    [
      'hours',
      [{weekday: 7, open: '6:00', close: '22:00:00'}],
      [{weekday: 0, open: '06:00', close: '22:00'}],
    ],
  ])('parses %s %j as %j', (field, value, expectedValue) => {
    expect(fleetSchema.parse({...buildFleet(), [field]: value})).toHaveProperty(
      field,
      expectedValue,
    );
  });

  it.each([
    {timezone: 'America/Los Angeles'},
    {boundary: {polygons: []}},
    {outOfAreaFeeCents: 4.5},
    {hours: [{weekday: 1, open: '25:00', close: '06:00'}]},
  ])('rejects %j', overrides => {
    expect(fleetSchema.safeParse({...buildFleet(), ...overrides}).success).toBe(
      false,
    );
  });
});

it.each([{taxRatePct: null}, {pricesIncludeTax: 'yes'}])(
  'rejects an operator with %j',
  overrides => {
    expect(
      operatorSchema.safeParse({...buildOperator(), ...overrides}).success,
    ).toBe(false);
  },
);

describe('pricingSchema', () => {
  it('accepts a tariff without perMinuteCents', () => {
    const pricing = {
      ...buildPricing({tariff: buildTariff()}),
      perMinuteCents: undefined,
    };

    expect(pricingSchema.parse(pricing).tariff).toEqual(buildTariff());
  });

  it.each([
    {perMinuteCents: null},
    {perMinuteCents: 0.3},
    {unlockFeeCents: 1e15},
    {dailyCapCents: '1500'},
    {
      tariff: {
        segments: [
          {startMinute: 30, endMinute: 15, intervalMinutes: 1, cents: 10},
        ],
      },
    },
  ])('rejects %j', overrides => {
    expect(
      pricingSchema.safeParse({...buildPricing(), ...overrides}).success,
    ).toBe(false);
  });

  it('makes a type with a null booking price unbookable', () => {
    expect(
      isBookable(pricingSchema.parse(buildPricing({halfDayCents: null}))),
    ).toBe(false);
  });
});
