import type {Ride} from '../../../../domain/schemas/ride';
import {useEndRide} from '../../../hooks/ride/useEndRide';
import {EndPhotoStep} from './EndPhotoStep';
import {FaultStep} from './FaultStep';
import {FaultWaiverOffer} from './FaultWaiverOffer';
import {FaultWaiverUnavailableStep} from './FaultWaiverUnavailableStep';
import {LockingStep} from './LockingStep';
import {OutOfAreaStep} from './OutOfAreaStep';
import {OutsideBoundaryStep} from './OutsideBoundaryStep';

interface EndRideStepsProps {
  ride: Ride;
}

export function EndRideSteps({ride}: EndRideStepsProps) {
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
