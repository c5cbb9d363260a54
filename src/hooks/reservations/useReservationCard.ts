import {useEffect, useState} from 'react';
import {getReservationStatus} from '../../../domain/ride/reservation';
import type {Reservation} from '../../../domain/schemas/reservation';
import {HOUR_MS, SECOND_MS} from '../../../domain/time';
import {convertToRequestFailure} from '../../redux/api/requestFailure';
import {useCancelReservationMutation} from '../../redux/api/reservationsApi';
import {reservationDismissed} from '../../redux/features/reservations/reservationSlice';
import {ScreenName} from '../../routes/screenName';
import {useBookingTime, useImminentBooking} from '../bookings/useOpenBookings';
import {useUnlockableBooking} from '../bookings/useUnlockableBooking';
import {useBike} from '../map/useBike';
import {useBikeDistance} from '../map/useBikeDistance';
import {useFleet} from '../map/useFleet';
import {useStartBlocker} from '../map/useStartBlocker';
import {showResultToast} from '../requestToasts';
import {useAppNavigation, useTabNavigation} from '../useAppNavigation';
import {useCurrentTime} from '../useCurrentTime';
import {useAppDispatch} from '../useStore';

const EXPIRY_BANNER_DURATION_MS = HOUR_MS;

export function useReservationCard(reservation: Reservation) {
  const {id, fleetId, bikeId, expiresAt} = reservation;
  const navigation = useAppNavigation();
  const openTab = useTabNavigation();
  const dispatch = useAppDispatch();
  const [sendCancellation] = useCancelReservationMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const booking = useUnlockableBooking(reservation);
  const imminentBooking = useImminentBooking(reservation, useBookingTime());
  const {fleet} = useFleet(fleetId);
  const {value: bike, status: bikeStatus} = useBike(reservation);
  const {position, distanceMeters, isFarAway} = useBikeDistance(bike);
  const nowMs = useCurrentTime(SECOND_MS);
  const isBooked = booking !== null;
  const blocker = useStartBlocker({bike, fleet, isBooked, nowMs});
  // The stored copy of the bike can be older than the reservation.
  const liveBike = bikeStatus === 'ready' ? bike : undefined;
  const isOutdated = nowMs > expiresAt + EXPIRY_BANNER_DURATION_MS;

  useEffect(() => {
    if (isOutdated) {
      dispatch(reservationDismissed(id));
    }
  }, [dispatch, id, isOutdated]);

  function showBike() {
    openTab(ScreenName.Map, {
      bike: {fleetId, bikeId},
      center: position ?? undefined,
    });
  }

  function openStartScreen() {
    setIsConfirming(false);
    navigation.navigate(ScreenName.StartRide, {
      fleetId,
      bikeId,
      bookingId: booking?.id ?? null,
    });
  }

  function requestStart() {
    // The Bike Sheet explains each of these and offers its remedy.
    if (blocker || (imminentBooking && !isBooked)) {
      showBike();
    } else if (isFarAway) {
      setIsConfirming(true);
    } else {
      openStartScreen();
    }
  }

  async function cancelReservation() {
    const {error} = await sendCancellation({reservationId: id});
    // The reply to an earlier request can have been lost.
    const isAlreadyCancelled =
      error &&
      convertToRequestFailure(error).reason === 'reservation_not_found';
    showResultToast(
      isAlreadyCancelled ? null : error,
      'Reservation cancelled.',
    );
  }

  return {
    status: getReservationStatus(reservation, liveBike, nowMs),
    remainingMs: expiresAt - nowMs,
    distanceMeters,
    isBooked,
    isConfirming,
    showBike,
    requestStart,
    confirmStart: openStartScreen,
    cancelStart: () => setIsConfirming(false),
    cancelReservation,
    dismissBanner: () => dispatch(reservationDismissed(id)),
  };
}
