import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {createInviteFormSchema} from '../../../domain/booking/bookingForms';
import {callFunction} from '../../redux/api/requests';
import {useServices} from '../useServices';
import {useSubmit} from '../useSubmit';
import {useUser} from '../useUser';

export function useInviteForm(
  bookingId: string,
  roster: {invitedEmails: string[]; freeBikeCount: number},
  onSent: () => void,
) {
  const {firebase} = useServices();
  const {control, handleSubmit, reset} = useForm({
    resolver: zodResolver(createInviteFormSchema(useUser().email, roster)),
    defaultValues: {riderEmails: ''},
  });
  const submission = useSubmit(
    async (emails: string[], requestId) => {
      for (const [index, email] of emails.entries()) {
        // After a failure, the field keeps the addresses that have not been invited.
        reset({riderEmails: emails.slice(index).join(', ')});
        await callFunction(firebase, 'inviteRider', {
          requestId,
          bookingId,
          email,
        });
      }
    },
    {
      storageKey: `inviteRider/${bookingId}`,
      onSuccess() {
        reset({riderEmails: ''});
        onSent();
      },
    },
  );

  return {
    control,
    submission,
    sendInvites: handleSubmit(({riderEmails}) =>
      submission.submit(riderEmails),
    ),
  };
}
