import type {CallableInput, CallableOutput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {checkRateLimit} from '../core/rateLimit';
import {loadUser} from '../core/users';
import {loadOwnRide} from '../rides/references';
import {getTicketsRef, queueTicket} from './tickets';

export async function createTicket(
  dependencies: Dependencies,
  userId: string,
  {requestId, subject, body, rideId}: CallableInput<'createTicket'>,
): Promise<CallableOutput<'createTicket'>> {
  const {firestore} = dependencies;
  await loadUser(firestore, userId);
  const ride = rideId ? await loadOwnRide(firestore, userId, rideId) : null;

  const id = deriveDocumentId('ticket', userId, requestId);
  await firestore.runTransaction(async transaction => {
    if ((await transaction.get(getTicketsRef(firestore).doc(id))).exists) {
      return;
    }
    const recordUse = await checkRateLimit(
      transaction,
      dependencies,
      'ticketsAndReports',
      userId,
    );
    recordUse();
    queueTicket(transaction, dependencies, {id, userId, subject, body, ride});
  });
  return {ticketId: id};
}
