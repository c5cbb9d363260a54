import {useEffect, useState} from 'react';
import {PAYMENT_METHOD_KIND_LABELS} from '../../../domain/billing/paymentMethod';
import {getFailureMessage} from '../../constants/refusalMessages';
import type {PlatformPayProvider} from '../../services/payments';
import {useServices} from '../useServices';
import {useUser} from '../useUser';
import {useSavePaymentMethod} from './useSavePaymentMethod';

/** The Add payment method screen. */
const OPEN_SCREEN_COUNT = 1;

export function usePlatformPay() {
  const {platformPay} = useServices();
  const {currency} = useUser();
  const {saveToken, saveState} = useSavePaymentMethod(OPEN_SCREEN_COUNT);
  const [provider, setProvider] = useState<PlatformPayProvider | null>(null);
  const [sheetError, setSheetError] = useState<string>();

  useEffect(() => {
    platformPay.getAvailableProvider().then(setProvider);
  }, [platformPay]);

  async function addProvider(kind: PlatformPayProvider) {
    saveState.reset();
    setSheetError(undefined);
    try {
      const token = await platformPay.requestPaymentToken(currency);
      if (token !== null) {
        await saveToken(kind, token);
      }
    } catch {
      setSheetError(
        `${PAYMENT_METHOD_KIND_LABELS[kind]} didn’t finish. Try again, or add a card.`,
      );
    }
  }

  return {
    provider,
    errorMessage: saveState.error
      ? getFailureMessage(saveState.error)
      : sheetError,
    addProvider,
  };
}
