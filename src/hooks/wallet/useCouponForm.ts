import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {couponFormSchema} from '../../../domain/callables/payments';
import {showToast} from '../../config/toast';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useCallableSubmit} from '../useSubmit';

export function useCouponForm() {
  const {control, handleSubmit, reset, setError} = useForm({
    resolver: zodResolver(couponFormSchema),
    defaultValues: {code: ''},
  });
  const {submit, isPending} = useCallableSubmit('saveCoupon', {
    // With a new requestId, the retry of a saved code would be refused as a duplicate.
    storageKey: 'saveCoupon',
    onSuccess(_result, {code}) {
      reset();
      Keyboard.dismiss();
      showToast({tone: 'success', message: `${code} is saved.`});
    },
    onFailure: failure =>
      setError('code', {message: getFailureMessage(failure)}),
  });

  return {control, isSaving: isPending, saveCode: handleSubmit(submit)};
}
