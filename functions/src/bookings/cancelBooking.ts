import {
  getCancellationRule,
  getInviteBlocker,
} from '../../../domain/booking/booking';
import type {CallableInput} from '../../../domain/callables';
import type {Booking} from '../../../domain/schemas/booking';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {loadOrganizedBooking} from '../data/bookings';
import {
  createCancellationNotification,
  loadInvitees,
  queueBookingNotification,
} from './bookingNotifications';
import {writeCancellation} from './bookingSettlement';
import {countAvailableBikes} from './capacity';
import {loadRoster} from './roster';

export function cancelBooking(
  dependencies: Dependencies,
  userId: string,
  {bookingId}: CallableInput<'cancelBooking'>,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;

  return runTransaction(firestore, async transaction => {
    const booking = await loadOrganizedBooking(
      transaction,
      firestore,
      userId,
      bookingId,
    );
    if (booking.state === 'cancelled') {
      return;
    }
    await assertCancellable(dependencies, booking);
    const {riders} = await loadRoster(transaction, firestore, booking);
    const areInvitesValid = !getInviteBlocker(booking, getCurrentTimeMs());
    const invitees = await loadInvitees(
      firestore,
      areInvitesValid ? riders : [],
    );
    await writeCancellation(transaction, dependencies, booking);

    for (const invitee of invitees) {
      const notification = createCancellationNotification(booking, invitee);
      queueBookingNotification(
        transaction,
        dependencies,
        booking,
        notification,
      );
    }
  });
}

async function assertCancellable(
  dependencies: Dependencies,
  booking: Booking,
): Promise<void> {
  const rule = getCancellationRule(booking, dependencies.getCurrentTimeMs());
  const isCancellable =
    rule === 'if_no_bike_available'
      ? (await countAvailableBikes(dependencies, booking, 1)) === 0
      : rule === 'allowed';
  if (!isCancellable) {
    throw createRequestError(
      'booking_not_cancellable',
      `The cancellation rule of booking ${booking.id} is ${rule}`,
    );
  }
}
