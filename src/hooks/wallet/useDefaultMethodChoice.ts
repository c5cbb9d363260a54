import {useSetDefaultPaymentMethodMutation} from '../../redux/api/paymentMethodsApi';
import {showFailureToast} from '../requestToasts';
import {useUser} from '../useUser';

export function useDefaultMethodChoice() {
  const {defaultPaymentMethodId} = useUser();
  const [setDefaultPaymentMethod, {isLoading, originalArgs}] =
    useSetDefaultPaymentMethodMutation();

  return {
    /** Follows the rider's choice while it is being saved. */
    defaultMethodId: isLoading
      ? originalArgs?.paymentMethodId
      : defaultPaymentMethodId,
    async chooseDefaultMethod(paymentMethodId: string) {
      if (isLoading || paymentMethodId === defaultPaymentMethodId) {
        return;
      }
      const {error} = await setDefaultPaymentMethod({paymentMethodId});
      if (error) {
        showFailureToast(error);
      }
    },
  };
}
