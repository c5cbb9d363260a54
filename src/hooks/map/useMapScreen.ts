import {useIsFocused} from '@react-navigation/native';
import {getDistance} from 'geolib';
import {useEffect, useEffectEvent, useState} from 'react';
import {getFleetDistanceMeters} from '../../../domain/fleet/fleetListing';
import {
  expandBounds,
  getBoundsCenter,
  getBoundsDiagonalMeters,
} from '../../../domain/geo/bounds';
import type {Locale} from '../../../domain/localization/locale';
import type {Bounds, Position} from '../../../domain/schemas/common';
import type {
  Bike,
  BikeType,
  ParkingArea,
  Zone,
} from '../../../domain/schemas/fleet';
import type {FleetSummary} from '../../../domain/schemas/fleetSummary';
import {useLocale} from '../../components/useLocale';
import {
  fleetChosen,
  selectViewBounds,
} from '../../redux/features/map/mapViewSlice';
import {ScreenName} from '../../routes/screenName';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {useCurrentTime} from '../useCurrentTime';
import {useAppDispatch, useAppSelector} from '../useStore';
import type {BikeCluster} from './bikeClusters';
import {formatClosedStatus} from './bikeLabels';
import {findAreasAt} from './mapAreas';
import {AVAILABILITY_INTERVAL_MS, NO_FILTER} from './mapBikes';
import {useMapCamera} from './useMapCamera';
import {type MapFeed, useMapFeed} from './useMapFeed';
import {useMapFocus} from './useMapFocus';
import {useMapSelection} from './useMapSelection';
import {usePinFraming} from './usePinFraming';

const CLUSTER_VIEW_MARGIN_METERS = 50;
/** Zooming in would not separate bikes that are closer together. */
const MIN_CLUSTER_DIAGONAL_METERS = 80;
/** Of the view's width: at least 22 points, so the smallest parking area is a 44-point target. */
const PRESS_TOLERANCE_RATIO = 0.07;

export interface ClosedFleetBanner {
  title?: string;
  message: string;
}

export function useMapScreen() {
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const filterParam = useRouteParams<ScreenName.Map>()?.filter;
  const isActive = useIsFocused();
  const nowMs = useCurrentTime(AVAILABILITY_INTERVAL_MS);
  const viewBounds = useAppSelector(selectViewBounds);
  const viewWidthMeters = viewBounds && getWidthMeters(viewBounds);
  const [filter, setFilter] = useState(NO_FILTER);
  const [bikeChoices, setBikeChoices] = useState<Bike[] | null>(null);
  const [pressedAreas, setPressedAreas] = useState<(ParkingArea | Zone)[]>([]);

  const selection = useMapSelection();
  const focus = useMapFocus(selection.sheetBikeKey ?? null, isActive);
  const feed = useMapFeed({viewBounds, filter, focus, nowMs, isActive});
  const camera = useMapCamera();
  const framing = usePinFraming({
    focus,
    isSheetVisible: selection.isSheetVisible,
    viewWidthMeters,
    showBounds: camera.showBounds,
  });
  const {selectedFleet} = feed;

  useEffect(() => {
    if (filterParam) {
      setFilter(filterParam);
    }
  }, [filterParam]);

  // The summary of a distant fleet loads after `filter` has changed.
  const showSelectedFleet = useEffectEvent(() => {
    if (selectedFleet) {
      dispatch(fleetChosen(selectedFleet.id));
      if (!viewBounds || !isCenterInFleet(viewBounds, selectedFleet)) {
        camera.showFleet(selectedFleet);
      }
    }
  });
  useEffect(() => showSelectedFleet(), [filter, selectedFleet?.id]);

  function openCluster({bikes, bounds}: BikeCluster) {
    if (bikes.length === 1) {
      selection.selectBike(bikes[0].bike);
    } else if (getBoundsDiagonalMeters(bounds) < MIN_CLUSTER_DIAGONAL_METERS) {
      setBikeChoices(bikes.map(({bike}) => bike));
    } else {
      camera.showBounds(expandBounds(bounds, CLUSTER_VIEW_MARGIN_METERS));
    }
  }

  function handleMarkerPress(markerId: string) {
    const isPressed = ({id}: {id: string}) => id === markerId;
    const cluster = feed.clusters.find(isPressed);
    const fleet = feed.fleets.find(isPressed);
    const zoneSign = feed.outlines.zoneSigns.find(isPressed);
    setPressedAreas(zoneSign ? [zoneSign.zone] : []);
    if (cluster) {
      openCluster(cluster);
    } else if (fleet) {
      camera.showFleet(fleet);
    } else if (markerId === focus.ownMarker?.id) {
      selection.openOwnBike();
    }
  }

  function handleMapPress(position: Position) {
    const toleranceMeters = (viewWidthMeters ?? 0) * PRESS_TOLERANCE_RATIO;
    setPressedAreas(findAreasAt(position, feed.outlines, toleranceMeters));
  }

  function handleBoundsChange(bounds: Bounds) {
    setPressedAreas([]);
    camera.handleBoundsChange(bounds);
  }

  return {
    viewBounds,
    feed,
    camera,
    framing,
    selection,
    hasOpenRide: focus.hasOpenRide,
    closedFleetBanner:
      viewBounds && !focus.hasOpenRide
        ? getClosedFleetBanner(locale, feed, viewBounds, nowMs)
        : null,
    bikeType: filter.bikeType,
    bikeChoices,
    pressedAreas,
    selectFleet: (fleetId: string | null) => setFilter({...filter, fleetId}),
    selectBikeType: (bikeType: BikeType | null) =>
      setFilter({...filter, bikeType}),
    handleMarkerPress,
    handleMapPress,
    handleBoundsChange,
    clearBikeChoices: () => setBikeChoices(null),
    clearPressedAreas: () => setPressedAreas([]),
    openFleetList: () => navigation.navigate(ScreenName.FleetList),
    openNearbyBikes: () =>
      navigation.navigate(ScreenName.NearbyBikes, {
        ...filter,
        fleetId: selectedFleet?.id ?? null,
      }),
  };
}

/** Describes `selectedFleet`; without one, a closed fleet unless it is only at the edge of the view. */
function getClosedFleetBanner(
  locale: Locale,
  {selectedFleet, closedFleetIds, fleetsInView}: MapFeed,
  viewBounds: Bounds,
  nowMs: number,
): ClosedFleetBanner | null {
  const areAllClosed = closedFleetIds.length === fleetsInView.length;
  const fleet =
    selectedFleet ??
    fleetsInView
      .filter(({id}) => closedFleetIds.includes(id))
      .find(entry => areAllClosed || isCenterInFleet(viewBounds, entry));
  const message = fleet && formatClosedStatus(locale, fleet, nowMs);
  return message
    ? {title: selectedFleet ? undefined : fleet.name, message}
    : null;
}

function isCenterInFleet(viewBounds: Bounds, fleet: FleetSummary): boolean {
  return getFleetDistanceMeters(fleet, getBoundsCenter(viewBounds)) === 0;
}

function getWidthMeters(bounds: Bounds): number {
  const center = getBoundsCenter(bounds);
  return 2 * getDistance(center, {lat: center.lat, lng: bounds.east});
}
