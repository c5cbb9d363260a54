import {useEffect} from 'react';
import {getRideReminderTime} from '../../../domain/rideProgress';
import {selectLockClockOffsetMs} from '../../redux/features/ride/selectors';
import type {Reminder} from '../../services/reminders';
import {useServices} from '../useServices';
import {useAppSelector} from '../useStore';
import {useUser} from '../useUser';
import {useOpenRide} from './useOpenRide';

const RUNNING_TEXT = {
  title: 'Still riding?',
  body: 'Your ride has been running for an hour. If you’ve finished, open Anyspoke and end it.',
};
const PAUSED_TEXT = {
  title: 'Your ride is still paused',
  body: 'The bike has been held for you for an hour. Resume your ride, or end it if you’ve finished.',
};

/** Schedules the reminder of a ride that is left running or paused. */
export function useRideReminder(): void {
  const {reminders} = useServices();
  const {notifPrefs} = useUser();
  const offsetMs = useAppSelector(selectLockClockOffsetMs);
  const ride = useOpenRide();
  const lockTimeMs = ride && notifPrefs.ride ? getRideReminderTime(ride) : null;
  const text = ride?.state === 'paused' ? PAUSED_TEXT : RUNNING_TEXT;

  useEffect(() => {
    const rideReminders: Reminder[] =
      lockTimeMs === null
        ? []
        : [
            {
              id: 'open-ride',
              ...text,
              target: {kind: 'ride'},
              triggerAt: lockTimeMs - offsetMs,
            },
          ];
    reminders
      .replaceReminders('ride', rideReminders)
      .catch(error =>
        console.warn('Scheduling the ride reminder failed:', error),
      );
  }, [lockTimeMs, offsetMs, reminders, text]);
}
