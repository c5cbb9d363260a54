import {omitOutdatedPosition} from '../../../domain/ride/rideEnd';
import {
  applyRideEvent,
  canPerformAction,
  markForReview,
} from '../../../domain/ride/rideState';
import type {Ride, RideEvent} from '../../../domain/schemas/ride';
import {SECOND_MS} from '../../../domain/time';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {prepareRideEnd} from './prepareRideEnd';
import {recordAcknowledgements} from './recordAcknowledgements';
import type {RideLock} from './rideLock';
import {updateRide} from './updateRide';

/** The server cannot verify the time of a report that arrives later than this. */
const MAX_REPORT_DELAY_MS = 30 * SECOND_MS;

export async function reportStuckLock(
  dependencies: Dependencies,
  ride: Ride,
  lock: RideLock,
  event: Extract<RideEvent, {kind: 'stuck_lock'}>,
): Promise<Ride> {
  const {endDetails} = event;
  const receivedAt = dependencies.getCurrentTimeMs();
  // The lock may have paused or closed without the phone receiving the acknowledgement.
  const status = await lock.getLockEvents(ride.sequenceNumber);
  if (status) {
    await recordAcknowledgements(
      dependencies,
      ride,
      status.acknowledgements,
      omitOutdatedPosition(endDetails, status),
    );
  }

  const nowMs = status?.lockTimeMs ?? receivedAt;
  const reportedAt = Math.min(event.reportedAt, nowMs);
  const isPrompt = Math.abs(nowMs - event.reportedAt) <= MAX_REPORT_DELAY_MS;
  const completeEnd = await prepareRideEnd(
    dependencies,
    ride,
    endDetails,
    status?.position ?? null,
  );

  return updateRide(dependencies, ride.id, storedRide => {
    if (!canPerformAction(storedRide, 'end')) {
      return storedRide;
    }
    const endedRide = completeEnd(storedRide, {
      ...applyRideEvent(storedRide, {...event, reportedAt}),
      ticketId: deriveDocumentId('stuckLock', ride.id),
      isSettlementHeld: !isPrompt,
    });
    return isPrompt
      ? endedRide
      : markForReview(endedRide, 'unverified_end_time');
  });
}
