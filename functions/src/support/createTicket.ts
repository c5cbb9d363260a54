import type {CallableInput, CallableOutput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {loadOwnRide} from '../data/rides';
import {getTicketsRef} from '../data/support';
import {createSupportRequest} from './createSupportRequest';
import {queueTicket} from './tickets';

export async function createTicket(
  dependencies: Dependencies,
  userId: string,
  {requestId, subject, body, rideId}: CallableInput<'createTicket'>,
): Promise<CallableOutput<'createTicket'>> {
  const {firestore} = dependencies;
  const ride = rideId ? await loadOwnRide(firestore, userId, rideId) : null;

  const id = deriveDocumentId('ticket', userId, requestId);
  const ticketRef = getTicketsRef(firestore).doc(id);
  await createSupportRequest(dependencies, userId, ticketRef, transaction => {
    queueTicket(transaction, dependencies, {id, userId, subject, body, ride});
  });
  return {ticketId: id};
}
