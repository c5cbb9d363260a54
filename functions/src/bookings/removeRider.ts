import type {CallableInput} from '../../../domain/callables';
import {getInviteBookingId} from '../../../domain/schemas/booking';
import {runContendedTransaction} from '../core/contention';
import type {Dependencies} from '../core/dependencies';
import {getRiderRef, loadOrganizedBooking} from '../data/bookings';
import {loadInvitee, queueInviteeCancellation} from './inviteeNotifications';
import {assertAcceptsRiders, deleteRider} from './roster';

/** A ride that the rider started under the booking continues under it. */
export function removeRider(
  dependencies: Dependencies,
  userId: string,
  {inviteId}: CallableInput<'removeRider'>,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const bookingId = getInviteBookingId(inviteId);

  return runContendedTransaction(dependencies, bookingId, async transaction => {
    const booking = await loadOrganizedBooking(
      transaction,
      firestore,
      userId,
      bookingId,
    );
    assertAcceptsRiders(booking, getCurrentTimeMs());
    const rider = (
      await transaction.get(getRiderRef(firestore, inviteId))
    ).data();
    if (!rider) {
      return;
    }

    await deleteRider(transaction, dependencies, booking, rider);
    if (rider.inviteState !== 'declined') {
      const invitee = await loadInvitee(firestore, booking, rider);
      queueInviteeCancellation(transaction, dependencies, booking, invitee);
    }
  });
}
