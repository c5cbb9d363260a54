import {range} from 'es-toolkit';
import type {HoursEntry} from '../../domain/schemas/fleet';
import {DAY_MS, MINUTE_MS} from '../../domain/time';
import type {Feed, LoadReport} from './readFeed';

const DAY_MINUTES = DAY_MS / MINUTE_MS;
const WEEKDAY_NAMES = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];

// The subset of OpenStreetMap's opening_hours that weekly hours can express. "ph" and
// "sh" are public and school holidays, which are ignored.
const WEEKDAY = `(?:${WEEKDAY_NAMES.join('|')})`;
const DAY_RANGE = `(?:${WEEKDAY}(?:-${WEEKDAY})?|ph|sh)`;
const TIME_RANGE = '[0-4]?\\d:[0-5]\\d-[0-4]?\\d:[0-5]\\d';
const RULE_PATTERN = new RegExp(
  `^(${DAY_RANGE}(?:,${DAY_RANGE})*)?(${TIME_RANGE}(?:,${TIME_RANGE})*|off|closed)?$`,
);

/** Minutes from the midnight that starts `weekday`. They can exceed one day. */
interface OpenPeriod {
  weekday: number;
  startMinute: number;
  endMinute: number;
}

/** From `opening_hours` in GBFS 3, or from system_hours.json in GBFS 2. */
export function convertHours(
  {system, rentalHours}: Feed,
  {notes}: LoadReport,
): HoursEntry[] {
  const {opening_hours} = system;
  const periods = opening_hours
    ? parseOpeningHours(opening_hours)
    : getRentalPeriods(rentalHours);
  if (opening_hours && periods.length === 0) {
    notes.push(
      `opening_hours "${opening_hours}" is not a weekly schedule, so the fleet is always open.`,
    );
  }
  const entries = periods.flatMap(splitAtMidnight);
  const isAlwaysOpen = range(7).every(day =>
    entries.some(
      ({weekday, open, close}) =>
        weekday === day && open === '00:00' && close === '24:00',
    ),
  );
  return isAlwaysOpen ? [] : entries;
}

/** Riders are not members of the operator, so the hours for `nonmember` apply if there are any. */
function getRentalPeriods(rentalHours: Feed['rentalHours']): OpenPeriod[] {
  const nonmemberHours = rentalHours.filter(({user_types}) =>
    user_types.includes('nonmember'),
  );
  return (nonmemberHours.length > 0 ? nonmemberHours : rentalHours).flatMap(
    ({days, start_time, end_time}) =>
      days
        .flatMap(day => parseDayRange(day.slice(0, 2).toLowerCase()))
        .map(weekday => createPeriod(weekday, start_time, end_time)),
  );
}

/** A rule after ";" replaces the hours of its days, and one after "," adds to them. Empty when unsupported. */
function parseOpeningHours(text: string): OpenPeriod[] {
  const ruleGroups = text
    .toLowerCase()
    .replace(/\s/g, '')
    .replaceAll('24/7', '00:00-24:00')
    .split(';')
    .filter(Boolean);
  let periods: OpenPeriod[] = [];
  for (const ruleGroup of ruleGroups) {
    for (const [index, ruleText] of ruleGroup
      .split(/(?<=\d|off),(?=[a-z])/)
      .entries()) {
      const rule = parseRule(ruleText);
      if (!rule) {
        return [];
      }
      if (index === 0 || rule.periods.length === 0) {
        periods = periods.filter(
          ({weekday}) => !rule.weekdays.includes(weekday),
        );
      }
      periods.push(...rule.periods);
    }
  }
  return periods;
}

function parseRule(text: string) {
  const [match, dayRanges = 'su-sa', timeRanges = '00:00-24:00'] =
    RULE_PATTERN.exec(text) ?? [];
  if (!match) {
    return null;
  }
  const weekdays = dayRanges.split(',').flatMap(parseDayRange);
  const periods = [...timeRanges.matchAll(/([\d:]+)-([\d:]+)/g)].flatMap(
    ([, startTime = '', endTime = '']) =>
      weekdays.map(weekday => createPeriod(weekday, startTime, endTime)),
  );
  return {weekdays, periods};
}

/** "fr-mo" → 5, 6, 0, 1. Empty for a name that is no weekday. */
function parseDayRange(dayRange: string): number[] {
  const [firstDay = -1, lastDay = firstDay] = dayRange
    .split('-')
    .map(name => WEEKDAY_NAMES.indexOf(name));
  const dayCount = firstDay < 0 ? 0 : ((lastDay - firstDay + 7) % 7) + 1;
  return range(dayCount).map(offset => (firstDay + offset) % 7);
}

function createPeriod(
  weekday: number,
  startTime: string,
  endTime: string,
): OpenPeriod {
  const startMinute = parseMinutes(startTime);
  const endMinute = parseMinutes(endTime);
  return {
    weekday,
    startMinute,
    endMinute: endMinute <= startMinute ? endMinute + DAY_MINUTES : endMinute,
  };
}

/** Feeds write an inclusive end, so "22:59:59" is 23:00 and "23:59" is 24:00. */
function parseMinutes(time: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  const totalMinutes = hours * 60 + minutes + Math.round(seconds / 60);
  return totalMinutes === DAY_MINUTES - 1 ? DAY_MINUTES : totalMinutes;
}

function splitAtMidnight({
  weekday,
  startMinute,
  endMinute,
}: OpenPeriod): HoursEntry[] {
  return range(
    Math.floor(startMinute / DAY_MINUTES),
    Math.ceil(endMinute / DAY_MINUTES),
  ).map(dayOffset => {
    const midnightMinute = dayOffset * DAY_MINUTES;
    return {
      weekday: (weekday + dayOffset) % 7,
      open: formatMinutes(Math.max(startMinute - midnightMinute, 0)),
      close: formatMinutes(Math.min(endMinute - midnightMinute, DAY_MINUTES)),
    };
  });
}

function formatMinutes(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
