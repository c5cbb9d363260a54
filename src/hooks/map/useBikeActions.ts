import {useState} from 'react';
import {getBikeStatus} from '../../../domain/fleet/bikeStatus';
import {RATE_LIMITS} from '../../../domain/limits';
import type {PlainTextKey} from '../../../domain/localization/catalogue';
import {formatDelay} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import {getStartStep} from '../../../domain/ride/startRequirements';
import type {Bike, BikeStatus} from '../../../domain/schemas/fleet';
import type {Reservation} from '../../../domain/schemas/reservation';
import {useLocale} from '../../components/useLocale';
import type {RequestFailure} from '../../redux/api/requestFailure';
import {ScreenName} from '../../routes/screenName';
import {useUnlockableBooking} from '../bookings/useUnlockableBooking';
import {getFailureMessage} from '../failureMessages';
import {
  useCancelReservation,
  useReserveBike,
} from '../reservations/useReservationRequests';
import {useStartBlockerActions, useStartRefusal} from '../ride/useStartRefusal';
import {useAppNavigation} from '../useAppNavigation';
import {useUser} from '../useUser';
import {formatClosedStatus} from './bikeLabels';
import {getBikeKey} from './mapBikes';
import type {BikeDistance} from './useBikeDistance';
import type {BikeOffer} from './useBikeSheet';
import {type AppStartBlocker, useStartBlocker} from './useStartBlocker';

const UNAVAILABLE_KEYS: Partial<Record<BikeStatus, PlainTextKey>> = {
  reserved: 'map.blocker.reserved',
  maintenance: 'map.blocker.maintenance',
};

export interface BikeActionsInput {
  offer: BikeOffer;
  distance: BikeDistance;
  /** The rider's own reservation of this bike. */
  reservation: Reservation | null;
  isScanned: boolean;
  isBookingSkipped: boolean;
  nowMs: number;
}

/** The booking that a start of `bike` uses. Only an unpaid one can be skipped: the server applies a paid one anyway. */
export function useBookingChoice(bike: Bike, isBookingSkipped: boolean) {
  const booking = useUnlockableBooking({
    fleetId: bike.fleetId,
    bikeType: bike.type,
  });
  const isSkippable = booking !== null && !booking.isPaid;
  return {
    booking: isSkippable && isBookingSkipped ? null : booking,
    isSkippable,
  };
}

export function useBikeActions({
  offer: {bike, fleet, pricing},
  distance,
  reservation,
  isScanned,
  isBookingSkipped,
  nowMs,
}: BikeActionsInput) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const blockerActions = useStartBlockerActions();
  const {idStatus} = useUser();
  const {booking} = useBookingChoice(bike, isBookingSkipped);
  const isBooked = booking !== null;
  const blocker = useStartBlocker({bike, fleet, isBooked, nowMs});
  const reserving = useReserveBike();
  const cancellation = useCancelReservation();
  const refusal = useStartRefusal(
    reservation ? cancellation.failure : reserving.failure,
    getReservationFailureMessage,
  );
  const [isStartRequested, setIsStartRequested] = useState(false);

  const bikeKey = getBikeKey(bike);
  const step = getStartStep({
    ...distance,
    isScanned,
    isReservedByUser: reservation !== null,
    requiresPhotos: fleet.requiresPhotos,
  });
  const needsConfirmation =
    step === 'confirm_far' || step === 'confirm_unknown';
  const unavailableKey = UNAVAILABLE_KEYS[getBikeStatus(bike, nowMs)];
  const blockerMessages: Partial<Record<AppStartBlocker, string | null>> = {
    bike_unavailable: unavailableKey && t(unavailableKey),
    fleet_closed: formatClosedStatus(locale, fleet, nowMs),
    id_required: idStatus === 'pending' ? t('map.blocker.idPending') : null,
    no_connection: t('map.blocker.offline'),
  };

  function openStartScreen(shouldUnlock: boolean) {
    setIsStartRequested(false);
    navigation.navigate(ScreenName.StartRide, {
      ...bikeKey,
      bookingId: booking?.id ?? null,
      shouldUnlock,
    });
  }

  function requestStart() {
    if (blocker) {
      blockerActions[blocker]?.onPress();
    } else if (needsConfirmation) {
      setIsStartRequested(true);
    } else {
      openStartScreen(step === 'unlock');
    }
  }

  const needsPaymentMethod = blocker === 'payment_method_required';
  return {
    isBooked,
    needsPaymentMethod,
    /** Null for `payment_method_required`, which the main button resolves. */
    blocker:
      blocker && !needsPaymentMethod
        ? {
            message:
              blockerMessages[blocker] ??
              getFailureMessage(locale, {reason: blocker}),
            action: blockerActions[blocker],
          }
        : null,
    refusal,
    isStartDisabled:
      blocker !== null && blocker !== 'id_required' && !needsPaymentMethod,
    isUnlockOffered: blocker === null && step === 'unlock',
    confirmationStep:
      isStartRequested && needsConfirmation && blocker === null ? step : null,
    isReserveOffered:
      pricing.reservationMinutes !== null &&
      blocker === null &&
      !isBooked &&
      !reservation,
    isReserving: reserving.isPending,
    isCancelling: cancellation.isPending,
    reserveBike: () => reserving.submit(bikeKey),
    cancelReservation: cancellation.submit,
    requestStart,
    openPhotoStep: () => openStartScreen(false),
    cancelStart: () => setIsStartRequested(false),
    openBooking: () =>
      navigation.navigate(ScreenName.NewBooking, {
        fleetId: fleet.id,
        bikeType: bike.type,
      }),
    openProblemReport: () =>
      navigation.navigate(ScreenName.ReportProblem, bikeKey),
  };
}

function getReservationFailureMessage(
  locale: Locale,
  failure: RequestFailure,
): string {
  const {t} = locale;
  return failure.reason === 'rate_limited' && failure.retryAfterSeconds
    ? t('map.reservation.rateLimited', {
        limit: RATE_LIMITS.reservations.maxCount,
        delay: formatDelay(locale, failure.retryAfterSeconds),
      })
    : getFailureMessage(locale, failure);
}
