import {useEffect} from 'react';
import type {Reservation} from '../../../domain/schemas/reservation';
import {SECOND_MS} from '../../../domain/time';
import {useWatchReservationQuery} from '../../redux/api/reservationsApi';
import {
  reservationReceived,
  selectIsReservationRevoked,
  selectReservation,
} from '../../redux/features/reservations/reservationSlice';
import {useOpenRide} from '../ride/useRide';
import {useCurrentTime} from '../useCurrentTime';
import {useListener} from '../useListener';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useUser} from '../useUser';

const EXPIRY_CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** Null during a ride: its start released the reservation, even if that snapshot was lost. */
export function useReservation(): Reservation | null {
  const reservation = useAppSelector(selectReservation);
  return useOpenRide() ? null : reservation;
}

/** Null also when the reservation has expired or has been revoked. */
export function useActiveReservation(): Reservation | null {
  const reservation = useReservation();
  const isRevoked = useAppSelector(selectIsReservationRevoked);
  const nowMs = useCurrentTime(EXPIRY_CHECK_INTERVAL_MS);
  return reservation && !isRevoked && nowMs < reservation.expiresAt
    ? reservation
    : null;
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
