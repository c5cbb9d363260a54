import {useLockHaptics} from './useLockHaptics';
import {usePhotoUploads} from './usePhotoUploads';
import {useRideNotification} from './useRideNotification';
import {useRideReminder} from './useRideReminder';
import {useSharePositionUpdates} from './useSharePositionUpdates';

/** The work of a ride that continues on every screen. */
export function useRideBackgroundTasks(): void {
  useLockHaptics();
  usePhotoUploads();
  useRideNotification();
  useRideReminder();
  useSharePositionUpdates();
}
