import {useEffect, useMemo} from 'react';
import {getRideReminderTime} from '../../../domain/ride/rideProgress';
import {useLocale} from '../../components/useLocale';
import {selectServerClockOffsetMs} from '../../redux/features/reservations/reservationSlice';
import type {Reminder} from '../../services/notifications';
import {useReservationReminder} from '../reservations/useReservationReminder';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useAppSelector} from '../useStore';
import {useUser} from '../useUser';
import {useOpenRide} from './useRide';

const RUNNING_TEXT = {
  title: 'Still riding?',
  body: 'Your ride has been running for an hour. If you’ve finished, open Anyspoke and end it.',
};
const PAUSED_TEXT = {
  title: 'Your ride is still paused',
  body: 'The bike has been held for you for an hour. Resume your ride, or end it if you’ve finished.',
};

/** Schedules the reminder of a ride that is left running or paused, or of a reservation that is about to expire. */
export function useRideReminder(): void {
  const locale = useLocale();
  const {reminders} = useServices();
  const isEnabled = useUser().notifPrefs.ride;
  const {status: permissionStatus} = usePermission('notifications');
  const reservationReminder = useReservationReminder();
  const reminder = useOpenRideReminder() ?? reservationReminder;

  // Depends on permissionStatus, because iOS can reject a reminder scheduled without the permission.
  useEffect(() => {
    reminders
      .replaceReminders(locale, 'ride', isEnabled && reminder ? [reminder] : [])
      .catch(error =>
        console.warn('Scheduling the ride reminder failed:', error),
      );
  }, [isEnabled, permissionStatus, reminder, reminders, locale]);
}

function useOpenRideReminder(): Reminder | null {
  const offsetMs = useAppSelector(selectServerClockOffsetMs);
  const ride = useOpenRide();
  const reminderTimeMs = ride && getRideReminderTime(ride);
  const text = ride?.state === 'paused' ? PAUSED_TEXT : RUNNING_TEXT;

  return useMemo(
    () =>
      reminderTimeMs === null
        ? null
        : {
            id: 'open-ride',
            ...text,
            target: {kind: 'ride'},
            triggerAt: reminderTimeMs - offsetMs,
          },
    [reminderTimeMs, offsetMs, text],
  );
}
