import {useState} from 'react';
import {useLocale} from '../../components/useLocale';
import {useWatchRidersQuery} from '../../redux/api/bookingsApi';
import {showFailureToast} from '../failureMessages';
import {useListener} from '../useListener';
import {useCallableSubmit} from '../useSubmit';
import {useSubmitDialog} from '../useSubmitDialog';
import {useUser} from '../useUser';

/** The invitee's response to their own invite. A decline needs confirmation. */
export function useInviteResponse(bookingId: string, onDeclined?: () => void) {
  const locale = useLocale();
  const {t} = locale;
  const {value: ownRiders} = useListener(
    useWatchRidersQuery({bookingId, inviteeId: useUser().id}),
  );
  const inviteId = ownRiders?.[0]?.id ?? '';
  const [isDeclined, setIsDeclined] = useState(false);
  const acceptance = useCallableSubmit('respondToInvite', {
    successMessage: t('booking.invite.accepted'),
    onFailure: failure => showFailureToast(locale, failure),
  });
  const decline = useSubmitDialog(
    (id: string, callServer) =>
      callServer('respondToInvite', {inviteId: id, response: 'declined'}),
    {
      successMessage: t('booking.invite.declined'),
      onSuccess: () => setIsDeclined(true),
    },
  );

  return {
    isReady: inviteId !== '',
    isAccepting: acceptance.isPending,
    acceptInvite: () => acceptance.submit({inviteId, response: 'accepted'}),
    promptDecline() {
      // A retry of the acceptance would undo the decline.
      acceptance.reset();
      decline.openDialog(inviteId);
    },
    declinePrompt: {
      ...decline.dialogProps,
      // The dialog is a child of the screen, so it closes before onDeclined removes the screen.
      onHidden: () => isDeclined && onDeclined?.(),
    },
  };
}

export type InviteResponse = ReturnType<typeof useInviteResponse>;
