import {formatInstant} from '../../../domain/localization/format';
import {
  getPauseDeadline,
  markForReview,
  stopMeter,
} from '../../../domain/ride/rideState';
import type {Ride} from '../../../domain/schemas/ride';
import {HOUR_MS} from '../../../domain/time';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, loadRequiredDocument} from '../core/firestore';
import {runTransaction} from '../core/transaction';
import {getRideRef} from '../data/rides';
import {loadUser} from '../data/users';
import {queueNotificationWithMail} from '../notifications/queueNotification';
import {createRevision, updateRide} from './updateRide';

const WARNING_LEAD_MS = HOUR_MS;

/** Warns the rider of a long pause, and on a later call ends the ride. */
export async function enforcePauseLimit(
  dependencies: Dependencies,
  ride: Ride,
): Promise<Ride> {
  const deadline = getPauseDeadline(ride);
  const nowMs = dependencies.getCurrentTimeMs();
  if (deadline === null || nowMs < deadline - WARNING_LEAD_MS) {
    return ride;
  }
  if (!ride.hasPauseWarning) {
    return sendPauseWarning(dependencies, ride.id, deadline);
  }
  if (nowMs < deadline) {
    return ride;
  }
  return updateRide(dependencies, ride.id, storedRide =>
    getPauseDeadline(storedRide) === deadline
      ? markForReview(
          stopMeter(storedRide, deadline, 'pause_timeout'),
          'pause_timeout',
        )
      : storedRide,
  );
}

function sendPauseWarning(
  dependencies: Dependencies,
  rideId: string,
  deadline: number,
): Promise<Ride> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const rideRef = getRideRef(firestore, rideId);
  return runTransaction(firestore, async transaction => {
    const ride = await loadRequiredDocument(rideRef, transaction);
    if (ride.hasPauseWarning || getPauseDeadline(ride) !== deadline) {
      return ride;
    }
    const user = await loadUser(firestore, ride.userId, transaction);

    const id = deriveDocumentId('pauseWarning', rideId, `${deadline}`);
    const title = 'Your paused ride ends soon';
    const endTime = formatInstant(deadline, 'time', ride.timezone);
    const body = `Bike ${ride.bikeCode} is still paused. Resume or end your ride before ${endTime}, or we’ll end it for you. Paused time is free.`;
    queueNotificationWithMail(
      transaction,
      dependencies,
      user,
      {id, category: 'ride', title, body, target: {kind: 'ride'}},
      {linkLabel: 'Open your ride'},
    );
    const warnedRide = createRevision(
      {...ride, hasPauseWarning: true},
      getCurrentTimeMs(),
    );
    transaction.set(rideRef, warnedRide);
    return warnedRide;
  });
}
