import {z} from 'zod';
import {linkTargetSchema} from '../links';
import {defaultToNull, idSchema, instantSchema} from './common';
import {notificationCategorySchema} from './user';

/** `users/{userId}/notifications/{notificationId}` */
export const userNotificationSchema = z.object({
  id: idSchema,
  category: notificationCategorySchema,
  title: z.string(),
  body: z.string(),
  target: linkTargetSchema,
  /** Another user whose name or address is in the text. Their account deletion removes the notification. */
  mentionedUserId: idSchema.optional(),
  createdAt: instantSchema,
  readAt: defaultToNull(instantSchema),
});
export type UserNotification = z.infer<typeof userNotificationSchema>;
