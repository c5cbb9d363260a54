import type {Position, PositionFix} from '../../domain/schemas/common';
import type {LocationService} from '../../src/services/device';
import {DEMO_CITY_CENTER} from '../seed/demoCityCenter';
import {createEmitter} from './emitter';
import type {FakeClock} from './fakeClock';

interface FixQuality {
  accuracyMeters: number;
  /** Each fix is stamped this long before the fake clock's current time. */
  ageMs: number;
}

export interface FakeLocation extends LocationService {
  getPosition(): Position | null;
  /** A null `position` means that the phone has no fix. */
  setPosition(position: Position | null, quality?: Partial<FixQuality>): void;
  areBackgroundUpdatesEnabled(): boolean;
}

const DEFAULT_FIX_QUALITY: FixQuality = {accuracyMeters: 5, ageMs: 0};

export function createFakeLocation(clock: FakeClock): FakeLocation {
  const fixes = createEmitter<PositionFix>();
  let currentPosition: Position | null = DEMO_CITY_CENTER;
  let currentQuality = DEFAULT_FIX_QUALITY;
  let hasBackgroundUpdates = false;

  function createFix(): PositionFix | null {
    return (
      currentPosition && {
        lat: currentPosition.lat,
        lng: currentPosition.lng,
        accuracyMeters: currentQuality.accuracyMeters,
        measuredAt: clock.getCurrentTimeMs() - currentQuality.ageMs,
      }
    );
  }

  function deliverFix(listener: (fix: PositionFix) => void) {
    const fix = createFix();
    if (fix) {
      listener(fix);
    }
  }

  // A real receiver emits new fixes as the clock advances.
  clock.onChange(() => deliverFix(fixes.emit));

  return {
    watchPosition(listener) {
      deliverFix(listener);
      return fixes.subscribe(listener);
    },
    getCurrentFix: async () => createFix(),
    setBackgroundUpdatesEnabled(isEnabled) {
      hasBackgroundUpdates = isEnabled;
    },
    getPosition: () => currentPosition,
    setPosition(position, quality) {
      currentPosition = position;
      currentQuality = {...DEFAULT_FIX_QUALITY, ...quality};
      deliverFix(fixes.emit);
    },
    areBackgroundUpdatesEnabled: () => hasBackgroundUpdates,
  };
}
