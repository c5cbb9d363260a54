import type {CallableRequest} from '../../../../domain/callables';
import type {LockError} from '../../../../domain/schemas/lock';
import {convertToRequestFailure} from '../../api/requestFailure';
import {callFunction} from '../../api/requests';
import type {AppThunk} from '../../store';
import {recordLockTime} from './lockClock';
import {rideNotFound, rideReceived} from './rideSlice';

/** Stores the server's answer. Resolves with the lock's error, or with null. */
export function submitRideEvent(
  request: CallableRequest<'submitRideEvent'>,
): AppThunk<Promise<LockError | null>> {
  return async (dispatch, _getState, {firebase}) => {
    try {
      const {ride, lockResult} = await callFunction(
        firebase,
        'submitRideEvent',
        request,
      );
      if (lockResult) {
        dispatch(recordLockTime(lockResult.lockTimeMs));
      }
      dispatch(rideReceived(ride));
      return lockResult?.error ?? null;
    } catch (error) {
      const failure = convertToRequestFailure(error);
      if (failure.reason === 'ride_not_found') {
        dispatch(rideNotFound(request.rideId));
      }
      throw failure;
    }
  };
}
