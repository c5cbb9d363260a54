import {useFocusEffect} from '@react-navigation/native';
import type {RequestFailure} from '../../redux/api/requestFailure';
import {queuePhoto} from '../../redux/features/photos/photoQueue';
import {performRideAction} from '../../redux/features/ride/performRideAction';
import {startingChanged} from '../../redux/features/ride/rideAttemptSlice';
import {startRide} from '../../redux/features/ride/rideSession';
import {ScreenName} from '../../routes/screenName';
import {useBikeOffer} from '../map/useBikeSheet';
import {
  useAppNavigation,
  useRouteParams,
  useTabNavigation,
} from '../useAppNavigation';
import {usePhotoCapture} from '../usePhotoCapture';
import {useAppDispatch} from '../useStore';
import {type CallableDraft, type CallServer, useSubmit} from '../useSubmit';
import {useOpenRide} from './useRide';
import {useStartRefusal} from './useStartRefusal';

/** Refusals that a retry with the same route parameters would repeat. */
const FINAL_REASONS: RequestFailure['reason'][] = [
  'bike_unavailable',
  'bike_needed_for_booking',
  'booking_bike_mismatch',
  'booking_cancelled',
  'booking_ended',
  'booking_not_found',
  'fleet_closed',
  'fleet_not_found',
  'fleet_unavailable',
  'pricing_unavailable',
];

export function useStartRideScreen() {
  const {fleetId, bikeId, bookingId, shouldUnlock} =
    useRouteParams<ScreenName.StartRide>();
  const navigation = useAppNavigation();
  const openTab = useTabNavigation();
  const dispatch = useAppDispatch();
  const {offer, status, retry} = useBikeOffer({fleetId, bikeId});
  const capture = usePhotoCapture('back');
  const {submit, isPending, failure} = useSubmit(sendStart, {
    // Not in `sendStart`: a reply that arrives after the rider has left must not open the lock.
    onSuccess: () => dispatch(performRideAction({action: 'unlock'}, 'network')),
  });
  const refusal = useStartRefusal(failure);
  const openRide = useOpenRide();
  const hasStarted =
    openRide?.fleetId === fleetId && openRide.bikeId === bikeId;

  useFocusEffect(() => {
    if (shouldUnlock) {
      navigation.setParams({shouldUnlock: false});
      unlockBike();
    } else if (hasStarted && !isPending) {
      // Depends on the ride and not on the reply, which can be lost after the commit.
      navigation.replace(ScreenName.ActiveRide);
    }
  });

  async function sendStart(
    draft: CallableDraft<'startRide'>,
    _callServer: CallServer,
    requestId: string,
  ) {
    dispatch(startingChanged(true));
    try {
      await dispatch(startRide({...draft, requestId}));
    } finally {
      dispatch(startingChanged(false));
    }
  }

  function unlockBike() {
    const {photo} = capture;
    submit({fleetId, bikeId, bookingId, startPhotoId: photo?.photoId ?? null});
    if (photo) {
      dispatch(queuePhoto('ride_start', photo));
    }
  }

  return {
    offer,
    bookingId,
    status,
    capture,
    isStarting: isPending || shouldUnlock === true,
    refusal,
    needsAnotherBike:
      failure !== null && FINAL_REASONS.includes(failure.reason),
    retry,
    unlockBike,
    findAnotherBike: () => openTab(ScreenName.Map),
  };
}
