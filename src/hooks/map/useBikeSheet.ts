import {useMemo} from 'react';
import {createBounds} from '../../../domain/geo/bounds';
import {findNearestParkingArea} from '../../../domain/geo/geofence';
import {isSameBike} from '../../../domain/ride/reservation';
import type {Position} from '../../../domain/schemas/common';
import type {BikeKey} from '../../../domain/schemas/fleet';
import {useActiveReservation} from '../reservations/useReservation';
import {useCurrentTime} from '../useCurrentTime';
import {combineStatuses} from '../useLoadStatus';
import {AVAILABILITY_INTERVAL_MS} from './mapBikes';
import {useBike} from './useBike';
import {useBikeDistance} from './useBikeDistance';
import {useFleet} from './useFleet';
import {useFleetAreas} from './useFleetAreas';

const PARKING_SEARCH_RADIUS_METERS = 300;

export type NearestParking = ReturnType<typeof useNearestParking>;

export type BikeOffer = NonNullable<ReturnType<typeof useBikeOffer>['offer']>;

export function useBikeSheet(bikeKey: BikeKey) {
  const nowMs = useCurrentTime(AVAILABILITY_INTERVAL_MS);
  const {bike, fleet, ...offerState} = useBikeOffer(bikeKey);
  const distance = useBikeDistance(bike);
  const nearestParking = useNearestParking(fleet?.id, distance.position);
  const reservation = useActiveReservation();

  return {
    ...offerState,
    nearestParking,
    distance,
    /** The rider's own reservation of this bike. */
    reservation:
      reservation && bike && isSameBike(reservation, bike) ? reservation : null,
    nowMs,
  };
}

export function useBikeOffer(bikeKey: BikeKey) {
  const {value: bike, status: bikeStatus, retry} = useBike(bikeKey);
  const {fleet, pricing, status: fleetStatus} = useFleet(bikeKey.fleetId);
  const bikePricing = pricing.find(({bikeType}) => bikeType === bike?.type);

  return {
    bike,
    fleet,
    /** Null until all three have loaded, or when one does not exist. */
    offer:
      bike && fleet && bikePricing ? {bike, fleet, pricing: bikePricing} : null,
    status: combineStatuses(bikeStatus, fleetStatus),
    retry,
  };
}

function useNearestParking(
  fleetId: string | undefined,
  position: Position | null,
) {
  const {parkingAreas} = useFleetAreas(
    fleetId,
    position && createBounds(position, PARKING_SEARCH_RADIUS_METERS),
  );
  return useMemo(
    () => position && findNearestParkingArea(position, parkingAreas),
    [parkingAreas, position],
  );
}
