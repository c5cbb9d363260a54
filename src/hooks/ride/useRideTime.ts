import {selectLockClockOffsetMs} from '../../redux/features/ride/selectors';
import {useCurrentTime} from '../useCurrentTime';
import {useAppSelector} from '../useStore';

/** The current time by the lock's clock, on which a ride's instants are measured. */
export function useRideTime(intervalMs: number): number {
  return useCurrentTime(intervalMs) + useAppSelector(selectLockClockOffsetMs);
}
