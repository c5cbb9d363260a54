import {useEffect, useState} from 'react';
import {PAYMENT_METHOD_KIND_LABELS} from '../../../domain/billing/paymentMethod';
import type {PlatformPayProvider} from '../../services/payments';
import {useServices} from '../useServices';
import {useUser} from '../useUser';
import {useSavePaymentMethod} from './useSavePaymentMethod';

/** The Add payment method screen. */
const OPEN_SCREEN_COUNT = 1;

export function usePlatformPay() {
  const {platformPay} = useServices();
  const {currency} = useUser();
  const save = useSavePaymentMethod(OPEN_SCREEN_COUNT);
  const [provider, setProvider] = useState<PlatformPayProvider | null>(null);
  const [sheetError, setSheetError] = useState<string>();

  useEffect(() => {
    platformPay.getAvailableProvider().then(setProvider);
  }, [platformPay]);

  async function addProvider(kind: PlatformPayProvider) {
    save.reset();
    setSheetError(undefined);
    try {
      const token = await platformPay.requestPaymentToken(currency);
      if (token !== null) {
        save.submit({kind, token});
      }
    } catch {
      setSheetError(
        `${PAYMENT_METHOD_KIND_LABELS[kind]} didn’t finish. Try again, or add a card.`,
      );
    }
  }

  return {
    provider,
    isSaving: save.isSaving,
    errorMessage: save.errorMessage ?? sheetError,
    addProvider,
  };
}
