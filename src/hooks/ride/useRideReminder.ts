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
  const {t} = useLocale();
  const offsetMs = useAppSelector(selectServerClockOffsetMs);
  const ride = useOpenRide();
  const reminderTimeMs = ride && getRideReminderTime(ride);
  const kind = ride?.state === 'paused' ? 'paused' : 'running';

  return useMemo(
    () =>
      reminderTimeMs === null
        ? null
        : {
            id: 'open-ride',
            title: t(`ride.reminder.${kind}.title`),
            body: t(`ride.reminder.${kind}.body`),
            target: {kind: 'ride'},
            triggerAt: reminderTimeMs - offsetMs,
          },
    [reminderTimeMs, offsetMs, kind, t],
  );
}
