import {useState} from 'react';
import {parseCardEntryToken} from '../../../domain/billing/paymentMethod';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useCreateCardSessionQuery} from '../../redux/api/paymentMethodsApi';
import {
  convertToRequestFailure,
  isTransientFailure,
} from '../../redux/api/requestFailure';
import {useAppNavigation} from '../useAppNavigation';
import {useLoadStatus} from '../useLoadStatus';
import {useRequestId} from '../useRequestId';
import {useSavePaymentMethod} from './useSavePaymentMethod';

/** The Add payment method and Add card screens. */
const OPEN_SCREEN_COUNT = 2;

export function useCardEntry() {
  const navigation = useAppNavigation();
  const {requestId, renewRequestId} = useRequestId();
  const {currentData: session, isError} = useCreateCardSessionQuery({
    requestId,
  });
  const {saveToken, saveState} = useSavePaymentMethod(OPEN_SCREEN_COUNT);
  const [hasPageFailed, setHasPageFailed] = useState(false);
  const status = useLoadStatus({
    hasLoaded: session !== undefined,
    hasFailed: isError || hasPageFailed,
  });

  function restartSession() {
    saveState.reset();
    setHasPageFailed(false);
    renewRequestId();
  }

  /** After an unknown outcome, the same token is sent again and nothing is retyped. */
  function getSaveFailure() {
    const {error, originalArgs} = saveState;
    if (!error || !originalArgs) {
      return null;
    }
    const failure = convertToRequestFailure(error);
    const canRepeat =
      isTransientFailure(failure) || failure.reason === 'processor_timeout';
    return {
      message: getFailureMessage(failure),
      action: canRepeat
        ? {
            label: 'Try again',
            onPress: () => saveToken('card', originalArgs.token),
          }
        : {label: 'Try another card', onPress: restartSession},
    };
  }

  return {
    session: hasPageFailed ? undefined : session,
    status,
    isSaving: saveState.isLoading || saveState.isSuccess,
    saveFailure: getSaveFailure(),
    restartSession,
    handleLoadError: () => setHasPageFailed(true),
    handleReturn(returnUrl: string) {
      const token = parseCardEntryToken(returnUrl);
      if (token === null) {
        navigation.goBack();
      } else {
        saveToken('card', token);
      }
    },
  };
}
