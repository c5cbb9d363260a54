import {z} from 'zod';
import {type LinkTarget, linkTargetSchema} from '../links';
import {getInviteBookingId} from './booking';
import {defaultToNull, idSchema, instantSchema} from './common';
import {notificationCategorySchema} from './user';

/** `users/{userId}/notifications/{notificationId}` */
export const userNotificationSchema = z.object({
  id: idSchema,
  category: notificationCategorySchema,
  title: z.string(),
  body: z.string(),
  /** Release 1.0.0 stored the kind `invite`, which accepts the invite when it is opened. */
  target: linkTargetSchema.transform((target): LinkTarget =>
    target.kind === 'invite'
      ? {kind: 'booking', id: getInviteBookingId(target.id)}
      : target,
  ),
  /** Another user whose name or address is in the text. Their account deletion removes the notification. */
  mentionedUserId: idSchema.optional(),
  createdAt: instantSchema,
  readAt: defaultToNull(instantSchema),
});
export type UserNotification = z.infer<typeof userNotificationSchema>;
