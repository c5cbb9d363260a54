import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {sortBy} from 'es-toolkit';
import {useMemo, useRef} from 'react';
import type {FleetCell, FleetListing} from '../../../domain/fleet/fleetListing';
import {getAreaInCells} from '../../../domain/geo/cells';
import type {Bounds} from '../../../domain/schemas/common';
import type {BikeType, ParkingArea} from '../../../domain/schemas/fleet';
import {MINUTE_MS} from '../../../domain/time';
import {bikesApi} from '../../redux/api/bikesApi';
import type {MapArea, MapMarker} from '../../services/mapView';
import {combineStatuses} from '../useLoadStatus';
import {createClusterMarker, createFleetMarkers} from './mapMarkers';
import {useBikeClusters} from './useBikeClusters';
import {useBikesInBounds} from './useBikesInBounds';
import {PARKING_AREA_SOURCE, useFleetDocuments} from './useFleetDocuments';
import {useFleets} from './useFleets';
import {useFleetStorage} from './useFleetStorage';
import {useQueries} from './useQueries';

/** In a larger view a parking outline covers only a few points. */
const MAX_PARKING_VIEW_AREA_IN_CELLS = 10;
const NO_CELLS: FleetCell[] = [];

/** A null field matches everything. */
export interface MapFilter {
  fleetId: string | null;
  bikeType: BikeType | null;
}

interface MapFeedRequest {
  viewBounds: Bounds | null;
  filter: MapFilter;
  nowMs: number;
  /** False releases the listeners of the view. */
  isActive: boolean;
}

export type MapFeed = ReturnType<typeof useMapFeed>;

/** What the map draws in `viewBounds`: bikes, or one count for each fleet when zoomed out. */
export function useMapFeed(request: MapFeedRequest) {
  const {viewBounds, filter, nowMs, isActive} = request;
  const directory = useFleets();
  useFleetStorage(directory.isStored ? null : directory.fleets, viewBounds);

  const selectedFleet = directory.fleets.find(({id}) => id === filter.fleetId);
  const fleets = useMemo(
    () => (selectedFleet ? [selectedFleet] : directory.fleets),
    [directory.fleets, selectedFleet],
  );
  const view = useBikesInBounds({fleets, bounds: viewBounds, nowMs, isActive});
  const showsParking =
    viewBounds && getAreaInCells(viewBounds) <= MAX_PARKING_VIEW_AREA_IN_CELLS;
  const parking = useFleetDocuments(
    PARKING_AREA_SOURCE,
    showsParking ? view.fleetCells : NO_CELLS,
    isActive,
  );

  const bikes = useMemo(
    () =>
      view.bikes.filter(
        ({bike}) => filter.bikeType === null || bike.type === filter.bikeType,
      ),
    [filter.bikeType, view.bikes],
  );
  const clusters = useBikeClusters(bikes, viewBounds);
  const fleetMarkers = useFleetMarkers(
    view.isAreaTooLarge ? view.fleets : null,
    request,
  );
  const markers = useStableMarkers(
    useMemo(
      () => fleetMarkers ?? clusters.map(createClusterMarker),
      [clusters, fleetMarkers],
    ),
  );
  const areas = useMemo(
    () => createMapAreas(view.fleets, parking.documents),
    [parking.documents, view.fleets],
  );

  return {
    fleets: directory.fleets,
    selectedFleet,
    fleetsInView: view.fleets,
    closedFleets: view.closedFleets,
    clusters,
    markers,
    areas,
    status: combineStatuses(directory.status, view.status, parking.status),
    retry: directory.retry,
  };
}

function useFleetMarkers(
  fleets: FleetListing[] | null,
  {viewBounds, filter: {bikeType}, isActive}: MapFeedRequest,
) {
  const countRequests = useMemo(
    () => fleets?.map(({id}) => ({fleetId: id, bikeType})) ?? [],
    [bikeType, fleets],
  );
  const bikeCounts = useQueries(
    bikesApi.endpoints.countAvailableBikes,
    countRequests,
    {isActive, pollingIntervalMs: MINUTE_MS},
  );
  return useMemo(
    () =>
      fleets &&
      viewBounds &&
      createFleetMarkers(fleets, bikeCounts, viewBounds),
    [bikeCounts, fleets, viewBounds],
  );
}

/** Keeps the identity of each unchanged marker, so that the map does not re-render it. */
function useStableMarkers(markers: MapMarker[]): MapMarker[] {
  const markersByIdRef = useRef<Record<string, MapMarker>>({});
  return useMemo(() => {
    markersByIdRef.current = copyWithStructuralSharing(
      markersByIdRef.current,
      Object.fromEntries(markers.map(marker => [marker.id, marker])),
    );
    // A pan must not change the order: the native map removes and adds a child that moves.
    return sortBy(Object.values(markersByIdRef.current), ['id']);
  }, [markers]);
}

function createMapAreas(
  fleets: FleetListing[],
  parkingAreas: ParkingArea[],
): MapArea[] {
  // A parking area is in the snapshot of each cell that it touches.
  const areasById = new Map<string, MapArea>();
  for (const {id, boundary} of fleets) {
    areasById.set(id, {id, kind: 'boundary', geofence: boundary});
  }
  for (const area of parkingAreas) {
    const id = `${area.fleetId}/${area.id}`;
    areasById.set(id, {id, kind: 'parking', geofence: area.polygon});
  }
  return sortBy([...areasById.values()], ['id']);
}
