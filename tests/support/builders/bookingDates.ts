import {
  addDays,
  getStartDateRange,
} from '../../../domain/booking/bookingWindow';
import type {BookingPeriod} from '../../../domain/schemas/booking';

const hoursPastNoon = new Date().getUTCHours() - 12;

/** A zone in which it is about noon, so that no test on the real clock crosses midnight. */
export const NOON_TIMEZONE = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;

/** The date in `NOON_TIMEZONE`, `dayOffset` days from today. */
export function getFleetDate(dayOffset: number): string {
  return addDays(
    getStartDateRange(NOON_TIMEZONE, Date.now()).minDate,
    dayOffset,
  );
}

export function buildFullDay(dayOffset: number): BookingPeriod {
  return {kind: 'full_day', startDate: getFleetDate(dayOffset)};
}
