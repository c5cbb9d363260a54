import type {Locale} from '../localization/locale';
import type {Booking} from '../schemas/booking';
import {HOUR_MS, MINUTE_MS} from '../time';
import {isBookingMember, isConfirmedOrActive} from './booking';
import {formatBookingWindow, formatDeadline} from './bookingFormat';

/** iOS keeps 64 scheduled notifications for an app, and each booking has two. */
const MAX_BOOKING_COUNT = 25;

const HALF_DAY_LEAD_MS = {start: HOUR_MS, end: 30 * MINUTE_MS};
/** A window of whole days starts and ends at midnight, so its reminders have longer lead times. */
const WHOLE_DAY_LEAD_MS = {start: 6 * HOUR_MS, end: 2 * HOUR_MS};

/** `bookings` are ordered by `windowStart`. */
export function getBookingReminders(
  locale: Locale,
  bookings: Booking[],
  userId: string,
) {
  const {t} = locale;
  return bookings
    .filter(({state}) => isConfirmedOrActive(state))
    .filter(booking => isBookingMember(booking, userId))
    .slice(0, MAX_BOOKING_COUNT)
    .flatMap(booking => {
      const leadMs =
        booking.kind === 'half_day' ? HALF_DAY_LEAD_MS : WHOLE_DAY_LEAD_MS;
      const target = {kind: 'booking', id: booking.id} as const;
      const endReminderAt = booking.windowEnd - leadMs.end;
      return [
        {
          id: `${booking.id}-start`,
          title: t('booking.reminder.startTitle'),
          body: t('booking.reminder.startBody', {
            fleetName: booking.fleetName,
            window: formatBookingWindow(locale, booking),
          }),
          target,
          triggerAt: booking.windowStart - leadMs.start,
        },
        {
          id: `${booking.id}-end`,
          title: t('booking.reminder.endTitle'),
          body: t('booking.reminder.endBody', {
            deadline: formatDeadline(
              locale,
              booking.windowEnd,
              booking.timezone,
              endReminderAt,
            ),
          }),
          target,
          triggerAt: endReminderAt,
        },
      ];
    });
}
