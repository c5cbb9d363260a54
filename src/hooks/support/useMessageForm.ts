import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {messageFormSchema} from '../../../domain/callables/support';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useAddTicketMessageMutation} from '../../redux/api/supportApi';
import {useDiscardGuard} from '../useDiscardGuard';
import {useRequestId} from '../useRequestId';

export function useMessageForm(ticketId: string) {
  const {deriveRequestId, renewRequestId} = useRequestId();
  const [addTicketMessage] = useAddTicketMessageMutation();
  const {control, getValues, handleSubmit, reset, setError} = useForm({
    resolver: zodResolver(messageFormSchema),
    defaultValues: {body: ''},
  });
  const {field, fieldState} = useController({control, name: 'body'});
  const hasDraft = field.value.trim() !== '';
  const discardGuard = useDiscardGuard(hasDraft);

  const submitForm = handleSubmit(async ({body}) => {
    const requestId = deriveRequestId({body});
    const {error} = await addTicketMessage({ticketId, requestId, body});
    if (error) {
      setError('body', {message: getFailureMessage(error)});
      return;
    }
    // Keeps what the rider typed while the request was in flight.
    reset({body: getValues('body').replace(body, '').trimStart()});
    renewRequestId();
  });

  return {
    body: field.value,
    hasDraft,
    discardGuard,
    errorMessage: fieldState.error?.message,
    changeBody: field.onChange,
    submitForm,
  };
}
