import {useWatchPaymentMethodsQuery} from '../../redux/api/paymentMethodsApi';
import {useListener} from '../useListener';
import {useUser} from '../useUser';

export function usePaymentMethods() {
  const {id, defaultPaymentMethodId} = useUser();
  const methods = useListener(useWatchPaymentMethodsQuery(id));
  const defaultMethod = methods.value?.find(
    method => method.id === defaultPaymentMethodId,
  );
  return {...methods, defaultMethod};
}
