import {isRideUnderway} from '../../../domain/rideProgress';
import {useLatestRide} from '../../hooks/ride/useLatestRide';
import {useRideEndTransition} from '../../hooks/ride/useRideEndTransition';
import {ActiveRideScreen} from './ActiveRideScreen';
import {EndRideSteps} from './EndRideSteps';

export function EndRideScreen() {
  const ride = useLatestRide();
  useRideEndTransition(ride);
  return ride && isRideUnderway(ride) ? (
    <EndRideSteps ride={ride} />
  ) : (
    <ActiveRideScreen />
  );
}
