import {noop} from 'es-toolkit';
import {useCallback, useEffect, useState} from 'react';
import {SECOND_MS} from '../../domain/time';
import {callFunction} from '../redux/api/requests';
import {selectIsOnline} from '../redux/features/deviceSlice';
import {
  selectServerClockOffsetMs,
  serverClockMeasured,
} from '../redux/features/reservations/reservationSlice';
import {useAppForeground} from './useAppForeground';
import {useServices} from './useServices';
import {useAppDispatch, useAppSelector} from './useStore';

/** The age of `serverTimeMs` in a slower reply is unknown, as after a suspension of the app. */
const MAX_MEASUREMENT_DURATION_MS = 15 * SECOND_MS;

/** The estimate of the server's time in epoch milliseconds. The caller re-renders every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  return usePhoneTime(intervalMs) + useAppSelector(selectServerClockOffsetMs);
}

/** The phone's time in epoch milliseconds. The caller re-renders every `intervalMs`. */
export function usePhoneTime(intervalMs: number): number {
  const {clock} = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getCurrentTimeMs());
  const updateTime = useCallback(
    () => setNowMs(clock.getCurrentTimeMs()),
    [clock],
  );

  useEffect(() => {
    const timer = setInterval(updateTime, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, updateTime]);
  // Timers stop while the app is suspended.
  useAppForeground(updateTime);

  return nowMs;
}

/** Measures `serverClockOffsetMs` at launch, on each reconnection and on each return to the foreground. */
export function useServerClockSync(): void {
  const dispatch = useAppDispatch();
  const {clock, firebase} = useServices();
  const isOnline = useAppSelector(selectIsOnline);

  const measureOffset = useCallback(async () => {
    const sentAt = clock.getCurrentTimeMs();
    const data = await callFunction(firebase, 'getServerTime', {}).catch(noop);
    const receivedAt = clock.getCurrentTimeMs();
    if (data && receivedAt - sentAt <= MAX_MEASUREMENT_DURATION_MS) {
      dispatch(serverClockMeasured(data.serverTimeMs - receivedAt));
    }
  }, [clock, dispatch, firebase]);

  useEffect(() => {
    if (isOnline) {
      measureOffset();
    }
  }, [isOnline, measureOffset]);
  useAppForeground(measureOffset);
}
