import type {Unsubscribe} from './subscription';

export interface ConnectivityService {
  /** Calls `listener` with the current state, then on each change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
