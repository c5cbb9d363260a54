import type {Services} from '../services';

/** The third argument of every thunk. */
export interface ThunkExtra extends Services {
  /** Resolves once the persisted slices are on disk; rejects when a write failed. */
  flushStorage(): Promise<void>;
}
