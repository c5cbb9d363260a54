import type {LocationShare} from '../../../../domain/schemas/locationShare';
import type {User} from '../../../../domain/schemas/user';
import type {Dependencies} from '../../core/dependencies';
import type {Writer} from '../../core/firestore';
import {queueNotificationWithMail} from '../../notifications/queueNotificationWithMail';

export function notifyViewer(
  writer: Writer,
  dependencies: Dependencies,
  viewer: User,
  {id, userId, riderName}: LocationShare,
): void {
  queueNotificationWithMail(
    writer,
    dependencies,
    viewer,
    {
      id,
      category: 'ride',
      mentionedUserId: userId,
      title: `${riderName} is sharing a ride with you`,
      body: 'Follow their location until the ride ends.',
      target: {kind: 'share', id},
    },
    {linkLabel: 'Open the live map'},
  );
}
