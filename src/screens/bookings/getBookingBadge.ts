import {
  getBookingState,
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
  const isInvited =
    booking.pendingUserIds.includes(userId) && isConfirmedOrActive(state);
  return isInvited ? {label: 'Invited', tone: 'primary'} : BADGES[state];
}
