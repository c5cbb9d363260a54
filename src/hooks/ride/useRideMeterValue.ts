import {useCallback, useEffect, useState} from 'react';
import {getRideMeter, type RideMeter} from '../../../domain/ride/rideMeter';
import type {Ride} from '../../../domain/schemas/ride';
import {selectServerClockOffsetMs} from '../../redux/features/reservations/reservationSlice';
import {useServices} from '../useServices';
import {useAppSelector} from '../useStore';

// Under a second, so that timer drift never skips a displayed second.
const SAMPLE_INTERVAL_MS = 250;

/** Re-renders the caller only when the selected value changes. `selectValue` must be stable. */
export function useRideMeterValue<Value extends string | number | boolean>(
  ride: Ride,
  selectValue: (meter: RideMeter) => Value,
): Value {
  const {clock} = useServices();
  const offsetMs = useAppSelector(selectServerClockOffsetMs);
  const readValue = useCallback(
    () => selectValue(getRideMeter(ride, clock.getCurrentTimeMs() + offsetMs)),
    [clock, offsetMs, ride, selectValue],
  );
  const [value, setValue] = useState(readValue);

  useEffect(() => {
    function sampleValue() {
      const currentValue = readValue();
      // Setting an equal state can still cost one render.
      if (currentValue !== value) {
        setValue(currentValue);
      }
    }
    sampleValue();
    const timer = setInterval(sampleValue, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [readValue, value]);

  return value;
}
