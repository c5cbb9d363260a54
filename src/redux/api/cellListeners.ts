import type {UnknownAction} from '@reduxjs/toolkit';
import {difference, isEqual, uniq} from 'es-toolkit';
import {parseCellKey} from '../../../domain/fleet/fleetListing';
import {SECOND_MS} from '../../../domain/time';
import type {FirebaseClient} from '../../config/firebase';
import type {Unsubscribe} from '../../services/device';
import {
  listenerClosed,
  listenerFailed,
  type Snapshot,
  snapshotsReceived,
  type SourceKeys,
  type SourceName,
} from '../features/map/mapFeedSlice';
import {FIRST_SNAPSHOT_TIMEOUT_MS} from './listeners';
import {MAP_SOURCES} from './mapSources';

/** A listener stays open this long after its last key leaves the view, so a pan back reads nothing. */
const CLOSE_DELAY_MS = 30 * SECOND_MS;

interface Listener extends SourceKeys {
  hasFailed: boolean;
  /** Set while none of `keys` is visible. */
  closeTimer?: ReturnType<typeof setTimeout>;
  firstSnapshotTimer: ReturnType<typeof setTimeout>;
  unsubscribe: Unsubscribe;
}

/** Keeps a Firestore listener open for each visible key, and dispatches its snapshots. One for each store. */
export class CellListeners {
  private readonly viewsById = new Map<string, SourceKeys>();
  private listeners: Listener[] = [];

  constructor(
    private readonly firebase: FirebaseClient,
    private readonly dispatch: (action: UnknownAction) => void,
  ) {}

  /** Replaces the keys that `viewId` shows. Views that show the same key share its listener. */
  setVisibleCells(viewId: string, {source, keys}: SourceKeys): void {
    if (keys.length > 0) {
      this.viewsById.set(viewId, {source, keys});
    } else {
      this.viewsById.delete(viewId);
    }
    this.updateListeners(source);
  }

  restartFailedListeners(): void {
    this.restartListeners(this.listeners.filter(({hasFailed}) => hasFailed));
  }

  /** Makes Firestore evaluate the rules again, after a grant or a revocation. */
  restartFleetListeners(fleetIds: string[]): void {
    this.restartListeners(
      this.listeners.filter(({keys}) =>
        keys.some(key => fleetIds.includes(parseCellKey(key).fleetId)),
      ),
    );
  }

  closeAllListeners(): void {
    this.viewsById.clear();
    this.listeners.forEach(listener => this.closeListener(listener));
  }

  private restartListeners(listeners: Listener[]): void {
    listeners.forEach(listener => this.closeListener(listener));
    listeners.forEach(({source}) => this.updateListeners(source));
  }

  private updateListeners(source: SourceName): void {
    const hasSource = (entry: SourceKeys) => entry.source === source;
    const views = [...this.viewsById.values()].filter(hasSource);
    const visibleKeys = uniq(views.flatMap(({keys}) => keys));
    const listeners = this.listeners.filter(hasSource);

    for (const listener of listeners) {
      if (listener.keys.some(key => visibleKeys.includes(key))) {
        clearTimeout(listener.closeTimer);
        listener.closeTimer = undefined;
      } else if (listener.hasFailed) {
        this.closeListener(listener);
      } else {
        listener.closeTimer ??= setTimeout(
          () => this.closeListener(listener),
          CLOSE_DELAY_MS,
        );
      }
    }

    const newKeys = difference(
      visibleKeys,
      listeners.flatMap(({keys}) => keys),
    );
    for (const keys of MAP_SOURCES[source].groupKeys(newKeys)) {
      this.openListener(source, keys);
    }
  }

  private openListener<Source extends SourceName>(
    source: Source,
    keys: string[],
  ): void {
    const {watchBatch, filterDocuments} = MAP_SOURCES[source];
    let previousSnapshots: Snapshot[] = [];
    const reportFailure = () => {
      listener.hasFailed = true;
      this.dispatch(listenerFailed({source, keys}));
    };
    const listener: Listener = {
      source,
      keys,
      hasFailed: false,
      firstSnapshotTimer: setTimeout(reportFailure, FIRST_SNAPSHOT_TIMEOUT_MS),
      unsubscribe: watchBatch(this.firebase.firestore, keys, {
        onValue: documents => {
          clearTimeout(listener.firstSnapshotTimer);
          listener.hasFailed = false;
          const snapshots = keys.map(key => ({
            key,
            documents: filterDocuments(documents, key),
          }));
          const changedSnapshots = snapshots.filter(
            (snapshot, index) => !isEqual(snapshot, previousSnapshots[index]),
          );
          previousSnapshots = snapshots;
          if (changedSnapshots.length > 0) {
            this.dispatch(
              snapshotsReceived({source, snapshots: changedSnapshots}),
            );
          }
        },
        onError: reportFailure,
      }),
    };
    this.listeners.push(listener);
  }

  private closeListener(listener: Listener): void {
    clearTimeout(listener.closeTimer);
    clearTimeout(listener.firstSnapshotTimer);
    listener.unsubscribe();
    this.listeners = this.listeners.filter(entry => entry !== listener);
    this.dispatch(
      listenerClosed({source: listener.source, keys: listener.keys}),
    );
  }
}
