// A snapshot that precedes the reply unmounts the sheet or the card, and `onSuccess`
// would then not run. So these effects follow the call itself.
import type {BikeKey} from '../../../domain/schemas/fleet';
import {showToast} from '../../config/toast';
import {
  convertToRequestFailure,
  type RequestFailure,
} from '../../redux/api/requestFailure';
import {callFunction} from '../../redux/api/requests';
import {serverClockMeasured} from '../../redux/features/reservations/reservationSlice';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useAppDispatch} from '../useStore';
import {useSubmit} from '../useSubmit';
import {useUser} from '../useUser';

/** Needs no `storageKey`: for a new `requestId`, the server returns the user's reservation of that bike. */
export function useReserveBike() {
  const dispatch = useAppDispatch();
  const {clock, firebase, haptics} = useServices();
  const {notifPrefs} = useUser();
  const {requestPermission} = usePermission('notifications');

  return useSubmit(async (bikeKey: BikeKey, requestId) => {
    const {serverTimeMs} = await callFunction(firebase, 'reserveBike', {
      ...bikeKey,
      requestId,
    });
    dispatch(serverClockMeasured(serverTimeMs - clock.getCurrentTimeMs()));
    haptics.triggerFeedback('success');
    // The expiry reminder needs this permission, which is otherwise requested after the first unlock.
    if (notifPrefs.ride) {
      requestPermission();
    }
  });
}

export function useCancelReservation(
  onFailure?: (failure: RequestFailure) => void,
) {
  const {firebase} = useServices();

  async function sendCancellation(reservationId: string) {
    try {
      await callFunction(firebase, 'cancelReservation', {reservationId});
    } catch (error) {
      // A repeat after a lost reply is refused with `reservation_not_found`.
      if (convertToRequestFailure(error).reason !== 'reservation_not_found') {
        throw error;
      }
    }
    showToast({tone: 'success', message: 'Reservation cancelled.'});
  }

  return useSubmit(sendCancellation, {onFailure});
}
