import {useState} from 'react';
import type {WaivedEndBlocker} from '../../../domain/ride/faultWaiver';
import {type EndBlocker, getEndBlocker} from '../../../domain/ride/rideEnd';
import type {Ride} from '../../../domain/schemas/ride';
import type {ProblemCategory} from '../../../domain/schemas/support';
import {queuePhoto} from '../../redux/features/photos/photoQueue';
import {useAppNavigation} from '../useAppNavigation';
import {usePhotoCapture} from '../usePhotoCapture';
import {useAppDispatch} from '../useStore';
import {useFaultWaiver} from './useFaultWaiver';
import {useLockAttempt} from './useLockAttempt';
import {useParkingStatus} from './useParkingStatus';

type EndStep = EndBlocker | WaivedEndBlocker | 'fault' | 'photo' | 'locking';

/** The steps of ending a ride: the location and the photo, or the fault; then the lock. */
export function useEndRide(ride: Ride) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const parking = useParkingStatus();
  const capture = usePhotoCapture('back');
  const lock = useLockAttempt();
  const waiver = useFaultWaiver(ride, parking.position);
  const [confirmedFeeCents, setConfirmedFeeCents] = useState(0);
  const request = lock.attempt?.request;
  const endRequest = request?.action === 'end' ? request : null;

  function getStep(): EndStep {
    if (!endRequest && waiver.isAccepted) {
      return waiver.canEndForFree ? 'fault' : 'fault_waiver_unavailable';
    }
    if (!endRequest) {
      const {outOfAreaFeeCents} = ride;
      return (
        getEndBlocker(parking.location, {
          outOfAreaFeeCents,
          confirmedFeeCents,
        }) ?? 'photo'
      );
    }
    // The attempt checks the location again, with a newer fix or with the lock's position.
    const reason = lock.attempt?.failure?.reason;
    return reason === 'outside_boundary' ||
      reason === 'out_of_area_fee_unconfirmed' ||
      reason === 'fault_waiver_unavailable'
      ? reason
      : 'locking';
  }

  function confirmFee() {
    setConfirmedFeeCents(ride.outOfAreaFeeCents);
    if (endRequest) {
      lock.performAction({
        ...endRequest,
        confirmedFeeCents: ride.outOfAreaFeeCents,
      });
    }
  }

  function endRide() {
    const {photo} = capture;
    lock.performAction({
      action: 'end',
      confirmedFeeCents,
      expectsFaultWaiver: waiver.isAccepted,
      endPhotoId: photo?.photoId ?? null,
    });
    if (photo) {
      dispatch(queuePhoto('ride_end', photo));
    }
  }

  async function endRideWithFault(category: ProblemCategory) {
    await waiver.reportFault(category);
    endRide();
  }

  function declineWaiver() {
    lock.dismissAttempt();
    waiver.declineOffer();
  }

  function keepRiding() {
    lock.dismissAttempt();
    navigation.goBack();
  }

  return {
    step: getStep(),
    parking,
    capture,
    lock,
    waiver,
    confirmFee,
    endRide,
    endRideWithFault,
    declineWaiver,
    keepRiding,
    reportStuckLock: () =>
      lock.reportStuckLock(endRequest?.endPhotoId ?? null, {
        expectsFaultWaiver: endRequest?.expectsFaultWaiver,
      }),
  };
}
