import {pick} from 'es-toolkit';
import {COMMAND_LIFETIME_MS} from '../../../domain/lock/lockProtocol';
import {isRideOpen} from '../../../domain/ride/rideState';
import {stopMeter} from '../../../domain/ride/rideTimeline';
import {
  applyTimeouts,
  getUnpromptedAction,
  needsLockRead,
  stopIdleMeter,
} from '../../../domain/ride/rideTimeouts';
import type {LockReply} from '../../../domain/schemas/lock';
import type {Ride} from '../../../domain/schemas/ride';
import {loadRideCoverage} from '../bookings/coverage';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {processEachDocument} from '../core/jobs';
import {getRideRef, getRidesRef} from '../data/rides';
import {
  applyLockReply,
  commandLock,
  loadRideLock,
  readLock,
  type RideLock,
} from './rideLock';
import {settleRide} from './settleRide';
import {updateRide} from './updateRide';

/** Processes the rides whose `reconcileAt` is due, and those that release 1.0.0 held for review. */
export async function reconcileRides(
  dependencies: Dependencies,
): Promise<void> {
  const ridesRef = getRidesRef(dependencies.firestore);
  const dueRides = ridesRef
    .where('reconcileAt', '<=', dependencies.getCurrentTimeMs())
    .orderBy('reconcileAt');
  const heldRides = ridesRef.where('isSettlementHeld', '==', true);
  await processEachDocument(dependencies, dueRides, reconcileRide);
  await processEachDocument(dependencies, heldRides, reconcileRide);
}

/** Reads the lock, applies the timeouts and `operatorEndedAt`, closes or releases the lock if it may, and settles. */
export async function reconcileRide(
  dependencies: Dependencies,
  rideId: string,
  operatorEndedAt: number | null = null,
): Promise<Ride> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const ride = await loadRequiredDocument(getRideRef(firestore, rideId));
  const lock = await loadRideLock(dependencies, ride);
  const [status, bookedIntervals] = await Promise.all([
    needsLockRead(ride) ? readLock(lock, ride) : null,
    isRideOpen(ride) ? loadRideCoverage(dependencies, ride) : ride.coverage,
  ]);
  const coverage = bookedIntervals.map(each =>
    pick(each, ['startsAt', 'endsAt']),
  );

  function applyStatus(storedRide: Ride, nowMs: number): Ride {
    const knownRide = applyTimeouts(
      applyLockReply({...storedRide, coverage}, status, nowMs),
      nowMs,
    );
    return operatorEndedAt !== null && knownRide.endedAt === null
      ? stopMeter(knownRide, Math.min(operatorEndedAt, nowMs), 'operator')
      : knownRide;
  }

  const reply =
    status &&
    (await sendUnpromptedCommand(
      lock,
      applyStatus(ride, getCurrentTimeMs()),
      status,
    ));

  const nextRide = await updateRide(dependencies, ride, (storedRide, nowMs) => {
    const knownRide = applyStatus(storedRide, nowMs);
    return reply
      ? stopIdleMeter(applyLockReply(knownRide, reply, nowMs))
      : knownRide;
  });
  return settleRide(dependencies, nextRide);
}

/** Returns `status` when no command is due, and null when the command gets no reply. */
async function sendUnpromptedCommand(
  lock: RideLock,
  ride: Ride,
  status: LockReply,
): Promise<LockReply | null> {
  const action = getUnpromptedAction(ride, status);
  const expiresAt = status.lockTimeMs + COMMAND_LIFETIME_MS;
  return action
    ? commandLock(lock, ride.sequenceNumber, {action, expiresAt})
    : status;
}
