import {useEffect, useState} from 'react';
import {isBikeHeldBy} from '../../../domain/ride/reservation';
import {getStartStep} from '../../../domain/ride/startRequirements';
import type {Reservation} from '../../../domain/schemas/reservation';
import {SECOND_MS} from '../../../domain/time';
import {useLocale} from '../../components/useLocale';
import {
  reservationChecked,
  reservationDismissed,
  selectIsReservationRevoked,
} from '../../redux/features/reservations/reservationSlice';
import {ScreenName} from '../../routes/screenName';
import {useImminentBooking} from '../bookings/useOpenBookings';
import {useUnlockableBooking} from '../bookings/useUnlockableBooking';
import {showFailureToast} from '../failureMessages';
import {useBikeDistance} from '../map/useBikeDistance';
import {useBikeOffer} from '../map/useBikeSheet';
import {useStartBlocker} from '../map/useStartBlocker';
import {useAppNavigation, useTabNavigation} from '../useAppNavigation';
import {useCurrentTime} from '../useCurrentTime';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useCancelReservation} from './useReservationRequests';

export function useReservationCard(reservation: Reservation) {
  const locale = useLocale();
  const {id, fleetId, bikeId, expiresAt} = reservation;
  const navigation = useAppNavigation();
  const openTab = useTabNavigation();
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTime(SECOND_MS);
  const isRevoked = useAppSelector(selectIsReservationRevoked);
  const cancellation = useCancelReservation(failure =>
    showFailureToast(locale, failure),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const booking = useUnlockableBooking(reservation);
  const imminentBooking = useImminentBooking(reservation, nowMs);
  const {bike, fleet, status} = useBikeOffer(reservation);
  const distance = useBikeDistance(bike);
  const isBooked = booking !== null;
  const blocker = useStartBlocker({bike, fleet, isBooked, nowMs});

  const isExpired = nowMs >= expiresAt;
  // With any other status, `bike` can be a stored copy that is older than the reservation.
  const isLive = status === 'ready';
  const isHeld = Boolean(fleet && bike && isBikeHeldBy(bike, reservation));
  useEffect(() => {
    if (isLive && !isExpired) {
      dispatch(reservationChecked({id, isRevoked: !isHeld}));
    }
  }, [dispatch, id, isExpired, isHeld, isLive]);

  // The Bike Sheet shows a blocker's action, an unpaid booking's charge and an unanswered invite.
  const needsBikeSheet =
    blocker || (booking ? !booking.isPaid : imminentBooking);
  const step = needsBikeSheet
    ? null
    : getStartStep({
        ...distance,
        isScanned: false,
        isReservedByUser: true,
        requiresPhotos: fleet?.requiresPhotos ?? true,
      });

  function showBike() {
    openTab(ScreenName.Map, {bike: {fleetId, bikeId}});
  }

  function openStartScreen(shouldUnlock: boolean) {
    setIsConfirming(false);
    navigation.navigate(ScreenName.StartRide, {
      fleetId,
      bikeId,
      bookingId: booking?.id ?? null,
      shouldUnlock,
    });
  }

  function requestStart() {
    if (step === null) {
      showBike();
    } else if (step === 'unlock' || step === 'photo') {
      openStartScreen(step === 'unlock');
    } else {
      setIsConfirming(true);
    }
  }

  return {
    isExpired,
    isRevoked,
    distanceMeters: distance.distanceMeters,
    step,
    isBooked,
    isConfirming,
    isCancelling: cancellation.isPending,
    showBike,
    requestStart,
    openPhotoStep: () => openStartScreen(false),
    cancelStart: () => setIsConfirming(false),
    cancelReservation: () => cancellation.submit(id),
    dismissBanner: () => dispatch(reservationDismissed(id)),
  };
}
