import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {ticketFormSchema} from '../../../domain/callables/support';
import {ScreenName} from '../../routes/screenName';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {
  type CallableDraft,
  useCallableSubmit,
  useStoredRequest,
} from '../useSubmit';

export function useTicketForm() {
  const rideId = useRouteParams<ScreenName.NewTicket>()?.rideId;
  const navigation = useAppNavigation();
  const storageKey = `createTicket:${rideId ?? ''}`;
  const storedRequest =
    useStoredRequest<CallableDraft<'createTicket'>>(storageKey);
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: storedRequest?.draft ?? {
      subject: rideId ? 'Help with a ride' : '',
      body: '',
    },
  });
  const submission = useCallableSubmit('createTicket', {
    storageKey,
    hasUnsavedInput: formState.isDirty,
    onSuccess: ticket => navigation.replace(ScreenName.TicketThread, ticket),
  });

  return {
    control,
    submission,
    hasAttachedRide: rideId !== undefined,
    focusBody: () => setFocus('body'),
    submitForm: handleSubmit(values => submission.submit({...values, rideId})),
  };
}
