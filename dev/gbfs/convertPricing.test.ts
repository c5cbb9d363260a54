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
    {tariff: {segments: [{cents: 15, millicents: 500}]}},
  ],
  [
    {
      currency: 'JPY',
      price: 165,
      per_min_pricing: [{start: 0, interval: 1, rate: 15}],
    },
    {unlockFeeCents: 165, perMinuteCents: 15},
  ],
  [
    {
      description: '0,05€/minute',
      per_min_pricing: [{start: 0, interval: 1, rate: 5}],
    },
    {perMinuteCents: 5},
  ],
  [
    {
      description: '5,00 kr/minute',
      per_min_pricing: [{start: 0, interval: 1, rate: 5}],
    },
    {perMinuteCents: 500},
  ],
  [
    {
      per_min_pricing: null,
      per_minute_pricing: [{start: 0, interval: 1, rate: 0.2}],
    },
    {perMinuteCents: 20},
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
    'records of system_pricing_plans.json with an invalid per_min_pricing',
  ],
])('rejects a feed whose only plan has %j', (plan, expectedCause) => {
  expect(() => loadPlan(plan)).toThrow(
    `The feed has no usable price for its bicycles: ${expectedCause}.`,
  );
});

it.each([
  ['EUR', 30_000],
  ['JPY', 300],
])('converts an outOfAreaFee of 300 %s to %i', (currency, expectedCents) => {
  const {documents} = loadTestFeed(
    {system_pricing_plans: {plans: [buildPlan({currency})]}},
    {outOfAreaFee: 300},
  );

  expect(documents.fleet.outOfAreaFeeCents).toBe(expectedCents);
});

it("does not choose a members' plan as the cheapest", () => {
  const plans = [
    buildPlan({plan_id: 'member', name: 'Members', price: 0}),
    buildPlan(),
  ];

  expect(
    loadTestFeed({system_pricing_plans: {plans}}).documents.pricing,
  ).toMatchObject([{unlockFeeCents: 100}]);
});

describe('when the default plan is a monthly pass', () => {
  function loadPricing(otherPlans: object[], planId: string | null = null) {
    const pass = {plan_id: 'pass', name: 'Monthly', price: 15};
    return loadTestFeed(
      {
        system_pricing_plans: {plans: [pass, ...otherPlans].map(buildPlan)},
        vehicle_types: {
          vehicle_types: [buildVehicleType({default_pricing_plan_id: 'pass'})],
        },
      },
      {planId},
    ).documents.pricing;
  }

  it('uses the last single-ride plan', () => {
    const plans = [
      {plan_id: 'old', name: 'Viaje Único 2024', price: 2},
      {plan_id: 'new', name: 'Viaje Único 2025', price: 3},
      {plan_id: 'day', name: 'Diario', price: 1},
    ];

    expect(loadPricing(plans)).toMatchObject([{unlockFeeCents: 300}]);
  });

  it('rejects a feed without a single-ride plan', () => {
    expect(() => loadPricing([])).toThrow(
      'plan pass, "Monthly", is named like a pass',
    );
  });

  it('rejects single-ride plans with one name and different prices', () => {
    const plans = [
      {plan_id: 'bike', name: 'Single ride', price: 2},
      {plan_id: 'ebike', name: 'Single ride', price: 3},
    ];

    expect(() => loadPricing(plans)).toThrow('is named like a pass');
  });

  it('uses the pass when planId names it', () => {
    expect(loadPricing([], 'pass')).toMatchObject([{unlockFeeCents: 1500}]);
  });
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

it('recognizes a pass by the English entry of its localized name', () => {
  const name = [
    {language: 'fi', text: 'Kuukausi'},
    {language: 'en-GB', text: 'Monthly'},
  ];

  expect(() => loadPlan({name})).toThrow('"Monthly", is named like a pass');
});
