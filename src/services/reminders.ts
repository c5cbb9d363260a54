import type {LinkTarget} from '../../domain/links';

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
  replaceReminders(group: ReminderGroup, reminders: Reminder[]): Promise<void>;
}
