import {useEffect} from 'react';
import {getBookingReminders} from '../../../domain/bookingReminders';
import {useServices} from '../useServices';
import {useUser} from '../useUser';
import {useOpenBookings} from './useOpenBookings';

export function useBookingReminders(): void {
  const {reminders} = useServices();
  const {id: userId, notifPrefs} = useUser();
  const {value: bookings} = useOpenBookings();
  const isEnabled = notifPrefs.booking;

  useEffect(() => {
    if (!isEnabled) {
      reminders.replaceReminders('booking', []);
    } else if (bookings) {
      reminders.replaceReminders(
        'booking',
        getBookingReminders(bookings, userId),
      );
    }
  }, [bookings, isEnabled, reminders, userId]);
}
