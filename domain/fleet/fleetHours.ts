import type {Moment} from 'moment';
import {moment} from '../moment';
import type {Fleet, HoursEntry} from '../schemas/fleet';

interface OpeningStatus {
  isOpen: boolean;
  /** Null while open. */
  nextOpenAt: number | null;
}

// Yesterday's entry can run past midnight, and the next opening can be on
// today's weekday of next week.
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

export function getOpeningStatus(
  {hours, timezone}: Pick<Fleet, 'hours' | 'timezone'>,
  nowMs: number,
): OpeningStatus {
  if (hours.length === 0) {
    return {isOpen: true, nextOpenAt: null};
  }
  // Dates are counted in UTC, where every day has 24 hours.
  const today = moment.utc(moment.tz(nowMs, timezone).format('YYYY-MM-DD'));
  const intervals = DAY_OFFSETS.flatMap(dayOffset => {
    const date = today.clone().add(dayOffset, 'days');
    return hours
      .filter(entry => entry.weekday === date.day())
      .map(entry => getOpenInterval(entry, date, timezone));
  });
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
