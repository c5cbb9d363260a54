import {groupBy, isEqual, maxBy, round, sortBy, uniq} from 'es-toolkit';
import {
  type BikeType,
  type Pricing,
  pricingSchema,
} from '../../domain/schemas/fleet';
import {DAY_MS, MINUTE_MS} from '../../domain/time';
import {type Bicycle, getBikeType} from './convertBicycles';
import type {Plan, VehicleType} from './feedSchemas';
import type {Feed, LoadReport} from './readFeed';

/** The app shows a tariff's description in sentences and receipt lines. */
const MAX_DESCRIPTION_LENGTH = 60;

interface PricedBicycle extends Bicycle {
  plan: Plan;
}

interface PricingOptions {
  fleetId: string;
  /** Overrides the plan of every bicycle. */
  planId: string | null;
}

/**
 * A fleet has one currency, one tax treatment and one price for each bike type. The
 * most common ones are used, and a bicycle with another price is skipped.
 */
export function convertPricing(
  feed: Feed,
  bicycles: Bicycle[],
  {fleetId, planId}: PricingOptions,
  report: LoadReport,
) {
  const pricedBicycles = selectLargestGroup(
    assignPlans(feed, bicycles, planId, report),
    ({plan}) => [plan.currency, plan.is_taxable],
    report,
  );
  const typeGroups = Object.values(
    groupBy(pricedBicycles, ({bikeType}) => bikeType),
  ).map(group => selectLargestGroup(group, ({plan}) => getRates(plan), report));
  return {
    bicycles: typeGroups.flat(),
    pricing: typeGroups
      .flatMap(group => group.slice(0, 1))
      .map(bicycle => createPricing(fleetId, bicycle, report)),
  };
}

function assignPlans(
  feed: Feed,
  bicycles: Bicycle[],
  planIdOverride: string | null,
  {skipReasons}: LoadReport,
): PricedBicycle[] {
  const fallbackPlanId = findFallbackPlan(feed)?.plan_id;
  const defects: string[] = [];
  const pricedBicycles = bicycles.flatMap(bicycle => {
    const planId =
      planIdOverride ??
      bicycle.vehicle.pricing_plan_id ??
      getTypePlanId(feed, bicycle.vehicleType) ??
      fallbackPlanId;
    const plan = feed.plans.find(({plan_id}) => plan_id === planId);
    const defect = plan
      ? getPlanDefect(plan)
      : describeMissingPlan(feed, planId);
    if (defect) {
      defects.push(defect);
    }
    return plan && !defect ? {...bicycle, plan} : [];
  });
  if (pricedBicycles.length === 0) {
    throw new Error(
      `The feed has no usable price for its bicycles: ${uniq(defects).join('; ')}.`,
    );
  }
  for (const defect of defects) {
    skipReasons.push(`bicycles without a usable price, because ${defect}`);
  }
  return pricedBicycles;
}

function getTypePlanId(
  {plans}: Feed,
  {default_pricing_plan_id, pricing_plan_ids}: VehicleType,
) {
  return (
    default_pricing_plan_id ??
    findSingleRidePlan(
      plans.filter(({plan_id}) => pricing_plan_ids.includes(plan_id)),
    )?.plan_id ??
    pricing_plan_ids[0]
  );
}

/** For bicycles that name no plan. Excludes the plans that only other vehicles name. */
function findFallbackPlan({plans, vehicles, vehicleTypes}: Feed) {
  const getPlanIds = (type: VehicleType) => [
    type.default_pricing_plan_id,
    ...type.pricing_plan_ids,
    ...vehicles
      .filter(vehicle => vehicle.vehicle_type_id === type.vehicle_type_id)
      .map(vehicle => vehicle.pricing_plan_id),
  ];
  const namedPlanIds = new Set(vehicleTypes.flatMap(getPlanIds));
  const bicyclePlanIds = new Set(
    vehicleTypes.filter(getBikeType).flatMap(getPlanIds),
  );
  return findSingleRidePlan(
    plans.filter(
      ({plan_id}) => bicyclePlanIds.has(plan_id) || !namedPlanIds.has(plan_id),
    ),
  );
}

/** Among several plans, one with a higher `price` or without time rates is usually a pass. */
function findSingleRidePlan(plans: Plan[]): Plan | undefined {
  const timedPlans = plans.filter(
    plan => getFeedSegments(plan).length > 0 && !getPlanDefect(plan),
  );
  return plans.length === 1 ? plans[0] : sortBy(timedPlans, ['price'])[0];
}

