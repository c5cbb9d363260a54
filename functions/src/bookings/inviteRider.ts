import type {CallableInput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimit';
import {runTransaction} from '../core/transaction';
import {loadOrganizedBooking} from '../data/bookings';
import {loadAccessibleFleet} from '../data/fleets';
import {getOutgoingMailRef} from '../data/mail';
import {
  createInviteNotification,
  loadInvitee,
  queueBookingNotification,
} from './bookingNotifications';
import {createRiderDocument, findInvitee} from './findInvitee';
import {assertAcceptsRiders, loadRoster} from './roster';

/** Also sends the invite again to a rider who declined or has not answered. */
export function inviteRider(
  dependencies: Dependencies,
  userId: string,
  {requestId, bookingId, email}: CallableInput<'inviteRider'>,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const notificationId = deriveDocumentId('invite', userId, requestId, email);

  return runTransaction(firestore, async transaction => {
    const booking = await loadOrganizedBooking(
      transaction,
      firestore,
      userId,
      bookingId,
    );
    const mailRef = getOutgoingMailRef(firestore).doc(notificationId);
    const isRepeatedRequest = (await transaction.get(mailRef)).exists;
    const roster = await loadRoster(transaction, firestore, booking);
    const hasAccepted = roster.riders.some(
      rider => rider.email === email && rider.inviteState === 'accepted',
    );
    if (isRepeatedRequest || hasAccepted) {
      return;
    }

    assertAcceptsRiders(booking, getCurrentTimeMs());
    const fleet = await loadAccessibleFleet(firestore, userId, booking.fleetId);
    const rider = createRiderDocument(
      booking,
      await findInvitee(firestore, userId, fleet, email),
      getCurrentTimeMs(),
    );
    const invitee = await loadInvitee(firestore, rider);
    await consumeRateLimit(transaction, dependencies, 'emails', userId);

    roster.saveRider(rider);
    const notification = createInviteNotification(
      notificationId,
      booking,
      invitee,
    );
    queueBookingNotification(transaction, dependencies, booking, notification);
  });
}
