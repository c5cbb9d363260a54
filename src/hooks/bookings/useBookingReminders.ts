import {useEffect} from 'react';
import {getBookingReminders} from '../../../domain/booking/bookingReminders';
import {useLocale} from '../../components/useLocale';
import {selectServerClockOffsetMs} from '../../redux/features/reservations/reservationSlice';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useAppSelector} from '../useStore';
import {useUser} from '../useUser';
import {useOpenBookings} from './useOpenBookings';

export function useBookingReminders(): void {
  const locale = useLocale();
  const {reminders} = useServices();
  const {id: userId, notifPrefs} = useUser();
  const {value: bookings} = useOpenBookings();
  const {status: permissionStatus} = usePermission('notifications');
  const clockOffsetMs = useAppSelector(selectServerClockOffsetMs);
  const isEnabled = notifPrefs.booking;

  // Depends on permissionStatus, because iOS can reject a reminder scheduled without the permission.
  useEffect(() => {
    if (!bookings) {
      return;
    }
    reminders
      .replaceReminders(
        locale,
        'booking',
        getBookingReminders(locale, isEnabled ? bookings : [], userId).map(
          reminder => ({
            ...reminder,
            triggerAt: reminder.triggerAt - clockOffsetMs,
          }),
        ),
      )
      .catch(error =>
        console.warn('Scheduling the booking reminders failed:', error),
      );
  }, [
    bookings,
    clockOffsetMs,
    isEnabled,
    permissionStatus,
    reminders,
    userId,
    locale,
  ]);
}
