import type {CallableInput, CallableOutput} from '../../../../domain/callables';
import {
  getReservationExpiry,
  isBikeHeldBy,
  isSameBike,
} from '../../../../domain/ride/reservation';
import type {StartConditions} from '../../../../domain/ride/startRequirements';
import type {Reservation} from '../../../../domain/schemas/reservation';
import {assertBikeNotNeededByBookings} from '../../bookings/capacity';
import {retryOnConflict} from '../../core/contention';
import type {Dependencies} from '../../core/dependencies';
import {deriveDocumentId} from '../../core/firestore';
import {commitRateLimitUse, consumeRateLimit} from '../../core/rateLimit';
import {createRequestError} from '../../core/requestError';
import {runTransaction} from '../../core/transaction';
import {assertNoRideInProgress, getReservationRef} from '../../data/rides';
import {verifyPaymentMethod} from '../../payments/paymentMethods';
import {isReservationActive} from '../bikeClaims';
import {claimBike} from '../claimBike';
import {
  assertCanStart,
  loadStartContext,
  loadStartTerms,
  type StartContext,
} from '../startEligibility';

/** A repeat, or a new request for the bike that the user holds, returns the first reservation. */
export async function reserveBike(
  dependencies: Dependencies,
  userId: string,
  input: CallableInput<'reserveBike'>,
): Promise<CallableOutput<'reserveBike'>> {
  // The `reservations` limit counts only successes, so it does not bound declined verifications.
  const rateLimitUse = commitRateLimitUse(
    dependencies,
    'startAndReserveRequests',
    userId,
  );
  const reservation = await retryOnConflict(() =>
    findOrCreateReservation(dependencies, userId, input, rateLimitUse),
  ).finally(() => rateLimitUse);
  return {reservation, serverTimeMs: dependencies.getCurrentTimeMs()};
}

async function findOrCreateReservation(
  dependencies: Dependencies,
  userId: string,
  {requestId, ...bikeKey}: CallableInput<'reserveBike'>,
  rateLimitUse: Promise<void>,
): Promise<Reservation> {
  const id = deriveDocumentId('reservation', userId, requestId);
  const [context] = await Promise.all([
    loadStartContext(dependencies, userId, bikeKey),
    rateLimitUse,
  ]);
  const {user, fleet, bike} = context;
  const {pricing, paymentMethod, reservation} = await loadStartTerms(
    dependencies,
    context,
  );
  const nowMs = dependencies.getCurrentTimeMs();
  if (
    reservation &&
    (reservation.id === id ||
      (isBikeHeldBy(bike, reservation) && nowMs < reservation.expiresAt))
  ) {
    return reservation;
  }

  const expiresAt = getReservationExpiry(fleet, pricing, nowMs);
  if (expiresAt === null) {
    throw createRequestError(
      'reservation_not_offered',
      `Fleet ${fleet.id} has no reservationMinutes for type ${bike.type}`,
    );
  }
  const conditions = {user, fleet, bike, isBooked: false, nowMs};
  assertCanStart(conditions);
  await assertBikeNotNeededByBookings(dependencies, bike, expiresAt);
  await verifyPaymentMethod(dependencies, userId, paymentMethod);

  return insertReservation(dependencies, context, conditions, {
    ...bikeKey,
    id,
    userId,
    bikeCode: bike.qrCode,
    bikeType: bike.type,
    expiresAt,
  });
}

async function insertReservation(
  dependencies: Dependencies,
  context: StartContext,
  conditions: StartConditions,
  reservation: Reservation,
): Promise<Reservation> {
  const {firestore} = dependencies;
  const {userId, fleetId, bikeId, expiresAt} = reservation;
  const reservationRef = getReservationRef(firestore, userId);
  // Reservations that end at closing time share `expiresAt`, so a revoked one would match `reservedUntil` again.
  const revokedReservations = await reservationRef.parent
    .where('fleetId', '==', fleetId)
    .where('bikeId', '==', bikeId)
    .where('expiresAt', '==', expiresAt)
    .get();

  return runTransaction(firestore, async transaction => {
    for (const {ref, updateTime} of revokedReservations.docs) {
      transaction.update(
        ref,
        {expiresAt: conditions.nowMs},
        {lastUpdateTime: updateTime},
      );
    }
    const [previousReservation] = await Promise.all([
      claimBike(transaction, firestore, {
        context,
        conditions,
        reservedUntil: expiresAt,
      }),
      assertNoRideInProgress(transaction, firestore, userId),
    ]);
    // After a simultaneous request for the same bike, the commit fails and the retry returns that reservation.
    if (
      previousReservation &&
      !isSameBike(previousReservation, context.bike) &&
      (await isReservationActive(dependencies, previousReservation))
    ) {
      throw createRequestError(
        'reservation_exists',
        `userId ${userId} has reserved bike ${previousReservation.bikeId}`,
      );
    }
    await consumeRateLimit(transaction, dependencies, 'reservations', userId);
    transaction.set(reservationRef, reservation);
    return reservation;
  });
}
