import type {PlainTextKey} from '../../../domain/localization/catalogue';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {getRecentFault} from '../../../domain/ride/rideBikeState';
import type {Ride} from '../../../domain/schemas/ride';
import type {ProblemCategory} from '../../../domain/schemas/support';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {getLenientBikeRef} from '../data/fleets';
import {getRideRef} from '../data/rides';
import {loadUserLocale} from '../data/users';
import {queueRideProblemReport} from '../support/problemReports';

/** Reports a new fault of the ride's bike to its operator, and sets the bike's `lastFault`. */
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
    const locale = await loadUserLocale(dependencies.firestore, ride.userId);
    queueRideProblemReport(transaction, dependencies, ride, {
      id: deriveDocumentId('faultReport', ride.id),
      category: fault.category,
      text: locale.t(fault.textKey),
      englishText: DEFAULT_LOCALE.t(fault.textKey),
    });
  }
  if (isReturnedAsFaulty(ride) && !isReturnedAsFaulty(previousRide)) {
    await writeLastFault(transaction, dependencies, ride, fault.category);
  }
}

function getFault({
  failureReason,
  faultCategory,
}: Ride): {category: ProblemCategory; textKey: PlainTextKey} | null {
  if (failureReason === 'lock_did_not_open') {
    return {category: 'lock', textKey: 'messages.support.report.failedUnlock'};
  }
  return (
    faultCategory && {
      category: faultCategory,
      textKey: 'messages.support.report.faultyBike',
    }
  );
}

function isReturnedAsFaulty({failureReason, faultWaiver}: Ride): boolean {
  return failureReason === 'lock_did_not_open' || faultWaiver === 'granted';
}

/** Sets `status` to `maintenance` only when the earlier fault has another `userId`. */
async function writeLastFault(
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
