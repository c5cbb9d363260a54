import {groupBy, isEqual, maxBy} from 'es-toolkit';
import assert from 'node:assert';
import {
  convertToCents,
  getCentsPerUnit,
  MILLICENTS_PER_CENT,
} from '../../domain/billing/money';
import {type Pricing, pricingSchema} from '../../domain/schemas/pricing';
import {assignPlans, type PricedBicycle} from './assignPlans';
import type {Bicycle} from './convertBicycles';
import type {Plan} from './feedSchemas';
import type {Feed, LoadReport} from './readFeed';

/** The app shows a tariff's description in sentences and receipt lines. */
const MAX_DESCRIPTION_LENGTH = 60;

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
  const commonPlan = pricedBicycles[0]?.plan;
  assert(commonPlan, 'pricedBicycles is empty');
  return {
    currency: commonPlan.currency,
    isTaxAdded: commonPlan.is_taxable,
    bicycles: typeGroups.flat(),
    pricing: typeGroups
      .flatMap(group => group.slice(0, 1))
      .map(bicycle => createPricing(fleetId, bicycle, report)),
  };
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
  const units = hasRatesInCents(plan)
    ? ', with its rates read as cents to match its description'
    : '';
  notes.push(
    `Type ${bikeType} uses plan ${plan.plan_id}, "${plan.name ?? ''}"${units} (--plan).`,
  );
  return result.data;
}

function getRates(plan: Plan) {
  const {currency, price, fare_capping, per_min_pricing} = plan;
  const centsPerRateUnit = hasRatesInCents(plan)
    ? 1
    : getCentsPerUnit(currency);
  return {
    unlockFeeCents: convertToCents(price, currency),
    dailyCapCents: fare_capping && convertToCents(fare_capping.price, currency),
    segments: per_min_pricing
      // Some feeds publish `end: 0` for a segment without an end.
      .filter(({start, end}) => !end || start < end)
      .map(({start, end, interval, rate}) => ({
        startMinute: start,
        endMinute: end || null,
        intervalMinutes: interval,
        ...splitCents(rate * centsPerRateUnit),
      })),
  };
}

/** 15.5 → 15 `cents` and 500 `millicents`. Rounding removes the error of binary floating point. */
function splitCents(exactCents: number) {
  const totalMillicents = Math.round(exactCents * MILLICENTS_PER_CENT);
  const cents = Math.floor(totalMillicents / MILLICENTS_PER_CENT);
  const millicents = totalMillicents % MILLICENTS_PER_CENT;
  return millicents === 0 ? {cents} : {cents, millicents};
}

/** One vendor publishes `rate: 5` for the "0,05€/minute" of its description. */
function hasRatesInCents({
  currency,
  description,
  per_min_pricing,
}: Plan): boolean {
  const statedAmounts = (description?.match(/\d+[.,]\d+/g) ?? []).map(text =>
    Number(text.replace(',', '.')),
  );
  const rates = per_min_pricing.map(({rate}) => rate).filter(rate => rate > 0);
  return (
    rates.length > 0 &&
    rates.every(
      rate =>
        statedAmounts.includes(rate / getCentsPerUnit(currency)) &&
        !statedAmounts.includes(rate),
    )
  );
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
