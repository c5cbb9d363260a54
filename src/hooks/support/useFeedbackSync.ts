import {useEffect} from 'react';
import {SECOND_MS} from '../../../domain/time';
import {
  convertToRequestFailure,
  isTransientFailure,
} from '../../redux/api/requestFailure';
import {useSubmitFeedbackMutation} from '../../redux/api/supportApi';
import {selectIsOnline} from '../../redux/features/deviceSlice';
import {selectHasUnfinishedRide} from '../../redux/features/ride/selectors';
import {
  feedbackDequeued,
  selectNextFeedback,
} from '../../redux/features/support/pendingFeedbackSlice';
import {useAppDispatch, useAppSelector} from '../useStore';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Sends stored feedback once the phone is online and its ride has synced. */
export function useFeedbackSync(): void {
  const dispatch = useAppDispatch();
  const [submitFeedback] = useSubmitFeedbackMutation();
  const request = useAppSelector(selectNextFeedback);
  const canSend = useAppSelector(
    state => selectIsOnline(state) && !selectHasUnfinishedRide(state),
  );

  useEffect(() => {
    if (!request || !canSend) {
      return undefined;
    }
    const sendRequest = async () => {
      const {error} = await submitFeedback(request);
      if (!error || !isRetryable(error)) {
        dispatch(feedbackDequeued(request.rideId));
      }
    };
    sendRequest();
    const retryTimer = setInterval(sendRequest, RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [canSend, dispatch, request, submitFeedback]);
}

function isRetryable(error: unknown): boolean {
  const failure = convertToRequestFailure(error);
  return isTransientFailure(failure) || failure.reason === 'ride_not_ended';
}
