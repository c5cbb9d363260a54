import {getCentsPerUnit, getDecimalCount} from '../billing/money';
import {moment} from '../moment';
import type {BikeType} from '../schemas/fleet';
import type {ProblemCategory} from '../schemas/support';
import {MINUTE_MS} from '../time';

// Rider-facing formats, shared by screens, receipts and mail.

const BIKE_TYPE_LABELS: Record<BikeType, string> = {
  ebike: 'E-bike',
  bike: 'Bike',
  cargo: 'Cargo bike',
};

const INSTANT_PATTERNS = {
  time: 'HH:mm',
  exactTime: 'HH:mm:ss',
  exactDayTime: 'D MMM, HH:mm:ss',
  weekdayTime: 'ddd HH:mm',
  day: 'ddd D MMM',
  dayTime: 'ddd D MMM, HH:mm',
  date: 'D MMM YYYY',
  dateTime: 'D MMM YYYY, HH:mm',
  month: 'MMMM YYYY',
};

const MILLICENT_DECIMAL_COUNT = 3;

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format many amounts.
const moneyFormatsByCurrency = new Map<string, Intl.NumberFormat>();

/** 1500 → "$15.00"; -500 → "−$5.00"; a rate of 15.5 → "$0.155". */
export function formatMoney(cents: number, currency: string): string {
  const format =
    moneyFormatsByCurrency.get(currency) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: getDecimalCount(currency),
      maximumFractionDigits:
        getDecimalCount(currency) + MILLICENT_DECIMAL_COUNT,
    });
  moneyFormatsByCurrency.set(currency, format);
  return `${cents < 0 ? '−' : ''}${format.format(Math.abs(cents) / getCentsPerUnit(currency))}`;
}

/** Formats in `timezone`, or in the device's time zone when it is omitted. */
export function formatInstant(
  instantMs: number,
  pattern: keyof typeof INSTANT_PATTERNS,
  timezone?: string,
): string {
  const instant = timezone ? moment.tz(instantMs, timezone) : moment(instantMs);
  return instant.format(INSTANT_PATTERNS[pattern]);
}

/** "2027-05" → "May 2027". */
export function formatMonth(month: string): string {
  return formatInstant(moment.utc(month).valueOf(), 'month', 'UTC');
}

/** "10 min", "2 h" or "1 h 30 min". Rounds up, as billing does. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "3 days ago". An instant after `nowMs` is treated as `nowMs`. */
export function formatAge(instantMs: number, nowMs: number): string {
  return moment(Math.min(instantMs, nowMs)).from(nowMs);
}

/** 84 → "80 m"; 2040 → "2.0 km"; 312_400 → "312 km". */
export function formatDistance(distanceMeters: number): string {
  const roundedMeters = Math.max(10, Math.round(distanceMeters / 10) * 10);
  return roundedMeters < 1000
    ? `${roundedMeters} m`
    : `${(distanceMeters / 1000).toFixed(distanceMeters < 100_000 ? 1 : 0)} km`;
}

/** 15 → "15 km/h". */
export function formatSpeed(speedKph: number): string {
  return `${Math.round(speedKph)} km/h`;
}

/** 13_700 → "13 km". Rounds down, because a range is an estimate that riders rely on. */
export function formatRange(rangeMeters: number): string {
  return rangeMeters < 1000
    ? formatDistance(rangeMeters)
    : `${Math.floor(rangeMeters / 1000)} km`;
}

/** (1, 'bike') → "1 bike"; (3, 'bike') → "3 bikes". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatBikeType(bikeType: BikeType): string {
  return BIKE_TYPE_LABELS[bikeType];
}

/** ('ebike', '04217') → "E-bike 04217". */
export function formatBikeName(bikeType: BikeType, bikeCode: string): string {
  return `${formatBikeType(bikeType)} ${bikeCode}`;
}

const PROBLEM_CATEGORY_LABELS: Record<ProblemCategory, string> = {
  brakes: 'Brakes',
  tires: 'Tires',
  gears: 'Gears',
  battery: 'Battery',
  lock: 'Lock',
  lights: 'Lights',
  seat: 'Seat',
  other: 'Other',
};

export function formatProblemCategory(category: ProblemCategory): string {
  return PROBLEM_CATEGORY_LABELS[category];
}
