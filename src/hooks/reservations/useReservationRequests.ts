// A snapshot that precedes the reply unmounts the sheet or the card, and `onSuccess`
// would then not run. So these effects follow the call itself.
import type {BikeKey} from '../../../domain/schemas/fleet';
import {useLocale} from '../../components/useLocale';
import {showToast} from '../../config/toast';
import type {RequestFailure} from '../../redux/api/requestFailure';
import {serverClockMeasured} from '../../redux/features/reservations/reservationSlice';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useAppDispatch} from '../useStore';
import {type CallServer, useSubmit} from '../useSubmit';
import {useUser} from '../useUser';

/** Needs no `storageKey`: for a new `requestId`, the server returns the user's reservation of that bike. */
export function useReserveBike() {
  const dispatch = useAppDispatch();
  const {clock, haptics} = useServices();
  const {notifPrefs} = useUser();
  const {requestPermission} = usePermission('notifications');

  return useSubmit(async (bikeKey: BikeKey, callServer) => {
    const {serverTimeMs} = await callServer('reserveBike', bikeKey);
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
  const {t} = useLocale();
  async function sendCancellation(id: string, callServer: CallServer) {
    await callServer('cancelReservation', {reservationId: id});
    showToast({tone: 'success', message: t('map.reservation.cancelled')});
  }

  return useSubmit(sendCancellation, {onFailure});
}
