import LockOpen from 'lucide-react-native/icons/lock-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import {isRideUnderway} from '../../../../domain/ride/rideState';
import type {Ride} from '../../../../domain/schemas/ride';
import {Screen} from '../../../components/layout/Screen';
import {type EndRideFlow, useEndRide} from '../../../hooks/ride/useEndRide';
import {useLatestRide} from '../../../hooks/ride/useRide';
import {useRideEndTransition} from '../../../hooks/ride/useRideEndTransition';
import {useAppSelector} from '../../../hooks/useStore';
import {selectIsLockStateUnknown} from '../../../redux/features/ride/selectors';
import {ActiveRideScreen} from '../active/ActiveRideScreen';
import {LockAttemptBanner} from '../LockAttemptBanner';
import {LockAttemptButtons} from '../LockAttemptButtons';
import {LockProgress} from '../LockProgress';
import {EndPhotoStep} from './EndPhotoStep';
import {
  FaultStep,
  FaultWaiverOffer,
  FaultWaiverUnavailableStep,
} from './FaultSteps';
import {
  ForbiddenLocationStep,
  OutOfAreaStep,
  UnknownPositionStep,
} from './LocationSteps';

export function EndRideScreen() {
  const ride = useLatestRide();
  useRideEndTransition(ride);
  return ride && isRideUnderway(ride) ? (
    <EndRideSteps ride={ride} />
  ) : (
    <ActiveRideScreen />
  );
}

interface EndRideStepsProps {
  ride: Ride;
}

function EndRideSteps({ride}: EndRideStepsProps) {
  const flow = useEndRide(ride);
  switch (flow.step) {
    case 'locating':
      return (
        <Screen title="End ride">
          <LockProgress
            icon={MapPin}
            title="Checking where the bike is"
            message="This takes a few seconds."
          />
        </Screen>
      );
    case 'position_unknown':
      return <UnknownPositionStep {...flow} />;
    case 'outside_boundary':
    case 'no_parking_zone':
      return <ForbiddenLocationStep {...flow} step={flow.step} />;
    case 'out_of_area_fee_unconfirmed':
      return <OutOfAreaStep {...flow} />;
    case 'photo':
      return (
        <EndPhotoStep
          {...flow}
          waiverOffer={<FaultWaiverOffer {...flow} />}
          onEnd={flow.endRide}
        />
      );
    case 'fault':
      return <FaultStep {...flow} />;
    case 'fault_waiver_unavailable':
      return <FaultWaiverUnavailableStep {...flow} />;
    case 'locking':
      return <LockingStep {...flow} />;
  }
}

function LockingStep({lock}: EndRideFlow) {
  const isLockStateUnknown = useAppSelector(selectIsLockStateUnknown);
  const failureTitle = isLockStateUnknown
    ? 'Checking the lock'
    : 'Ride not ended yet';

  return (
    <Screen title="End ride" footer={<LockAttemptButtons lock={lock} />}>
      <LockAttemptBanner lock={lock} />
      <LockProgress
        icon={LockOpen}
        title={lock.attempt?.isPending ? 'Locking your bike' : failureTitle}
        message="Stay with the bike until the lock confirms."
      />
    </Screen>
  );
}
