import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {locationShareFormSchema} from '../../../domain/callables/locationShares';
import {shareStopped} from '../../redux/features/ride/rideSlice';
import {useAppDispatch} from '../useStore';
import {useCallableSubmit} from '../useSubmit';
import {useActiveShares} from './useActiveShares';

export function useShareLocationForm(rideId: string) {
  const dispatch = useAppDispatch();
  const {control, handleSubmit, reset} = useForm({
    resolver: zodResolver(locationShareFormSchema),
    defaultValues: {email: ''},
  });
  const submission = useCallableSubmit('createLocationShare', {
    onSuccess: () => reset(),
  });

  return {
    control,
    submission,
    shares: useActiveShares(),
    submitForm: handleSubmit(({email}) => submission.submit({rideId, email})),
    /** Takes effect at once, also offline. The queue runner revokes the share. */
    stopSharing: (shareId: string) => dispatch(shareStopped(shareId)),
  };
}
