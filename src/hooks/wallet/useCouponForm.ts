import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {couponFormSchema} from '../../../domain/callables/payments';
import {showToast} from '../../config/toast';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useSaveCouponMutation} from '../../redux/api/walletApi';
import {useRequestId} from '../useRequestId';

export function useCouponForm() {
  const [saveCoupon, {isLoading}] = useSaveCouponMutation();
  const {requestId, renewRequestId} = useRequestId();
  const {control, handleSubmit, reset, setError} = useForm({
    resolver: zodResolver(couponFormSchema),
    defaultValues: {code: ''},
  });

  return {
    control,
    isSaving: isLoading,
    saveCode: handleSubmit(async ({code}) => {
      const {error} = await saveCoupon({requestId, code});
      if (error) {
        setError('code', {message: getFailureMessage(error)});
        return;
      }
      renewRequestId();
      reset();
      Keyboard.dismiss();
      showToast({tone: 'success', message: `${code} is saved.`});
    }),
  };
}
