import {useLatestRide} from '../../../hooks/ride/useRide';
import {useRideEndTransition} from '../../../hooks/ride/useRideEndTransition';
import {NoRideView} from '../NoRideView';
import {FailedUnlockView} from '../start/FailedUnlockView';
import {UnlockingView} from '../start/UnlockingView';
import {EndedRideView} from './EndedRideView';
import {RidingView} from './RidingView';

export function ActiveRideScreen() {
  const ride = useLatestRide();
  useRideEndTransition(ride);
  switch (ride?.state) {
    case undefined:
      return <NoRideView />;
    case 'unlocking':
      return <UnlockingView ride={ride} />;
    case 'active':
    case 'paused':
      return <RidingView ride={ride} />;
    case 'ending':
    case 'ended':
      return <EndedRideView ride={ride} />;
    case 'failed':
      return <FailedUnlockView ride={ride} />;
  }
}
