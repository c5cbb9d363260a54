import {useCallback, useEffect} from 'react';
import {showToast} from '../../config/toast';
import {useRespondToInviteMutation} from '../../redux/api/bookingsApi';
import {convertToRequestFailure} from '../../redux/api/requestFailure';
import {linkReceived} from '../../redux/features/linkSlice';
import {ScreenName} from '../../routes/screenName';
import {useSignOut} from '../auth/useSignOut';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {useAppDispatch} from '../useStore';

/** Accepts the invite of the route, then replaces the screen with the booking. */
export function useInviteLink() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {inviteId} = useRouteParams<ScreenName.Invite>();
  const {signOut} = useSignOut();
  const [respondToInvite, {data: acceptance, error}] =
    useRespondToInviteMutation();

  const acceptInvite = useCallback(
    () => respondToInvite({inviteId, response: 'accepted'}),
    [inviteId, respondToInvite],
  );
  useEffect(() => {
    acceptInvite();
  }, [acceptInvite]);

  useEffect(() => {
    if (acceptance) {
      showToast({tone: 'success', message: 'Invite accepted.'});
      navigation.replace(ScreenName.BookingDetail, acceptance);
    }
  }, [acceptance, navigation]);

  return {
    failure: error && convertToRequestFailure(error),
    acceptInvite,
    async switchAccount() {
      if (await signOut()) {
        // Signing out clears the pending link.
        dispatch(linkReceived({kind: 'invite', id: inviteId}));
      }
    },
  };
}
