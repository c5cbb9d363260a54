import {deburr, isEqual, sortBy, uniq} from 'es-toolkit';
import {DAY_MS, MINUTE_MS} from '../../domain/time';
import {type Bicycle, getBikeType} from './convertBicycles';
import type {Plan, VehicleType} from './feedSchemas';
import {type Feed, type LoadReport, PLANS_FILE_NAME} from './readFeed';

// GBFS has no field that distinguishes the price of a pass from that of one ride.
const PASS_NAME_PATTERN =
  /\b(pas[se]e?|members?(hip)?|subscri\w+|abb?onn?[ae]ment\w*|abono|ann?u[ae]le?|mensu[ae]l|mensal|mensile|(year|month|week)ly|diario|(jahres|monats|tages)\w+|\w*abo)\b/i;
const SINGLE_RIDE_NAME_PATTERN =
  /\b(single|pay.as.you|non.?member|one.way|viaje unico|viagem unica|avulso|aller simple|trajet unique|einzelfahrt|corsa singola)\b/i;

export interface PricedBicycle extends Bicycle {
  plan: Plan;
}

/** Skips each bicycle without a usable plan, and throws when none remains. */
export function assignPlans(
  feed: Feed,
  bicycles: Bicycle[],
  planIdOverride: string | null,
  {skipReasons}: LoadReport,
): PricedBicycle[] {
  const bicyclePlans = selectBicyclePlans(feed);
  const defects: string[] = [];
  const pricedBicycles = bicycles.flatMap(bicycle => {
    const planId = planIdOverride ?? choosePlanId(bicycle, bicyclePlans);
    const plan = feed.plans.find(({plan_id}) => plan_id === planId);
    if (!plan) {
      defects.push(describeMissingPlan(feed, planId, skipReasons));
      return [];
    }
    const defect =
      planIdOverride === null && isPaidPass(plan)
        ? `plan ${plan.plan_id}, "${plan.name}", is named like a pass, so choose the plan for one ride with --plan`
        : getRateDefect(plan);
    if (defect) {
      defects.push(defect);
      return [];
    }
    return {...bicycle, plan};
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

/** Excludes the plans that only other vehicles name. */
function selectBicyclePlans({plans, vehicles, vehicleTypes}: Feed): Plan[] {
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
  return plans.filter(
    ({plan_id}) => bicyclePlanIds.has(plan_id) || !namedPlanIds.has(plan_id),
  );
}

function choosePlanId(
  {vehicle, vehicleType}: Bicycle,
  bicyclePlans: Plan[],
): string | undefined {
  const {default_pricing_plan_id, pricing_plan_ids} = vehicleType;
  const typePlans = bicyclePlans.filter(
    ({plan_id}) =>
      pricing_plan_ids.length === 0 || pricing_plan_ids.includes(plan_id),
  );
  const planId =
    vehicle.pricing_plan_id ??
    default_pricing_plan_id ??
    findCheapestRidePlan(typePlans)?.plan_id ??
    pricing_plan_ids[0];
  const plan = bicyclePlans.find(({plan_id}) => plan_id === planId);
  return plan && isPaidPass(plan)
    ? (findSingleRidePlan(typePlans) ?? plan).plan_id
    : planId;
}

/** Among several plans, one with a higher `price` or without time rates is usually a pass. */
function findCheapestRidePlan(plans: Plan[]): Plan | undefined {
  const ridePlans = plans.filter(plan => isTimed(plan) && !isPass(plan));
  return plans.length === 1 ? plans[0] : sortBy(ridePlans, ['price'])[0];
}

/**
 * The last plan that is named as a single ride, because feeds keep outdated plans and
 * append new ones. Undefined when plans of that name have different rates.
 */
function findSingleRidePlan(plans: Plan[]): Plan | undefined {
  const lastPlan = plans
    .filter(
      plan => isTimed(plan) && matchesName(plan, SINGLE_RIDE_NAME_PATTERN),
    )
    .at(-1);
  const isAmbiguous = plans.some(
    ({name, price, per_min_pricing}) =>
      name === lastPlan?.name &&
      (price !== lastPlan.price ||
        !isEqual(per_min_pricing, lastPlan.per_min_pricing)),
  );
  return isAmbiguous ? undefined : lastPlan;
}

/** Its `price` would be charged as the unlock fee of every ride. */
function isPaidPass(plan: Plan): boolean {
  return plan.price > 0 && isPass(plan);
}

function isPass(plan: Plan): boolean {
  return (
    matchesName(plan, PASS_NAME_PATTERN) &&
    !matchesName(plan, SINGLE_RIDE_NAME_PATTERN)
  );
}

function matchesName({name}: Plan, pattern: RegExp): boolean {
  return pattern.test(deburr(name ?? '').replaceAll('_', ' '));
}

function isTimed(plan: Plan): boolean {
  return plan.per_min_pricing.length > 0 && !getRateDefect(plan);
}

function describeMissingPlan(
  {plans}: Feed,
  planId: string | undefined,
  skipReasons: string[],
): string {
  if (plans.length === 0) {
    return (
      skipReasons.find(reason => reason.includes(PLANS_FILE_NAME)) ??
      `${PLANS_FILE_NAME} is missing or has no plan`
    );
  }
  return planId === undefined
    ? 'no plan is assigned to them, so choose one with --plan'
    : `plan ${planId} is missing or invalid`;
}

function getRateDefect(plan: Plan): string | null {
  const {plan_id, price, per_km_pricing, per_min_pricing, fare_capping} = plan;
  if (per_km_pricing.some(({rate}) => rate !== 0)) {
    return `plan ${plan_id} charges by distance`;
  }
  if (price < 0 || per_min_pricing.some(({rate}) => rate < 0)) {
    return `plan ${plan_id} has a negative rate`;
  }
  return fare_capping && fare_capping.duration * MINUTE_MS !== DAY_MS
    ? `plan ${plan_id} has a cap for a period other than 24 hours`
    : null;
}
