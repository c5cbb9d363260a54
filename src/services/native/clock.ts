import type {ClockService} from '../clock';

export function createNativeClock(): ClockService {
  return {getCurrentTimeMs: () => Date.now()};
}
