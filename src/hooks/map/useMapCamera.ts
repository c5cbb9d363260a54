import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {findNearestDistrict} from '../../../domain/fleet/fleetListing';
import {createBounds, getBoundsCenter} from '../../../domain/geo/bounds';
import type {Bounds} from '../../../domain/schemas/common';
import type {FleetSummary} from '../../../domain/schemas/fleetSummary';
import {useLocale} from '../../components/useLocale';
import {showToast} from '../../config/toast';
import {useWatchFirstPublicFleetQuery} from '../../redux/api/fleetsApi';
import {selectGrantedFleetIds} from '../../redux/features/map/mapCacheSlice';
import {
  selectLastChosenFleetId,
  selectViewBounds,
  viewBoundsChanged,
} from '../../redux/features/map/mapViewSlice';
import type {MapViewHandle} from '../../services/mapView';
import {useListener} from '../useListener';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useFleetDocuments} from './useFleetDocuments';

const RIDER_VIEW_RADIUS_METERS = 400;
const FLEET_VIEW_RADIUS_METERS = 600;

/** Opens on the rider's position, or without one on the last chosen fleet. */
export function useMapCamera() {
  const {t} = useLocale();
  const {location} = useServices();
  const dispatch = useAppDispatch();
  const viewBounds = useAppSelector(selectViewBounds);
  const hasView = viewBounds !== null;
  const {status, requestPermission, enablePermission} =
    usePermission('location');
  const [isFirstLaunch] = useState(!hasView);
  // The last `status` whose permission request or position request has finished.
  const [handledStatus, setHandledStatus] = useState<typeof status>();
  const mapRef = useRef<MapViewHandle>(null);
  const hasTargetRef = useRef(false);
  const isLocationDenied = status === 'requestable' || status === 'blocked';
  const isLocating = !status || status !== handledStatus;

  function moveCamera(bounds: Bounds) {
    if (mapRef.current) {
      mapRef.current.showBounds(bounds);
    } else {
      // The map mounts once it has bounds.
      dispatch(viewBoundsChanged(bounds));
    }
  }

  /** After this, a fix or a fallback fleet that arrives late does not move the camera. */
  function showBounds(bounds: Bounds) {
    hasTargetRef.current = true;
    moveCamera(bounds);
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
      showToast({tone: 'warning', message: t('map.location.unknown')});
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
    setHandledStatus(status);
  });
  useEffect(() => {
    handlePermissionStatus();
  }, [status]);

  const lastChosenFleet = useLastChosenFleet(isLocationDenied);
  const defaultFleet = useDefaultFleet(!hasView && !isLocating);
  const fallbackFleet = lastChosenFleet ?? defaultFleet;
  const hasFallbackFleet = fallbackFleet !== undefined;
  const showFallbackFleet = useEffectEvent(() => {
    if (fallbackFleet && !hasTargetRef.current) {
      moveCamera(getFleetView(fallbackFleet, viewBounds));
    }
  });
  useEffect(() => showFallbackFleet(), [hasFallbackFleet]);

  return {
    mapRef,
    isLocationDenied,
    isAwaitingFirstView: !hasView && isLocating,
    showsUserLocation: status === 'granted',
    showBounds,
    showFleet: (fleet: FleetSummary) =>
      showBounds(getFleetView(fleet, viewBounds)),
    locateRider,
    handleBoundsChange: (bounds: Bounds) => dispatch(viewBoundsChanged(bounds)),
  };
}

/** The choice at launch; a later one moves the camera through the fleet filter. */
function useLastChosenFleet(isNeeded: boolean): FleetSummary | undefined {
  const [fleetId] = useState(useAppSelector(selectLastChosenFleetId));
  return useFleetDocuments('summaries', isNeeded && fleetId ? [fleetId] : [])
    .documents[0];
}

/** One of the rider's private fleets, or else the first public fleet by name. */
function useDefaultFleet(isNeeded: boolean): FleetSummary | undefined {
  const grantedFleetIds = useAppSelector(selectGrantedFleetIds);
  const privateFleets = useFleetDocuments(
    'summaries',
    isNeeded ? grantedFleetIds : [],
  );
  const publicFleets = useListener(
    useWatchFirstPublicFleetQuery(undefined, {skip: !isNeeded}),
  );
  return privateFleets.documents[0] ?? publicFleets.value?.[0];
}

/** The district of `fleet` that is nearest to `viewBounds`; any district without a view. */
function getFleetView(fleet: FleetSummary, viewBounds: Bounds | null): Bounds {
  const origin = viewBounds ? getBoundsCenter(viewBounds) : {lat: 0, lng: 0};
  return createBounds(
    findNearestDistrict(fleet, origin).center,
    FLEET_VIEW_RADIUS_METERS,
  );
}
