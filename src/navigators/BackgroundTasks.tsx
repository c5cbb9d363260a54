import {useEffect} from 'react';
import {useBookingReminders} from '../hooks/bookings/useBookingReminders';
import {useBookingSync} from '../hooks/bookings/useOpenBookings';
import {usePushNotifications} from '../hooks/notifications/usePushNotifications';
import {useReservationSync} from '../hooks/reservations/useReservation';
import {useLockHaptics} from '../hooks/ride/useLockHaptics';
import {useRideNotification} from '../hooks/ride/useRideNotification';
import {useRideReminder} from '../hooks/ride/useRideReminder';
import {useRideSync} from '../hooks/ride/useRideSync';
import {useSharePositionUpdates} from '../hooks/ride/useSharePositionUpdates';
import {useZoneTracking} from '../hooks/ride/useZoneTracking';
import {usePhoneLocaleSync} from '../hooks/useAppLocale';
import {useServerClockSync} from '../hooks/useCurrentTime';
import {useAppStore} from '../hooks/useStore';
import {runOfflineQueues} from '../redux/queueRunner';

/** Work that runs on every screen. A leaf, so that its updates re-render no screen. */
export function BackgroundTasks() {
  const store = useAppStore();
  useEffect(() => runOfflineQueues(store), [store]);
  useRideSync();
  useLockHaptics();
  useZoneTracking();
  useRideNotification();
  useRideReminder();
  useSharePositionUpdates();
  useReservationSync();
  useServerClockSync();
  useBookingSync();
  useBookingReminders();
  usePushNotifications();
  usePhoneLocaleSync();
  return null;
}
