// Rider-facing formats, shared by screens, receipts and mail. Of Intl they use only decimal and
// currency NumberFormat.format: Hermes lacks RelativeTimeFormat, and its dates vary by OS version.
import type {Moment} from 'moment';
import {getCentsPerUnit, getDecimalCount} from '../billing/money';
import {moment} from '../moment';
import type {BikeType, Operator, ParkingArea} from '../schemas/fleet';
import type {ProblemCategory} from '../schemas/support';
import {MINUTE_MS} from '../time';
import type {Locale} from './locale';

/** Each example is English on a 24-hour phone outside the US. */
type InstantPattern =
  | 'time' // 07:00
  | 'exactTime' // 07:00:09
  | 'exactDayTime' // 11 May, 07:00:09
  | 'weekday' // Tuesday
  | 'shortWeekday' // Tue
  | 'weekdayTime' // Tue 07:00
  | 'day' // Tue 11 May
  | 'dayTime' // Tue 11 May, 07:00
  | 'date' // 11 May 2027
  | 'dateTime' // 11 May 2027, 07:00
  | 'month'; // May 2027

const MILLICENT_DECIMAL_COUNT = 3;
const PERCENT_DECIMAL_COUNT = 4;

const METRIC_UNITS = {
  short: {name: 'meters', meters: 1},
  long: {name: 'kilometers', meters: 1000},
  speed: 'kilometersPerHour',
} as const;
const IMPERIAL_UNITS = {
  short: {name: 'feet', meters: 0.3048},
  long: {name: 'miles', meters: 1609.344},
  speed: 'milesPerHour',
} as const;

/** An age uses the first unit whose rounded count is below `limit`. */
const AGE_UNITS = [
  {unit: 'seconds', limit: 45},
  {unit: 'minutes', limit: 45},
  {unit: 'hours', limit: 22},
  {unit: 'days', limit: 26},
  {unit: 'months', limit: 11},
] as const;

/** 1500 → "$15.00" or "15,00 €"; -500 → "−$5.00"; a rate of 15.5 → "$0.155". */
export function formatMoney(
  locale: Locale,
  cents: number,
  currency: string,
): string {
  const format = locale.getNumberFormat({
    style: 'currency',
    currency,
    minimumFractionDigits: getDecimalCount(currency),
    maximumFractionDigits: getDecimalCount(currency) + MILLICENT_DECIMAL_COUNT,
  });
  return `${cents < 0 ? '−' : ''}${format.format(Math.abs(cents) / getCentsPerUnit(currency))}`;
}

/** 5.5 → "5.5%" or "5,5 %". */
export function formatPercent(locale: Locale, percent: number): string {
  const value = locale
    .getNumberFormat({maximumFractionDigits: PERCENT_DECIMAL_COUNT})
    .format(percent);
  return locale.t('formats.percent', {value});
}

/** Formats in `timezone`, or in the device's time zone when it is omitted. */
export function formatInstant(
  locale: Locale,
  instantMs: number,
  pattern: InstantPattern,
  timezone?: string,
): string {
  const {t} = locale;
  const instant = timezone ? moment.tz(instantMs, timezone) : moment(instantMs);
  switch (pattern) {
    case 'time':
      return formatTime(locale, instant);
    case 'exactTime':
      return formatTime(locale, instant, 'mm:ss');
    case 'exactDayTime':
      return `${formatDate(locale, instant, 'monthDay')}, ${formatTime(locale, instant, 'mm:ss')}`;
    case 'weekday':
      return getListItem(t('formats.weekdayNames'), instant.day());
    case 'shortWeekday':
      return formatShortWeekday(locale, instant);
    case 'weekdayTime':
      return `${formatShortWeekday(locale, instant)} ${formatTime(locale, instant)}`;
    case 'day':
    case 'date':
      return formatDate(locale, instant, pattern);
    case 'dayTime':
      return `${formatDate(locale, instant, 'day')}, ${formatTime(locale, instant)}`;
    case 'dateTime':
      return `${formatDate(locale, instant, 'date')}, ${formatTime(locale, instant)}`;
    case 'month':
      return t('formats.month', {
        month: getListItem(t('formats.monthNames'), instant.month()),
        year: String(instant.year()),
      });
  }
}

/** "2027-05" → "May 2027". */
export function formatMonth(locale: Locale, month: string): string {
  return formatInstant(locale, moment.utc(month).valueOf(), 'month', 'UTC');
}

/** "13:30" → "13:30" or "1:30 PM". */
export function formatClockTime(locale: Locale, clockTime: string): string {
  return formatTime(locale, moment.utc(clockTime, 'HH:mm'));
}

/** "10 min", "2 h" or "1 h 30 min". Rounds up, as billing does. */
export function formatDuration({t}: Locale, durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('formats.duration.minutes', {minutes});
  }
  return minutes === 0
    ? t('formats.duration.hours', {hours})
    : t('formats.duration.hoursAndMinutes', {hours, minutes});
}

