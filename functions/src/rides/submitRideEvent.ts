import {pick} from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import type {CallableInput, CallableOutput} from '../../../domain/callables';
import {COMMAND_LIFETIME_MS} from '../../../domain/lock/lockProtocol';
import {
  applyEndProposal,
  EMPTY_END_DETAILS,
  type EndBlocker,
  getEndBlocker,
  getRidePositions,
} from '../../../domain/ride/rideEnd';
import {applyRideEvent} from '../../../domain/ride/rideEvents';
import {isReportDisproved} from '../../../domain/ride/riderReports';
import {hasLogGap, isRideOpen} from '../../../domain/ride/rideState';
import {hasRiderActedAfterUnlock} from '../../../domain/ride/rideTimeline';
import type {LockReply, RideAction} from '../../../domain/schemas/lock';
import {
  type EndDetails,
  type Ride,
  type RideCommand,
  rideCommandSchema,
  type RideEvent,
  type RiderReport,
} from '../../../domain/schemas/ride';
import {recordUnreachableLock} from '../bookings/bookingRides';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {getPhotoRef} from '../data/photos';
import {loadOwnRide} from '../data/rides';
import {loadEndGeometry} from '../fleets/loadGeometry';
import {reconcileRide} from './reconcileRides';
import {
  applyLockReply,
  commandLock,
  isSignedByLock,
  loadRideLock,
  readLock,
  type RideLock,
} from './rideLock';
import {settleRide} from './settleRide';
import {updateRide} from './updateRide';

interface RideContext {
  dependencies: Dependencies;
  ride: Ride;
  lock: RideLock;
}

interface EventResult {
  ride: Ride;
  reply: LockReply | null;
}

/** Idempotent: a lock's record is identified by its ride and its sequence number. */
export async function submitRideEvent(
  dependencies: Dependencies,
  userId: string,
  {rideId, event}: CallableInput<'submitRideEvent'>,
): Promise<CallableOutput<'submitRideEvent'>> {
  const storedRide = await loadOwnRide(dependencies.firestore, userId, rideId);
  const lock = await loadRideLock(dependencies, storedRide);
  const {ride, reply} = await handleEvent(
    {dependencies, ride: storedRide, lock},
    event,
  );

  // `reconcileRide` releases the bike of a refused unlock, and reads the entries that a gap lacks.
  const hasRefusedUnlock =
    reply?.refusal?.action === 'unlock' && ride.state === 'failed';
  const completion =
    hasRefusedUnlock || hasLogGap(ride)
      ? reconcileRide(dependencies, rideId)
      : settleRide(dependencies, ride);
  return {
    // The event is stored, so the request succeeds even if `reconcileRides` has to complete the remaining steps.
    ride: await completion.catch(error => {
      logger.error(`Completing ride ${rideId} failed`, error);
      return ride;
    }),
    lockResult: reply && pick(reply, ['error', 'lockTimeMs', 'position']),
  };
}

async function handleEvent(
  context: RideContext,
  event: CallableInput<'submitRideEvent'>['event'],
): Promise<EventResult> {
  switch (event.kind) {
    case 'command':
      return sendCommand(context, rideCommandSchema.parse(event));
    case 'lock_read':
      return recordLockStatus(
        context,
        await readLock(context.lock, context.ride),
      );
    case 'cancellation':
    case 'stuck_lock':
      return recordReport(context, event);
    default:
      return {ride: await recordEvent(context, event), reply: null};
  }
}

async function sendCommand(
  context: RideContext,
  command: RideCommand,
): Promise<EventResult> {
  const {dependencies, ride, lock} = context;
  const {action, expectedSequenceNumber, endDetails} = command;
  if (!isRideOpen(ride)) {
    return {ride, reply: null};
  }
  const status =
    action === 'end' ? await assertCanEnd(context, endDetails) : null;

  const reply = await commandLock(lock, expectedSequenceNumber, command);
  const nextRide = await updateRide(dependencies, ride, (storedRide, nowMs) => {
    const knownRide = addEndPhoto(
      dependencies,
      applyLockReply(storedRide, status, nowMs),
      endDetails,
    );
    return reply
      ? applyLockReply(knownRide, reply, nowMs, command)
      : applyRideEvent(knownRide, {kind: 'unanswered_command', command}, nowMs);
  });
  if (!reply) {
    await recordUnreachableLock(dependencies, ride);
    throw createRequestError(
      'lock_unreachable',
      `The gateway returned no reply to ${action} for ride ${ride.id}`,
    );
  }
  return {ride: nextRide, reply};
}

