import {useBookingReminders} from '../hooks/bookings/useBookingReminders';
import {useBookingSync} from '../hooks/bookings/useOpenBookings';
import {usePushMessages} from '../hooks/notifications/usePushMessages';
import {useReservationSync} from '../hooks/reservations/useReservation';
import {useLockHaptics} from '../hooks/ride/useLockHaptics';
import {usePhotoUploads} from '../hooks/ride/usePhotoUploads';
import {useRideNotification} from '../hooks/ride/useRideNotification';
import {useRideReminder} from '../hooks/ride/useRideReminder';
import {useRideSync} from '../hooks/ride/useRideSync';
import {useSharePositionUpdates} from '../hooks/ride/useSharePositionUpdates';
import {useFeedbackSync} from '../hooks/support/useFeedbackSync';
import {useServerClockSync} from '../hooks/useCurrentTime';

/** Work that runs on every screen. A leaf, so that its updates re-render no screen. */
export function BackgroundTasks() {
  useRideSync();
  useLockHaptics();
  usePhotoUploads();
  useRideNotification();
  useRideReminder();
  useSharePositionUpdates();
  useReservationSync();
  useServerClockSync();
  useBookingSync();
  useBookingReminders();
  useFeedbackSync();
  usePushMessages();
  return null;
}
