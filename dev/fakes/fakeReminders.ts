import type {ClockService} from '../../src/services/device';
import type {
  Reminder,
  ReminderGroup,
  ReminderService,
} from '../../src/services/notifications';

interface FakeReminders extends ReminderService {
  /** The reminders of `group`, or of every group, earliest first. */
  getReminders(group?: ReminderGroup): Reminder[];
}

export function createFakeReminders(clock: ClockService): FakeReminders {
  const remindersByGroup: Record<ReminderGroup, Reminder[]> = {
    ride: [],
    booking: [],
  };
  return {
    async replaceReminders(_locale, group, reminders) {
      remindersByGroup[group] = reminders.filter(
        ({triggerAt}) => triggerAt > clock.getCurrentTimeMs(),
      );
    },
    async cancelReminders(group) {
      remindersByGroup[group] = [];
    },
    getReminders(group) {
      const reminders = group
        ? [...remindersByGroup[group]]
        : Object.values(remindersByGroup).flat();
      return reminders.sort((left, right) => left.triggerAt - right.triggerAt);
    },
  };
}