function describeMissingPlan(
  {plans}: Feed,
  planId: string | undefined,
): string {
  if (plans.length === 0) {
    return 'system_pricing_plans.json is missing or has no valid plan';
  }
  return planId === undefined
    ? 'no plan is assigned to them, so choose one with --plan'
    : `plan ${planId} is missing or invalid`;
}

function getPlanDefect(plan: Plan): string | null {
  const {plan_id, price, per_km_pricing, fare_capping} = plan;
  if (per_km_pricing.some(({rate}) => rate !== 0)) {
    return `plan ${plan_id} charges by distance`;
  }
  if (price < 0 || getFeedSegments(plan).some(({rate}) => rate < 0)) {
    return `plan ${plan_id} has a negative rate`;
  }
  return fare_capping && fare_capping.duration * MINUTE_MS !== DAY_MS
    ? `plan ${plan_id} has a cap for a period other than 24 hours`
    : null;
}

function selectLargestGroup(
  bicycles: PricedBicycle[],
  getKey: (bicycle: PricedBicycle) => unknown,
  {skipReasons}: LoadReport,
): PricedBicycle[] {
  const groups = Object.values(
    groupBy(bicycles, bicycle => JSON.stringify(getKey(bicycle))),
  );
  const largestGroup = maxBy(groups, group => group.length) ?? [];
  for (const {plan} of groups.filter(group => group !== largestGroup).flat()) {
    skipReasons.push(
      `bicycles on plan ${plan.plan_id}, whose price differs from that of most`,
    );
  }
  return largestGroup;
}

function createPricing(
  fleetId: string,
  {bikeType, vehicleType, plan}: PricedBicycle,
  {notes}: LoadReport,
): Pricing {
  const {segments, ...fees} = getRates(plan);
  const perMinuteCents = segments[0]?.cents;
  const isPerMinute = isEqual(segments, [
    {
      startMinute: 0,
      endMinute: null,
      intervalMinutes: 1,
      cents: perMinuteCents,
    },
  ]);
  const result = pricingSchema.safeParse({
    fleetId,
    bikeType,
    ...fees,
    ...(isPerMinute
      ? {perMinuteCents}
      : {tariff: {description: getDescription(plan), segments}}),
    reservationMinutes: vehicleType.default_reserve_time,
  });
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(
      `Plan ${plan.plan_id} is no usable price: ${issue?.path.join('.')}: ${issue?.message}.`,
    );
  }
  notes.push(describePlan(bikeType, plan));
  return result.data;
}

function getRates(plan: Plan) {
  return {
    unlockFeeCents: convertToCents(plan.price),
    dailyCapCents: plan.fare_capping && convertToCents(plan.fare_capping.price),
    segments: getFeedSegments(plan)
      // Some feeds publish `end: 0` for a segment without an end.
      .filter(({start, end}) => !end || start < end)
      .map(({start, end, interval, rate}) => ({
        startMinute: start,
        endMinute: end || null,
        intervalMinutes: interval,
        cents: convertToCents(rate),
      })),
  };
}

function getFeedSegments({per_min_pricing, per_minute_pricing}: Plan) {
  return per_min_pricing.length > 0 ? per_min_pricing : per_minute_pricing;
}

/** Rounds a fraction of a cent down, so that no rider pays more than the published price. */
function convertToCents(amount: number): number {
  return Math.floor(getExactCents(amount));
}

/** Removes the error of binary floating point, single precision included. */
function getExactCents(amount: number): number {
  return round(amount * 100, 3);
}

/** The plan's description or name, if it is short and states a price. */
function getDescription({description, name, currency}: Plan): string | null {
  const currencyPattern = new RegExp(`\\p{Sc}|${currency}`, 'u');
  return (
    [description, name].find(
      text =>
        text &&
        text.length <= MAX_DESCRIPTION_LENGTH &&
        currencyPattern.test(text) &&
        /\d/.test(text),
    ) ?? null
  );
}

function describePlan(bikeType: BikeType, plan: Plan): string {
  const hasFractionalCents = [
    plan.price,
    ...getFeedSegments(plan).map(({rate}) => rate),
  ].some(amount => !Number.isInteger(getExactCents(amount)));
  const rounding = hasFractionalCents
    ? ', with fractions of a cent rounded down'
    : '';
  return `Type ${bikeType} uses plan ${plan.plan_id}, "${plan.name ?? ''}"${rounding} (--plan).`;
}
