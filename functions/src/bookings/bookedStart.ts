import type {Timestamp} from 'firebase-admin/firestore';
import {
  getUnlockBlocker,
  hasFormerMembers,
  isBookingMember,
} from '../../../domain/booking/booking';
import type {Booking} from '../../../domain/schemas/booking';
import type {Bike} from '../../../domain/schemas/fleet';
import {runContendedTransaction} from '../core/contention';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, loadRequiredDocument} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';
import {
  createBookingNotFoundError,
  getBookingRef,
  getRiderBookingsQuery,
} from '../data/bookings';
import {getOutgoingMailRef} from '../data/mail';
import {loadUser} from '../data/users';
import type {ChargeOptions} from '../payments/chargeAttempt';
import {retryDeclinedPayment} from '../payments/chargePayment';
import {createChargeRefusal} from '../payments/processorRefusal';
import {queueDeclineNotification} from './bookingNotifications';
import {settleBooking} from './bookingSettlement';
import {adjustBookedCapacity} from './capacity';
import {countCoveredOpenRides} from './coverage';

/** `updateTime` is the version of `booking` that authorized the start. */
interface StartBooking {
  booking: Booking;
  updateTime: Timestamp | undefined;
}

interface StartRequest {
  /** The booking that the rider chose. */
  bookingId: string | null;
  bike: Pick<Bike, 'fleetId' | 'type'>;
}

/** The booking of `bookingId`, else a paid one, else null. Throws when `bookingId` has a start blocker. */
export async function findStartBooking(
  dependencies: Dependencies,
  userId: string,
  {bookingId, bike}: StartRequest,
): Promise<StartBooking | null> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const pool = {fleetId: bike.fleetId, bikeType: bike.type};
  if (bookingId !== null) {
    return authorizeStart(dependencies, userId, {...pool, id: bookingId});
  }
  const {docs} = await getRiderBookingsQuery(
    firestore,
    {...pool, userId},
    getCurrentTimeMs(),
  ).get();
  for (const document of docs) {
    const booking = document.data();
    if (
      booking.isPaid &&
      isBookingMember(booking, userId) &&
      !(await findStartBlocker(dependencies, booking))
    ) {
      return {booking, updateTime: document.updateTime};
    }
  }
  return null;
}

/**
 * Charges the organizer if the booking is unpaid, and returns the paid booking.
 * Concurrent starts share one settlement, whose id is the booking's.
 */
export async function payForBookedStart(
  dependencies: Dependencies,
  userId: string,
  startBooking: StartBooking,
): Promise<StartBooking> {
  const {booking} = startBooking;
  if (booking.isPaid) {
    return startBooking;
  }
  const isPayerPresent = userId === booking.organizerId;
  await settleOpenBooking(dependencies, booking.id, {isPayerPresent});

  const outcome = await retryDeclinedPayment(dependencies, booking.id, {
    isPayerPresent,
  });
  if (outcome.state === 'paid') {
    await getBookingRef(dependencies.firestore, booking.id).update({
      isPaid: true,
      paidAt: dependencies.getCurrentTimeMs(),
    });
    return authorizeStart(dependencies, userId, booking);
  }
  if (outcome.state === 'cancelled') {
    throw createRequestError(
      'booking_cancelled',
      `The payment of booking ${booking.id} is cancelled`,
    );
  }
  if (outcome.state === 'declined') {
    const {declineReason} = outcome;
    await notifyOrganizer(dependencies, booking, declineReason);
    if (!isPayerPresent) {
      throw createRequestError(
        'organizer_payment_failed',
        `The payment of booking ${booking.id} is declined`,
        {declineReason},
      );
    }
  }
  throw createChargeRefusal(outcome);
}

/** The commit fails if the booking has changed since `updateTime`; see `retryOnConflict`. */
export function recordBookedStart(
  transaction: Transaction,
  {firestore}: Dependencies,
  {booking, updateTime}: StartBooking,
  rideId: string,
): void {
  transaction.update(
    getBookingRef(firestore, booking.id),
    {state: 'active', openRideIds: [...booking.openRideIds, rideId]},
    {lastUpdateTime: updateTime},
  );
  adjustBookedCapacity(transaction, firestore, booking, {
    openRideCountDelta: 1,
  });
}

async function authorizeStart(
  dependencies: Dependencies,
  userId: string,
  {id, fleetId, bikeType}: Pick<Booking, 'id' | 'fleetId' | 'bikeType'>,
): Promise<StartBooking> {
  const snapshot = await getBookingRef(dependencies.firestore, id).get();
  const booking = snapshot.data();
  if (!booking || !isBookingMember(booking, userId)) {
    throw createBookingNotFoundError(id);
  }
  if (fleetId !== booking.fleetId || bikeType !== booking.bikeType) {
    throw createRequestError(
      'booking_bike_mismatch',
      `Booking ${id} is for type ${booking.bikeType} in fleet ${booking.fleetId}`,
    );
  }
  const blocker = await findStartBlocker(dependencies, booking);
  if (blocker) {
    throw createRequestError(blocker, `Booking ${id} has blocker ${blocker}`);
  }
  return {booking, updateTime: snapshot.updateTime};
}

async function findStartBlocker(dependencies: Dependencies, booking: Booking) {
  const coveredRideCount = hasFormerMembers(booking)
    ? await countCoveredOpenRides(dependencies, booking)
    : 0;
  return getUnlockBlocker(
    {...booking, quantity: booking.quantity - coveredRideCount},
    dependencies.getCurrentTimeMs(),
  );
}

/** Locks the booking, so that a concurrent cancellation either precedes the settlement or reverses it. */
function settleOpenBooking(
  dependencies: Dependencies,
  bookingId: string,
  options: ChargeOptions,
): Promise<void> {
  const {firestore} = dependencies;
  return runContendedTransaction(dependencies, bookingId, async transaction => {
    const booking = await loadRequiredDocument(
      getBookingRef(firestore, bookingId),
      transaction,
    );
    if (booking.state === 'cancelled') {
      throw createRequestError(
        'booking_cancelled',
        `Booking ${bookingId} is cancelled`,
      );
    }
    await settleBooking(transaction, dependencies, booking, options);
  });
}

/** Idempotent by `booking.id` and the organizer's `defaultPaymentMethodId`. */
async function notifyOrganizer(
  dependencies: Dependencies,
  booking: Booking,
  declineReason: string,
): Promise<void> {
  const {firestore} = dependencies;
  const organizer = await loadUser(firestore, booking.organizerId);
  const notificationId = deriveDocumentId(
    'decline',
    booking.id,
    String(organizer.defaultPaymentMethodId),
  );
  await runContendedTransaction(dependencies, booking.id, async transaction => {
    const mailRef = getOutgoingMailRef(firestore).doc(notificationId);
    if (!(await transaction.get(mailRef)).exists) {
      queueDeclineNotification(transaction, dependencies, booking, {
        id: notificationId,
        organizer,
        declineReason,
      });
    }
  });
}
