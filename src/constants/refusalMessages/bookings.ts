import type {BookingRefusalReason} from '../../../domain/callables/bookings';
import {
  MAX_BOOKING_ADVANCE_DAYS,
  MAX_BOOKING_DAY_COUNT,
  MAX_UNPAID_BOOKING_COUNT,
} from '../../../domain/limits';
import {formatCount} from '../../../domain/localization/format';
import type {MessageTable} from './messageTable';

export const bookingMessages: MessageTable<BookingRefusalReason> = {
  bike_needed_for_booking:
    'The last bikes of this type are held for a booking. Try another type or fleet.',
  booking_bike_mismatch: 'Your booking is for another fleet or bike type.',
  booking_bikes_in_use: 'All the bikes in this booking are being ridden.',
  booking_cancelled: 'This booking was cancelled.',
  booking_capacity_exceeded: ({remainingCount = 0}) =>
    remainingCount === 0
      ? 'No bikes of this type are left for that time. Try another time or type.'
      : `Only ${formatCount(remainingCount, 'bike')} left for that time. Book fewer or try another time.`,
  booking_day_count_invalid: `A multi-day booking lasts from 2 to ${MAX_BOOKING_DAY_COUNT} days.`,
  booking_ended: 'This booking has ended.',
  booking_in_past: 'That time has passed. Choose a later one.',
  booking_not_cancellable:
    'This booking has started. It can be cancelled only if nobody has ridden and no bike is available or one wouldn’t unlock.',
  booking_not_found: 'This booking isn’t available to you.',
  booking_not_started: 'Your booking hasn’t started yet.',
  booking_outside_hours: 'The fleet is closed then. Choose another time.',
  booking_payment_pending:
    'We’re still confirming the payment for this booking. Try again in a minute.',
  booking_time_skipped:
    'The clocks change that night and skip that time. Choose another.',
  booking_too_far_ahead: `You can book up to ${MAX_BOOKING_ADVANCE_DAYS} days ahead.`,
  booking_total_changed:
    'The total has changed, so nothing was booked or charged. Check it and confirm again.',
  booking_type_not_offered:
    'This fleet doesn’t take bookings for that bike type.',
  invite_for_other_account: 'This invite was sent to another email address.',
  invite_limit_reached:
    'Every bike in this booking has a rider. The organizer takes one of them.',
  invite_not_found: 'This invite was withdrawn, or the link is incomplete.',
  invitee_is_organizer: 'One bike is already yours. Invite the other riders.',
  invitee_without_access: ({email = 'That rider'}) =>
    `${email} doesn’t have access to this private fleet.`,
  no_show_limit_reached:
    'Two of your bookings went unused in the last 30 days, so this one has to be paid now. Choose Pay now.',
  organizer_payment_failed: ({declineReason}) =>
    [
      'The organizer’s card couldn’t be charged.',
      declineReason,
      'We’ve asked them to change it.',
    ]
      .filter(Boolean)
      .join(' '),
  pending_booking_limit_reached:
    'We’re still confirming the payments for your last bookings. Try again in a few minutes.',
  unpaid_booking_limit_reached: `You already have ${MAX_UNPAID_BOOKING_COUNT} bookings that aren’t paid yet. Pay for this one now, or cancel one of them.`,
};
