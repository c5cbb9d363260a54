import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {ticketFormSchema} from '../../../domain/callables/support';
import {messageDraftChanged} from '../../redux/features/support/messageDraftsSlice';
import type {NewTicketParams} from '../../routes/routeParams';
import {ScreenName} from '../../routes/screenName';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {useAppDispatch} from '../useStore';
import {
  type CallableDraft,
  useCallableSubmit,
  useStoredRequest,
} from '../useSubmit';

export function useTicketForm() {
  const params = useRouteParams<ScreenName.NewTicket>() ?? {};
  const {rideId, bookingId} = params;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const {subject, attachmentMessage} = getAttachmentTexts(params);
  const storageKey = `createTicket/${rideId ?? bookingId ?? ''}`;
  const storedDraft =
    useStoredRequest<CallableDraft<'createTicket'>>(storageKey)?.draft;
  const {control, formState, getValues, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: storedDraft ?? {
      subject: params.subject ?? subject,
      body: '',
    },
  });
  const submission = useCallableSubmit('createTicket', {
    storageKey,
    hasUnsavedInput: formState.isDirty,
    onSuccess({ticketId}, draft) {
      // What the rider typed while the request was in flight moves to the thread's composer.
      const body = getValues('body').replace(draft.body, '').trim();
      dispatch(messageDraftChanged({ticketId, body}));
      navigation.replace(ScreenName.TicketThread, {ticketId});
    },
  });

  return {
    control,
    submission,
    attachmentMessage,
    focusBody: () => setFocus('body'),
    submitForm: handleSubmit(values =>
      submission.submit({...values, rideId, bookingId}),
    ),
  };
}

function getAttachmentTexts({rideId, bookingId}: NewTicketParams) {
  if (rideId) {
    return {
      subject: 'Help with a ride',
      attachmentMessage: 'Your ride’s details are attached.',
    };
  }
  if (bookingId) {
    return {
      subject: 'Help with a booking',
      attachmentMessage: 'Your booking’s details are attached.',
    };
  }
  return {subject: '', attachmentMessage: null};
}
