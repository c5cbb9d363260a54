import type {Reservation} from '../../../domain/schemas/reservation';
import {selectReservation} from '../../redux/features/reservations/reservationSlice';
import {useOpenRide} from '../ride/useOpenRide';
import {useAppSelector} from '../useStore';

/** Null during a ride: its start released the reservation, even if that snapshot was lost. */
export function useReservation(): Reservation | null {
  const reservation = useAppSelector(selectReservation);
  return useOpenRide() ? null : reservation;
}
