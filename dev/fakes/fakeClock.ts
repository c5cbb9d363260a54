import type {ClockService} from '../../src/services/clock';
import type {Unsubscribe} from '../../src/services/subscription';
import {createEmitter} from './emitter';

/** Runs at real speed, at an offset from the system clock. */
export interface FakeClock extends ClockService {
  advanceTime(durationMs: number): void;
  getOffset(): number;
  setOffset(offsetMs: number): void;
  onOffsetChange(listener: (offsetMs: number) => void): Unsubscribe;
}

export function createFakeClock(): FakeClock {
  const offsetChanges = createEmitter<number>();
  let currentOffsetMs = 0;

  function setOffset(offsetMs: number) {
    currentOffsetMs = offsetMs;
    offsetChanges.emit(offsetMs);
  }

  return {
    getCurrentTimeMs: () => Date.now() + currentOffsetMs,
    advanceTime: durationMs => setOffset(currentOffsetMs + durationMs),
    getOffset: () => currentOffsetMs,
    setOffset,
    onOffsetChange: offsetChanges.subscribe,
  };
}
