import {getDistance} from 'geolib';
import type {Bike, BikeKey} from '../../../domain/schemas/fleet';
import {useLocale} from '../../components/useLocale';
import type {MapMarker} from '../../services/mapView';
import {useActiveReservation} from '../reservations/useReservation';
import {useOpenRide, usePausedBikePosition} from '../ride/useRide';
import {usePositionFix} from '../usePositionFix';
import {getBikePosition} from './mapBikes';
import {createOwnBikeMarker} from './mapMarkers';
import {useBike} from './useBike';

/** The bikes that the rider has selected, reserved or unlocked. */
export interface MapFocus {
  /** When set, only this fleet's boundary, parking areas and zones are drawn. */
  fleetId: string | null;
  selectedBike: Bike | null;
  /** The pin of the rider's reserved or paused bike. */
  ownMarker: MapMarker | null;
  /** Hides every other bike. */
  hasOpenRide: boolean;
}

export function useMapFocus(
  selectedBikeKey: BikeKey | null,
  isActive: boolean,
): MapFocus {
  const locale = useLocale();
  const ride = useOpenRide();
  const pausedPosition = usePausedBikePosition();
  const reservation = useActiveReservation();
  const reservedBike = useBike(reservation).value;
  const selectedBike = useBike(selectedBikeKey).value ?? null;

  const ownBike = ride ?? reservation;
  const position = reservedBike
    ? getBikePosition(reservedBike)
    : pausedPosition;
  const fix = usePositionFix(isActive && position !== null);

  return {
    fleetId: (ride ?? selectedBikeKey ?? reservation)?.fleetId ?? null,
    selectedBike,
    ownMarker:
      ownBike &&
      position &&
      createOwnBikeMarker(
        locale,
        ownBike,
        position,
        fix && getDistance(fix, position),
      ),
    hasOpenRide: ride !== null,
  };
}
