import {messageFormSchema} from '../../../domain/callables/support';
import {
  messageDraftChanged,
  selectMessageDraft,
} from '../../redux/features/support/messageDraftsSlice';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useCallableSubmit} from '../useSubmit';

/** The text is stored for each ticket, so leaving the thread loses nothing. */
export function useMessageForm(ticketId: string) {
  const dispatch = useAppDispatch();
  const body = useAppSelector(state => selectMessageDraft(state, ticketId));
  const {data: message, error} = messageFormSchema.safeParse({body});
  const submission = useCallableSubmit('addTicketMessage', {
    storageKey: `addTicketMessage/${ticketId}`,
    // Keeps what the rider typed while the request was in flight.
    onSuccess: (_result, draft) =>
      storeBody(body.replace(draft.body, '').trimStart()),
  });

  function storeBody(newBody: string) {
    dispatch(messageDraftChanged({ticketId, body: newBody}));
  }

  return {
    body,
    canSend: message !== undefined && !submission.isPending,
    errorMessage:
      (body.trim() && error?.issues[0]?.message) || submission.errorMessage,
    changeBody(newBody: string) {
      storeBody(newBody);
      if (newBody === '' && submission.failure) {
        submission.resolveRequest();
      }
    },
    sendMessage: () => message && submission.submit({...message, ticketId}),
  };
}
