import {getMaxInviteCount} from '../../../domain/booking/booking';
import type {Booking, BookingRider} from '../../../domain/schemas/booking';
import {
  useInviteRiderMutation,
  useRemoveRiderMutation,
  useWatchRidersQuery,
} from '../../redux/api/bookingsApi';
import {showResultToast} from '../requestToasts';
import {useListener} from '../useListener';
import {useRequestId} from '../useRequestId';

/** The organizer's view of the invitees. */
export function useBookingRiders(booking: Booking) {
  const bookingId = booking.id;
  const {value: riders} = useListener(
    useWatchRidersQuery({bookingId, inviteeId: null}),
  );
  const {requestId, renewRequestId} = useRequestId();
  const [inviteRider] = useInviteRiderMutation();
  const [sendRemoval] = useRemoveRiderMutation();

  return {
    riders: riders ?? [],
    freeBikeCount: riders
      ? getMaxInviteCount(booking) -
        riders.filter(({inviteState}) => inviteState !== 'declined').length
      : 0,
    async resendInvite({email}: BookingRider) {
      const {error} = await inviteRider({requestId, bookingId, email});
      if (!error) {
        renewRequestId();
      }
      showResultToast(error, `Invite sent to ${email}.`);
    },
    async removeRider({id, email}: BookingRider) {
      const {error} = await sendRemoval({inviteId: id});
      showResultToast(error, `Removed ${email}.`);
    },
  };
}
