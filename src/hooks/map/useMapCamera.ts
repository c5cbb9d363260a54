import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {FleetListing} from '../../../domain/fleet/fleetListing';
import {
  createBounds,
  getBoundsCenter,
  getBoundsDiagonalMeters,
} from '../../../domain/geo/bounds';
import type {Bounds, Position} from '../../../domain/schemas/common';
import {showToast} from '../../config/toast';
import {
  selectLastChosenFleetId,
  selectViewBounds,
  viewBoundsChanged,
} from '../../redux/features/map/mapViewSlice';
import type {MapViewHandle} from '../../services/mapView';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useAppDispatch, useAppSelector} from '../useStore';

const RIDER_VIEW_RADIUS_METERS = 400;
const FLEET_VIEW_RADIUS_METERS = 600;
/** From the top of the view to a point between the filters and the Bike Sheet. */
const SELECTED_PIN_TOP_RATIO = 0.3;

/** Opens on the rider's position, or without one on the last chosen of `fleets`. */
export function useMapCamera(fleets: FleetListing[]) {
  const {location} = useServices();
  const dispatch = useAppDispatch();
  const viewBounds = useAppSelector(selectViewBounds);
  const hasView = viewBounds !== null;
  const lastChosenFleetId = useAppSelector(selectLastChosenFleetId);
  const {status, requestPermission, enablePermission} =
    usePermission('location');
  const [isFirstLaunch] = useState(!hasView);
  const mapRef = useRef<MapViewHandle>(null);
  const hasTargetRef = useRef(false);
  const isLocationDenied = status === 'requestable' || status === 'blocked';

  function moveCamera(bounds: Bounds) {
    if (mapRef.current) {
      mapRef.current.showBounds(bounds);
    } else {
      // The map mounts once it has bounds.
      dispatch(viewBoundsChanged(bounds));
    }
  }

  /** After this, a fix or a fleet list that arrives late does not move the camera. */
  function showBounds(bounds: Bounds) {
    hasTargetRef.current = true;
    moveCamera(bounds);
  }

  /** Keeps the zoom level, unless the view's diagonal exceeds `maxDiagonalMeters`. */
  function showAboveSheet({lat, lng}: Position, maxDiagonalMeters = Infinity) {
    if (!viewBounds) {
      return;
    }
    const scale = Math.min(
      1,
      maxDiagonalMeters / getBoundsDiagonalMeters(viewBounds),
    );
    const height = (viewBounds.north - viewBounds.south) * scale;
    const width = (viewBounds.east - viewBounds.west) * scale;
    const north = lat + height * SELECTED_PIN_TOP_RATIO;
    const west = lng - width / 2;
    showBounds({north, west, south: north - height, east: west + width});
  }

  async function locateRider() {
    if (status !== 'granted') {
      hasTargetRef.current = false;
      await enablePermission();
      return;
    }
    const fix = await location.getCurrentFix();
    if (fix) {
      showBounds(createBounds(fix, RIDER_VIEW_RADIUS_METERS));
    } else {
      showToast({tone: 'warning', message: 'We can’t find your position yet.'});
    }
  }

  const handlePermissionStatus = useEffectEvent(async () => {
    if (status === 'requestable' && isFirstLaunch) {
      await requestPermission();
    } else if (status === 'granted') {
      const fix = await location.getCurrentFix();
      if (fix && !hasTargetRef.current) {
        showBounds(createBounds(fix, RIDER_VIEW_RADIUS_METERS));
      }
    }
  });
  useEffect(() => {
    handlePermissionStatus();
  }, [status]);

  const lastChosenFleet = fleets.find(({id}) => id === lastChosenFleetId);
  const fallbackFleet = hasView
    ? isLocationDenied && lastChosenFleet
    : (lastChosenFleet ?? fleets[0]);
  const hasFallbackFleet = Boolean(fallbackFleet);
  const showFallbackFleet = useEffectEvent(() => {
    if (fallbackFleet && !hasTargetRef.current) {
      moveCamera(getFleetView(fallbackFleet));
    }
  });
  useEffect(() => showFallbackFleet(), [hasFallbackFleet]);

  return {
    mapRef,
    isLocationDenied,
    showsUserLocation: status === 'granted',
    showBounds,
    showAboveSheet,
    showFleet: (fleet: FleetListing) => showBounds(getFleetView(fleet)),
    locateRider,
    handleBoundsChange: (bounds: Bounds) => dispatch(viewBoundsChanged(bounds)),
  };
}

function getFleetView({bounds}: FleetListing): Bounds {
  return createBounds(getBoundsCenter(bounds), FLEET_VIEW_RADIUS_METERS);
}