/** Returns the lock's reply, which the check reads for its position. */
async function assertCanEnd(
  context: RideContext,
  endDetails: EndDetails | null,
): Promise<LockReply | null> {
  const status = await readLock(context.lock, context.ride);
  const blocker = await findEndBlocker(
    context,
    status,
    endDetails ?? EMPTY_END_DETAILS,
  );
  if (blocker) {
    await recordLockStatus(context, status);
    throw createRequestError(
      blocker,
      `Ride ${context.ride.id} cannot end: ${blocker}`,
    );
  }
  return status;
}

async function findEndBlocker(
  {dependencies, ride: storedRide}: RideContext,
  status: LockReply | null,
  endDetails: EndDetails,
): Promise<EndBlocker | null> {
  const nowMs = dependencies.getCurrentTimeMs();
  const ride = applyLockReply(storedRide, status, nowMs);
  // After a lost reply, the repeated command only fetches the acknowledgement.
  if (!isRideOpen(ride)) {
    return null;
  }
  const proposal = {endDetails, lockPosition: status?.position ?? null};
  const positions = getRidePositions(applyEndProposal(ride, proposal));
  const geometry = await loadEndGeometry(dependencies, ride.fleetId, positions);
  return getEndBlocker(ride, proposal, geometry, nowMs);
}

async function recordLockStatus(
  {dependencies, ride}: RideContext,
  reply: LockReply | null,
): Promise<EventResult> {
  const nextRide = reply?.acknowledgements.length
    ? await updateRide(dependencies, ride, (storedRide, nowMs) =>
        applyLockReply(storedRide, reply, nowMs),
      )
    : ride;
  return {ride: nextRide, reply};
}

/** A report never replaces a lock command, so the lock's reply is applied first. */
async function recordReport(
  context: RideContext,
  report: RiderReport,
): Promise<EventResult> {
  const {dependencies, ride, lock} = context;
  const status = ride.isLockReleased ? null : await readLock(lock, ride);
  const readAt = dependencies.getCurrentTimeMs();
  const knownRide = applyLockReply(ride, status, readAt);
  const action = await chooseClosingAction(
    {...context, ride: knownRide},
    status,
    report,
  );
  const expiresAt = (status?.lockTimeMs ?? readAt) + COMMAND_LIFETIME_MS;
  const reply =
    action &&
    (await commandLock(lock, knownRide.sequenceNumber, {action, expiresAt}));
  if (!status && !reply) {
    await recordUnreachableLock(dependencies, ride);
  }

  const nextRide = await updateRide(dependencies, ride, (storedRide, nowMs) => {
    const loggedRide = applyLockReply(
      applyLockReply(storedRide, status, nowMs),
      reply,
      nowMs,
    );
    return isReportDisproved(report, reply, nowMs)
      ? loggedRide
      : applyEventWithPhoto(dependencies, loggedRide, report, nowMs);
  });
  return {ride: nextRide, reply};
}

/** At a location that blocks `end`, the lock gets `pause` instead. */
async function chooseClosingAction(
  context: RideContext,
  status: LockReply | null,
  report: RiderReport,
): Promise<RideAction | null> {
  if (context.ride.isLockReleased) {
    return null;
  }
  if (report.kind === 'cancellation') {
    return hasRiderActedAfterUnlock(context.ride) ? null : 'cancel';
  }
  return (await findEndBlocker(context, status, report.endDetails))
    ? 'pause'
    : 'end';
}

function recordEvent(
  {dependencies, ride, lock}: RideContext,
  event: RideEvent,
): Promise<Ride> {
  const record =
    (event.kind === 'acknowledgement' && event.acknowledgement) ||
    (event.kind === 'refusal' && event.refusal);
  if (record && !isSignedByLock(lock, record)) {
    throw createRequestError(
      'ride_event_invalid',
      `The ${event.kind} with sequenceNumber ${record.sequenceNumber} of ride ${ride.id} has an invalid signature`,
    );
  }
  return updateRide(dependencies, ride, (storedRide, nowMs) =>
    applyEventWithPhoto(dependencies, storedRide, event, nowMs),
  );
}

function applyEventWithPhoto(
  dependencies: Dependencies,
  ride: Ride,
  event: RideEvent,
  nowMs: number,
): Ride {
  const source = 'command' in event ? event.command : event;
  const endDetails = 'endDetails' in source ? source.endDetails : null;
  return addEndPhoto(
    dependencies,
    applyRideEvent(ride, event, nowMs),
    endDetails,
  );
}

/** Only the server can derive a photo's path. */
function addEndPhoto(
  {firestore}: Dependencies,
  ride: Ride,
  endDetails: EndDetails | null,
): Ride {
  const photoId = endDetails?.endPhotoId;
  return photoId
    ? {...ride, endPhotoUrl: getPhotoRef(firestore, ride.userId, photoId).path}
    : ride;
}
