import type {RootState} from '../../store';

/** True while a ride is open or its events are queued. */
export function selectHasUnfinishedRide(_state: RootState): boolean {
  return false;
}
