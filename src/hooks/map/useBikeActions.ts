import {useState} from 'react';
import {getBikeStatus} from '../../../domain/fleet/bikeStatus';
import type {Bike, Fleet, Pricing} from '../../../domain/schemas/fleet';
import {getFailureMessage} from '../../constants/refusalMessages';
import {ScreenName} from '../../routes/screenName';
import {useUnlockableBooking} from '../bookings/useUnlockableBooking';
import {useReserveBike} from '../reservations/useReserveBike';
import {useStartFixes} from '../ride/useStartFixes';
import {useAppNavigation} from '../useAppNavigation';
import {useUser} from '../useUser';
import {formatClosure} from './bikeLabels';
import {getBikeKey} from './mapBikes';
import {type AppStartBlocker, useStartBlocker} from './useStartBlocker';

export interface BikeActionsInput {
  bike: Bike;
  fleet: Fleet;
  pricing: Pricing;
  /** Start asks for confirmation first. */
  isFarAway: boolean;
  nowMs: number;
}

export function useBikeActions({
  bike,
  fleet,
  pricing,
  isFarAway,
  nowMs,
}: BikeActionsInput) {
  const navigation = useAppNavigation();
  const fixes = useStartFixes();
  const user = useUser();
  const booking = useUnlockableBooking({
    fleetId: fleet.id,
    bikeType: bike.type,
  });
  const isReserved = getBikeStatus(bike, nowMs) === 'reserved';
  const blocker = useStartBlocker({
    bike,
    fleet,
    isBooked: booking !== null,
    nowMs,
  });
  const {reserveBike, refusal} = useReserveBike(getBikeKey(bike));
  const [isConfirming, setIsConfirming] = useState(false);

  function startRide() {
    setIsConfirming(false);
    navigation.navigate(ScreenName.StartRide, {
      ...getBikeKey(bike),
      bookingId: booking?.id ?? null,
    });
  }

  function requestStart() {
    if (blocker === 'id_required') {
      fixes.id_required?.onPress();
    } else if (isFarAway) {
      setIsConfirming(true);
    } else {
      startRide();
    }
  }

  const isIdPending = user.idStatus === 'pending';
  const messages: Partial<Record<AppStartBlocker, string | null>> = {
    bike_unavailable: isReserved ? 'This bike is reserved.' : null,
    fleet_closed: formatClosure(fleet, nowMs),
    id_required: isIdPending ? 'Your ID is still being checked.' : null,
    no_connection: 'You need a connection to start a ride.',
  };

  return {
    booking,
    blocker: blocker && {
      message: messages[blocker] ?? getFailureMessage({reason: blocker}),
      action: fixes[blocker],
    },
    isStartDisabled: blocker !== null && blocker !== 'id_required',
    isConfirming: isConfirming && blocker === null,
    isReserveOffered:
      pricing.reservationMinutes !== null &&
      blocker === null &&
      booking === null &&
      !isReserved,
    reservationRefusal: refusal,
    reserveBike,
    requestStart,
    confirmStart: startRide,
    cancelStart: () => setIsConfirming(false),
    openBooking: () =>
      navigation.navigate(ScreenName.NewBooking, {
        fleetId: fleet.id,
        bikeType: bike.type,
      }),
    openProblemReport: () =>
      navigation.navigate(ScreenName.ReportProblem, getBikeKey(bike)),
  };
}
