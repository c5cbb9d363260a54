import {skipToken} from '@reduxjs/toolkit/query';
import {compact, sortBy, uniqBy} from 'es-toolkit';
import {useMemo} from 'react';
import {getFleetsInBounds} from '../../../domain/fleet/fleetListing';
import {getAreaInCells} from '../../../domain/geo/cells';
import type {Bounds} from '../../../domain/schemas/common';
import type {FleetSummary} from '../../../domain/schemas/fleetSummary';
import {MINUTE_MS} from '../../../domain/time';
import {useLocale} from '../../components/useLocale';
import {useCountAvailableBikesQuery} from '../../redux/api/bikesApi';
import type {MapFilter} from '../../routes/routeParams';
import {combineStatuses} from '../useLoadStatus';
import {createMapBikes} from './mapBikes';
import {
  createClusterMarker,
  createFleetMarkers,
  createSelectedMarker,
} from './mapMarkers';
import {useBikeClusters} from './useBikeClusters';
import {useBikesInBounds} from './useBikesInBounds';
import {useMapOutlines} from './useFleetAreas';
import {useFleets} from './useFleets';
import type {MapFocus} from './useMapFocus';

/** About 2.3 × 4.6 km at 45° latitude. A larger view reads no bikes. */
const MAX_BIKE_VIEW_AREA_IN_CELLS = 20;
/** `MapScrim` is over 80% opaque on this part of the view, so it is not read. */
const COVERED_TOP_RATIO = 0.1;

interface MapFeedRequest {
  viewBounds: Bounds | null;
  filter: MapFilter;
  focus: MapFocus;
  nowMs: number;
  /** False releases the listeners of the view. */
  isActive: boolean;
}

export type MapFeed = ReturnType<typeof useMapFeed>;

/** What the map draws in `viewBounds`: bikes, or one count for each fleet when zoomed out. */
export function useMapFeed(request: MapFeedRequest) {
  const locale = useLocale();
  const {viewBounds, filter, focus, nowMs, isActive} = request;
  // With a focused bike the chips can be hidden.
  const isTopCovered = focus.fleetId === null;
  const bounds = useMemo(
    () =>
      viewBounds && isTopCovered ? getUncoveredBounds(viewBounds) : viewBounds,
    [isTopCovered, viewBounds],
  );
  const {fleets, status, retry} = useFleets(viewBounds, [
    filter.fleetId,
    focus.fleetId,
  ]);
  const selectedFleet = fleets.find(({id}) => id === filter.fleetId);

  // Not from `bounds`, whose area changes when a bike is selected.
  const readsBikes =
    viewBounds !== null &&
    getAreaInCells(viewBounds) <= MAX_BIKE_VIEW_AREA_IN_CELLS;
  const view = useBikesInBounds({
    fleets,
    bounds: focus.hasOpenRide ? null : bounds,
    readsBikes,
    filter: {...filter, fleetId: selectedFleet?.id ?? null},
    nowMs,
    isActive,
  });
  const outlines = useMapOutlines(
    focus.fleetId && bounds
      ? getFleetsInBounds(
          fleets.filter(({id}) => id === focus.fleetId),
          bounds,
        )
      : view.fleets,
    viewBounds,
    isActive,
    bounds,
  );

  const [selectedMarker] = createMapBikes(
    [{documents: compact([focus.selectedBike]), isStale: false}],
    {fleets, closedFleetIds: view.closedFleetIds, nowMs},
  ).map(mapBike => createSelectedMarker(locale, mapBike));
  const selectedId = selectedMarker?.id;
  const ownId = focus.ownMarker?.id;
  const otherBikes = useMemo(
    () => view.bikes.filter(({id}) => id !== selectedId && id !== ownId),
    [ownId, selectedId, view.bikes],
  );
  const clusters = useBikeClusters(otherBikes, viewBounds);
  const clusterMarkers = useMemo(
    () => clusters.map(cluster => createClusterMarker(locale, cluster)),
    [clusters, locale],
  );
  const fleetMarkers = useFleetMarkers(readsBikes ? [] : view.fleets, request);
  const bikeMarkers = [
    ...uniqBy(compact([focus.ownMarker, selectedMarker]), ({id}) => id),
    ...clusterMarkers,
    ...fleetMarkers,
  ];

  return {
    fleets,
    selectedFleet,
    fleetsInView: view.fleets,
    closedFleetIds: view.closedFleetIds,
    clusters,
    hasBikes: bikeMarkers.length > 0,
    // The native map removes and adds a child that changes its index.
    markers: sortBy([...bikeMarkers, ...outlines.zoneSigns], ['id']),
    outlines,
    status: combineStatuses(status, view.status, outlines.status),
    retry,
  };
}

function getUncoveredBounds(bounds: Bounds): Bounds {
  const {north, south} = bounds;
  return {...bounds, north: north - (north - south) * COVERED_TOP_RATIO};
}

function useFleetMarkers(
  fleets: FleetSummary[],
  {viewBounds, filter: {bikeType}, nowMs, isActive}: MapFeedRequest,
) {
  const locale = useLocale();
  const fleetIds = fleets.map(({id}) => id).sort();
  // The query argument changes once a minute, which repeats the count.
  const minuteStartMs = nowMs - (nowMs % MINUTE_MS);
  const {data: bikeCounts = {}} = useCountAvailableBikesQuery(
    isActive && fleets.length > 0
      ? {fleetIds, bikeType, nowMs: minuteStartMs}
      : skipToken,
  );
  return viewBounds
    ? createFleetMarkers(locale, fleets, bikeCounts, viewBounds)
    : [];
}
