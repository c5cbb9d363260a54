import {z} from 'zod';
import {MILLICENTS_PER_CENT} from '../billing/money';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../time';
import {catchToNull, defaultToNull, externalIdSchema} from './common';
import {bikeTypeSchema, displayTextSchema, priceSchema} from './fleet';

const MAX_SEGMENT_COUNT = 200;

/** One entry of GBFS `per_min_pricing`; see `calculateTimeCents`. */
const tariffSegmentSchema = z
  .object({
    startMinute: z.int().nonnegative(),
    /** Exclusive; null for no end. */
    endMinute: defaultToNull(z.int()),
    /** 0 charges once. */
    intervalMinutes: z.int().nonnegative(),
    cents: priceSchema,
    /** Added to `cents`. A separate field, so that a mistyped `cents: 0.3` stays invalid. */
    millicents: z.int().nonnegative().lt(MILLICENTS_PER_CENT).nullish(),
  })
  .refine(({startMinute, endMinute}) => startMinute < (endMinute ?? Infinity), {
    path: ['endMinute'],
    error: 'Expected endMinute to be greater than startMinute',
  });
export type TariffSegment = z.infer<typeof tariffSegmentSchema>;

export const tariffSchema = z.object({
  /** The rate in the operator's words, such as "€1 per 15 min". */
  description: catchToNull(displayTextSchema),
  segments: z.array(tariffSegmentSchema).max(MAX_SEGMENT_COUNT),
});
export type Tariff = z.infer<typeof tariffSchema>;

/** `fleets/{fleetId}/pricing/{bikeType}` */
export const pricingSchema = z
  .object({
    fleetId: externalIdSchema,
    bikeType: bikeTypeSchema,
    unlockFeeCents: priceSchema,
    /** Unused, and optional, when `tariff` is set. */
    perMinuteCents: defaultToNull(priceSchema),
    tariff: defaultToNull(tariffSchema),
    dailyCapCents: defaultToNull(priceSchema),
    /** The type is bookable only with all three of these; see `isBookable`. */
    halfDayCents: defaultToNull(priceSchema),
    fullDayCents: defaultToNull(priceSchema),
    perExtraDayCents: defaultToNull(priceSchema),
    /** Null when the operator offers no reservations. */
    reservationMinutes: catchToNull(
      z
        .int()
        .positive()
        .max(DAY_MS / MINUTE_MS),
    ),
    /** Null when the operator offers no faulty-bike waiver. */
    faultWaiverSeconds: catchToNull(
      z
        .int()
        .positive()
        .max(DAY_MS / SECOND_MS),
    ),
  })
  .refine(({perMinuteCents, tariff}) => (tariff ?? perMinuteCents) !== null, {
    path: ['perMinuteCents'],
    error: 'Expected perMinuteCents or tariff',
  })
  .transform(pricing => ({
    ...pricing,
    perMinuteCents: pricing.perMinuteCents ?? 0,
  }));
export type Pricing = z.infer<typeof pricingSchema>;

export type BookingPrices = Record<
  'halfDayCents' | 'fullDayCents' | 'perExtraDayCents',
  number
>;

export function isBookable(
  pricing: Pricing | null | undefined,
): pricing is Pricing & BookingPrices {
  return [
    pricing?.halfDayCents,
    pricing?.fullDayCents,
    pricing?.perExtraDayCents,
  ].every(cents => typeof cents === 'number');
}
