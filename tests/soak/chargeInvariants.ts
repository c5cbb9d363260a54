import {sumBy, uniq} from 'es-toolkit';
import {calculateBookingCents, calculateTotalCents} from './expectedPrices';
import {type FinalState, getPaidCents, getWaivedCents} from './finalState';
import type {RideEvaluation} from './rideOracle';
import type {BookingRecord, SoakContext} from './soakContext';

export function findDoubleCharges({charges}: FinalState): string[] {
  return findDuplicates(
    charges.map(({reference}) => reference.replace(/:.*/, '')),
  ).map(receiptId => `Receipt ${receiptId} has more than one charge`);
}

/** A booking whose request was refused can have a receipt, which must collect nothing. */
export function findWrongBookingCharges(
  {bookings}: SoakContext,
  state: FinalState,
  rides: RideEvaluation[],
): string[] {
  const bookingReceipts = state.receipts.filter(({rideId}) => rideId === null);
  const bookingIds = uniq([...bookings, ...bookingReceipts].map(({id}) => id));
  return bookingIds.flatMap(bookingId => {
    const booking = bookings.find(({id}) => id === bookingId);
    const receipts = bookingReceipts.filter(({id}) => id === bookingId);
    const expectedCents =
      booking && isPayable(booking, state, rides)
        ? calculateTotalCents(
            calculateBookingCents(booking),
            booking.operator,
            receipts,
          )
        : 0;
    const actualCents = sumBy(
      receipts,
      receipt => getPaidCents(state, receipt) + getWaivedCents(receipt),
    );
    return actualCents === expectedCents
      ? []
      : `Booking ${bookingId} collects ${actualCents}, expected ${expectedCents}`;
  });
}

/** The organizer pays for a booking, and for the rides that started under it. */
export function findWrongPayers(
  {bookings}: SoakContext,
  state: FinalState,
  rides: RideEvaluation[],
): string[] {
  return state.receipts.flatMap(receipt => {
    const {id, rideId, userId} = receipt;
    const ride = rides.find(each => each.id === rideId);
    const expectedUserId = ride
      ? getPayerId(ride)
      : bookings.find(booking => booking.id === id)?.organizerId;
    return userId === expectedUserId || getPaidCents(state, receipt) === 0
      ? []
      : `Receipt ${id} has userId ${userId}, expected ${expectedUserId}`;
  });
}

export function findReusedCoupons({receipts}: FinalState): string[] {
  return findDuplicates(
    receipts
      .filter(({reversedAt}) => reversedAt === null)
      .flatMap(({userId, appliedCoupons}) =>
        appliedCoupons.map(({code}) => `userId ${userId} reused ${code}`),
      ),
  );
}

function isPayable(
  booking: BookingRecord,
  {bookings}: FinalState,
  rides: RideEvaluation[],
): boolean {
  // Before a lock without coverage shows its unlock, the booking can be refunded. The rider then pays on demand.
  const isUsed = rides.some(
    ride =>
      ride.hasOpened &&
      (isCoveredBy(ride, booking) ||
        (ride.booking === booking && ride.reachableAt === 0)),
  );
  const paidAt = bookings.find(({id}) => id === booking.id)?.paidAt ?? Infinity;
  return (
    isUsed ||
    (booking.draft.payMode === 'prepaid' &&
      !booking.isCancelled &&
      paidAt < booking.windowEnd)
  );
}

function getPayerId(ride: RideEvaluation): string {
  return ride.booking && isCoveredBy(ride, ride.booking)
    ? ride.booking.organizerId
    : ride.userId;
}

function isCoveredBy({freeWindows}: RideEvaluation, {id}: BookingRecord) {
  return freeWindows.some(({bookingId}) => bookingId === id);
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
