import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FleetListing} from '../../../../domain/fleet/fleetListing';
import type {
  Bike,
  BikeKey,
  ParkingArea,
  Pricing,
} from '../../../../domain/schemas/fleet';
import {
  addJsonLength,
  downsampleBoundary,
  MAX_JSON_LENGTHS,
  takeItemsWithinJsonLength,
} from './cacheLimits';

/** What one listener covers: a cell of a fleet, or without `cell` the whole fleet. */
export interface ListenerScope {
  fleetId: string;
  cell?: string;
}

export interface Snapshot<Model> extends ListenerScope {
  documents: Model[];
}

type StoredSnapshot<Model> = Snapshot<Model> & {jsonLength: number};

/** The copy that the map shows until the server answers. Most relevant first. */
interface MapCacheState {
  fleets: FleetListing[];
  bikes: StoredSnapshot<Bike>[];
  parkingAreas: StoredSnapshot<ParkingArea>[];
  pricing: StoredSnapshot<Pricing>[];
}

const initialState: MapCacheState = {
  fleets: [],
  bikes: [],
  parkingAreas: [],
  pricing: [],
};

export const mapCacheSlice = createSlice({
  name: 'mapCache',
  initialState,
  reducers: {
    /** Takes every fleet that the rider may use, and removes the data of all others. */
    fleetsReceived(state, {payload: fleets}: PayloadAction<FleetListing[]>) {
      const fleetIds = new Set(fleets.map(({id}) => id));
      const isAccessible = ({fleetId}: ListenerScope) => fleetIds.has(fleetId);
      state.fleets = takeItemsWithinJsonLength(
        fleets.map(({boundary, ...fleet}) =>
          addJsonLength({...fleet, boundary: downsampleBoundary(boundary)}),
        ),
        MAX_JSON_LENGTHS.fleets,
      );
      state.bikes = state.bikes.filter(isAccessible);
      state.parkingAreas = state.parkingAreas.filter(isAccessible);
      state.pricing = state.pricing.filter(isAccessible);
    },
    bikesReceived(state, {payload}: PayloadAction<Snapshot<Bike>[]>) {
      state.bikes = mergeSnapshots(
        payload,
        state.bikes,
        MAX_JSON_LENGTHS.bikes,
      );
    },
    parkingAreasReceived(
      state,
      {payload}: PayloadAction<Snapshot<ParkingArea>[]>,
    ) {
      state.parkingAreas = mergeSnapshots(
        payload,
        state.parkingAreas,
        MAX_JSON_LENGTHS.parkingAreas,
      );
    },
    pricingReceived(state, {payload}: PayloadAction<Snapshot<Pricing>[]>) {
      state.pricing = mergeSnapshots(
        payload,
        state.pricing,
        MAX_JSON_LENGTHS.pricing,
      );
    },
  },
  selectors: {
    selectStoredFleets: state => state.fleets,
    selectStoredBikes: state => state.bikes,
    selectStoredParkingAreas: state => state.parkingAreas,
    selectStoredPricing: state => state.pricing,
    selectStoredBike: (state, {fleetId, bikeId}: BikeKey) =>
      state.bikes
        .filter(snapshot => snapshot.fleetId === fleetId)
        .flatMap(({documents}) => documents)
        .find(({id}) => id === bikeId),
  },
});

export const {
  fleetsReceived,
  bikesReceived,
  parkingAreasReceived,
  pricingReceived,
} = mapCacheSlice.actions;
export const {
  selectStoredFleets,
  selectStoredBikes,
  selectStoredParkingAreas,
  selectStoredPricing,
  selectStoredBike,
} = mapCacheSlice.selectors;

export function getScopeKey({fleetId, cell = ''}: ListenerScope): string {
  return `${fleetId}/${cell}`;
}

// One bike's update resends every snapshot in view, of which only one has changed.
const jsonLengthsByDocuments = new WeakMap<object, number>();

function mergeSnapshots<Model>(
  receivedSnapshots: Snapshot<Model>[],
  storedSnapshots: StoredSnapshot<Model>[],
  maxJsonLength: number,
): StoredSnapshot<Model>[] {
  const receivedKeys = new Set(receivedSnapshots.map(getScopeKey));
  const newSnapshots = receivedSnapshots.map(snapshot => {
    const jsonLength =
      jsonLengthsByDocuments.get(snapshot.documents) ??
      addJsonLength(snapshot).jsonLength;
    jsonLengthsByDocuments.set(snapshot.documents, jsonLength);
    return {...snapshot, jsonLength};
  });
  const olderSnapshots = storedSnapshots.filter(
    snapshot => !receivedKeys.has(getScopeKey(snapshot)),
  );
  return takeItemsWithinJsonLength(
    [...newSnapshots, ...olderSnapshots],
    maxJsonLength,
  );
}
