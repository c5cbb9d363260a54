import type {LinkTarget} from '../../domain/links';
import type {Locale} from '../../domain/localization/locale';
import type {UserNotification} from '../../domain/schemas/notification';
import type {NotificationPreferences} from '../../domain/schemas/user';
import type {Unsubscribe} from './device';

export interface PushService {
  /** Delivers the notifications of `userId` to this phone until unsubscribed. */
  registerToken(userId: string): Unsubscribe;
  onMessage(listener: (notification: UserNotification) => void): Unsubscribe;
  /** `locale` names the categories in the system settings. */
  setCategoryPreferences(
    locale: Locale,
    preferences: NotificationPreferences,
  ): void;
}

export type ReminderGroup = 'ride' | 'booking';

export interface Reminder {
  /** Unique within its group. */
  id: string;
  title: string;
  body: string;
  target: LinkTarget;
  /** By the phone's clock. A reminder in the past is ignored. */
  triggerAt: number;
}

/** Local notifications that the system delivers even when the app is closed. */
export interface ReminderService {
  /** Cancels the group's scheduled reminders and schedules `reminders`. */
  replaceReminders(
    locale: Locale,
    group: ReminderGroup,
    reminders: Reminder[],
  ): Promise<void>;
  cancelReminders(group: ReminderGroup): Promise<void>;
}

export interface RideNotificationContent {
  /** For example "E-bike 04217". */
  bikeLabel: string;
  isPaused: boolean;
  /** True when `isPaused` may be outdated, after a command without a reply. */
  isLockStateUnknown: boolean;
  /** Time ridden so far, without pauses. */
  riddenMs: number;
  /** For example "$4.00". */
  formattedCost: string;
  /** For example "$1 per 15 min · tax included". */
  rateLabel: string;
}

/** The ongoing system notification of a ride. Pressing it opens the ride. */
export interface RideNotificationService {
  /** Posts the notification, or updates it silently when it is shown. */
  showNotification(
    locale: Locale,
    content: RideNotificationContent,
  ): Promise<void>;
  hideNotification(): Promise<void>;
}
