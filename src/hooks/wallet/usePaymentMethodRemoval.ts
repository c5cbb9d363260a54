import {useState} from 'react';
import type {PaymentMethod} from '../../../domain/schemas/payment';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useRemovePaymentMethodMutation} from '../../redux/api/paymentMethodsApi';
import {convertToRequestFailure} from '../../redux/api/requestFailure';
import {selectHasUnfinishedRide} from '../../redux/features/ride/selectors';
import {useAppSelector} from '../useStore';

export type PaymentMethodRemoval = ReturnType<typeof usePaymentMethodRemoval>;

export function usePaymentMethodRemoval(methodCount: number) {
  const hasUnfinishedRide = useAppSelector(selectHasUnfinishedRide);
  const [removePaymentMethod, {error, reset}] =
    useRemovePaymentMethodMutation();
  // Kept after closing, so the dialog's text does not change while it animates out.
  const [target, setTarget] = useState<{
    method: PaymentMethod;
    isLast: boolean;
  }>();
  const [isConfirming, setIsConfirming] = useState(false);

  return {
    target,
    isConfirming,
    /** Checked here too, because the server cannot see events that are queued on the phone. */
    isBlocked: hasUnfinishedRide && target?.isLast === true,
    errorMessage: error && getFailureMessage(error),
    requestRemoval(method: PaymentMethod) {
      reset();
      setTarget({method, isLast: methodCount === 1});
      setIsConfirming(true);
    },
    cancelRemoval: () => setIsConfirming(false),
    async removeMethod({id}: PaymentMethod) {
      const result = await removePaymentMethod({paymentMethodId: id});
      // A repeat after a lost reply finds the method removed already.
      if (
        !result.error ||
        convertToRequestFailure(result.error).reason ===
          'payment_method_not_found'
      ) {
        setIsConfirming(false);
      }
    },
  };
}
