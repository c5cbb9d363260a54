import {
  getBookingState,
  isBookingMember,
  isConfirmedOrActive,
} from '../../../domain/booking/booking';
import type {Locale} from '../../../domain/localization/locale';
import type {Booking, BookingState} from '../../../domain/schemas/booking';
import type {BadgeProps} from '../../components/feedback/Badge';

const STATE_TONES: Record<BookingState, BadgeProps['tone']> = {
  pending_payment: 'warning',
  confirmed: 'success',
  active: 'success',
  completed: 'neutral',
  cancelled: 'error',
};

export function getBookingBadge(
  {t}: Locale,
  booking: Booking,
  userId: string,
  nowMs: number,
): BadgeProps {
  const state = getBookingState(booking, nowMs);
  if (!isConfirmedOrActive(state) || isBookingMember(booking, userId)) {
    return {label: t(`booking.state.${state}`), tone: STATE_TONES[state]};
  }
  return booking.pendingUserIds.includes(userId)
    ? {label: t('booking.state.invited'), tone: 'primary'}
    : {label: t('booking.state.declined'), tone: 'neutral'};
}
