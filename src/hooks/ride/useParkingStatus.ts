import {useMemo} from 'react';
import {getUsablePosition, locateBike} from '../../../domain/ride/rideEnd';
import {SECOND_MS} from '../../../domain/time';
import {usePhoneTime} from '../useCurrentTime';
import {usePositionFix} from '../usePositionFix';
import {useOpenRide, useRideGeometry} from './useRide';

const FIX_AGE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

export type ParkingStatus = ReturnType<typeof useParkingStatus>;

/** The phone's usable position, and the location that a bike would have there. */
export function useParkingStatus() {
  const ride = useOpenRide();
  const geometry = useRideGeometry();
  const fix = usePositionFix();
  const checkedAt = usePhoneTime(FIX_AGE_CHECK_INTERVAL_MS);
  const {lat, lng} =
    (fix && getUsablePosition(fix, Math.max(checkedAt, fix.measuredAt))) ?? {};

  return useMemo(() => {
    const position = lat === undefined || lng === undefined ? null : {lat, lng};
    const location =
      ride &&
      geometry &&
      locateBike(
        {...ride, lockPosition: null, phonePosition: position},
        geometry,
      );
    return {geometry, position, location};
  }, [geometry, lat, lng, ride]);
}
