import {isHoldingBike} from '../../../domain/ride/rideState';
import type {Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {processEachDocument} from '../core/jobs';
import {getRideRef, getRidesRef} from '../data/rides';
import {enforcePauseLimit} from './enforcePauseLimit';
import {recordAcknowledgements} from './recordAcknowledgements';
import {releaseLock} from './releaseLock';
import {loadRideLock} from './rideLock';
import {settleRide} from './settleRide';

/** Finishes whatever a phone, a lock or an earlier request has left undone. */
export function reconcileRides(dependencies: Dependencies): Promise<void> {
  return processEachDocument(
    dependencies,
    getRidesRef(dependencies.firestore)
      .where('reconcileAt', '<=', dependencies.getCurrentTimeMs())
      .orderBy('reconcileAt'),
    reconcileRide,
  );
}

export async function reconcileRide(
  dependencies: Dependencies,
  rideId: string,
): Promise<Ride> {
  let ride = await loadRequiredDocument(
    getRideRef(dependencies.firestore, rideId),
  );
  const lock = await loadRideLock(dependencies, ride);
  const status = isHoldingBike(ride)
    ? await lock.getLockEvents(ride.sequenceNumber)
    : null;
  const acknowledgements = status?.acknowledgements ?? [];
  ride = await recordAcknowledgements(dependencies, ride, acknowledgements);
  ride = await enforcePauseLimit(dependencies, ride);
  if (status) {
    ride = await releaseLock(dependencies, ride, lock);
  }
  return settleRide(dependencies, ride);
}
