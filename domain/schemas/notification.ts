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
  createdAt: instantSchema,
  readAt: defaultToNull(instantSchema),
});
export type UserNotification = z.infer<typeof userNotificationSchema>;
