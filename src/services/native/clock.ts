import type {ClockService} from '../device';

export function createNativeClock(): ClockService {
  return {getCurrentTimeMs: () => Date.now()};
}
