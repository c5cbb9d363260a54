import {getRecentFault} from '../../../domain/ride/rideBikeState';
import type {Ride} from '../../../domain/schemas/ride';
import type {ProblemCategory} from '../../../domain/schemas/support';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {getLenientBikeRef} from '../data/fleets';
import {getRideRef} from '../data/rides';
import {queueRideProblemReport} from '../support/problemReports';

/** Reports a new fault of the ride's bike to its operator, and marks the bike for the next rider. */
export async function recordBikeFault(
  transaction: Transaction,
  dependencies: Dependencies,
  previousRide: Ride,
  ride: Ride,
): Promise<void> {
  const fault = getFault(ride);
  if (!fault) {
    return;
  }
  if (!getFault(previousRide)) {
    const id = deriveDocumentId('faultReport', ride.id);
    queueRideProblemReport(transaction, dependencies, ride, {id, ...fault});
  }
  if (isReturnedAsFaulty(ride) && !isReturnedAsFaulty(previousRide)) {
    await markBike(transaction, dependencies, ride, fault.category);
  }
}

function getFault({failureReason, faultCategory}: Ride) {
  if (failureReason === 'lock_did_not_open') {
    return {category: 'lock', text: 'The lock didn’t open.'} as const;
  }
  return (
    faultCategory && {
      category: faultCategory,
      text: 'Something was wrong with this bike at the start of my ride.',
    }
  );
}

function isReturnedAsFaulty({failureReason, faultWaiver}: Ride): boolean {
  return failureReason === 'lock_did_not_open' || faultWaiver === 'granted';
}

/** One rider cannot take a bike out of service; a second rider's report does. */
async function markBike(
  transaction: Transaction,
  {firestore, getCurrentTimeMs}: Dependencies,
  ride: Ride,
  category: ProblemCategory,
): Promise<void> {
  const bikeRef = getLenientBikeRef(firestore, ride);
  const bike = (await transaction.get(bikeRef)).data();
  if (!bike) {
    return;
  }
  const reportedAt = ride.endedAt ?? getCurrentTimeMs();
  const earlierFault = getRecentFault(bike, reportedAt);
  const earlierRide =
    earlierFault &&
    (await getRideRef(firestore, earlierFault.rideId).get()).data();
  const isSecondRider = earlierRide && earlierRide.userId !== ride.userId;
  transaction.update(bikeRef, {
    lastFault: {category, reportedAt, rideId: ride.id},
    ...(isSecondRider && {status: 'maintenance'}),
  });
}
