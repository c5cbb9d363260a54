import pLimit from 'p-limit';
import notifee, {AlarmType, TriggerType} from 'react-native-notify-kit';
import type {Locale} from '../../../../domain/localization/locale';
import type {
  Reminder,
  ReminderGroup,
  ReminderService,
} from '../../notifications';
import {prepareNotification} from './notificationContent';

export function createNativeReminders(): ReminderService {
  const enqueueTask = pLimit(1);
  return {
    replaceReminders: (locale, group, reminders) =>
      enqueueTask(async () => {
        await cancelReminders(group);
        for (const reminder of reminders) {
          await scheduleReminder(locale, group, reminder);
        }
      }),
    cancelReminders: group => enqueueTask(() => cancelReminders(group)),
  };
}

async function cancelReminders(group: ReminderGroup): Promise<void> {
  const scheduledIds = await notifee.getTriggerNotificationIds();
  await Promise.all(
    scheduledIds
      .filter(id => id.startsWith(getIdPrefix(group)))
      .map(id => notifee.cancelTriggerNotification(id)),
  );
}

async function scheduleReminder(
  locale: Locale,
  group: ReminderGroup,
  reminder: Reminder,
): Promise<void> {
  const notification = await prepareNotification(locale, group, {
    ...reminder,
    id: getIdPrefix(group) + reminder.id,
  });
  // createTriggerNotification throws for a timestamp in the past.
  if (reminder.triggerAt <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.triggerAt,
    // Without the "Alarms & reminders" permission, the library sets an inexact alarm.
    alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
  });
}

function getIdPrefix(group: ReminderGroup): string {
  return `reminder:${group}:`;
}
