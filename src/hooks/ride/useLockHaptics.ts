import {useEffect, useRef} from 'react';
import {isRideOpen} from '../../../domain/ride/rideState';
import {selectRideAttempt} from '../../redux/features/ride/selectors';
import {useServices} from '../useServices';
import {useAppSelector} from '../useStore';
import {useLatestRide} from './useRide';

/** Triggers haptic feedback on each lock acknowledgement and on each failed attempt. */
export function useLockHaptics(): void {
  const {haptics} = useServices();
  const ride = useLatestRide();
  const failure = useAppSelector(selectRideAttempt)?.failure;
  const previousRideRef = useRef(ride);

  useEffect(() => {
    const previousRide = previousRideRef.current;
    previousRideRef.current = ride;
    if (
      ride &&
      previousRide?.id === ride.id &&
      isRideOpen(previousRide) &&
      ride.state !== 'failed' &&
      ride.sequenceNumber > previousRide.sequenceNumber
    ) {
      haptics.triggerFeedback('success');
    }
  }, [haptics, ride]);

  useEffect(() => {
    if (failure) {
      haptics.triggerFeedback('error');
    }
  }, [failure, haptics]);
}
