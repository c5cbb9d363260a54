import type {Firestore} from 'firebase-admin/firestore';
import type {CallableInput, CallableOutput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimit';
import {runTransaction} from '../core/transaction';
import {createBookingNotFoundError, getBookingRef} from '../data/bookings';
import {loadOwnRide} from '../data/rides';
import {getTicketMessagesRef, getTicketsRef} from '../data/support';
import {loadUser} from '../data/users';
import {addTicketMessage} from './addTicketMessage';
import {queueTicket} from './tickets';

/** A repeated `requestId` opens no second ticket: an edited `body` becomes its next message. */
export async function createTicket(
  dependencies: Dependencies,
  userId: string,
  {requestId, subject, body, rideId, bookingId}: CallableInput<'createTicket'>,
): Promise<CallableOutput<'createTicket'>> {
  const {firestore} = dependencies;
  const ride = rideId ? await loadOwnRide(firestore, userId, rideId) : null;
  const booking = bookingId
    ? await loadOwnBooking(firestore, userId, bookingId)
    : null;

  const id = deriveDocumentId('ticket', userId, requestId);
  const firstMessageRef = getTicketMessagesRef(firestore, id).doc(id);
  const firstBody = await runTransaction(firestore, async transaction => {
    // A ticket that commits after the account's deletion would never be erased.
    await loadUser(firestore, userId, transaction);
    const firstMessage = (await transaction.get(firstMessageRef)).data();
    if (firstMessage) {
      transaction.update(getTicketsRef(firestore).doc(id), {subject});
      return firstMessage.body;
    }
    await consumeRateLimit(
      transaction,
      dependencies,
      'ticketsAndReports',
      userId,
    );
    queueTicket(transaction, dependencies, {
      id,
      userId,
      subject,
      body,
      ride,
      booking,
    });
    return body;
  });
  if (body !== firstBody) {
    await addTicketMessage(dependencies, userId, {
      requestId,
      ticketId: id,
      body,
    });
  }
  return {ticketId: id};
}

async function loadOwnBooking(
  firestore: Firestore,
  userId: string,
  bookingId: string,
) {
  const booking = (await getBookingRef(firestore, bookingId).get()).data();
  if (
    !booking ||
    ![booking.organizerId, ...booking.riderUserIds].includes(userId)
  ) {
    throw createBookingNotFoundError(bookingId);
  }
  return booking;
}
