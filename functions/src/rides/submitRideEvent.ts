import * as logger from 'firebase-functions/logger';
import type {CallableInput, CallableOutput} from '../../../domain/callables';
import type {Ride, RideEvent} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {loadOwnRide} from '../data/rides';
import {cancelRide} from './cancelRide';
import {recordBluetoothEvent} from './recordBluetoothEvent';
import {reportFault} from './reportFault';
import {reportStuckLock} from './reportStuckLock';
import {loadRideLock, type RideLock} from './rideLock';
import {sendRideCommand} from './sendRideCommand';
import {settleRide} from './settleRide';

/** Idempotent: an event is identified by its ride and its position in the lock's log. */
export async function submitRideEvent(
  dependencies: Dependencies,
  userId: string,
  {rideId, event}: CallableInput<'submitRideEvent'>,
): Promise<CallableOutput<'submitRideEvent'>> {
  const storedRide = await loadOwnRide(dependencies.firestore, userId, rideId);
  const lock = await loadRideLock(dependencies, storedRide);

  const {ride, lockResult} =
    event.kind === 'command'
      ? await sendRideCommand(dependencies, storedRide, lock, event)
      : {
          ride: await recordEvent(dependencies, storedRide, lock, event),
          lockResult: null,
        };

  // The app sends a command only when its queue is empty.
  const isPhoneSynced = event.kind === 'command';
  // The event is stored, so it succeeds even if `reconcileRides` has to settle later.
  const settledRide = await settleRide(dependencies, ride, {
    isPhoneSynced,
  }).catch(error => {
    logger.error(`Settling ride ${rideId} failed`, error);
    return ride;
  });
  return {ride: settledRide, lockResult};
}

function recordEvent(
  dependencies: Dependencies,
  ride: Ride,
  lock: RideLock,
  event: RideEvent,
): Promise<Ride> {
  switch (event.kind) {
    case 'acknowledgement':
      return recordBluetoothEvent(dependencies, ride, lock, event);
    case 'cancellation':
      return cancelRide(dependencies, ride, lock, event.reason);
    case 'fault_report':
      return reportFault(dependencies, ride, event);
    case 'stuck_lock':
      return reportStuckLock(dependencies, ride, lock, event);
  }
}
