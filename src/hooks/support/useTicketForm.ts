import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {ticketFormSchema} from '../../../domain/callables/support';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useCreateTicketMutation} from '../../redux/api/supportApi';
import {ScreenName} from '../../routes/screenName';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {useDiscardGuard} from '../useDiscardGuard';
import {useRequestId} from '../useRequestId';

export function useTicketForm() {
  const rideId = useRouteParams<ScreenName.NewTicket>()?.rideId;
  const navigation = useAppNavigation();
  const {deriveRequestId} = useRequestId();
  const [createTicket, {error}] = useCreateTicketMutation();
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: {subject: rideId ? 'Help with a ride' : '', body: ''},
  });
  const discardGuard = useDiscardGuard(formState.isDirty);

  return {
    control,
    hasAttachedRide: rideId !== undefined,
    discardGuard,
    errorMessage: error ? getFailureMessage(error) : null,
    focusBody: () => setFocus('body'),
    submitForm: handleSubmit(async values => {
      const {data} = await createTicket({
        ...values,
        requestId: deriveRequestId(values),
        rideId,
      });
      if (data) {
        discardGuard.allowRemoval();
        navigation.replace(ScreenName.TicketThread, {ticketId: data.ticketId});
      }
    }),
  };
}
