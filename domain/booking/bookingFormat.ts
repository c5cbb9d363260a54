import {formatBikeType, formatInstant} from '../localization/format';
import type {Locale} from '../localization/locale';
import {moment} from '../moment';
import type {Booking, BookingTerms} from '../schemas/booking';
import type {ReceiptLine} from '../schemas/receiptLine';

/** In fleet time: "Sat 15 May, 13:00–17:00", "Sat 15 May, all day" or "Sat 15 May – Mon 17 May". */
export function formatBookingWindow(
  locale: Locale,
  {
    kind,
    windowStart,
    windowEnd,
    timezone,
  }: Pick<Booking, 'kind' | 'windowStart' | 'windowEnd' | 'timezone'>,
): string {
  const {t} = locale;
  const firstDay = formatInstant(locale, windowStart, 'day', timezone);
  switch (kind) {
    case 'half_day':
      return `${formatInstant(locale, windowStart, 'dayTime', timezone)}–${formatInstant(locale, windowEnd, 'time', timezone)}`;
    case 'full_day':
      return t('booking.allDay', {day: firstDay});
    case 'multi_day':
      return `${firstDay} – ${formatInstant(locale, windowEnd - 1, 'day', timezone)}`;
  }
}

/**
 * An exclusive deadline in `timezone`: "17:00 today", "midnight tonight", "Sat 17:00" or
 * "midnight on Saturday night", and with its date from a week ahead.
 */
export function formatDeadline(
  locale: Locale,
  deadlineMs: number,
  timezone: string,
  nowMs: number,
): string {
  const {t} = locale;
  // Midnight belongs to the day that it ends.
  const lastInstantMs = deadlineMs - 1;
  const dayOffset = moment
    .tz(lastInstantMs, timezone)
    .startOf('day')
    .diff(moment.tz(nowMs, timezone).startOf('day'), 'days');
  const time = formatInstant(locale, deadlineMs, 'time', timezone);
  const isMidnight = isStartOfDay(deadlineMs, timezone);
  if (dayOffset === 0) {
    return isMidnight
      ? t('booking.deadline.todayMidnight')
      : t('booking.deadline.today', {time});
  }
  if (dayOffset === 1) {
    return isMidnight
      ? t('booking.deadline.tomorrowMidnight')
      : t('booking.deadline.tomorrow', {time});
  }
  if (dayOffset > 1 && dayOffset < 7) {
    return isMidnight
      ? t('booking.deadline.weekdayMidnight', {
          weekday: formatInstant(locale, lastInstantMs, 'weekday', timezone),
        })
      : t('booking.deadline.day', {
          dayTime: formatInstant(locale, deadlineMs, 'weekdayTime', timezone),
        });
  }
  return formatDeadlineDate(locale, deadlineMs, timezone);
}

/** For text that is read later, such as mail: "Sat 15 May, 17:00" or "the end of Sat 15 May". */
export function formatDeadlineDate(
  locale: Locale,
  deadlineMs: number,
  timezone: string,
): string {
  const {t} = locale;
  return isStartOfDay(deadlineMs, timezone)
    ? t('booking.deadline.dayMidnight', {
        day: formatInstant(locale, deadlineMs - 1, 'day', timezone),
      })
    : t('booking.deadline.day', {
        dayTime: formatInstant(locale, deadlineMs, 'dayTime', timezone),
      });
}

export function isStartOfDay(instantMs: number, timezone: string): boolean {
  return !moment.tz(instantMs - 1, timezone).isSame(instantMs, 'day');
}

/** "Half day", "Full day" or "3 days". */
export function formatBookingLength(
  {t}: Locale,
  {kind, dayCount}: Pick<Booking, 'kind' | 'dayCount'>,
): string {
  return {
    half_day: t('booking.length.halfDay'),
    full_day: t('booking.length.fullDay'),
    multi_day: t('booking.length.days', {count: dayCount}),
  }[kind];
}

/** "2 × E-bike". */
export function formatBookedBikes(
  locale: Locale,
  {quantity, bikeType}: Pick<Booking, 'quantity' | 'bikeType'>,
): string {
  return `${quantity} × ${formatBikeType(locale, bikeType)}`;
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
