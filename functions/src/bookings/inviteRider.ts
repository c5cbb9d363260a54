import {applyFleetConditions} from '../../../domain/booking/bookingConditions';
import type {CallableInput} from '../../../domain/callables';
import {runContendedTransaction} from '../core/contention';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimit';
import {
  deriveInviteId,
  getRiderRef,
  loadOrganizedBooking,
} from '../data/bookings';
import {getOutgoingMailRef} from '../data/mail';
import {loadFleet} from '../fleets/loadDocuments';
import {
  assertCanBeInvited,
  createRiderDocument,
  findInvitee,
} from './findInvitee';
import {loadInvitee, queueInvite} from './inviteeNotifications';
import {assertAcceptsRiders, saveRider} from './roster';

/** Also resends an invite whose `inviteState` is `declined` or `sent`. */
export function inviteRider(
  dependencies: Dependencies,
  userId: string,
  {requestId, bookingId, email}: CallableInput<'inviteRider'>,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const notificationId = deriveDocumentId('invite', userId, requestId, email);

  return runContendedTransaction(dependencies, bookingId, async transaction => {
    const booking = await loadOrganizedBooking(
      transaction,
      firestore,
      userId,
      bookingId,
    );
    const mailRef = getOutgoingMailRef(firestore).doc(notificationId);
    const isRepeatedRequest = (await transaction.get(mailRef)).exists;
    const riderRef = getRiderRef(firestore, deriveInviteId(bookingId, email));
    const hasAccepted =
      (await transaction.get(riderRef)).data()?.inviteState === 'accepted';
    if (isRepeatedRequest || hasAccepted) {
      return;
    }

    assertAcceptsRiders(booking, getCurrentTimeMs());
    const [fleet, address] = await Promise.all([
      loadFleet(dependencies, userId, booking.fleetId),
      findInvitee(firestore, email),
    ]);
    await assertCanBeInvited(firestore, userId, fleet, address);
    const rider = createRiderDocument(booking, address, getCurrentTimeMs());
    const invitee = await loadInvitee(firestore, booking, rider);
    await consumeRateLimit(transaction, dependencies, 'emails', userId);

    await saveRider(transaction, dependencies, booking, rider);
    queueInvite(
      transaction,
      dependencies,
      applyFleetConditions(booking, fleet),
      invitee,
      notificationId,
    );
  });
}
