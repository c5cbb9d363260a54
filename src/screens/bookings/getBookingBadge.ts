import {
  getBookingState,
  isBookingMember,
  isConfirmedOrActive,
} from '../../../domain/booking/booking';
import type {Booking, BookingState} from '../../../domain/schemas/booking';
import type {BadgeProps} from '../../components/feedback/Badge';

const BADGES: Record<BookingState, BadgeProps> = {
  pending_payment: {label: 'Confirming payment', tone: 'warning'},
  confirmed: {label: 'Confirmed', tone: 'success'},
  active: {label: 'In progress', tone: 'success'},
  completed: {label: 'Completed', tone: 'neutral'},
  cancelled: {label: 'Cancelled', tone: 'error'},
};

export function getBookingBadge(
  booking: Booking,
  userId: string,
  nowMs: number,
): BadgeProps {
  const state = getBookingState(booking, nowMs);
  if (!isConfirmedOrActive(state) || isBookingMember(booking, userId)) {
    return BADGES[state];
  }
  return booking.pendingUserIds.includes(userId)
    ? {label: 'Invited', tone: 'primary'}
    : {label: 'You declined', tone: 'neutral'};
}
