import {useMemo} from 'react';
import {coversPosition} from '../../../domain/geo/cells';
import {classifyPosition} from '../../../domain/geo/fleetGeometry';
import {findNearestParkingArea} from '../../../domain/geo/geofence';
import {getUsablePosition} from '../../../domain/ride/rideEnd';
import {SECOND_MS} from '../../../domain/time';
import {usePhoneTime} from '../useCurrentTime';
import {usePositionFix} from '../usePositionFix';
import {useRideGeometry} from './useRide';

const FIX_AGE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

export type ParkingStatus = ReturnType<typeof useParkingStatus>;

/** Where the rider is relative to the fleet's areas. `position` is null without a usable fix. */
export function useParkingStatus() {
  const geometry = useRideGeometry();
  const fix = usePositionFix();
  const checkedAt = usePhoneTime(FIX_AGE_CHECK_INTERVAL_MS);
  const position =
    fix && getUsablePosition(fix, Math.max(checkedAt, fix.measuredAt))
      ? fix
      : null;

  return useMemo(() => {
    if (!position || !geometry) {
      return {
        geometry,
        position,
        location: null,
        nearest: null,
        isCovered: geometry?.cells === null,
      };
    }
    const nearest = findNearestParkingArea(position, geometry.parkingAreas);
    return {
      geometry,
      position,
      location: classifyPosition(position, geometry),
      nearest,
      isCovered: coversPosition(geometry, position),
    };
  }, [geometry, position]);
}
