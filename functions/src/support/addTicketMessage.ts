import type {CallableInput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimit';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {getTicketMessagesRef, getTicketsRef} from '../data/support';
import {queueTicketMessage} from './tickets';

/** Sets the ticket's `state` to open, also from answered or closed. */
export async function addTicketMessage(
  dependencies: Dependencies,
  userId: string,
  {requestId, ticketId, body}: CallableInput<'addTicketMessage'>,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const ticketRef = getTicketsRef(firestore).doc(ticketId);
  // The id includes `body`, so that an edit after a lost reply is not dropped as a repeat.
  const messageRef = getTicketMessagesRef(firestore, ticketId).doc(
    deriveDocumentId('ticketMessage', userId, requestId, body),
  );
  await runTransaction(firestore, async transaction => {
    const ticket = (await transaction.get(ticketRef)).data();
    if (ticket?.userId !== userId) {
      throw createRequestError(
        'ticket_not_found',
        `No ticket ${ticketId} for userId ${userId}`,
      );
    }
    if ((await transaction.get(messageRef)).exists) {
      return;
    }
    await consumeRateLimit(transaction, dependencies, 'ticketMessages', userId);
    queueTicketMessage(transaction, dependencies, {
      id: messageRef.id,
      ticketId,
      from: 'user',
      body,
    });
    transaction.update(ticketRef, {
      state: 'open',
      updatedAt: getCurrentTimeMs(),
    });
  });
}
