import {
  useRespondToInviteMutation,
  useWatchRidersQuery,
} from '../../redux/api/bookingsApi';
import {ScreenName} from '../../routes/screenName';
import {showResultToast} from '../requestToasts';
import {useTabNavigation} from '../useAppNavigation';
import {useListener} from '../useListener';
import {useUser} from '../useUser';

/** The invitee's answer to their own invite. */
export function useInviteResponse(bookingId: string) {
  const openTab = useTabNavigation();
  const {value: ownRiders} = useListener(
    useWatchRidersQuery({bookingId, inviteeId: useUser().id}),
  );
  const [respondToInvite] = useRespondToInviteMutation();
  const inviteId = ownRiders?.[0]?.id;

  async function sendResponse(response: 'accepted' | 'declined') {
    if (!inviteId) {
      return;
    }
    const {error} = await respondToInvite({inviteId, response});
    showResultToast(error, `Invite ${response}.`);
    if (!error && response === 'declined') {
      openTab(ScreenName.Trips, {section: 'bookings'});
    }
  }

  return {isReady: inviteId !== undefined, sendResponse};
}