/** 30 → "30 seconds"; 61 → "2 minutes". */
export function formatDelay({t}: Locale, seconds: number): string {
  return seconds < 60
    ? t('formats.delay.seconds', {count: seconds})
    : t('formats.delay.minutes', {count: Math.ceil(seconds / 60)});
}

/** "3 days ago". An instant after `nowMs` is treated as `nowMs`. */
export function formatAge(
  {t}: Locale,
  instantMs: number,
  nowMs: number,
): string {
  const age = moment.duration(Math.max(0, nowMs - instantMs));
  const ageUnit =
    AGE_UNITS.find(({unit, limit}) => Math.round(age.as(unit)) < limit)?.unit ??
    'years';
  return t(`formats.age.${ageUnit}`, {count: Math.round(age.as(ageUnit))});
}

/** 84 → "80 m" or "280 ft"; 2040 → "2.0 km" or "1.3 mi"; 312_400 → "312 km". */
export function formatDistance(locale: Locale, distanceMeters: number): string {
  const {short, long} = getUnits(locale);
  const shortValue = Math.round(distanceMeters / short.meters / 10) * 10;
  if (shortValue < 1000) {
    return locale.t(`formats.unit.${short.name}`, {
      value: Math.max(10, shortValue),
    });
  }
  const longValue = distanceMeters / long.meters;
  const decimalCount = longValue < 100 ? 1 : 0;
  const format = locale.getNumberFormat({
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
  return locale.t(`formats.unit.${long.name}`, {
    value: format.format(longValue),
  });
}

/** 15 → "15 km/h" or "9 mph". */
export function formatSpeed(locale: Locale, speedKph: number): string {
  const {long, speed} = getUnits(locale);
  return locale.t(`formats.unit.${speed}`, {
    value: Math.round((speedKph * 1000) / long.meters),
  });
}

/** 13_700 → "13 km" or "8 mi". Rounds down, because a range is an estimate that riders rely on. */
export function formatRange(locale: Locale, rangeMeters: number): string {
  const {long} = getUnits(locale);
  const value = Math.floor(rangeMeters / long.meters);
  return value < 1
    ? formatDistance(locale, rangeMeters)
    : locale.t(`formats.unit.${long.name}`, {value});
}

export function formatBikeType({t}: Locale, bikeType: BikeType): string {
  return t(`common.bikeType.${bikeType}`);
}

/** ('ebike', '04217') → "E-bike 04217". */
export function formatBikeName(
  locale: Locale,
  bikeType: BikeType,
  bikeCode: string,
): string {
  return `${formatBikeType(locale, bikeType)} ${bikeCode}`;
}

export function formatOperatorName(
  {t}: Locale,
  {name}: Pick<Operator, 'name'>,
): string {
  return name ?? t('common.fallbackName.operator');
}

export function formatParkingAreaName(
  {t}: Locale,
  {name}: Pick<ParkingArea, 'name'>,
): string {
  return name ?? t('common.fallbackName.parkingArea');
}

export function formatTaxLabel(
  {t}: Locale,
  {taxLabel}: Pick<Operator, 'taxLabel'>,
): string {
  return taxLabel ?? t('common.fallbackName.tax');
}

export function formatProblemCategory(
  {t}: Locale,
  category: ProblemCategory,
): string {
  return t(`common.problemCategory.${category}`);
}

function formatTime(
  {t, uses24HourClock}: Locale,
  instant: Moment,
  minutePattern = 'mm',
): string {
  if (uses24HourClock) {
    return instant.format(`HH:${minutePattern}`);
  }
  return t(instant.hour() < 12 ? 'formats.beforeNoon' : 'formats.afterNoon', {
    time: instant.format(`h:${minutePattern}`),
  });
}

function formatDate(
  locale: Locale,
  instant: Moment,
  pattern: 'monthDay' | 'day' | 'date',
): string {
  const {t, formatTag} = locale;
  const order = formatTag.endsWith('-US') ? 'monthFirst' : 'dayFirst';
  return t(`formats.${order}.${pattern}`, {
    weekday: formatShortWeekday(locale, instant),
    day: String(instant.date()),
    month: getListItem(t('formats.shortMonthNames'), instant.month()),
    year: String(instant.year()),
  });
}

function formatShortWeekday({t}: Locale, instant: Moment): string {
  return getListItem(t('formats.shortWeekdayNames'), instant.day());
}

function getListItem(commaSeparatedList: string, index: number): string {
  return commaSeparatedList.split(',')[index] ?? '';
}

function getUnits({usesMetricSystem}: Locale) {
  return usesMetricSystem ? METRIC_UNITS : IMPERIAL_UNITS;
}
