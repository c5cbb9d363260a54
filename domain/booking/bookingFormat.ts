import {
  formatBikeType,
  formatCount,
  formatInstant,
} from '../localization/format';
import type {Booking, BookingTerms} from '../schemas/booking';
import type {ReceiptLine} from '../schemas/receipt';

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

/** "Sat 15 May, 17:00", or "the end of Sat 15 May" for a window of whole days. */
export function formatWindowEnd({
  kind,
  windowEnd,
  timezone,
}: Pick<Booking, 'kind' | 'windowEnd' | 'timezone'>): string {
  return kind === 'half_day'
    ? formatInstant(windowEnd, 'dayTime', timezone)
    : `the end of ${formatInstant(windowEnd - 1, 'day', timezone)}`;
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
    label: `Booking, ${formatBookingLength(terms).toLowerCase()}`,
    detail: formatBookedBikes(terms),
    cents: terms.priceCents,
  };
}
