import {SECOND_MS} from '../../../domain/time';
import {useCurrentTime} from '../useCurrentTime';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/** The current time, refreshed often enough to detect a window opening or closing. */
export function useBookingTime(): number {
  return useCurrentTime(REFRESH_INTERVAL_MS);
}
