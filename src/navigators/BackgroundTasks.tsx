import {useBookingReminders} from '../hooks/bookings/useBookingReminders';
import {useBookingSync} from '../hooks/bookings/useBookingSync';
import {usePushMessages} from '../hooks/notifications/usePushMessages';
import {useReservationSync} from '../hooks/reservations/useReservationSync';
import {useRideBackgroundTasks} from '../hooks/ride/useRideBackgroundTasks';
import {useRideSync} from '../hooks/ride/useRideSync';
import {useFeedbackSync} from '../hooks/support/useFeedbackSync';

/** Work that runs on every screen. A leaf, so that its updates re-render no screen. */
export function BackgroundTasks() {
  useRideSync();
  useRideBackgroundTasks();
  useReservationSync();
  useBookingSync();
  useBookingReminders();
  useFeedbackSync();
  usePushMessages();
  return null;
}
