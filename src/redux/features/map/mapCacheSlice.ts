import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {difference, mapValues, uniqBy} from 'es-toolkit';
import {parseCellKey} from '../../../../domain/fleet/fleetListing';
import type {BikeKey} from '../../../../domain/schemas/fleet';
import {
  createStoredSnapshot,
  MAX_JSON_LENGTHS,
  type StoredSnapshot,
  takeWithinJsonLength,
} from './cacheLimits';
import {snapshotsReceived, type SourceName} from './mapFeedSlice';

/** Most recently received first. */
type StoredSnapshots = {[Source in SourceName]: StoredSnapshot<Source>[]};

/** The copy that the map shows until the server responds. */
interface MapCacheState {
  /** One property, because redux-persist waits `throttleMs` for each changed property. */
  snapshots: StoredSnapshots;
  grantedFleetIds: string[];
}

const initialState: MapCacheState = {
  snapshots: mapValues(MAX_JSON_LENGTHS, () => []),
  grantedFleetIds: [],
};

export const mapCacheSlice = createSlice({
  name: 'mapCache',
  initialState,
  reducers: {
    /** Removes the snapshots of each fleet whose FleetAccess is revoked. */
    fleetAccessChanged(state, {payload: fleetIds}: PayloadAction<string[]>) {
      const revokedFleetIds = difference(state.grantedFleetIds, fleetIds);
      const isRetained = ({key}: StoredSnapshot) =>
        !revokedFleetIds.includes(parseCellKey(key).fleetId);
      Object.assign(
        state.snapshots,
        mapValues(MAX_JSON_LENGTHS, (_, source) =>
          state.snapshots[source].filter(isRetained),
        ),
      );
      state.grantedFleetIds = fleetIds;
    },
  },
  extraReducers: builder =>
    builder.addCase(
      snapshotsReceived,
      (state, {payload: {source, snapshots}}) => {
        const snapshotsBySource: Record<SourceName, StoredSnapshot[]> =
          state.snapshots;
        const newestFirst = [
          ...snapshots.map(createStoredSnapshot),
          ...snapshotsBySource[source],
        ];
        snapshotsBySource[source] = takeWithinJsonLength(
          uniqBy(newestFirst, ({key}) => key),
          MAX_JSON_LENGTHS[source],
        );
      },
    ),
  selectors: {
    selectGrantedFleetIds: state => state.grantedFleetIds,
    selectLatestRegionSummaries: state =>
      state.snapshots.regionSummaries[0]?.documents,
    selectStoredBike: (state, {fleetId, bikeId}: BikeKey) =>
      state.snapshots.bikes
        .filter(({key}) => parseCellKey(key).fleetId === fleetId)
        .flatMap(({documents}) => documents)
        .find(({id}) => id === bikeId),
  },
});

export const {fleetAccessChanged} = mapCacheSlice.actions;
export const {
  selectGrantedFleetIds,
  selectLatestRegionSummaries,
  selectStoredBike,
} = mapCacheSlice.selectors;

export function selectStoredSnapshots<Source extends SourceName>(
  {mapCache}: {mapCache: MapCacheState},
  source: Source,
  keys: string[],
): StoredSnapshot<Source>[] {
  return mapCache.snapshots[source].filter(({key}) => keys.includes(key));
}
