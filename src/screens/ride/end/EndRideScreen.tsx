import {isRideUnderway} from '../../../../domain/ride/rideProgress';
import {useLatestRide} from '../../../hooks/ride/useLatestRide';
import {useRideEndTransition} from '../../../hooks/ride/useRideEndTransition';
import {ActiveRideScreen} from '../active/ActiveRideScreen';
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
