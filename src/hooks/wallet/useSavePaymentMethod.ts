import {useFocusEffect} from '@react-navigation/native';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import type {CallableRequest} from '../../../domain/callables';
import type {PaymentMethodKind} from '../../../domain/schemas/payment';
import {showToast} from '../../config/toast';
import {isTransientFailure} from '../../redux/api/requestFailure';
import {callFunction} from '../../redux/api/requests';
import {useAppNavigation} from '../useAppNavigation';
import {useServices} from '../useServices';
import {useSubmit} from '../useSubmit';
import {useUser} from '../useUser';

const REPEATABLE_REASONS = ['not_sent', 'outcome_unknown', 'processor_timeout'];

interface SaveAttempt {
  /** A token is valid for one `requestId`, so a retry repeats the whole request. */
  request: CallableRequest<'savePaymentMethod'>;
  previousDefaultId: string | null;
}

/** On success closes `screenCount` screens, which returns to the one that asked for a method. */
export function useSavePaymentMethod(screenCount: number) {
  const navigation = useAppNavigation();
  const {firebase} = useServices();
  const {defaultPaymentMethodId} = useUser();
  const [attempt, setAttempt] = useState<SaveAttempt>();
  const [isSaved, setIsSaved] = useState(false);
  const submission = useSubmit(
    (request: SaveAttempt['request']) =>
      callFunction(firebase, 'savePaymentMethod', request),
    {onSuccess: closeScreens},
  );
  const {failure, isOutcomeUnknown} = submission;

  // A saved method becomes the default, so the user document reveals the outcome of a lost reply.
  useFocusEffect(() => {
    if (
      isOutcomeUnknown &&
      defaultPaymentMethodId !== attempt?.previousDefaultId
    ) {
      submission.reset();
      closeScreens();
    }
  });

  function closeScreens() {
    setIsSaved(true);
    showToast({tone: 'success', message: 'Payment method added.'});
    navigation.pop(screenCount);
  }

  const canRepeat =
    failure &&
    (isTransientFailure(failure) ||
      REPEATABLE_REASONS.includes(failure.reason));
  return {
    /** Stays true while the screen animates out. */
    isSaving: isSaved || submission.draft !== undefined,
    isOutcomeUnknown,
    errorMessage: submission.errorMessage,
    reset: submission.reset,
    saveToken(kind: PaymentMethodKind, token: string) {
      const request = {requestId: createUuid(), kind, token};
      setAttempt({request, previousDefaultId: defaultPaymentMethodId});
      submission.submit(request);
    },
    /** Null unless the same token can still be saved. */
    repeatSave:
      attempt && canRepeat ? () => submission.submit(attempt.request) : null,
  };
}
