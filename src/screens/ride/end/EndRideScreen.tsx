import Wrench from 'lucide-react-native/icons/wrench';
import {isRideUnderway} from '../../../../domain/ride/rideState';
import type {Ride} from '../../../../domain/schemas/ride';
import {ListRow} from '../../../components/controls/ListRow';
import {useEndRide} from '../../../hooks/ride/useEndRide';
import type {FaultWaiverControls} from '../../../hooks/ride/useFaultWaiver';
import {useLatestRide} from '../../../hooks/ride/useRide';
import {useRideEndTransition} from '../../../hooks/ride/useRideEndTransition';
import {ActiveRideScreen} from '../active/ActiveRideScreen';
import {EndPhotoStep} from './EndPhotoStep';
import {FaultStep} from './FaultStep';
import {FaultWaiverUnavailableStep} from './FaultWaiverUnavailableStep';
import {LockingStep} from './LockingStep';
import {OutOfAreaStep} from './OutOfAreaStep';
import {OutsideBoundaryStep} from './OutsideBoundaryStep';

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
  const {step, parking, capture, lock, waiver, ...actions} = useEndRide(ride);
  const waiverOffer = <FaultWaiverOffer waiver={waiver} />;
  switch (step) {
    case 'outside_boundary':
      return (
        <OutsideBoundaryStep
          waiverOffer={waiverOffer}
          onKeepRiding={actions.keepRiding}
        />
      );
    case 'out_of_area_fee_unconfirmed':
      return (
        <OutOfAreaStep
          ride={ride}
          isFeeCertain={
            parking.isCovered || lock.attempt?.transport === 'network'
          }
          waiverOffer={waiverOffer}
          onConfirm={actions.confirmFee}
          onKeepRiding={actions.keepRiding}
        />
      );
    case 'photo':
      return (
        <EndPhotoStep
          ride={ride}
          parking={parking}
          capture={capture}
          waiverOffer={waiverOffer}
          onEnd={actions.endRide}
        />
      );
    case 'fault':
      return (
        <FaultStep
          ride={ride}
          capture={capture}
          onEnd={actions.endRideWithFault}
          onBack={actions.declineWaiver}
        />
      );
    case 'fault_waiver_unavailable':
      return (
        <FaultWaiverUnavailableStep
          ride={ride}
          onContinue={actions.declineWaiver}
        />
      );
    case 'locking':
      return (
        <LockingStep lock={lock} onReportStuckLock={actions.reportStuckLock} />
      );
  }
}

interface FaultWaiverOfferProps {
  waiver: FaultWaiverControls;
}

function FaultWaiverOffer({waiver}: FaultWaiverOfferProps) {
  return (
    waiver.isOffered && (
      <ListRow
        icon={Wrench}
        title="Something’s wrong with this bike"
        subtitle="End here and pay nothing"
        onPress={waiver.acceptOffer}
      />
    )
  );
}
