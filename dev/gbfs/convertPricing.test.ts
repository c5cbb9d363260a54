import {
  buildPlan,
  buildVehicle,
  buildVehicleType,
  loadTestFeed,
} from '../../tests/support/builders/gbfs';

function loadPlan(overrides: object) {
  return loadTestFeed({system_pricing_plans: {plans: [buildPlan(overrides)]}});
}

it.each([
  [
    {
      price: '1.10',
      per_min_pricing: [{start: '0', interval: '1', rate: '0.29'}],
    },
    {unlockFeeCents: 110, perMinuteCents: 29, tariff: null},
  ],
  [
    {per_min_pricing: [{start: 0, interval: 1, rate: 0.28999999165}]},
    {perMinuteCents: 29},
  ],
  [
    {per_min_pricing: [{start: 0, interval: 1, rate: 0.155}]},
    {perMinuteCents: 15},
  ],
  [
    {per_min_pricing: [{start: 30, end: 0, interval: 15, rate: 1}]},
    {
      tariff: {
        segments: [
          {startMinute: 30, endMinute: null, intervalMinutes: 15, cents: 100},
        ],
      },
    },
  ],
  [{per_min_pricing: null}, {unlockFeeCents: 100, tariff: {segments: []}}],
  [{fare_capping: {duration: 1440, price: 15}}, {dailyCapCents: 1500}],
])('converts a plan with %j', (plan, expectedPricing) => {
  expect(loadPlan(plan).documents.pricing).toMatchObject([expectedPricing]);
});

it.each([
  ['€1 per 15 min', '€1 per 15 min'],
  ['Standard plan 2026', null],
  [`${'Pricing information. '.repeat(3)}€1 per 15 min`, null],
])('converts the description %j to %j', (description, expectedDescription) => {
  const {documents} = loadPlan({
    description,
    per_min_pricing: [{start: 0, interval: 15, rate: 1}],
  });

  expect(documents.pricing[0]?.tariff?.description).toBe(expectedDescription);
});

it.each([
  [true, false],
  [false, true],
])(
  'converts is_taxable %s to pricesIncludeTax %s',
  (is_taxable, expectedValue) => {
    expect(loadPlan({is_taxable}).operator.pricesIncludeTax).toBe(
      expectedValue,
    );
  },
);

it.each([
  [
    {per_km_pricing: [{start: 0, interval: 1, rate: 0.2}]},
    'plan standard charges by distance',
  ],
  [
    {per_min_pricing: [{start: 0, interval: 1, rate: -0.1}]},
    'plan standard has a negative rate',
  ],
  [
    {per_min_pricing: [{start: 0, interval: 1, rate: ''}]},
    'system_pricing_plans.json is missing or has no valid plan',
  ],
])('rejects a feed whose only plan has %j', (plan, expectedCause) => {
  expect(() => loadPlan(plan)).toThrow(
    `The feed has no usable price for its bicycles: ${expectedCause}.`,
  );
});

describe('with several plans', () => {
  const plans = [
    buildPlan({plan_id: 'pass', price: 0, per_min_pricing: []}),
    buildPlan({plan_id: 'scooter', price: 1}),
    buildPlan({plan_id: 'two', price: 2}),
    buildPlan({plan_id: 'three', price: 3}),
    buildPlan({plan_id: 'four', price: 4}),
  ];

  function loadDocuments(
    vehicles: object[],
    vehicleType: object = {},
    planId: string | null = null,
  ) {
    const scooterType = buildVehicleType({
      vehicle_type_id: 'scooter',
      form_factor: 'scooter',
      pricing_plan_ids: ['scooter'],
    });
    return loadTestFeed(
      {
        system_pricing_plans: {plans},
        vehicle_types: {
          vehicle_types: [buildVehicleType(vehicleType), scooterType],
        },
        free_bike_status: {
          bikes: vehicles.map((vehicle, index) =>
            buildVehicle({bike_id: index + 1, ...vehicle}),
          ),
        },
      },
      {planId},
    ).documents;
  }

  it.each([
    [
      "the vehicle's plan before its type's",
      {pricing_plan_id: 'four'},
      {default_pricing_plan_id: 'three'},
      400,
    ],
    [
      "the type's default plan",
      {},
      {default_pricing_plan_id: 'three', pricing_plan_ids: ['two']},
      300,
    ],
    [
      "the cheapest timed plan of the type's list",
      {},
      {pricing_plan_ids: ['pass', 'four', 'three']},
      300,
    ],
    ["the cheapest timed plan that is not a scooter's", {}, {}, 200],
  ])('uses %s', (_description, vehicle, vehicleType, unlockFeeCents) => {
    expect(loadDocuments([vehicle], vehicleType).pricing).toMatchObject([
      {unlockFeeCents},
    ]);
  });

  it('uses planId for every bike', () => {
    expect(
      loadDocuments([{pricing_plan_id: 'four'}], {}, 'two').pricing,
    ).toMatchObject([{unlockFeeCents: 200}]);
  });

  it("skips a bike whose price differs from its type's most common one", () => {
    const vehicles = ['three', 'two', 'two'].map(pricing_plan_id => ({
      pricing_plan_id,
    }));

    expect(loadDocuments(vehicles).bikes.map(({id}) => id)).toEqual(['2', '3']);
  });

  it('substitutes no plan for a missing one', () => {
    expect(() => loadDocuments([{pricing_plan_id: 'five'}])).toThrow(
      'plan five is missing or invalid',
    );
  });
});
