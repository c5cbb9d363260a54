import {getUserLocale} from '../../../domain/localization/locale';
import type {UserNotification} from '../../../domain/schemas/notification';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import type {Writer} from '../core/firestore';
import {getNotificationsRef} from '../data/users';
import {queueMail} from '../mail/outbox';
import {formatLinkUrl} from '../mail/renderMail';

/** Writes a notification unless `user` has turned its category off. `id` is unique to its cause. */
export function queueNotification(
  writer: Writer,
  {firestore, getCurrentTimeMs}: Dependencies,
  user: Pick<User, 'id' | 'notifPrefs'>,
  notification: Omit<UserNotification, 'createdAt' | 'readAt'>,
): void {
  if (!user.notifPrefs[notification.category]) {
    return;
  }
  writer.set(getNotificationsRef(firestore, user.id).doc(notification.id), {
    ...notification,
    createdAt: getCurrentTimeMs(),
    readAt: null,
  });
}

interface MailOptions {
  /** The text of the link to the notification's `target`. */
  linkLabel: string;
  extraParagraphs?: string[];
}

/** Only a running app receives a notification, so this also queues a mail, which ignores `notifPrefs`. */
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
      language: getUserLocale(user).language,
      subject: title,
      heading: title,
      paragraphs: [body, ...extraParagraphs],
      link: {label: linkLabel, url: formatLinkUrl(dependencies, target)},
    },
  });
}
