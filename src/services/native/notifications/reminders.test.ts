import notifee, {TriggerType} from 'react-native-notify-kit';
import {DEFAULT_LOCALE} from '../../../../domain/localization/locale';
import type {Reminder} from '../../notifications';
import {createNativeReminders} from './reminders';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const NOW_MS = 1_800_000_000_000;

function buildReminder(triggerAt: number): Reminder {
  return {
    id: 'start',
    title: 'Your booking starts soon',
    body: 'Unlock from 09:00.',
    target: {kind: 'booking', id: 'booking-1'},
    triggerAt,
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: NOW_MS});
});

it('schedules a reminder with its link', async () => {
  await createNativeReminders().replaceReminders(DEFAULT_LOCALE, 'booking', [
    buildReminder(1_800_000_060_000),
  ]);

  expect(
    jest.mocked(notifee.createTriggerNotification).mock.lastCall,
  ).toMatchObject([
    {
      id: 'reminder:booking:start',
      title: 'Your booking starts soon',
      data: {url: 'anyspoke://booking/booking-1'},
      android: {channelId: 'booking'},
    },
    {type: TriggerType.TIMESTAMP, timestamp: 1_800_000_060_000},
  ]);
});

it('ignores a reminder that is not in the future', async () => {
  await createNativeReminders().replaceReminders(DEFAULT_LOCALE, 'booking', [
    buildReminder(NOW_MS),
  ]);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('cancels only the reminders of the group', async () => {
  jest
    .mocked(notifee.getTriggerNotificationIds)
    .mockResolvedValueOnce(['reminder:ride:pause', 'reminder:booking:start']);

  await createNativeReminders().replaceReminders(DEFAULT_LOCALE, 'ride', []);

  expect(jest.mocked(notifee.cancelTriggerNotification).mock.calls).toEqual([
    ['reminder:ride:pause'],
  ]);
});

it('schedules after an earlier call failed', async () => {
  const reminders = createNativeReminders();
  jest
    .mocked(notifee.getTriggerNotificationIds)
    .mockRejectedValueOnce(new Error('Database locked'));
  await expect(
    reminders.replaceReminders(DEFAULT_LOCALE, 'ride', []),
  ).rejects.toThrow('Database locked');

  await reminders.replaceReminders(DEFAULT_LOCALE, 'booking', [
    buildReminder(NOW_MS + 1),
  ]);

  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
});
