import {v4 as createUuid} from 'uuid';
import {RATE_LIMITS} from '../../../domain/limits';
import type {BikeKey} from '../../../domain/schemas/fleet';
import {formatDelay, getFailureMessage} from '../../constants/refusalMessages';
import {
  convertToRequestFailure,
  type RequestFailure,
} from '../../redux/api/requestFailure';
import {useReserveBikeMutation} from '../../redux/api/reservationsApi';
import {serverClockMeasured} from '../../redux/features/reservations/reservationSlice';
import {useStartFixes} from '../ride/useStartFixes';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useAppDispatch} from '../useStore';
import {useUser} from '../useUser';

export function useReserveBike(bikeKey: BikeKey) {
  const dispatch = useAppDispatch();
  const {clock, haptics} = useServices();
  const {notifPrefs} = useUser();
  const {requestPermission} = usePermission('notifications');
  const fixes = useStartFixes();
  const [sendRequest, {error}] = useReserveBikeMutation();
  const failure = error && convertToRequestFailure(error);

  // A repeat after a lost reply is safe with a new id: the server returns the rider's reservation of that bike.
  async function reserveBike() {
    const {data} = await sendRequest({...bikeKey, requestId: createUuid()});
    if (data) {
      dispatch(
        serverClockMeasured(data.serverTimeMs - clock.getCurrentTimeMs()),
      );
      haptics.triggerFeedback('success');
      // The expiry reminder needs it, and a first-time rider has not been asked yet.
      if (notifPrefs.ride) {
        requestPermission();
      }
    }
  }

  return {
    reserveBike,
    refusal: failure && {
      message: getRefusalMessage(failure),
      action: fixes[failure.reason],
    },
  };
}

function getRefusalMessage(failure: RequestFailure): string {
  return failure.reason === 'rate_limited' && failure.retryAfterSeconds
    ? `You can reserve ${RATE_LIMITS.reservations.maxCount} times an hour. Try again in ${formatDelay(failure.retryAfterSeconds)}.`
    : getFailureMessage(failure);
}
