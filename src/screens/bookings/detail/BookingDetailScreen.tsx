import {
  getInviteBlocker,
  getUnlockBlocker,
  isBookingMember,
} from '../../../../domain/booking/booking';
import type {Booking} from '../../../../domain/schemas/booking';
import {AsyncContent} from '../../../components/feedback/AsyncContent';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {Text} from '../../../components/layout/Text';
import {useBookingDetail} from '../../../hooks/bookings/useBookingDetail';
import {BookingSummary} from '../BookingSummary';
import {getBookingBadge} from '../getBookingBadge';
import {BookingStatusBanner} from './BookingStatusBanner';
import {CancelBookingButton} from './CancelBookingButton';
import {FailedUnlockBanner} from './FailedUnlockBanner';
import {InviteButtons} from './InviteButtons';
import {PaymentSection} from './PaymentSection';
import {RidersSection} from './RidersSection';
import {UnlockButtons} from './UnlockButtons';

export function BookingDetailScreen() {
  const {booking, receipt, status, retry, userId, nowMs} = useBookingDetail();
  const isOrganizer = booking?.organizerId === userId;

  return (
    <Screen
      title="Booking"
      footer={booking && renderFooter(booking, userId, nowMs)}>
      <AsyncContent
        status={status}
        hasContent={Boolean(booking)}
        onRetry={retry}>
        {booking ? (
          <>
            {isBookingMember(booking, userId) && (
              <BookingStatusBanner
                booking={booking}
                receipt={receipt}
                nowMs={nowMs}
              />
            )}
            {isOrganizer && (
              <FailedUnlockBanner booking={booking} nowMs={nowMs} />
            )}
            <BookingSummary
              terms={booking}
              badge={getBookingBadge(booking, userId, nowMs)}
              organizerName={isOrganizer ? undefined : booking.organizerName}
            />
            {isOrganizer && booking.quantity > 1 && (
              <RidersSection booking={booking} nowMs={nowMs} />
            )}
            {isOrganizer && receipt !== undefined && (
              <>
                <PaymentSection
                  booking={booking}
                  receipt={receipt}
                  nowMs={nowMs}
                />
                <CancelBookingButton
                  booking={booking}
                  receipt={receipt}
                  nowMs={nowMs}
                />
              </>
            )}
            {!isOrganizer && !getInviteBlocker(booking, nowMs) && (
              <>
                <Text color="textSecondary">
                  The organizer pays for your bike, so you don’t need a card.
                </Text>
                {isBookingMember(booking, userId) && (
                  <InviteButtons bookingId={booking.id} hasAccepted />
                )}
              </>
            )}
          </>
        ) : (
          <EmptyState
            illustration="calendar"
            title="This booking isn’t available"
            message="You’re not one of its riders. Ask the organizer for an invite."
          />
        )}
      </AsyncContent>
    </Screen>
  );
}

function renderFooter(booking: Booking, userId: string, nowMs: number) {
  if (isBookingMember(booking, userId)) {
    return (
      !getUnlockBlocker(booking, nowMs) && <UnlockButtons booking={booking} />
    );
  }
  return (
    !getInviteBlocker(booking, nowMs) && (
      <InviteButtons bookingId={booking.id} hasAccepted={false} />
    )
  );
}
