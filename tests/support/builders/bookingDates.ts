import {
  addDays,
  getStartDateRange,
} from '../../../domain/booking/bookingWindow';
import type {BookingPeriod} from '../../../domain/schemas/booking';
import {INITIAL_TIME_MS} from '../server/server';

/** The zone in which `INITIAL_TIME_MS` is noon. */
export const NOON_TIMEZONE = 'Etc/GMT-4';

/** The date in `NOON_TIMEZONE`, `dayOffset` days from today. */
export function getFleetDate(dayOffset: number): string {
  return addDays(
    getStartDateRange(NOON_TIMEZONE, INITIAL_TIME_MS).minDate,
    dayOffset,
  );
}

export function buildFullDay(dayOffset: number): BookingPeriod {
  return {kind: 'full_day', startDate: getFleetDate(dayOffset)};
}
