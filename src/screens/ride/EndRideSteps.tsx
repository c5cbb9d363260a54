import type {Ride} from '../../../domain/schemas/ride';
import {useEndRide} from '../../hooks/ride/useEndRide';
import {EndPhotoStep} from './EndPhotoStep';
import {LockingStep} from './LockingStep';
import {OutOfAreaStep} from './OutOfAreaStep';
import {OutsideBoundaryStep} from './OutsideBoundaryStep';

interface EndRideStepsProps {
  ride: Ride;
}

export function EndRideSteps({ride}: EndRideStepsProps) {
  const {step, parking, capture, lock, ...actions} = useEndRide(ride);
  switch (step) {
    case 'outside_boundary':
      return <OutsideBoundaryStep onKeepRiding={actions.keepRiding} />;
    case 'out_of_area_fee_unconfirmed':
      return (
        <OutOfAreaStep
          ride={ride}
          isFeeCertain={parking.isCovered || lock.attempt !== null}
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
          onEnd={actions.endRide}
        />
      );
    case 'locking':
      return (
        <LockingStep lock={lock} onReportStuckLock={actions.reportStuckLock} />
      );
  }
}
