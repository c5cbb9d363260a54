import type {Firestore} from 'firebase-admin/firestore';
import {
  feedbackSchema,
  problemReportSchema,
} from '../../../domain/schemas/support';
import {
  ticketMessageSchema,
  ticketSchema,
} from '../../../domain/schemas/ticket';
import {getTypedCollection} from '../core/firestore';

export function getFeedbackRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'feedback', feedbackSchema);
}

export function getTicketsRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'tickets', ticketSchema);
}

export function getTicketMessagesRef(firestore: Firestore, ticketId: string) {
  return getTypedCollection(
    firestore,
    `tickets/${ticketId}/messages`,
    ticketMessageSchema,
  );
}

export function getProblemReportsRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'problemReports', problemReportSchema);
}
