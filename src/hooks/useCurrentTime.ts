import {useCallback, useEffect, useState} from 'react';
import {useAppForeground} from './useAppForeground';
import {useServices} from './useServices';

/** The phone's time in epoch milliseconds. The caller re-renders every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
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
