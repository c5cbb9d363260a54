import {useState} from 'react';
import {getMaxInviteCount} from '../../../domain/booking/booking';
import type {Booking, BookingRider} from '../../../domain/schemas/booking';
import {showToast} from '../../config/toast';
import {useWatchRidersQuery} from '../../redux/api/bookingsApi';
import {showFailureToast} from '../requestToasts';
import {useListener} from '../useListener';
import {useCallableSubmit} from '../useSubmit';

/** The organizer's view of the invitees. */
export function useBookingRiders(booking: Booking) {
  const bookingId = booking.id;
  const {value: riders} = useListener(
    useWatchRidersQuery({bookingId, inviteeId: null}),
  );
  const invitedEmails = (riders ?? [])
    .filter(({inviteState}) => inviteState !== 'declined')
    .map(({email}) => email);
  const resend = useCallableSubmit('inviteRider', {
    onSuccess: (_result, {email}) =>
      showToast({tone: 'success', message: `Invite sent to ${email}.`}),
    onFailure: showFailureToast,
  });

  return {
    riders: riders ?? [],
    invitedEmails,
    freeBikeCount: riders
      ? getMaxInviteCount(booking) - invitedEmails.length
      : 0,
    resendingEmail: resend.draft?.email,
    resendInvite: ({email}: BookingRider) => resend.submit({bookingId, email}),
  };
}

export function useRiderRemoval() {
  // Outlives `isVisible`, so that the dialog keeps its text while it closes.
  const [rider, setRider] = useState<BookingRider>();
  const [isVisible, setIsVisible] = useState(false);
  const submission = useCallableSubmit('removeRider', {
    successMessage: rider && `Removed ${rider.email}.`,
    onSuccess: () => setIsVisible(false),
  });

  return {
    rider,
    promptRemoval(selectedRider: BookingRider) {
      setRider(selectedRider);
      setIsVisible(true);
    },
    prompt: {
      isVisible,
      error: submission.errorMessage,
      onConfirm: () => rider && submission.submit({inviteId: rider.id}),
      onCancel() {
        submission.reset();
        setIsVisible(false);
      },
    },
  };
}
