import {useLatestRide} from '../../hooks/ride/useLatestRide';
import {EndedRideView} from './EndedRideView';
import {FailedUnlockView} from './FailedUnlockView';
import {NoRideView} from './NoRideView';
import {RidingView} from './RidingView';
import {UnlockingView} from './UnlockingView';

export function ActiveRideScreen() {
  const ride = useLatestRide();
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
