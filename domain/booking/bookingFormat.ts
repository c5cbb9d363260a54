import {
  formatBikeType,
  formatCount,
  formatInstant,
} from '../localization/format';
import {moment} from '../moment';
import type {Booking, BookingTerms} from '../schemas/booking';
import type {ReceiptLine} from '../schemas/receiptLine';

/** In fleet time: "Sat 15 May, 13:00–17:00", "Sat 15 May, all day" or "Sat 15 May – Mon 17 May". */
export function formatBookingWindow({
  kind,
  windowStart,
  windowEnd,
  timezone,
}: Pick<Booking, 'kind' | 'windowStart' | 'windowEnd' | 'timezone'>): string {
  const firstDay = formatInstant(windowStart, 'day', timezone);
  switch (kind) {
    case 'half_day':
      return `${formatInstant(windowStart, 'dayTime', timezone)}–${formatInstant(windowEnd, 'time', timezone)}`;
    case 'full_day':
      return `${firstDay}, all day`;
    case 'multi_day':
      return `${firstDay} – ${formatInstant(windowEnd - 1, 'day', timezone)}`;
  }
}

/**
 * An exclusive deadline in `timezone`: "17:00 today", "midnight tonight", "Sat 17:00" or
 * "midnight on Saturday night", and with its date from a week ahead.
 */
export function formatDeadline(
  deadlineMs: number,
  timezone: string,
  nowMs: number,
): string {
  // Midnight belongs to the day that it ends.
  const lastInstantMs = deadlineMs - 1;
  const dayOffset = moment
    .tz(lastInstantMs, timezone)
    .startOf('day')
    .diff(moment.tz(nowMs, timezone).startOf('day'), 'days');
  const time = formatInstant(deadlineMs, 'time', timezone);
  const isMidnight = isStartOfDay(deadlineMs, timezone);
  if (dayOffset === 0) {
    return isMidnight ? 'midnight tonight' : `${time} today`;
  }
  if (dayOffset === 1) {
    return isMidnight ? 'midnight tomorrow night' : `${time} tomorrow`;
  }
  if (dayOffset > 1 && dayOffset < 7) {
    return isMidnight
      ? `midnight on ${moment.tz(lastInstantMs, timezone).format('dddd')} night`
      : formatInstant(deadlineMs, 'weekdayTime', timezone);
  }
  return formatDeadlineDate(deadlineMs, timezone);
}

/** For text that is read later, such as mail: "Sat 15 May, 17:00" or "the end of Sat 15 May". */
export function formatDeadlineDate(
  deadlineMs: number,
  timezone: string,
): string {
  return isStartOfDay(deadlineMs, timezone)
    ? `the end of ${formatInstant(deadlineMs - 1, 'day', timezone)}`
    : formatInstant(deadlineMs, 'dayTime', timezone);
}

export function isStartOfDay(instantMs: number, timezone: string): boolean {
  return !moment.tz(instantMs - 1, timezone).isSame(instantMs, 'day');
}

/** "Half day", "Full day" or "3 days". */
export function formatBookingLength({
  kind,
  dayCount,
}: Pick<Booking, 'kind' | 'dayCount'>): string {
  return {
    half_day: 'Half day',
    full_day: 'Full day',
    multi_day: formatCount(dayCount, 'day'),
  }[kind];
}

/** "2 × E-bike". */
export function formatBookedBikes({
  quantity,
  bikeType,
}: Pick<Booking, 'quantity' | 'bikeType'>): string {
  return `${quantity} × ${formatBikeType(bikeType)}`;
}

export function getBookingLine(terms: BookingTerms): ReceiptLine {
  return {
    kind: 'booking',
    bookingKind: terms.kind,
    dayCount: terms.dayCount,
    quantity: terms.quantity,
    bikeType: terms.bikeType,
    cents: terms.priceCents,
  };
}
