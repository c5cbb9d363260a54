import type {UnknownAction} from '@reduxjs/toolkit';
import {useEffect, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import type {FleetCell} from '../../../domain/fleet/fleetListing';
import type {Bike, ParkingArea, Pricing} from '../../../domain/schemas/fleet';
import {bikesApi} from '../../redux/api/bikesApi';
import {fleetsApi} from '../../redux/api/fleetsApi';
import type {ListenerState} from '../../redux/api/listeners';
import {
  bikesReceived,
  getScopeKey,
  type ListenerScope,
  parkingAreasReceived,
  pricingReceived,
  selectStoredBikes,
  selectStoredParkingAreas,
  selectStoredPricing,
  type Snapshot,
} from '../../redux/features/map/mapCacheSlice';
import type {RootState} from '../../redux/store';
import {useLoadStatus} from '../useLoadStatus';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useIsFeedOnline} from './useIsFeedOnline';
import {type QueryEndpoint, useQueries} from './useQueries';

interface DocumentSource<Scope, Model> {
  endpoint: QueryEndpoint<Scope, ListenerState<Model[]>>;
  selectStoredSnapshots(state: RootState): Snapshot<Model>[];
  createStoreAction(snapshots: Snapshot<Model>[]): UnknownAction;
}

export const BIKE_SOURCE: DocumentSource<FleetCell, Bike> = {
  endpoint: bikesApi.endpoints.watchCellBikes,
  selectStoredSnapshots: selectStoredBikes,
  createStoreAction: bikesReceived,
};

export const PARKING_AREA_SOURCE: DocumentSource<FleetCell, ParkingArea> = {
  endpoint: fleetsApi.endpoints.watchCellParkingAreas,
  selectStoredSnapshots: selectStoredParkingAreas,
  createStoreAction: parkingAreasReceived,
};

export const PRICING_SOURCE: DocumentSource<{fleetId: string}, Pricing> = {
  endpoint: fleetsApi.endpoints.watchPricing,
  selectStoredSnapshots: selectStoredPricing,
  createStoreAction: pricingReceived,
};

/**
 * Listens to `source` in each of `scopes`, which must be memoized, and stores
 * what arrives. A scope that the server has not answered gives its stored copy.
 */
export function useFleetDocuments<Scope extends ListenerScope, Model>(
  source: DocumentSource<Scope, Model>,
  scopes: Scope[],
  isActive = true,
) {
  const dispatch = useAppDispatch();
  const isOnline = useIsFeedOnline();
  const listeners = useQueries(source.endpoint, scopes, {isActive});

  const {receivedSnapshots, failedKeys, pendingKeys} = useMemo(
    () => classifyListeners(scopes, listeners),
    [scopes, listeners],
  );
  const storedSnapshots = useAppSelector(
    state =>
      source
        .selectStoredSnapshots(state)
        .filter(snapshot => pendingKeys.has(getScopeKey(snapshot))),
    shallowEqual,
  );

  useEffect(() => {
    if (receivedSnapshots.length > 0) {
      dispatch(source.createStoreAction(receivedSnapshots));
    }
  }, [dispatch, receivedSnapshots, source]);

  const snapshots = useMemo(
    () => [
      ...receivedSnapshots.map(snapshot => ({
        ...snapshot,
        isStale: !isOnline || failedKeys.has(getScopeKey(snapshot)),
      })),
      ...storedSnapshots.map(snapshot => ({...snapshot, isStale: true})),
    ],
    [failedKeys, isOnline, receivedSnapshots, storedSnapshots],
  );
  const documents = useMemo(
    () => snapshots.flatMap(snapshot => snapshot.documents),
    [snapshots],
  );
  const status = useLoadStatus({
    hasLoaded: pendingKeys.size === 0,
    hasFailed: failedKeys.size > 0,
  });
  return {snapshots, documents, status};
}

function classifyListeners<Model>(
  scopes: ListenerScope[],
  listeners: (ListenerState<Model[]> | undefined)[],
) {
  const receivedSnapshots: Snapshot<Model>[] = [];
  const failedKeys = new Set<string>();
  const pendingKeys = new Set<string>();
  scopes.forEach((scope, index) => {
    const listener = listeners[index];
    if (listener?.value) {
      receivedSnapshots.push({...scope, documents: listener.value});
    } else {
      pendingKeys.add(getScopeKey(scope));
    }
    if (listener?.hasFailed) {
      failedKeys.add(getScopeKey(scope));
    }
  });
  return {receivedSnapshots, failedKeys, pendingKeys};
}
