import {useOpenRide} from '../../../hooks/ride/useOpenRide';
import {NoRideView} from '../NoRideView';
import {ShareLocationForm} from './ShareLocationForm';

export function ShareLocationScreen() {
  const ride = useOpenRide();
  return ride ? <ShareLocationForm rideId={ride.id} /> : <NoRideView />;
}
