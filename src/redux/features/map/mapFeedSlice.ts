import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  Bike,
  Fleet,
  Operator,
  ParkingArea,
  Zone,
} from '../../../../domain/schemas/fleet';
import type {FleetSummary} from '../../../../domain/schemas/fleetSummary';
import type {Pricing} from '../../../../domain/schemas/pricing';

/** The documents of each source that `CellListeners` reads. */
export interface SourceModels {
  // The key is `getSearchRegions(bounds).join()`.
  regionSummaries: FleetSummary;
  // The key is an operator id.
  operators: Operator;
  // The key is a fleet id.
  summaries: FleetSummary;
  fleets: Fleet;
  pricing: Pricing;
  // The key is `createCellKey(fleetId, cell)`.
  bikes: Bike;
  parkingAreas: ParkingArea;
  zones: Zone;
}
export type SourceName = keyof SourceModels;

export interface Snapshot<Source extends SourceName = SourceName> {
  key: string;
  documents: SourceModels[Source][];
}

export interface SourceKeys {
  source: SourceName;
  keys: string[];
}

interface FeedEntry<Source extends SourceName> {
  /** Undefined when the listener failed before its first snapshot. */
  documents?: SourceModels[Source][];
  hasFailed: boolean;
}

/** What the open listeners have received, by source and key. */
type MapFeedState = {[Source in SourceName]: Record<string, FeedEntry<Source>>};

const initialState: MapFeedState = {
  regionSummaries: {},
  operators: {},
  summaries: {},
  fleets: {},
  pricing: {},
  bikes: {},
  parkingAreas: {},
  zones: {},
};

export const mapFeedSlice = createSlice({
  name: 'mapFeed',
  initialState,
  reducers: {
    snapshotsReceived(
      state,
      {payload}: PayloadAction<{source: SourceName; snapshots: Snapshot[]}>,
    ) {
      const entries: Record<string, FeedEntry<SourceName>> = state[
        payload.source
      ];
      for (const {key, documents} of payload.snapshots) {
        entries[key] = {documents, hasFailed: false};
      }
    },
    listenerFailed(state, {payload}: PayloadAction<SourceKeys>) {
      const entries: Record<string, FeedEntry<SourceName>> = state[
        payload.source
      ];
      for (const key of payload.keys) {
        entries[key] = {...entries[key], hasFailed: true};
      }
    },
    listenerClosed(state, {payload}: PayloadAction<SourceKeys>) {
      for (const key of payload.keys) {
        delete state[payload.source][key];
      }
    },
  },
});

export const {snapshotsReceived, listenerFailed, listenerClosed} =
  mapFeedSlice.actions;

/** One element for each of `keys`; undefined until its listener has a result. */
export function selectFeedEntries<Source extends SourceName>(
  {mapFeed}: {mapFeed: MapFeedState},
  source: Source,
  keys: string[],
): (FeedEntry<Source> | undefined)[] {
  return keys.map(key => mapFeed[source][key]);
}
