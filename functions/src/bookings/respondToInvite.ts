import {formatBookingWindow} from '../../../domain/booking/bookingFormat';
import type {CallableInput, CallableOutput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, loadRequiredDocument} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {getBookingRef, getRiderRef} from '../data/bookings';
import {loadUser} from '../data/users';
import {queueNotification} from '../notifications/queueNotification';
import {assertAcceptsRiders, loadRoster} from './roster';

/** A rider who declined can accept again while one of the bikes has no rider. */
export async function respondToInvite(
  dependencies: Dependencies,
  userId: string,
  {inviteId, response}: CallableInput<'respondToInvite'>,
): Promise<CallableOutput<'respondToInvite'>> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const user = await loadUser(firestore, userId);

  return runTransaction(firestore, async transaction => {
    const riderRef = getRiderRef(firestore, inviteId);
    const rider = (await transaction.get(riderRef)).data();
    if (!rider) {
      throw createRequestError('invite_not_found', `No invite ${inviteId}`);
    }
    if (rider.email !== user.email && rider.userId !== userId) {
      throw createRequestError(
        'invite_for_other_account',
        `Invite ${inviteId} is not for userId ${userId}`,
      );
    }
    const booking = await loadRequiredDocument(
      getBookingRef(firestore, rider.bookingId),
      transaction,
    );
    assertAcceptsRiders(booking, getCurrentTimeMs());
    const roster = await loadRoster(transaction, firestore, booking);
    const organizer = await loadUser(firestore, booking.organizerId);

    roster.saveRider({...rider, userId, inviteState: response});
    if (rider.inviteState !== response) {
      queueNotification(transaction, dependencies, organizer, {
        id: deriveDocumentId('inviteResponse', inviteId, response),
        category: 'booking',
        title: `Invite ${response}`,
        body: `${rider.email} ${response} your invite for ${formatBookingWindow(booking)}.`,
        target: {kind: 'booking', id: booking.id},
        mentionedUserId: userId,
      });
    }
    return {bookingId: booking.id};
  });
}
