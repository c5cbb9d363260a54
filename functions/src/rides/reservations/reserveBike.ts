import type {CallableInput, CallableOutput} from '../../../../domain/callables';
import {
  getReservationStatus,
  isSameBike,
} from '../../../../domain/ride/reservation';
import type {Bike} from '../../../../domain/schemas/fleet';
import type {Reservation} from '../../../../domain/schemas/reservation';
import {MINUTE_MS} from '../../../../domain/time';
import {assertBikeNotNeededByBookings} from '../../bookings/capacity';
import type {Dependencies} from '../../core/dependencies';
import {deriveDocumentId} from '../../core/firestore';
import {consumeRateLimit} from '../../core/rateLimit';
import {createRequestError} from '../../core/requestError';
import type {Transaction} from '../../core/transaction';
import {assertNoRideInProgress, getReservationRef} from '../../data/rides';
import {verifyDefaultPaymentMethod} from '../../payments/paymentMethods';
import {claimBike, retryClaim} from '../claimBike';
import {
  assertCanStart,
  assertCanStillStart,
  loadStartContext,
} from '../startEligibility';
import {loadReservationHold, releaseReservation} from './reservations';

/** A repeat, or a new request for the bike that the user holds, returns the first reservation. */
export async function reserveBike(
  dependencies: Dependencies,
  userId: string,
  input: CallableInput<'reserveBike'>,
): Promise<CallableOutput<'reserveBike'>> {
  const reservation = await retryClaim(input, () =>
    findOrCreateReservation(dependencies, userId, input),
  );
  return {reservation, serverTimeMs: dependencies.getCurrentTimeMs()};
}

/** Resolves with null when another request changed the bike first. */
async function findOrCreateReservation(
  dependencies: Dependencies,
  userId: string,
  {requestId, ...bikeKey}: CallableInput<'reserveBike'>,
): Promise<Reservation | null> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const id = deriveDocumentId('reservation', userId, requestId);
  const {user, fleet, bike, bikeSnapshot, pricing, reservation} =
    await loadStartContext(firestore, userId, bikeKey);
  const nowMs = getCurrentTimeMs();
  if (
    reservation &&
    (reservation.id === id ||
      getReservationStatus(reservation, bike, nowMs) === 'active')
  ) {
    return reservation;
  }

  if (pricing.reservationMinutes === null) {
    throw createRequestError(
      'reservation_not_offered',
      `Fleet ${fleet.id} has no reservationMinutes for type ${bike.type}`,
    );
  }
  const conditions = {user, fleet, bike, isBooked: false, nowMs};
  assertCanStart(conditions);
  await verifyDefaultPaymentMethod(dependencies, user);

  const expiresAt = getCurrentTimeMs() + pricing.reservationMinutes * MINUTE_MS;
  const claim = {bikeSnapshot, reservedUntil: expiresAt};
  return claimBike(firestore, claim, async transaction => {
    await assertCanStillStart(transaction, firestore, conditions);
    return insertReservation(transaction, dependencies, bike, {
      ...bikeKey,
      id,
      userId,
      bikeCode: bike.qrCode,
      bikeType: bike.type,
      expiresAt,
    });
  });
}

async function insertReservation(
  transaction: Transaction,
  dependencies: Dependencies,
  bike: Bike,
  reservation: Reservation,
): Promise<Reservation> {
  const {firestore} = dependencies;
  const {userId, expiresAt} = reservation;
  await assertNoRideInProgress(transaction, firestore, userId);
  const previous = await loadReservationHold(transaction, dependencies, userId);
  // After a simultaneous request for the same bike, the claim fails and its retry finds that reservation.
  if (previous?.isActive && !isSameBike(previous.reservation, bike)) {
    throw createRequestError(
      'reservation_exists',
      `userId ${userId} has reserved bike ${previous.reservation.bikeId}`,
    );
  }
  await consumeRateLimit(transaction, dependencies, 'reservations', userId);
  await assertBikeNotNeededByBookings(dependencies, bike, expiresAt);

  if (previous) {
    releaseReservation(transaction, firestore, previous, bike);
  }
  transaction.set(getReservationRef(firestore, userId), reservation);
  return reservation;
}
