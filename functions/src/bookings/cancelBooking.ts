import {getCancellationRule} from '../../../domain/booking/booking';
import type {CallableInput} from '../../../domain/callables';
import type {Booking} from '../../../domain/schemas/booking';
import {runContendedTransaction} from '../core/contention';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';
import {loadOrganizedBooking} from '../data/bookings';
import {loadUser} from '../data/users';
import {queueOrganizerCancellation} from './bookingNotifications';
import {writeCancellation} from './bookingSettlement';
import {countAvailableBikes} from './capacity';
import {countCoveredOpenRides} from './coverage';
import {loadInvitees, queueInviteeCancellation} from './inviteeNotifications';
import {loadRoster} from './roster';

export function cancelBooking(
  dependencies: Dependencies,
  userId: string,
  {bookingId}: CallableInput<'cancelBooking'>,
): Promise<void> {
  const {firestore} = dependencies;

  return runContendedTransaction(dependencies, bookingId, async transaction => {
    const booking = await loadOrganizedBooking(
      transaction,
      firestore,
      userId,
      bookingId,
    );
    if (booking.state !== 'cancelled') {
      await assertCancellable(dependencies, booking);
      await cancelAndNotify(transaction, dependencies, booking);
    }
  });
}

/** Invitees are notified only if they have been invited and the window has not ended. */
export async function cancelAndNotify(
  transaction: Transaction,
  dependencies: Dependencies,
  storedBooking: Booking,
  changes: Partial<Booking> = {},
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const booking = {...storedBooking, ...changes};
  const areInvitesValid =
    booking.state !== 'pending_payment' &&
    booking.windowEnd > getCurrentTimeMs();
  const [organizer, riders] = await Promise.all([
    loadUser(firestore, booking.organizerId),
    areInvitesValid ? loadRoster(transaction, firestore, booking.id) : [],
    writeCancellation(transaction, dependencies, booking, changes),
  ]);

  queueOrganizerCancellation(transaction, dependencies, booking, organizer);
  for (const invitee of await loadInvitees(firestore, booking, riders)) {
    queueInviteeCancellation(transaction, dependencies, booking, invitee);
  }
}

async function assertCancellable(
  dependencies: Dependencies,
  booking: Booking,
): Promise<void> {
  const rule = getCancellationRule(booking, dependencies.getCurrentTimeMs());
  const isAllowed =
    rule === 'if_no_bike_available'
      ? (await countAvailableBikes(dependencies, booking, 1)) === 0
      : rule === 'allowed';
  if (!isAllowed || (await countCoveredOpenRides(dependencies, booking)) > 0) {
    throw createRequestError(
      'booking_not_cancellable',
      `Booking ${booking.id} has the cancellation rule ${rule}, or covers an open ride`,
    );
  }
}
