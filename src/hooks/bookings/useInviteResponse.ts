import {useState} from 'react';
import {showToast} from '../../config/toast';
import {useWatchRidersQuery} from '../../redux/api/bookingsApi';
import {showFailureToast} from '../requestToasts';
import {useListener} from '../useListener';
import {useCallableSubmit} from '../useSubmit';
import {useUser} from '../useUser';

const SUCCESS_MESSAGES = {
  accepted: 'Invite accepted.',
  declined: 'Invite declined.',
};

/** The invitee's response to their own invite. A decline needs confirmation. */
export function useInviteResponse(bookingId: string, onDeclined?: () => void) {
  const {value: ownRiders} = useListener(
    useWatchRidersQuery({bookingId, inviteeId: useUser().id}),
  );
  const inviteId = ownRiders?.[0]?.id;
  const [declineStep, setDeclineStep] = useState<'prompt' | 'declined'>();
  const submission = useCallableSubmit('respondToInvite', {
    onSuccess({inviteState}) {
      showToast({tone: 'success', message: SUCCESS_MESSAGES[inviteState]});
      setDeclineStep(inviteState === 'declined' ? 'declined' : undefined);
    },
    onFailure(failure, {response}) {
      if (response === 'accepted') {
        showFailureToast(failure);
      }
    },
  });

  function sendResponse(response: 'accepted' | 'declined') {
    if (inviteId) {
      submission.submit({inviteId, response});
    }
  }

  function setIsPromptVisible(isVisible: boolean) {
    submission.reset();
    setDeclineStep(isVisible ? 'prompt' : undefined);
  }

  return {
    isReady: inviteId !== undefined,
    isAccepting: submission.draft?.response === 'accepted',
    acceptInvite: () => sendResponse('accepted'),
    promptDecline: () => setIsPromptVisible(true),
    declinePrompt: {
      isVisible: declineStep === 'prompt',
      error: submission.errorMessage,
      onConfirm: () => sendResponse('declined'),
      onCancel: () => setIsPromptVisible(false),
      // The dialog is a child of the screen, so it closes before onDeclined removes the screen.
      onHidden() {
        if (declineStep === 'declined') {
          onDeclined?.();
        }
      },
    },
  };
}

export type InviteResponse = ReturnType<typeof useInviteResponse>;
