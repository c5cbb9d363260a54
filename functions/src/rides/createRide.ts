import type {Transaction} from 'firebase-admin/firestore';
import type {CallableInput} from '../../../domain/callables';
import {createRideDocument} from '../../../domain/rideDocument';
import type {Bike} from '../../../domain/schemas/fleet';
import type {Ride} from '../../../domain/schemas/ride';
import {
  assertBikeNotNeededByBookings,
  prepareBookedStart,
} from '../bookings/bookingRides';
import {payForBookedStart} from '../bookings/payForBookedStart';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {loadUser} from '../core/users';
import {verifyDefaultPaymentMethod} from '../payments/paymentMethods';
import {getPhotoRef} from '../photos/photoReferences';
import {claimBike} from './claimBike';
import {getOpenRideRef, getRideRef} from './references';
import {assertCanStart, loadStartContext} from './startEligibility';

/** Resolves with null when another request claimed the bike or the rider first. */
export async function createRide(
  dependencies: Dependencies,
  userId: string,
  rideId: string,
  input: CallableInput<'startRide'>,
): Promise<Ride | null> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const {bookingId, startPhotoId} = input;
  const {user, bikeSnapshot, ...documents} = await loadStartContext(
    firestore,
    userId,
    input,
  );
  const {fleet, bike} = documents;

  const isBooked = bookingId !== null;
  const conditions = {user, fleet, bike, isBooked, nowMs: getCurrentTimeMs()};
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
  const claim = {bikeSnapshot, reservedUntil: null};
  return claimBike(firestore, claim, async transaction => {
    // The account or its last card can be removed while the processor answers.
    const currentUser = await loadUser(firestore, userId, transaction);
    assertCanStart({...conditions, user: currentUser});
    const ride = await applyBookings(transaction, dependencies, bike, {
      ...onDemandRide,
      bookingId,
    });
    transaction.create(getOpenRideRef(firestore, userId), {rideId});
    transaction.create(getRideRef(firestore, rideId), ride);
    return ride;
  });
}

/** Adds a booked ride to its booking, or checks that bookings can spare `bike`. */
async function applyBookings(
  transaction: Transaction,
  dependencies: Dependencies,
  bike: Bike,
  ride: Ride,
): Promise<Ride> {
  const {userId, bookingId} = ride;
  if (bookingId === null) {
    await assertBikeNotNeededByBookings(transaction, dependencies, bike);
    return ride;
  }
  const {terms, recordOpenRide} = await prepareBookedStart(
    transaction,
    dependencies,
    userId,
    {bookingId, bike},
  );
  recordOpenRide(ride.id);
  return {
    ...ride,
    payerUserId: terms.organizerId,
    bookingWindowEnd: terms.windowEnd,
  };
}
