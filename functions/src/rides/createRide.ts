import type {CallableInput} from '../../../domain/callables';
import {isBikeHeldBy} from '../../../domain/ride/reservation';
import {createRideDocument} from '../../../domain/ride/rideDocument';
import type {Ride} from '../../../domain/schemas/ride';
import {
  findStartBooking,
  payForBookedStart,
  recordBookedStart,
} from '../bookings/bookedStart';
import {assertBikeNotNeededByBookings} from '../bookings/capacity';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {getPhotoRef} from '../data/photos';
import {getBikeClaimRef, getOpenRideRef, getRideRef} from '../data/rides';
import {verifyDefaultPaymentMethod} from '../payments/paymentMethods';
import {claimBike} from './claimBike';
import {canOfferFaultWaiver} from './faultWaiverLimit';
import {
  loadReservationHold,
  releaseReservation,
} from './reservations/reservations';
import {
  assertCanStart,
  assertCanStillStart,
  loadStartContext,
} from './startEligibility';

/** Resolves with null when another request claimed the bike or the rider first. */
export async function createRide(
  dependencies: Dependencies,
  userId: string,
  rideId: string,
  input: CallableInput<'startRide'>,
): Promise<Ride | null> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const {bookingId, startPhotoId} = input;
  const {user, bikeSnapshot, reservation, ...documents} =
    await loadStartContext(firestore, userId, input);
  const {fleet, bike} = documents;

  const startBooking = await findStartBooking(dependencies, userId, {
    bookingId,
    bike,
  });
  const isBooked = startBooking !== null;
  const conditions = {
    user,
    fleet,
    bike,
    isBooked,
    isReservedByUser: isBikeHeldBy(bike, reservation),
    nowMs: getCurrentTimeMs(),
  };
  assertCanStart(conditions);
  if (fleet.requiresPhotos && !startPhotoId) {
    throw createRequestError(
      'start_photo_required',
      `Fleet ${fleet.id} requires a startPhotoId`,
    );
  }
  const paidBooking =
    startBooking &&
    (await payForBookedStart(dependencies, userId, startBooking));
  if (!isBooked) {
    await verifyDefaultPaymentMethod(dependencies, user);
  }

  const onDemandRide = createRideDocument({
    ...documents,
    id: rideId,
    userId,
    startPhotoUrl:
      startPhotoId && getPhotoRef(firestore, userId, startPhotoId).path,
    nowMs: getCurrentTimeMs(),
  });
  const isWaiverOffered = await canOfferFaultWaiver(firestore, onDemandRide);
  const claim = {bikeSnapshot, reservedUntil: null};
  return claimBike(firestore, claim, async transaction => {
    const [hold] = await Promise.all([
      loadReservationHold(transaction, dependencies, userId),
      assertCanStillStart(transaction, firestore, conditions),
    ]);
    const ride: Ride = {
      ...onDemandRide,
      ...(paidBooking && {
        bookingId: paidBooking.booking.id,
        payerUserId: paidBooking.booking.organizerId,
        bookingWindowEnd: paidBooking.booking.windowEnd,
      }),
      faultWaiver: isWaiverOffered ? 'offered' : null,
    };
    // Same `fleetId` and `type`: the available count is unchanged.
    const isExchange =
      hold?.isActive &&
      hold.reservation.fleetId === bike.fleetId &&
      hold.reservation.bikeType === bike.type;
    if (paidBooking) {
      recordBookedStart(transaction, dependencies, paidBooking, rideId);
    } else if (!isExchange) {
      await assertBikeNotNeededByBookings(dependencies, bike);
    }
    if (hold) {
      releaseReservation(transaction, firestore, hold, bike);
    }
    transaction.create(getOpenRideRef(firestore, userId), {rideId});
    transaction.set(getBikeClaimRef(firestore, input), {rideId});
    transaction.create(getRideRef(firestore, rideId), ride);
    return ride;
  });
}
