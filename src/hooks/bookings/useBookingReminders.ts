import {useEffect} from 'react';
import {getBookingReminders} from '../../../domain/booking/bookingReminders';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useUser} from '../useUser';
import {useOpenBookings} from './useOpenBookings';

export function useBookingReminders(): void {
  const {reminders} = useServices();
  const {id: userId, notifPrefs} = useUser();
  const {value: bookings} = useOpenBookings();
  const {status: permissionStatus} = usePermission('notifications');
  const isEnabled = notifPrefs.booking;

  // Depends on permissionStatus, because iOS can reject a reminder scheduled without the permission.
  useEffect(() => {
    if (!bookings) {
      return;
    }
    reminders
      .replaceReminders(
        'booking',
        isEnabled ? getBookingReminders(bookings, userId) : [],
      )
      .catch(error =>
        console.warn('Scheduling the booking reminders failed:', error),
      );
  }, [bookings, isEnabled, permissionStatus, reminders, userId]);
}
