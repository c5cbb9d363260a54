import {
  getInviteBlocker,
  getUnlockBlocker,
  isBookingMember,
} from '../../../../domain/booking/booking';
import {AsyncContent} from '../../../components/feedback/AsyncContent';
import {Dialog} from '../../../components/feedback/Dialog';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {useBookingDetail} from '../../../hooks/bookings/useBookingDetail';
import {BookingDetails} from './BookingDetails';
import {InviteButtons} from './InviteButtons';
import {UnlockButtons} from './UnlockButtons';

export function BookingDetailScreen() {
  const {booking, status, retry, ...detail} = useBookingDetail();
  const {inviteResponse, userId, nowMs} = detail;
  const footer =
    booking &&
    (isBookingMember(booking, userId)
      ? !getUnlockBlocker(booking, nowMs) && <UnlockButtons booking={booking} />
      : !getInviteBlocker(booking, nowMs) && (
          <InviteButtons response={inviteResponse} />
        ));

  return (
    <Screen title="Booking" footer={footer}>
      <AsyncContent
        status={status}
        hasContent={booking !== undefined}
        onRetry={retry}>
        {booking ? (
          <BookingDetails booking={booking} {...detail} />
        ) : (
          <EmptyState
            illustration="calendar"
            title="This booking isn’t available"
            message="You’re not one of its riders. Ask the organizer for an invite."
          />
        )}
      </AsyncContent>
      <Dialog
        {...inviteResponse.declinePrompt}
        isDestructive
        title="Decline this invite?"
        message="The organizer is told, and can give your bike to someone else."
        confirmLabel="Yes, decline"
        cancelLabel="Keep invite"
      />
    </Screen>
  );
}
