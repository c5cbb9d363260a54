import type {AppThunk} from '../../store';
import {lockClockMeasured} from './rideSlice';
import {selectLockClockOffsetMs} from './selectors';

export function recordLockTime(lockTimeMs: number): AppThunk {
  return (dispatch, _getState, {clock}) => {
    dispatch(lockClockMeasured(lockTimeMs - clock.getCurrentTimeMs()));
  };
}

/** Wrong only when the phone's clock was changed after the last reply. */
export function estimateLockTime(): AppThunk<number> {
  return (_dispatch, getState, {clock}) =>
    clock.getCurrentTimeMs() + selectLockClockOffsetMs(getState());
}
