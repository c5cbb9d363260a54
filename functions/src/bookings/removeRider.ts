import type {CallableInput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {runTransaction} from '../core/transaction';
import {getInviteBookingId, loadOrganizedBooking} from '../data/bookings';
import {
  createCancellationNotification,
  loadInvitee,
  queueBookingNotification,
} from './bookingNotifications';
import {assertAcceptsRiders, loadRoster} from './roster';

/** A ride that the rider has open continues under the booking. */
export function removeRider(
  dependencies: Dependencies,
  userId: string,
  {inviteId}: CallableInput<'removeRider'>,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;

  return runTransaction(firestore, async transaction => {
    const booking = await loadOrganizedBooking(
      transaction,
      firestore,
      userId,
      getInviteBookingId(inviteId),
    );
    assertAcceptsRiders(booking, getCurrentTimeMs());
    const roster = await loadRoster(transaction, firestore, booking);
    const rider = roster.riders.find(({id}) => id === inviteId);
    const invitee = rider && (await loadInvitee(firestore, rider));

    roster.deleteRider(inviteId);
    if (invitee) {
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
