import {showFailureToast} from '../requestToasts';
import {useCallableSubmit} from '../useSubmit';
import {useUser} from '../useUser';

export function useDefaultMethodChoice() {
  const {defaultPaymentMethodId} = useUser();
  const {submit, draft, isOutcomeUnknown} = useCallableSubmit(
    'setDefaultPaymentMethod',
    {
      onFailure: showFailureToast,
    },
  );

  return {
    /** Follows the rider's choice while it is being saved. */
    defaultMethodId: draft?.paymentMethodId ?? defaultPaymentMethodId,
    chooseDefaultMethod(paymentMethodId: string) {
      // After an unknown outcome, only a new submit stops the retries of the previous choice.
      if (paymentMethodId !== defaultPaymentMethodId || isOutcomeUnknown) {
        submit({paymentMethodId});
      }
    },
  };
}
