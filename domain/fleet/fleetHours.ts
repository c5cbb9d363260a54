import {sortBy} from 'es-toolkit';
import type {Moment} from 'moment';
import {moment} from '../moment';
import type {Fleet, HoursEntry} from '../schemas/fleet';
import {DAY_MS, HOUR_MS} from '../time';

interface OpeningStatus {
  isOpen: boolean;
  /** Null while open. */
  nextOpenAt: number | null;
}

// Yesterday's entry can run past midnight, and the next opening can be on
// today's weekday of next week.
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

/** Hours repeat weekly, and the week in which daylight saving begins is an hour shorter. */
const MAX_OPEN_DURATION_MS = 7 * DAY_MS - HOUR_MS;

export function getOpeningStatus(
  {hours, timezone}: Pick<Fleet, 'hours' | 'timezone'>,
  nowMs: number,
): OpeningStatus {
  if (hours.length === 0) {
    return {isOpen: true, nextOpenAt: null};
  }
  const intervals = getOpenIntervals({hours, timezone}, nowMs);
  if (
    intervals.some(({openAt, closeAt}) => openAt <= nowMs && nowMs < closeAt)
  ) {
    return {isOpen: true, nextOpenAt: null};
  }
  const laterOpenings = intervals
    .map(({openAt}) => openAt)
    .filter(openAt => openAt > nowMs);
  return {isOpen: false, nextOpenAt: Math.min(...laterOpenings)};
}

/** The first instant from `nowMs` at which the fleet is closed; null when it never closes. */
export function getClosingTime(
  fleet: Pick<Fleet, 'hours' | 'timezone'>,
  nowMs: number,
): number | null {
  let closingAt = nowMs;
  for (const {openAt, closeAt} of sortBy(getOpenIntervals(fleet, nowMs), [
    'openAt',
  ])) {
    if (openAt <= closingAt) {
      closingAt = Math.max(closingAt, closeAt);
    }
  }
  const isAlwaysOpen =
    fleet.hours.length === 0 || closingAt - nowMs > MAX_OPEN_DURATION_MS;
  return isAlwaysOpen ? null : closingAt;
}

function getOpenIntervals(
  {hours, timezone}: Pick<Fleet, 'hours' | 'timezone'>,
  nowMs: number,
) {
  // Dates are counted in UTC, where every day has 24 hours.
  const today = moment.utc(moment.tz(nowMs, timezone).format('YYYY-MM-DD'));
  return DAY_OFFSETS.flatMap(dayOffset => {
    const date = today.clone().add(dayOffset, 'days');
    return hours
      .filter(entry => entry.weekday === date.day())
      .map(entry => getOpenInterval(entry, date, timezone));
  });
}

function getOpenInterval(
  {open, close}: HoursEntry,
  date: Moment,
  timezone: string,
) {
  const closeDate = close <= open ? date.clone().add(1, 'day') : date;
  return {
    openAt: getInstant(date, open, timezone),
    closeAt: getInstant(closeDate, close, timezone),
  };
}

function getInstant(date: Moment, clockTime: string, timezone: string) {
  return moment
    .tz(`${date.format('YYYY-MM-DD')}T${clockTime}`, timezone)
    .valueOf();
}
