import {useEffect} from 'react';
import {getFailureMessage} from '../../constants/refusalMessages';
import type {RequestFailure} from '../../redux/api/requestFailure';
import {queuePhoto} from '../../redux/features/photos/photoQueue';
import {ScreenName} from '../../routes/screenName';
import {useBike} from '../map/useBike';
import {useFleet} from '../map/useFleet';
import {
  useAppNavigation,
  useRouteParams,
  useTabNavigation,
} from '../useAppNavigation';
import {combineStatuses} from '../useLoadStatus';
import {usePhotoCapture} from '../usePhotoCapture';
import {useAppDispatch} from '../useStore';
import {useOpenRide} from './useRide';
import {useStartFixes} from './useStartFixes';
import {useStartRide} from './useStartRide';

/** Refusals that a retry on this bike would only repeat. */
const BIKE_REFUSAL_REASONS: RequestFailure['reason'][] = [
  'bike_unavailable',
  'bike_needed_for_booking',
  'booking_bike_mismatch',
  'fleet_closed',
  'fleet_not_found',
];

export function useStartRideScreen() {
  const {fleetId, bikeId, bookingId} = useRouteParams<ScreenName.StartRide>();
  const navigation = useAppNavigation();
  const openTab = useTabNavigation();
  const dispatch = useAppDispatch();
  const bike = useBike({fleetId, bikeId});
  const {fleet, pricing, status, retry} = useFleet(fleetId);
  const capture = usePhotoCapture('back');
  const fixes = useStartFixes();
  const {startRide, isStarting, failure} = useStartRide();
  const openRide = useOpenRide();
  const hasStarted =
    openRide?.fleetId === fleetId && openRide.bikeId === bikeId;

  // Follows the ride and not the reply, which can be lost after the server has started the ride.
  useEffect(() => {
    if (hasStarted && !isStarting) {
      navigation.replace(ScreenName.ActiveRide);
    }
  }, [hasStarted, isStarting, navigation]);

  function unlockBike() {
    const {photo} = capture;
    startRide({
      fleetId,
      bikeId,
      bookingId,
      startPhotoId: photo?.photoId ?? null,
    });
    if (photo) {
      dispatch(queuePhoto('ride_start', photo));
    }
  }

  const bikePricing = pricing.find(
    ({bikeType}) => bikeType === bike.value?.type,
  );
  return {
    offer:
      bike.value && fleet && bikePricing
        ? {bike: bike.value, fleet, pricing: bikePricing}
        : null,
    bookingId,
    status: combineStatuses(status, bike.status),
    capture,
    isStarting,
    refusal: failure && {
      message: getFailureMessage(failure),
      action: fixes[failure.reason],
    },
    needsAnotherBike:
      failure !== null && BIKE_REFUSAL_REASONS.includes(failure.reason),
    retry,
    unlockBike,
    findAnotherBike: () => openTab(ScreenName.Map),
  };
}
