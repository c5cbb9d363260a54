import type {LinkTarget} from '../../../domain/links';
import {getUserLocale, type Locale} from '../../../domain/localization/locale';
import {idSchema} from '../../../domain/schemas/common';
import type {MailMessage} from '../../../domain/schemas/mail';
import type {Ticket, TicketMessage} from '../../../domain/schemas/ticket';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {runTransaction} from '../core/transaction';
import {getTicketMessagesRef, getTicketsRef} from '../data/support';
import {getUserRef} from '../data/users';
import {queueMail} from '../mail/outbox';
import {formatLinkUrl} from '../mail/renderMail';
import {queueNotification} from '../notifications/queueNotification';

/** Marks the ticket as answered, and notifies and emails its rider. */
export async function notifyStaffReply(
  dependencies: Dependencies,
  messageId: string,
  pathParameters: Record<string, string>,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const ticketId = idSchema.parse(pathParameters.ticketId);
  const ticketRef = getTicketsRef(firestore).doc(ticketId);
  const replyRef = getTicketMessagesRef(firestore, ticketId).doc(messageId);
  await runTransaction(firestore, async transaction => {
    const reply = (await transaction.get(replyRef)).data();
    if (reply?.from !== 'staff' || reply.notifiedAt !== null) {
      return;
    }
    const ticket = (await transaction.get(ticketRef)).data();
    const user =
      ticket &&
      (await transaction.get(getUserRef(firestore, ticket.userId))).data();
    if (!user) {
      return;
    }

    transaction.update(replyRef, {notifiedAt: getCurrentTimeMs()});
    // Triggers are unordered: a later message or a close can already have changed `state`.
    if (ticket.state !== 'closed' && reply.createdAt >= ticket.updatedAt) {
      transaction.update(ticketRef, {
        state: 'answered',
        updatedAt: reply.createdAt,
      });
    }
    const id = deriveDocumentId('staffReply', ticketId, messageId);
    const target: LinkTarget = {kind: 'ticket', id: ticketId};
    const locale = getUserLocale(user);
    queueNotification(transaction, dependencies, user, {
      id,
      category: 'support',
      title: locale.t('messages.support.reply.title'),
      body: ticket.subject,
      target,
    });
    const url = formatLinkUrl(dependencies, target);
    queueMail(transaction, dependencies, {
      id,
      userId: user.id,
      message: createReplyMessage(locale, user, ticket, reply, url),
    });
  });
}

function createReplyMessage(
  {t, language}: Locale,
  user: User,
  ticket: Ticket,
  reply: TicketMessage,
  url: string,
): MailMessage {
  return {
    to: user.email,
    language,
    subject: t('messages.support.reply.subject', {subject: ticket.subject}),
    heading: ticket.subject,
    paragraphs: [t('messages.greeting', {name: user.name}), reply.body],
    link: {label: t('messages.support.reply.link'), url},
  };
}
