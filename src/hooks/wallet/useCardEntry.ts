import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {parseCardEntryToken} from '../../../domain/billing/paymentMethod';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useCreateCardSessionQuery} from '../../redux/api/paymentMethodsApi';
import {convertToRequestFailure} from '../../redux/api/requestFailure';
import {useAppNavigation} from '../useAppNavigation';
import {useLoadStatus} from '../useLoadStatus';
import {useSavePaymentMethod} from './useSavePaymentMethod';

/** The Add payment method and Add card screens. */
const OPEN_SCREEN_COUNT = 2;

export function useCardEntry() {
  const navigation = useAppNavigation();
  const [requestId, setRequestId] = useState(() => createUuid());
  const {currentData: session, error} = useCreateCardSessionQuery({requestId});
  const save = useSavePaymentMethod(OPEN_SCREEN_COUNT);
  const [hasPageFailed, setHasPageFailed] = useState(false);
  const status = useLoadStatus({
    hasLoaded: session !== undefined,
    hasFailed: error !== undefined || hasPageFailed,
  });

  function restartSession() {
    save.reset();
    setHasPageFailed(false);
    setRequestId(createUuid());
  }

  function getFailure() {
    if (error && convertToRequestFailure(error).reason === 'rate_limited') {
      return {title: 'Card not added', message: getFailureMessage(error)};
    }
    if (!save.errorMessage) {
      return null;
    }
    const {draft} = save;
    return {
      title: save.isOutcomeUnknown ? 'Checking your card' : 'Card not added',
      message: save.errorMessage,
      action: draft
        ? {label: 'Try again', onPress: () => save.submit(draft)}
        : {label: 'Try another card', onPress: restartSession},
    };
  }

  return {
    session: hasPageFailed ? undefined : session,
    status,
    isSaving: save.isSaving,
    isOutcomeUnknown: save.isOutcomeUnknown,
    failure: getFailure(),
    restartSession,
    handleLoadError: () => setHasPageFailed(true),
    handleReturn(returnUrl: string) {
      const token = parseCardEntryToken(returnUrl);
      if (token === null) {
        navigation.goBack();
      } else {
        save.submit({kind: 'card', token});
      }
    },
  };
}
