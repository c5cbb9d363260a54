import type {Firestore} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {messageFormSchema} from '../../../domain/callables/support';
import {idSchema} from '../../../domain/schemas/common';
import type {Ticket} from '../../../domain/schemas/ticket';
import {
  getTicketMessagesRef,
  getTicketsRef,
} from '../../../functions/src/data/support';
import {getUserRef} from '../../../functions/src/data/users';
import {queueTicketMessage} from '../../../functions/src/support/tickets';
import type {OperatorForm, OperatorSection} from '../operatorSection';

const MAX_TICKET_COUNT = 50;
const MAX_MESSAGE_COUNT = 10;

const ticketFieldsSchema = z.object({ticketId: idSchema});
const replyFieldsSchema = ticketFieldsSchema.extend(messageFormSchema.shape);

export const ticketSection: OperatorSection = {
  id: 'tickets',
  title: 'Tickets',

  async loadForms({firestore}) {
    const {docs} = await getTicketsRef(firestore)
      .where('state', 'in', ['open', 'answered'])
      .orderBy('updatedAt', 'desc')
      .limit(MAX_TICKET_COUNT)
      .get();
    return Promise.all(
      docs.map(ticket => loadTicketForm(firestore, ticket.data())),
    );
  },

  actions: {
    answerTicket(dependencies, fields) {
      const batch = dependencies.firestore.batch();
      queueTicketMessage(batch, dependencies, {
        ...replyFieldsSchema.parse(fields),
        id: randomUUID(),
        from: 'staff',
      });
      return batch.commit();
    },
    closeTicket({firestore, getCurrentTimeMs}, fields) {
      return getTicketsRef(firestore)
        .doc(ticketFieldsSchema.parse(fields).ticketId)
        .update({state: 'closed', updatedAt: getCurrentTimeMs()});
    },
  },
};

async function loadTicketForm(
  firestore: Firestore,
  {id, userId, subject, state, ride, booking}: Ticket,
): Promise<OperatorForm> {
  const user = (await getUserRef(firestore, userId).get()).data();
  const {docs} = await getTicketMessagesRef(firestore, id)
    .orderBy('createdAt')
    .limitToLast(MAX_MESSAGE_COUNT)
    .get();
  const senders = {user: user?.email ?? 'Deleted account', staff: 'Staff'};
  const messages = docs.map(message => message.data());
  return {
    title: `${subject} (${state})`,
    details: [
      ...(booking ? [`Booking ${booking.id}: ${booking.fleetName}`] : []),
      ...(ride
        ? [`Ride ${ride.id}: ${ride.fleetName}, bike ${ride.bikeCode}`]
        : []),
      ...messages.map(({from, body}) => `${senders[from]}: ${body}`),
    ],
    fields: [
      {kind: 'hidden', name: 'ticketId', value: id},
      {kind: 'text', name: 'body', label: 'Reply'},
    ],
    buttons: [
      {action: 'answerTicket', label: 'Send reply'},
      {action: 'closeTicket', label: 'Close ticket'},
    ],
  };
}
