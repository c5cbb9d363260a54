import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import type {FleetListing} from '../../../domain/fleet/fleetListing';
import {
  expandBounds,
  getBoundsCenter,
  getBoundsDiagonalMeters,
  getBoundsDistanceMeters,
} from '../../../domain/geo/bounds';
import type {Bounds} from '../../../domain/schemas/common';
import type {Bike, BikeType} from '../../../domain/schemas/fleet';
import {
  fleetChosen,
  selectViewBounds,
} from '../../redux/features/map/mapViewSlice';
import {ScreenName} from '../../routes/screenName';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {useCurrentTime} from '../useCurrentTime';
import {useAppDispatch, useAppSelector} from '../useStore';
import type {BikeCluster} from './bikeClusters';
import {formatClosure} from './bikeLabels';
import {AVAILABILITY_INTERVAL_MS, getBikePosition} from './mapBikes';
import {highlightBike} from './mapMarkers';
import {useMapCamera} from './useMapCamera';
import {type MapFeed, type MapFilter, useMapFeed} from './useMapFeed';
import {useMapSelection} from './useMapSelection';

const BIKE_VIEW_DIAGONAL_METERS = 500;
const CLUSTER_VIEW_MARGIN_METERS = 50;
/** Zooming in would not separate bikes that are closer together. */
const MIN_CLUSTER_DIAGONAL_METERS = 80;

export interface Closure {
  title?: string;
  message: string;
}

export function useMapScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const params = useRouteParams<ScreenName.Map>();
  const isFocused = useIsFocused();
  const nowMs = useCurrentTime(AVAILABILITY_INTERVAL_MS);
  const viewBounds = useAppSelector(selectViewBounds);
  const [filter, setFilter] = useState<MapFilter>({
    fleetId: null,
    bikeType: null,
  });
  const [bikeChoices, setBikeChoices] = useState<Bike[] | null>(null);
  const feed = useMapFeed({viewBounds, filter, nowMs, isActive: isFocused});
  const camera = useMapCamera(feed.fleets);
  const selection = useMapSelection();

  function selectFleet(fleet: FleetListing | null) {
    setFilter(current => ({...current, fleetId: fleet?.id ?? null}));
    if (fleet) {
      dispatch(fleetChosen(fleet.id));
      if (!viewBounds || !isCenterInFleet(viewBounds, fleet)) {
        camera.showFleet(fleet);
      }
    }
  }

  function selectBikeType(bikeType: BikeType | null) {
    setFilter(current => ({...current, bikeType}));
  }

  function selectBike(bike: Bike) {
    const position = getBikePosition(bike);
    selection.selectBike(bike);
    if (position) {
      camera.showAboveSheet(position);
    }
  }

  function openCluster({bikes, bounds}: BikeCluster) {
    if (bikes.length === 1) {
      selectBike(bikes[0].bike);
    } else if (getBoundsDiagonalMeters(bounds) < MIN_CLUSTER_DIAGONAL_METERS) {
      setBikeChoices(bikes.map(({bike}) => bike));
    } else {
      camera.showBounds(expandBounds(bounds, CLUSTER_VIEW_MARGIN_METERS));
    }
  }

  function handleMarkerPress(markerId: string) {
    const cluster = feed.clusters.find(({id}) => id === markerId);
    const fleet = feed.fleets.find(({id}) => id === markerId);
    if (cluster) {
      openCluster(cluster);
    } else if (fleet) {
      camera.showFleet(fleet);
    }
  }

  const applyFilterParam = useEffectEvent(({fleetId, bikeType}: MapFilter) => {
    selectFleet(feed.fleets.find(({id}) => id === fleetId) ?? null);
    selectBikeType(bikeType);
  });
  useEffect(() => {
    if (params?.filter) {
      applyFilterParam(params.filter);
    }
  }, [params?.filter]);

  const showAboveSheet = useEffectEvent(camera.showAboveSheet);
  useEffect(() => {
    if (params?.center) {
      applyFilterParam({fleetId: null, bikeType: null});
      showAboveSheet(params.center, BIKE_VIEW_DIAGONAL_METERS);
    }
  }, [params?.center]);

  return {
    viewBounds,
    closure: viewBounds && getClosure(feed, viewBounds, nowMs),
    markers: selection.sheetBikeKey
      ? highlightBike(feed.markers, feed.clusters, selection.sheetBikeKey)
      : feed.markers,
    feed,
    camera,
    selection,
    bikeType: filter.bikeType,
    bikeChoices,
    selectBike,
    selectFleet,
    selectBikeType,
    handleMarkerPress,
    clearBikeChoices: () => setBikeChoices(null),
    openNearbyBikes: () => navigation.navigate(ScreenName.NearbyBikes),
  };
}

/** Describes the chosen fleet; without one, a closed fleet unless it is only at the edge of the view. */
function getClosure(
  {selectedFleet, closedFleets, fleetsInView}: MapFeed,
  viewBounds: Bounds,
  nowMs: number,
): Closure | null {
  const areAllClosed = closedFleets.length === fleetsInView.length;
  const fleet =
    selectedFleet ??
    closedFleets.find(
      entry => areAllClosed || isCenterInFleet(viewBounds, entry),
    );
  const message = fleet && formatClosure(fleet, nowMs);
  return message
    ? {title: selectedFleet ? undefined : fleet.name, message}
    : null;
}

function isCenterInFleet(viewBounds: Bounds, fleet: FleetListing): boolean {
  return (
    getBoundsDistanceMeters(getBoundsCenter(viewBounds), fleet.bounds) === 0
  );
}
