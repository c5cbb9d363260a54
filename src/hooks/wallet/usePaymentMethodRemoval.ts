import {useState} from 'react';
import type {PaymentMethod} from '../../../domain/schemas/payment';
import {convertToRequestFailure} from '../../redux/api/requestFailure';
import {callFunction} from '../../redux/api/requests';
import {selectHasUnfinishedRide} from '../../redux/features/ride/selectors';
import {useServices} from '../useServices';
import {useAppSelector} from '../useStore';
import {useSubmit} from '../useSubmit';

export type PaymentMethodRemoval = ReturnType<typeof usePaymentMethodRemoval>;

export function usePaymentMethodRemoval(methodCount: number) {
  const hasUnfinishedRide = useAppSelector(selectHasUnfinishedRide);
  const {firebase} = useServices();
  // Kept after closing, so the dialog's text does not change while it animates out.
  const [target, setTarget] = useState<{
    method: PaymentMethod;
    isLast: boolean;
  }>();
  const [isConfirming, setIsConfirming] = useState(false);
  const submission = useSubmit(sendRemoval, {
    onSuccess: () => setIsConfirming(false),
  });

  async function sendRemoval(paymentMethodId: string) {
    try {
      await callFunction(firebase, 'removePaymentMethod', {paymentMethodId});
    } catch (error) {
      // A retry after a lost reply finds the method removed already.
      if (
        convertToRequestFailure(error).reason !== 'payment_method_not_found'
      ) {
        throw error;
      }
    }
  }

  return {
    target,
    isConfirming,
    /** Checked here too, because the server cannot see events that are queued on the phone. */
    isBlocked: hasUnfinishedRide && target?.isLast === true,
    errorMessage: submission.errorMessage,
    requestRemoval(method: PaymentMethod) {
      setTarget({method, isLast: methodCount === 1});
      setIsConfirming(true);
    },
    cancelRemoval() {
      submission.reset();
      setIsConfirming(false);
    },
    removeMethod: ({id}: PaymentMethod) => submission.submit(id),
  };
}
