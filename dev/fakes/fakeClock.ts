import type {ClockService, Unsubscribe} from '../../src/services/device';
import {createEmitter} from './emitter';

export interface BaseClock extends ClockService {
  /** Reports each jump of the clock. */
  onChange?(listener: () => void): Unsubscribe;
}

export type FakeClock = ReturnType<typeof createFakeClock>;

/** Runs at an adjustable offset from `baseClock`. */
export function createFakeClock(baseClock: BaseClock) {
  const changes = createEmitter<void>();
  let currentOffsetMs = 0;
  baseClock.onChange?.(changes.emit);

  function setOffset(offsetMs: number) {
    currentOffsetMs = offsetMs;
    changes.emit();
  }

  return {
    getCurrentTimeMs: () => baseClock.getCurrentTimeMs() + currentOffsetMs,
    advanceTime: (durationMs: number) =>
      setOffset(currentOffsetMs + durationMs),
    setTime: (instantMs: number) =>
      setOffset(instantMs - baseClock.getCurrentTimeMs()),
    getOffset: () => currentOffsetMs,
    setOffset,
    onChange: changes.subscribe,
  };
}
