import {useMemo} from 'react';
import {coversPosition} from '../../../domain/geo/cells';
import {
  classifyPosition,
  findNearestEndPosition,
} from '../../../domain/geo/fleetGeometry';
import {findNearestParkingArea} from '../../../domain/geo/geofence';
import {
  getUsablePosition,
  isForbiddenLocation,
} from '../../../domain/ride/rideEnd';
import type {Position} from '../../../domain/schemas/common';
import type {FleetGeometry} from '../../../domain/schemas/fleet';
import {SECOND_MS} from '../../../domain/time';
import {usePhoneTime} from '../useCurrentTime';
import {usePositionFix} from '../usePositionFix';
import {useOpenRide, useRideGeometry} from './useRide';

const FIX_AGE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

export type ParkingStatus = ReturnType<typeof useParkingStatus>;

/** Where `bikePosition`, or by default the phone's usable fix, lies relative to the fleet's areas. */
export function useParkingStatus(bikePosition?: Position | null) {
  const geometry = useRideGeometry();
  const feeCents = useOpenRide()?.outOfAreaFeeCents;
  const fix = usePositionFix();
  const checkedAt = usePhoneTime(FIX_AGE_CHECK_INTERVAL_MS);
  const phonePosition =
    fix && getUsablePosition(fix, Math.max(checkedAt, fix.measuredAt));
  const {lat, lng} =
    (bikePosition === undefined ? phonePosition : bikePosition) ?? {};

  return useMemo(() => {
    const position = lat === undefined || lng === undefined ? null : {lat, lng};
    const isFreeFloating =
      feeCents === 0 && geometry?.parkingAreas.length === 0;
    return {
      geometry,
      position,
      isFreeFloating,
      ...locatePosition(position, geometry),
    };
  }, [feeCents, geometry, lat, lng]);
}

function locatePosition(
  position: Position | null,
  geometry: FleetGeometry | null,
) {
  if (!position || !geometry) {
    return {
      location: null,
      nearest: null,
      allowedSpot: null,
      isCovered: geometry?.cells === null,
    };
  }
  const location = classifyPosition(position, geometry);
  return {
    location,
    nearest: findNearestParkingArea(position, geometry.parkingAreas),
    allowedSpot: isForbiddenLocation(location.kind)
      ? findNearestEndPosition(position, geometry)
      : null,
    isCovered: coversPosition(geometry, position),
  };
}
