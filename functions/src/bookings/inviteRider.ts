import type {CallableInput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {checkRateLimit} from '../core/rateLimit';
import {loadOrganizedBooking} from '../data/bookings';
import {loadAccessibleFleet} from '../data/fleets';
import {getOutgoingMailRef} from '../mail/outbox';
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

  return firestore.runTransaction(async transaction => {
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
    const recordEmail = await checkRateLimit(
      transaction,
      dependencies,
      'emails',
      userId,
    );

    roster.saveRider(rider);
    recordEmail();
    const notification = createInviteNotification(
      notificationId,
      booking,
      invitee,
    );
    queueBookingNotification(transaction, dependencies, booking, notification);
  });
}
