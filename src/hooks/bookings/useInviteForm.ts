import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {createInviteFormSchema} from '../../../domain/booking/bookingForms';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useInviteRiderMutation} from '../../redux/api/bookingsApi';
import {useRequestId} from '../useRequestId';
import {useUser} from '../useUser';

export function useInviteForm(
  bookingId: string,
  freeBikeCount: number,
  onSent: () => void,
) {
  const {requestId, renewRequestId} = useRequestId();
  const [inviteRider] = useInviteRiderMutation();
  const {control, handleSubmit, reset, setError, setValue} = useForm({
    resolver: zodResolver(
      createInviteFormSchema(useUser().email, freeBikeCount),
    ),
    defaultValues: {riderEmails: ''},
  });

  const sendInvites = handleSubmit(async ({riderEmails}) => {
    for (const [index, email] of riderEmails.entries()) {
      const {error} = await inviteRider({requestId, bookingId, email});
      if (error) {
        // The field keeps the addresses that have not been invited.
        setValue('riderEmails', riderEmails.slice(index).join(', '));
        setError('riderEmails', {message: getFailureMessage(error)});
        return;
      }
    }
    renewRequestId();
    reset();
    onSent();
  });

  return {control, sendInvites};
}
