import type {LinkTarget} from '../../../domain/links';
import type {LocationShare} from '../../../domain/schemas/locationShare';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import type {Writer} from '../core/firestore';
import {formatLinkUrl} from '../core/linkUrl';
import {queueMail} from '../mail/outbox';
import {queueNotification} from '../notifications/queueNotification';

/** An alert does not reach a closed app, so the viewer also gets an email. */
export function notifyViewer(
  writer: Writer,
  dependencies: Dependencies,
  viewer: User,
  {id, userId, riderName}: LocationShare,
): void {
  const target: LinkTarget = {kind: 'share', id};
  const title = `${riderName} is sharing a ride with you`;
  const body = 'Follow their location until the ride ends.';
  queueNotification(writer, dependencies, viewer, {
    id,
    category: 'ride',
    mentionedUserId: userId,
    title,
    body,
    target,
  });
  queueMail(writer, dependencies, {
    id,
    userId,
    message: {
      to: viewer.email,
      subject: title,
      heading: title,
      paragraphs: [body],
      link: {
        label: 'Open the live map',
        url: formatLinkUrl(dependencies, target),
      },
    },
  });
}
