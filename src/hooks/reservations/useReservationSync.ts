import {useEffect} from 'react';
import {useWatchReservationQuery} from '../../redux/api/reservationsApi';
import {reservationReceived} from '../../redux/features/reservations/reservationSlice';
import {useListener} from '../useListener';
import {useAppDispatch} from '../useStore';
import {useUser} from '../useUser';

/** Stores the server's reservation, so that its countdown survives an offline restart. */
export function useReservationSync(): void {
  const dispatch = useAppDispatch();
  const reservation = useListener(useWatchReservationQuery(useUser().id)).value;

  useEffect(() => {
    if (reservation !== undefined) {
      dispatch(reservationReceived(reservation));
    }
  }, [dispatch, reservation]);
}
