import {isEqual} from 'es-toolkit';
import type {CallableInput} from '../../../domain/callables';
import type {RideSession} from '../../../domain/callables/rides';
import {isBikeHeldBy} from '../../../domain/ride/reservation';
import {createRideDocument} from '../../../domain/ride/rideDocument';
import type {Bike} from '../../../domain/schemas/fleet';
import type {Reservation} from '../../../domain/schemas/reservation';
import type {Ride} from '../../../domain/schemas/ride';
import {
  findStartBooking,
  payForBookedStart,
  recordBookedStart,
} from '../bookings/bookedStart';
import {assertBikeNotNeededByBookings} from '../bookings/capacity';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {getSettingsBackupRef} from '../data/fleets';
import {getPhotoRef} from '../data/photos';
import {getOpenRideRef, getRideRef} from '../data/rides';
import {verifyPaymentMethod} from '../payments/paymentMethods';
import {loadAllowances} from './allowances';
import {isReservationActive, recordLatestRide} from './bikeClaims';
import {claimBike} from './claimBike';
import {loadRideSession} from './getRideSession';
import {
  assertCanStart,
  loadStartContext,
  loadStartTerms,
} from './startEligibility';

export interface StartRequest extends CallableInput<'startRide'> {
  userId: string;
  rideId: string;
}

type AuthorizedStart = Awaited<ReturnType<typeof authorizeStart>>;

/** Checks every requirement in two round trips, and claims and charges nothing. */
export async function authorizeStart(
  dependencies: Dependencies,
  request: StartRequest,
) {
  const {firestore, getCurrentTimeMs} = dependencies;
  const {userId, rideId, bookingId, startPhotoId} = request;
  const [context, rideSnapshot, allowances] = await Promise.all([
    loadStartContext(dependencies, userId, request),
    getRideRef(firestore, rideId).get(),
    loadAllowances(dependencies, userId),
  ]);
  if (rideSnapshot.exists) {
    throw new Error(`Ride ${rideId} already exists`);
  }
  const {user, fleet, bike} = context;
  const [terms, settingsBackup, startBooking, [capacityCheck]] =
    await Promise.all([
      loadStartTerms(dependencies, context),
      getSettingsBackupRef(firestore, fleet.operatorId).get(),
      findStartBooking(dependencies, userId, {bookingId, bike}),
      // Whether this refusal applies depends on the other two results.
      Promise.allSettled([assertBikeNotNeededByBookings(dependencies, bike)]),
    ]);

  const conditions = {
    user,
    fleet,
    bike,
    isBooked: startBooking !== null,
    isReservedByUser: isBikeHeldBy(bike, terms.reservation),
    nowMs: getCurrentTimeMs(),
  };
  assertCanStart(conditions);
  if (fleet.requiresPhotos && !startPhotoId) {
    throw createRequestError(
      'start_photo_required',
      `Fleet ${fleet.id} requires a startPhotoId`,
    );
  }
  if (
    capacityCheck.status === 'rejected' &&
    !startBooking &&
    !(await isBikeExchange(dependencies, terms.reservation, bike))
  ) {
    throw capacityCheck.reason;
  }
  return {
    request,
    context,
    terms,
    settingsBackup,
    conditions,
    startBooking,
    allowances,
  };
}

/** Pays for the booking or verifies the card, then claims the bike in two round trips. */
export async function createRide(
  dependencies: Dependencies,
  start: AuthorizedStart,
): Promise<RideSession> {
  const {firestore} = dependencies;
  const {context, terms, settingsBackup, conditions, startBooking} = start;
  const {userId, rideId} = start.request;
  const paidBooking =
    startBooking &&
    (await payForBookedStart(dependencies, userId, startBooking));
  if (!paidBooking) {
    await verifyPaymentMethod(dependencies, userId, terms.paymentMethod);
  }

  const ride = buildRide(dependencies, start);
  const [session] = await Promise.all([
    loadRideSession(dependencies, ride),
    runTransaction(firestore, async transaction => {
      await Promise.all([
        claimBike(transaction, firestore, {
          context,
          conditions,
          reservedUntil: null,
        }),
        // For `loadSettingsOrBackup`. Written outside `transaction`, so that an operator's starts share no lock.
        !isEqual(terms.settings, settingsBackup.data()) &&
          settingsBackup.ref.set(terms.settings),
      ]);
      recordLatestRide(transaction, context.claimSnapshot, rideId);
      if (paidBooking) {
        recordBookedStart(transaction, dependencies, paidBooking, rideId);
      }
      transaction.create(getOpenRideRef(firestore, userId), {rideId});
      transaction.create(getRideRef(firestore, rideId), ride);
    }),
  ]);
  return session;
}

/** True when the start releases a bike of the same `fleetId` and `type`, so the available count is unchanged. */
async function isBikeExchange(
  dependencies: Dependencies,
  reservation: Reservation | null,
  bike: Bike,
): Promise<boolean> {
  return (
    reservation?.fleetId === bike.fleetId &&
    reservation.bikeType === bike.type &&
    isReservationActive(dependencies, reservation)
  );
}

function buildRide(
  {firestore, getCurrentTimeMs}: Dependencies,
  {request, context, terms, startBooking, allowances}: AuthorizedStart,
): Ride {
  const {userId, rideId, startPhotoId} = request;
  const {operator, pricing} = terms;
  return {
    ...createRideDocument({
      id: rideId,
      userId,
      fleet: context.fleet,
      bike: context.bike,
      operator,
      pricing,
      startPhotoUrl:
        startPhotoId && getPhotoRef(firestore, userId, startPhotoId).path,
      nowMs: getCurrentTimeMs(),
    }),
    ...(startBooking && {
      bookingId: startBooking.booking.id,
      payerUserId: startBooking.booking.organizerId,
      bookingWindowEnd: startBooking.booking.windowEnd,
    }),
    ...allowances,
    ...(pricing.faultWaiverSeconds === null && {faultWaiver: null}),
  };
}
