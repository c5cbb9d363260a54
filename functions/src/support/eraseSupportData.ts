import type {Dependencies} from '../core/dependencies';
import {deleteDocuments, writeEachDocument} from '../core/firestore';
import {getOutgoingMailRef} from '../data/mail';
import {
  getFeedbackRef,
  getProblemReportsRef,
  getTicketMessagesRef,
  getTicketsRef,
} from '../data/support';
import {getNotificationsRef} from '../data/users';

/** Deletes the user's tickets, reports and feedback, and the mail and notifications that name the user. */
export async function eraseSupportData(
  {firestore}: Dependencies,
  userId: string,
  email: string,
): Promise<void> {
  const tickets = getTicketsRef(firestore).where('userId', '==', userId);
  await writeEachDocument(tickets.select(), async ({id, ref}) => {
    // Messages are found only through their ticket, so a retry requires that they are deleted first.
    await deleteDocuments(getTicketMessagesRef(firestore, id));
    await ref.delete();
  });
  await Promise.all(
    [
      getProblemReportsRef(firestore).where('userId', '==', userId),
      getFeedbackRef(firestore).where('userId', '==', userId),
      getOutgoingMailRef(firestore).where('userId', '==', userId),
      getOutgoingMailRef(firestore).where('message.to', '==', email),
      getNotificationsRef(firestore, userId),
      firestore
        .collectionGroup('notifications')
        .where('mentionedUserId', '==', userId),
    ].map(deleteDocuments),
  );
}
