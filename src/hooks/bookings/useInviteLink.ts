import {useEffect, useEffectEvent} from 'react';
import {showToast} from '../../config/toast';
import {linkReceived} from '../../redux/features/linkSlice';
import {ScreenName} from '../../routes/screenName';
import {useSignOut} from '../auth/useSignOut';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {useAppDispatch} from '../useStore';
import {useCallableSubmit} from '../useSubmit';

/** Accepts the invite of the route unless it was declined, then replaces the screen with the booking. */
export function useInviteLink() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {inviteId} = useRouteParams<ScreenName.Invite>();
  const {signOut} = useSignOut();
  const {submit, failure} = useCallableSubmit('respondToInvite', {
    onSuccess({bookingId, inviteState}) {
      if (inviteState === 'accepted') {
        showToast({tone: 'success', message: 'Invite accepted.'});
      }
      navigation.replace(ScreenName.BookingDetail, {bookingId});
    },
  });

  function openInvite() {
    submit({inviteId, response: 'accepted', isImplicit: true});
  }
  const onLinkOpened = useEffectEvent(openInvite);
  useEffect(() => onLinkOpened(), [inviteId]);

  return {
    failure,
    openInvite,
    async switchAccount() {
      if (await signOut()) {
        // Signing out clears the pending link.
        dispatch(linkReceived({kind: 'invite', id: inviteId}));
      }
    },
  };
}
