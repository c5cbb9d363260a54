import {endAfterLogGap} from '../../../domain/ride/rideState';
import type {Ride, RideEvent} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {prepareRideEnd} from './prepareRideEnd';
import {recordAcknowledgements} from './recordAcknowledgements';
import type {RideLock} from './rideLock';
import {updateRide} from './updateRide';

/** Refuses only an invalid signature. `reconcileRides` fills a gap that the lock's log cannot fill now. */
export async function recordBluetoothEvent(
  dependencies: Dependencies,
  ride: Ride,
  lock: RideLock,
  {acknowledgement, endDetails}: Extract<RideEvent, {kind: 'acknowledgement'}>,
): Promise<Ride> {
  const {action, sequenceNumber, lockTimeMs, position} = acknowledgement;
  if (!lock.hasValidSignature(acknowledgement)) {
    throw createRequestError(
      'ride_event_invalid',
      `Acknowledgement ${sequenceNumber} of ride ${ride.id} has an invalid signature`,
    );
  }
  const hasGap = sequenceNumber > ride.sequenceNumber + 1;
  const log = hasGap
    ? ((await lock.getLockEvents(ride.sequenceNumber))?.acknowledgements ?? [])
    : [acknowledgement];

  if (action === 'end' && log.length === 0) {
    const completeEnd = await prepareRideEnd(
      dependencies,
      ride,
      endDetails,
      position,
    );
    return updateRide(dependencies, ride.id, storedRide =>
      completeEnd(storedRide, endAfterLogGap(storedRide, lockTimeMs)),
    );
  }
  // Later entries are left to the events that carry their `endDetails`.
  const entries = log.filter(entry => entry.sequenceNumber <= sequenceNumber);
  return recordAcknowledgements(dependencies, ride, entries, endDetails);
}
