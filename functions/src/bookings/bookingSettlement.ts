import {getBookingLine} from '../../../domain/booking/bookingFormat';
import type {Booking} from '../../../domain/schemas/booking';
import type {Dependencies} from '../core/dependencies';
import type {Transaction} from '../core/transaction';
import {getBookingRef} from '../data/bookings';
import type {ChargeOptions} from '../payments/chargeAttempt';
import {reverseSettlement} from '../payments/reversal';
import {writeSettlement} from '../payments/settlement';
import {adjustBookedCapacity} from './capacity';

export function settleBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: Booking,
  options: ChargeOptions,
) {
  return writeSettlement(transaction, dependencies, {
    ...options,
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

/** Releases the booking's capacity and reverses its settlement. */
export async function writeCancellation(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: Booking,
  changes: Partial<Booking> = {},
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  await reverseSettlement(transaction, dependencies, booking.id);

  adjustBookedCapacity(transaction, firestore, booking, {
    quantityDelta: -booking.quantity,
  });
  transaction.update(getBookingRef(firestore, booking.id), {
    ...changes,
    state: 'cancelled',
    closedAt: getCurrentTimeMs(),
  });
}
