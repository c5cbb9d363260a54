import type {CallableInput} from '../../../domain/callables';
import {isBikeHeldBy} from '../../../domain/ride/reservation';
import {createRideDocument} from '../../../domain/ride/rideDocument';
import type {Bike} from '../../../domain/schemas/fleet';
import type {Reservation} from '../../../domain/schemas/reservation';
import type {Ride} from '../../../domain/schemas/ride';
import {
  assertBikeNotNeededByBookings,
  recordBookedStart,
} from '../bookings/bookingRides';
import {payForBookedStart} from '../bookings/payForBookedStart';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';
import {getPhotoRef} from '../data/photos';
import {getOpenRideRef, getRideRef} from '../data/rides';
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

interface RideStart {
  ride: Ride;
  bike: Bike;
  activeReservation: Reservation | null;
}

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

  const isBooked = bookingId !== null;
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
  if (isBooked) {
    await payForBookedStart(dependencies, userId, {bookingId, bike});
  } else {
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
    const ride = await applyBookings(transaction, dependencies, {
      ride: {
        ...onDemandRide,
        bookingId,
        faultWaiver: isWaiverOffered ? 'offered' : null,
      },
      bike,
      activeReservation: hold?.isActive ? hold.reservation : null,
    });
    if (hold) {
      releaseReservation(transaction, firestore, hold, bike);
    }
    transaction.create(getOpenRideRef(firestore, userId), {rideId});
    transaction.create(getRideRef(firestore, rideId), ride);
    return ride;
  });
}

/** Adds a booked ride to its booking, or checks that no booking needs `bike`. */
async function applyBookings(
  transaction: Transaction,
  dependencies: Dependencies,
  {ride, bike, activeReservation}: RideStart,
): Promise<Ride> {
  const {userId, bookingId} = ride;
  if (bookingId === null) {
    // Same `fleetId` and `type`: the available count is unchanged.
    const isExchange =
      activeReservation?.fleetId === bike.fleetId &&
      activeReservation.bikeType === bike.type;
    if (!isExchange) {
      await assertBikeNotNeededByBookings(transaction, dependencies, bike);
    }
    return ride;
  }
  const terms = await recordBookedStart(
    transaction,
    dependencies,
    userId,
    {bookingId, bike},
    ride.id,
  );
  return {
    ...ride,
    payerUserId: terms.organizerId,
    bookingWindowEnd: terms.windowEnd,
  };
}
