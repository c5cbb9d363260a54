import type {UserNotification} from '../../../domain/schemas/notification';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import type {Writer} from '../core/firestore';
import {formatLinkUrl} from '../core/linkUrl';
import {queueMail} from '../mail/outbox';
import {queueNotification} from './queueNotification';

interface MailOptions {
  /** The text of the link to the notification's `target`. */
  linkLabel: string;
  extraParagraphs?: string[];
}

/** A notification does not reach a closed app. The mail does, and ignores `notifPrefs`. */
export function queueNotificationWithMail(
  writer: Writer,
  dependencies: Dependencies,
  user: User,
  notification: Omit<UserNotification, 'createdAt' | 'readAt'>,
  {linkLabel, extraParagraphs = []}: MailOptions,
): void {
  const {id, title, body, target, mentionedUserId} = notification;
  queueNotification(writer, dependencies, user, notification);
  queueMail(writer, dependencies, {
    id,
    userId: mentionedUserId ?? user.id,
    message: {
      to: user.email,
      subject: title,
      heading: title,
      paragraphs: [body, ...extraParagraphs],
      link: {label: linkLabel, url: formatLinkUrl(dependencies, target)},
    },
  });
}
