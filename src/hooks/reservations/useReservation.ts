import {useEffect} from 'react';
import type {Reservation} from '../../../domain/schemas/reservation';
import {useWatchReservationQuery} from '../../redux/api/reservationsApi';
import {
  reservationReceived,
  selectReservation,
} from '../../redux/features/reservations/reservationSlice';
import {useOpenRide} from '../ride/useRide';
import {useListener} from '../useListener';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useUser} from '../useUser';

/** Null during a ride: its start released the reservation, even if that snapshot was lost. */
export function useReservation(): Reservation | null {
  const reservation = useAppSelector(selectReservation);
  return useOpenRide() ? null : reservation;
}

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
