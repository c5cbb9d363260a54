import type {Transaction} from 'firebase-admin/firestore';
import {getBookingLine} from '../../../domain/booking/bookingFormat';
import type {Booking} from '../../../domain/schemas/booking';
import type {Dependencies} from '../core/dependencies';
import {getBookingRef} from '../data/bookings';
import {prepareReversal} from '../payments/reversal';
import {prepareSettlement} from '../payments/settlement';
import {adjustBookedCapacity} from './capacity';

export function prepareBookingSettlement(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: Booking,
) {
  return prepareSettlement(transaction, dependencies, {
    receiptId: booking.id,
    userId: booking.organizerId,
    rideId: null,
    bookingId: booking.id,
    operator: booking.operator,
    couponTimeMs: dependencies.getCurrentTimeMs(),
    trip: {
      fleetName: booking.fleetName,
      timezone: booking.timezone,
      bikeType: booking.bikeType,
      bikeCode: null,
      startedAt: booking.windowStart,
      endedAt: booking.windowEnd,
    },
    lines: [getBookingLine(booking)],
  });
}

/**
 * Performs the reads of a cancellation, which releases the booking's capacity and
 * reverses its settlement. Call the result after the transaction's last read.
 */
export async function prepareCancellation(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: Booking,
) {
  const {firestore, getCurrentTimeMs} = dependencies;
  const writeReversal = await prepareReversal(
    transaction,
    dependencies,
    booking.id,
  );

  return function writeCancellation(changes: Partial<Booking> = {}): void {
    writeReversal();
    adjustBookedCapacity(transaction, firestore, booking, {
      quantityDelta: -booking.quantity,
    });
    transaction.update(getBookingRef(firestore, booking.id), {
      ...changes,
      state: 'cancelled',
      closedAt: getCurrentTimeMs(),
    });
  };
}
