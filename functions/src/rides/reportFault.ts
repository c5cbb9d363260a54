import {decideFaultWaiver} from '../../../domain/ride/faultWaiver';
import {applyRideEvent, markForReview} from '../../../domain/ride/rideState';
import type {Ride, RideEvent} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {isFaultWaiverSuperseded} from './faultWaiverLimit';
import {updateRide} from './updateRide';

export async function reportFault(
  dependencies: Dependencies,
  ride: Ride,
  event: Extract<RideEvent, {kind: 'fault_report'}>,
): Promise<Ride> {
  const isSuperseded = await isFaultWaiverSuperseded(
    dependencies.firestore,
    ride,
  );
  return updateRide(dependencies, ride.id, storedRide => {
    const reportedRide = applyRideEvent(storedRide, event);
    return isSuperseded && reportedRide !== storedRide
      ? markForReview(
          {...reportedRide, faultWaiver: null},
          'fault_waiver_refused',
        )
      : decideFaultWaiver(reportedRide);
  });
}
