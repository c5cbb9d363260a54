import type {Query} from 'firebase-admin/firestore';
import type {Dependencies} from '../core/dependencies';
import {getOutgoingMailRef} from '../mail/outbox';
import {getNotificationsRef} from '../notifications/queueNotification';
import {getFeedbackRef} from './feedback';
import {getProblemReportsRef} from './problemReports';
import {getTicketMessagesRef, getTicketsRef} from './tickets';

/** Deletes the user's tickets, reports, feedback, outgoing mail and alerts. */
export async function eraseSupportData(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  async function findOwnedRefs(query: Query<unknown>) {
    const {docs} = await query.where('userId', '==', userId).select().get();
    return docs.map(({ref}) => ref);
  }

  for (const ticketRef of await findOwnedRefs(getTicketsRef(firestore))) {
    // Messages are found only through their ticket, so a repeat needs them deleted first.
    await firestore.recursiveDelete(
      getTicketMessagesRef(firestore, ticketRef.id),
    );
    await ticketRef.delete();
  }
  const references = await Promise.all([
    findOwnedRefs(getProblemReportsRef(firestore)),
    findOwnedRefs(getFeedbackRef(firestore)),
    findOwnedRefs(getOutgoingMailRef(firestore)),
  ]);
  await Promise.all(references.flat().map(reference => reference.delete()));
  await firestore.recursiveDelete(getNotificationsRef(firestore, userId));
}
