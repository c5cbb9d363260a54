import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {locationShareFormSchema} from '../../../domain/callables/locationShares';
import {getFailureMessage} from '../../constants/refusalMessages';
import {
  useCreateLocationShareMutation,
  useRevokeLocationShareMutation,
} from '../../redux/api/locationSharesApi';
import {showFailureToast} from '../requestToasts';
import {useActiveShares} from './useActiveShares';

export function useShareLocationForm(rideId: string) {
  const shares = useActiveShares();
  const [createLocationShare] = useCreateLocationShareMutation();
  const [revokeLocationShare] = useRevokeLocationShareMutation();
  const form = useForm({
    resolver: zodResolver(locationShareFormSchema),
    defaultValues: {email: ''},
  });

  const submitForm = form.handleSubmit(async ({email}) => {
    // The server keeps one share per viewer, so a retry needs no stable id.
    const {error} = await createLocationShare({
      requestId: createUuid(),
      rideId,
      email,
    });
    if (error) {
      form.setError('email', {message: getFailureMessage(error)});
    } else {
      form.reset();
    }
  });

  async function revokeShare(shareId: string) {
    const {error} = await revokeLocationShare({shareId});
    if (error) {
      showFailureToast(error);
    }
  }

  return {
    control: form.control,
    isSubmitting: form.formState.isSubmitting,
    shares,
    submitForm,
    revokeShare,
  };
}
