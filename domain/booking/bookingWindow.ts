import {range} from 'es-toolkit';
import {getOpeningStatus} from '../fleet/fleetHours';
import {MAX_BOOKING_ADVANCE_DAYS, MAX_BOOKING_DAY_COUNT} from '../limits';
import {moment} from '../moment';
import type {BookingPeriod, BookingWindow} from '../schemas/booking';
import type {Fleet} from '../schemas/fleet';
import {HOUR_MS} from '../time';

export const HALF_DAY_HOURS = 4;

const DATE_PATTERN = 'YYYY-MM-DD';

const HALF_HOUR_TIMES = range(24)
  .map(hour => String(hour).padStart(2, '0'))
  .flatMap(hour => [`${hour}:00`, `${hour}:30`]);

type FleetSchedule = Pick<Fleet, 'hours' | 'timezone'>;

/** Dates are counted in UTC, where every day has 24 hours. */
export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_PATTERN);
}

function getLocalDate(instantMs: number, timezone: string): string {
  return moment.tz(instantMs, timezone).format(DATE_PATTERN);
}

/** The first and the last date on which a booking made at `nowMs` can start. */
export function getStartDateRange(timezone: string, nowMs: number) {
  const minDate = getLocalDate(nowMs, timezone);
  return {minDate, maxDate: addDays(minDate, MAX_BOOKING_ADVANCE_DAYS)};
}

/** Calendar days, so a clock change does not alter the count. */
export function getDayCount(period: BookingPeriod): number {
  return period.kind === 'multi_day'
    ? moment.utc(period.endDate).diff(moment.utc(period.startDate), 'days') + 1
    : 1;
}

export function getBookingWindow(
  period: BookingPeriod,
  timezone: string,
): BookingWindow {
  if (period.kind === 'half_day') {
    const windowStart = moment
      .tz(`${period.startDate}T${period.startTime}`, timezone)
      .valueOf();
    return {windowStart, windowEnd: windowStart + HALF_DAY_HOURS * HOUR_MS};
  }
  const nextDate = addDays(period.startDate, getDayCount(period));
  return {
    windowStart: moment.tz(period.startDate, timezone).valueOf(),
    windowEnd: moment.tz(nextDate, timezone).valueOf(),
  };
}

/** Why `period` cannot be booked at `nowMs`, or null. The current day can be booked. */
export function getPeriodBlocker(
  period: BookingPeriod,
  fleet: FleetSchedule,
  nowMs: number,
) {
  const {minDate, maxDate} = getStartDateRange(fleet.timezone, nowMs);
  const {windowStart, windowEnd} = getBookingWindow(period, fleet.timezone);
  const dayCount = getDayCount(period);
  const isHalfDay = period.kind === 'half_day';

  if (isHalfDay ? windowStart < nowMs : period.startDate < minDate) {
    return 'booking_in_past';
  }
  if (period.startDate > maxDate) {
    return 'booking_too_far_ahead';
  }
  if (
    period.kind === 'multi_day' &&
    (dayCount < 2 || dayCount > MAX_BOOKING_DAY_COUNT)
  ) {
    return 'booking_day_count_invalid';
  }
  // moment moves a time that daylight saving skips to the next valid one.
  if (
    isHalfDay &&
    moment.tz(windowStart, fleet.timezone).format('HH:mm') !== period.startTime
  ) {
    return 'booking_time_skipped';
  }
  const {nextOpenAt} = getOpeningStatus(fleet, Math.max(windowStart, nowMs));
  return nextOpenAt !== null && (isHalfDay || nextOpenAt >= windowEnd)
    ? 'booking_outside_hours'
    : null;
}

/** The times at which a half-day can start on `startDate`. */
export function getHalfDayStartTimes(
  startDate: string,
  fleet: FleetSchedule,
  nowMs: number,
): string[] {
  return HALF_HOUR_TIMES.filter(
    startTime =>
      !getPeriodBlocker({kind: 'half_day', startDate, startTime}, fleet, nowMs),
  );
}
