import type {PositionFix} from '../../domain/schemas/common';
import type {Unsubscribe} from './subscription';

/** The caller holds the location permission; no method prompts for it. */
export interface LocationService {
  /** Calls `listener` with the latest known fix, then with each new one. */
  watchPosition(listener: (fix: PositionFix) => void): Unsubscribe;
  /** Resolves with a recent fix, or with null after a timeout of a few seconds. */
  getCurrentFix(): Promise<PositionFix | null>;
  /** Keeps `watchPosition` delivering while the app is in the background. */
  setBackgroundUpdatesEnabled(isEnabled: boolean): void;
}
