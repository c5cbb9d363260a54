import type {PaymentMethodKind} from '../../../domain/schemas/payment';
import {showToast} from '../../config/toast';
import {useSavePaymentMethodMutation} from '../../redux/api/paymentMethodsApi';
import {useAppNavigation} from '../useAppNavigation';
import {useRequestId} from '../useRequestId';

/** On success closes `screenCount` screens, which returns to the one that asked for a method. */
export function useSavePaymentMethod(screenCount: number) {
  const navigation = useAppNavigation();
  const {requestId} = useRequestId();
  const [savePaymentMethod, saveState] = useSavePaymentMethodMutation();

  async function saveToken(kind: PaymentMethodKind, token: string) {
    const {error} = await savePaymentMethod({requestId, kind, token});
    if (error) {
      return;
    }
    showToast({tone: 'success', message: 'Payment method added.'});
    // The rider may have gone back while the request ran.
    if (navigation.isFocused()) {
      navigation.pop(screenCount);
    }
  }

  return {saveToken, saveState};
}
